import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { DEFAULT_PORTS, type SourceType } from '@/protocols/types';
import { type Settings, SettingsSchema } from './types';

const settings = createSlice({
    name: 'settings',
    initialState: v.parse(SettingsSchema, {}),
    reducers: {
        changeSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
            Object.assign(state, payload);
        },
        /** The port follows the source, unless the sailor has set one of their own. */
        chooseSource(state, { payload }: PayloadAction<SourceType>) {
            if (state.listenPort === DEFAULT_PORTS[state.sourceType]) state.listenPort = DEFAULT_PORTS[payload];
            state.sourceType = payload;
        },
    },
});

export const { changeSettings, chooseSource } = settings.actions;

export default settings;
