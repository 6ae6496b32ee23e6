import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type * as v from 'valibot';
import type Commander from '@/commands';
import type Instruments from '@/instruments';
import type { Services } from '@/services';
import type { AlarmsState } from './alarms/types';
import type { BoatState } from './boat/types';
import type { ChannelsSchema } from './channels';
import type { DimmerState } from './dimmer';
import type { EntitlementState } from './entitlement';
import type { CommandHistory, CommandRecord } from './history/types';
import type { MobState } from './mob/types';
import type { Layout } from './pages/types';
import type { StorageProblem } from './persistence/faults';
import type { Settings } from './settings/types';
import type { StartState } from './start/types';

/** The parts of the runtime that thunks can use. */
export interface ThunkContext {
    services: Services;
    instruments: Instruments;
    commander: Commander;
}

export interface AppState {
    settings: Settings;
    pages: Layout;
    boat: BoatState;
    start: StartState;
    alarms: AlarmsState;
    channels: v.InferOutput<typeof ChannelsSchema>;
    history: CommandHistory;
    mob: MobState;
    lastCommands: CommandRecord[];
    entitlement: EntitlementState;
    dimmer: DimmerState;
    storageProblems: StorageProblem[];
}

export type AppDispatch = ThunkDispatch<AppState, ThunkContext, UnknownAction>;
export type AppThunk = ThunkAction<void, AppState, ThunkContext, UnknownAction>;
