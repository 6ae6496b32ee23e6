import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { type CommandHistory, type CommandRecord, MAX_HISTORY } from './types';

const initialState: CommandHistory = { records: [] };

function replaceRecord(records: CommandRecord[], replacement: CommandRecord): CommandRecord[] {
    return records.map((record) => (record.id === replacement.id ? replacement : record));
}

/** The newest records that hold up to `MAX_HISTORY` sends, and always the record `keptId`. */
function limitSends(records: CommandRecord[], keptId: string): CommandRecord[] {
    let sendCount = 0;
    return records.filter(({ id, earlierSends }) => {
        sendCount += 1 + earlierSends.length;
        return sendCount <= MAX_HISTORY || id === keptId;
    });
}

// Searching the draft, or leaving the result unfrozen, would make Immer walk thousands of records.
const history = createSlice({
    name: 'history',
    initialState,
    reducers: {
        recordSend(state, { payload }: PayloadAction<CommandRecord>): CommandHistory {
            const { records } = original(state) ?? state;
            const isResend = records.some(({ id }) => id === payload.id);
            const updated = isResend ? replaceRecord(records, payload) : [payload, ...records];
            return freeze({ records: limitSends(updated, payload.id) });
        },
        /** A later outcome of a send. It does not restore a record that has been cleared. */
        recordOutcome(state, { payload }: PayloadAction<CommandRecord>): CommandHistory {
            const { records } = original(state) ?? state;
            return freeze({ records: replaceRecord(records, payload) });
        },
        clearHistory: (): CommandHistory => ({ records: [] }),
    },
});

export const { recordSend, recordOutcome, clearHistory } = history.actions;

export default history;
