import { createSlice } from '@reduxjs/toolkit';
import { recordOutcome, recordSend } from '../history';
import type { CommandRecord } from '../history/types';

const initialState: CommandRecord[] = [];

/** The last real send of each command type since launch, oldest first. It is not stored. */
const lastCommands = createSlice({
    name: 'lastCommands',
    initialState,
    reducers: {},
    extraReducers(builder) {
        builder.addCase(recordSend, (records, { payload }) => {
            if (payload.note === 'demo') return records;
            return [...records.filter(({ type }) => type !== payload.type), payload];
        });
        builder.addCase(recordOutcome, (records, { payload }) => (
            records.map((record) => (record.id === payload.id ? payload : record))
        ));
    },
});

export default lastCommands;
