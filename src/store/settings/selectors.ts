import { createSelector } from '@reduxjs/toolkit';
import type { UnitChoices } from '@/channels/types';
import type { CommandSettings } from '@/commands/types';
import type { InstrumentSettings } from '@/instruments/types';
import type { NetworkConfig } from '@/sources/types';
import { selectBoat } from '../boat/selectors';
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

function getNetworkConfig(settings: Settings): NetworkConfig {
    const { sourceType, transport, listenPort, tcpAddress, tcpPort } = settings;
    const isTcp = sourceType === 'nmea' && transport === 'tcp';
    return isTcp ? { kind: 'tcp', address: tcpAddress, port: tcpPort } : { kind: 'udp', port: listenPort };
}

export const selectInstrumentSettings = createSelector(
    [selectSettings, selectBoat],
    (settings, boat): InstrumentSettings => ({
        network: getNetworkConfig(settings),
        format: { sourceType: settings.sourceType, boatNumber: settings.boatNumber },
        demo: settings.demo,
        north: settings.north,
        boat,
        preferredAddress: settings.boatAddress || settings.targetIp,
        preferredSensors: settings.preferredSensors,
    }),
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
