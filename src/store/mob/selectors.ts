import type { AppState } from '../types';
import type { MobAlarm } from './types';

export function selectShownAlarm({ mob: { alarms, shownId } }: AppState): MobAlarm | undefined {
    return alarms.find(({ record }) => record.id === shownId) ?? alarms.at(-1);
}

/** Whether an alarm exists for the MOB command `recordId`. An alarm raised in Demo counts only while Demo is on. */
export function selectHasAlarm(state: AppState, recordId: string): boolean {
    return state.mob.alarms.some(({ record, demo }) => record.id === recordId && (!demo || state.settings.demo));
}
