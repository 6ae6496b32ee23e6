import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { recordCommand } from '../history';
import { StoredRecordSchema } from '../history/types';
import type { SliceFormat } from '../persistence/format';

const AlarmSchema = v.object({
    /** The time and position of the press. Nothing ever moves them. */
    at: v.number(),
    position: v.nullable(v.object({ lat: v.number(), lon: v.number() })),
    /** The position is the Demo boat's. */
    demo: v.boolean(),
    /** Its own copy of the command, which outlives a cleared history. */
    record: StoredRecordSchema,
});

export const MobSchema = v.object({ alarms: v.array(AlarmSchema) });

export const MOB_FORMAT: SliceFormat<v.InferOutput<typeof MobSchema>> = {
    schema: MobSchema,
    migrations: [],
};

export type MobAlarm = v.InferOutput<typeof AlarmSchema>;

const initialState: v.InferOutput<typeof MobSchema> = { alarms: [] };

/** Every MOB press that has not been dismissed, oldest first. */
const mob = createSlice({
    name: 'mob',
    initialState,
    reducers: {
        /** Replaces any alarm with the same `record.id`. */
        addAlarm(state, { payload }: PayloadAction<MobAlarm>) {
            state.alarms = [...state.alarms.filter(({ record }) => record.id !== payload.record.id), payload];
        },
        dismissAlarm(state, { payload: recordId }: PayloadAction<string>) {
            state.alarms = state.alarms.filter(({ record }) => record.id !== recordId);
        },
    },
    extraReducers(builder) {
        builder.addCase(recordCommand, (state, { payload }) => {
            const alarm = state.alarms.find(({ record }) => record.id === payload.id);
            if (alarm) alarm.record = payload;
        });
    },
});

export const { addAlarm, dismissAlarm } = mob.actions;

export default mob;
