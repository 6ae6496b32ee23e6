import { CORRECTED_BY } from '@/commands/groups';
import type { CommandType } from '@/commands/types';
import { type CommandRecord, isUndelivered, isWaiting } from '../history/types';
import type { AppState } from '../types';

function isSuccess(record: CommandRecord): boolean {
    return !isWaiting(record) && !isUndelivered(record) && record.note !== 'stepRetried';
}

/** The last send of `type` while it waits, or while it is a failure that nothing has corrected. */
export function selectUnresolvedCommand(state: AppState, type: CommandType): CommandRecord | null {
    const records = state.lastCommands;
    const index = records.findIndex((record) => record.type === type);
    if (index < 0 || isSuccess(records[index])) return null;

    const isCorrected = records.slice(index + 1)
        .some((later) => CORRECTED_BY[type].includes(later.type) && isSuccess(later));
    return isCorrected ? null : records[index];
}
