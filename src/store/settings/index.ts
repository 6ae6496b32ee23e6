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
        /** Commands must not go to a boat that is not displayed, so another target is cleared. */
        chooseBoat(state, { payload: address }: PayloadAction<string>) {
            state.boatAddress = address;
            if (state.targetIp !== address) state.targetIp = '';
        },
    },
});

export const { changeSettings, chooseSource, chooseBoat } = settings.actions;

export default settings;
