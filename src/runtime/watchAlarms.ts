import { nanoid } from '@reduxjs/toolkit';
import { saveAlarmEvent } from '@/store/alarms';
import { selectArmedRules } from '@/store/alarms/selectors';
import type { AlarmEvent } from '@/store/alarms/types';
import isMuted from './isMuted';
import observeStore from './observeStore';
import soundAlarm from './soundAlarm';
import type { Runtime } from './types';

/** Stores each of the real boat's alarms, and its worst value as that changes. */
function logAlarms({ store, alarms, services }: Runtime): void {
    let openEvents = new Map<string, AlarmEvent>();

    alarms.raised.subscribe(() => {
        const previousEvents = openEvents;
        openEvents = new Map();
        if (store.getState().settings.demo) return;

        for (const { rule, cause, raisedAt, worstValue } of alarms.raised.get()) {
            const key = `${rule.id}/${raisedAt}`;
            const previous = previousEvents.get(key);
            const event = { id: nanoid(10), timestamp: services.clock.wall(), ...previous, rule, cause, worstValue };
            openEvents.set(key, event);
            if (worstValue !== previous?.worstValue) store.dispatch(saveAlarmEvent(event));
        }
    });
}

export default function watchAlarms(runtime: Runtime): void {
    const { store, alarms, instruments, services } = runtime;
    let pulseIndex = 0;

    logAlarms(runtime);
    observeStore(store, selectArmedRules, (rules) => alarms.setRules(rules));
    instruments.ticks.subscribe(() => {
        if (alarms.isSounding() && !isMuted(runtime)) soundAlarm(services, pulseIndex++);
    });
}
