import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { READY_MADE_RULES } from '@/alarms/rules';
import type { AlarmRule } from '@/alarms/types';
import { type AlarmEvent, type AlarmsState, MAX_EVENT_COUNT } from './types';

export const rulesAdapter = createEntityAdapter<AlarmRule>();

const initialState: AlarmsState = {
    rules: rulesAdapter.getInitialState({}, READY_MADE_RULES),
    events: [],
    isAlwaysRecording: false,
};

const alarms = createSlice({
    name: 'alarms',
    initialState,
    reducers: {
        saveAlarmRule(state, { payload }: PayloadAction<AlarmRule>) {
            rulesAdapter.setOne(state.rules, payload);
        },
        removeAlarmRule(state, { payload }: PayloadAction<string>) {
            rulesAdapter.removeOne(state.rules, payload);
        },
        /** Adds the event, or replaces the one with its id. */
        saveAlarmEvent(state, { payload: event }: PayloadAction<AlarmEvent>) {
            const index = state.events.findIndex(({ id }) => id === event.id);
            if (index >= 0) state.events[index] = event;
            else state.events = [event, ...state.events].slice(0, MAX_EVENT_COUNT);
        },
        setAlwaysRecording(state, { payload }: PayloadAction<boolean>) {
            state.isAlwaysRecording = payload;
        },
    },
});

export const { saveAlarmRule, removeAlarmRule, saveAlarmEvent, setAlwaysRecording } = alarms.actions;

export default alarms;
