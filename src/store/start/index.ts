import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { KeptStart, StartOptions, StartOwner, StartState } from './types';

const EMPTY_START: KeptStart = { port: null, starboard: null, timer: null, isReversed: false, isDownwind: false };

const initialState: StartState = {
    boat: EMPTY_START,
    demo: EMPTY_START,
    options: { distanceUnit: 'metres', hasSound: true, hasVibration: true },
};

const start = createSlice({
    name: 'start',
    initialState,
    reducers: {
        changeStart(state, { payload }: PayloadAction<{ owner: StartOwner; changes: Partial<KeptStart> }>) {
            Object.assign(state[payload.owner], payload.changes);
        },
        changeStartOptions(state, { payload }: PayloadAction<Partial<StartOptions>>) {
            Object.assign(state.options, payload);
        },
    },
});

export const { changeStart, changeStartOptions } = start.actions;

export default start;
