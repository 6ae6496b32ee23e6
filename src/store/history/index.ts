import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { type CommandHistory, type CommandRecord, MAX_HISTORY } from './types';

const initialState: CommandHistory = { records: [] };

const history = createSlice({
    name: 'history',
    initialState,
    reducers: {
        recordCommand(state, { payload }: PayloadAction<CommandRecord>): CommandHistory {
            // Searching the draft, or leaving the result unfrozen, would make Immer walk thousands of records.
            const { records } = original(state) ?? state;
            const isNew = !records.some(({ id }) => id === payload.id);
            return freeze({
                records: isNew
                    ? [payload, ...records.slice(0, MAX_HISTORY - 1)]
                    : records.map((record) => (record.id === payload.id ? payload : record)),
            });
        },
        clearHistory: (): CommandHistory => ({ records: [] }),
    },
});

export const { recordCommand, clearHistory } = history.actions;

export default history;
