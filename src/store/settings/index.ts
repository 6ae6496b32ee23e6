import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import * as id from '@/channels/ids';
import { DEFAULT_PORTS, type SourceType } from '@/protocols/types';
import { type Settings, SettingsSchema } from './types';

/** Channels that are one measurement, and must come from one sensor. */
const SENSOR_GROUPS: readonly number[][] = [
    [id.AWA, id.AWS],
    [id.TWA, id.TWS],
    [id.LAT, id.LON],
    [id.COG, id.SOG],
    [id.SET, id.DRIFT],
    [id.MARK_RANGE, id.MARK_BRG],
];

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
        /** An `originId` of null restores automatic selection. */
        preferSensor(state, { payload }: PayloadAction<{ channelId: number; originId: string | null }>) {
            const { channelId, originId } = payload;
            const group = SENSOR_GROUPS.find((channelIds) => channelIds.includes(channelId));
            for (const memberId of group ?? [channelId]) {
                if (originId === null) delete state.preferredSensors[memberId];
                else state.preferredSensors[memberId] = originId;
            }
        },
    },
});

export const { changeSettings, chooseSource, chooseBoat, preferSensor } = settings.actions;

export default settings;
