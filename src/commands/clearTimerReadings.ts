import { TIME_TO_BURN, TIME_TO_GUN } from '@/channels/ids';
import type Instruments from '@/instruments';
import { after } from '@/utility/timers';

const TIMER_CHANNEL_IDS = [TIME_TO_GUN, TIME_TO_BURN];

/** The longest time after a Kill in which packets sent before it may still arrive. */
const IN_FLIGHT_MS = 1000;

/**
 * Expedition stops sending a killed timer, so its readings are removed now, and again if only
 * in-flight packets restored them.
 */
export default function clearTimerReadings({ readings, clock }: Instruments): void {
    readings.clear(TIMER_CHANNEL_IDS);
    after(2 * IN_FLIGHT_MS, () => {
        const isRestarted = readings.getFresh(TIME_TO_GUN, clock.now(), IN_FLIGHT_MS);
        if (!isRestarted) readings.clear(TIMER_CHANNEL_IDS);
    });
}
