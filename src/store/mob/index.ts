import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { recordOutcome, recordSend } from '../history';
import { getElapsedMs, getNearestFix } from './alarm';
import type { MobAlarm, MobFix, MobState } from './types';

/** Holds this close together are likely one casualty, and the first was made nearest to them. */
const SAME_INCIDENT_MS = 2 * 60_000;

const initialState: MobState = { alarms: [], shownId: null };

function isSameIncident(earlier: MobAlarm, later: MobAlarm): boolean {
    const elapsedMs = getElapsedMs(earlier, later);
    return earlier.demo === later.demo && elapsedMs >= 0 && elapsedMs < SAME_INCIDENT_MS;
}

function findAlarm({ alarms }: MobState, recordId: string): MobAlarm | undefined {
    return alarms.find(({ record }) => record.id === recordId);
}

const mob = createSlice({
    name: 'mob',
    initialState,
    reducers: {
        /** Replaces any alarm with the same `record.id`, and shows the first of its incident. */
        addAlarm(state, { payload: alarm }: PayloadAction<MobAlarm>) {
            const others = state.alarms.filter(({ record }) => record.id !== alarm.record.id);
            const first = others.find((other) => getNearestFix(other) && isSameIncident(other, alarm));
            state.alarms = [...others, alarm];
            state.shownId = (first ?? alarm).record.id;
        },
        setFixAfter(state, { payload }: PayloadAction<{ recordId: string; fix: MobFix }>) {
            const alarm = findAlarm(state, payload.recordId);
            if (alarm) alarm.fixAfter = payload.fix;
        },
        showAlarm(state, { payload: recordId }: PayloadAction<string>) {
            state.shownId = recordId;
        },
        dismissAlarm(state, { payload: recordId }: PayloadAction<string>) {
            state.alarms = state.alarms.filter(({ record }) => record.id !== recordId);
        },
    },
    extraReducers(builder) {
        builder.addMatcher(isAnyOf(recordSend, recordOutcome), (state, { payload: record }) => {
            const alarm = findAlarm(state, record.id);
            if (!alarm) return;
            alarm.record = record;
            if (record.state === 'acked') alarm.deliveredState = 'acked';
            if (record.state === 'sent' && record.note === null) alarm.deliveredState ??= 'sent';
        });
    },
});

export const { addAlarm, setFixAfter, showAlarm, dismissAlarm } = mob.actions;

export default mob;
