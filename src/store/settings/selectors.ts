import { createSelector } from '@reduxjs/toolkit';
import type { UnitChoices } from '@/channels/types';
import type { CommandSettings } from '@/commands/types';
import type { InstrumentSettings } from '@/instruments/types';
import { selectHasFeature } from '../entitlement/selectors';
import type { AppState } from '../types';
import type { Settings } from './types';

export const selectSettings = (state: AppState): Settings => state.settings;

export const selectUnits = createSelector(
    [
        (state: AppState) => state.settings.speedUnit,
        (state: AppState) => state.settings.depthUnit,
        (state: AppState) => state.settings.north,
    ],
    (speedUnit, depthUnit, north): UnitChoices => ({ speedUnit, depthUnit, north }),
);

export const selectInstrumentSettings = createSelector(
    [selectSettings],
    ({ sourceType, listenPort, demo, north, boatAddress, targetIp }): InstrumentSettings => (
        { sourceType, listenPort, demo, north, preferredAddress: boatAddress || targetIp }
    ),
);

export const selectCommandSettings = createSelector(
    [selectSettings, (state: AppState) => selectHasFeature(state, 'commands')],
    ({ sourceType, targetIp, targetPort, ackEnabled, ackTimeoutMs, demo }, hasCommands): CommandSettings => ({
        target: sourceType === 'navigation' && targetIp ? { address: targetIp, port: targetPort } : null,
        ackEnabled,
        ackTimeoutMs,
        demo,
        queriesEnabled: hasCommands,
    }),
);
