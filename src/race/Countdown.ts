import { TIME_TO_GUN } from '@/channels/ids';
import type Readings from '@/live/Readings';
import type { Reading } from '@/live/types';
import GunTimeFilter from './GunTimeFilter';

/** A timer that repeats one value for this long is stopped. */
const STOPPED_AFTER_MS = 1500;

/** Extrapolates the race timer between packets. */
export default class Countdown {
    private filter = new GunTimeFilter();
    private lastSeconds: number | null = null;
    private changedAt = -Infinity;
    private isRunning = false;

    constructor(readings: Readings) {
        readings.subscribe(TIME_TO_GUN, () => this.update(readings.get(TIME_TO_GUN)));
    }

    /** Negative after the gun, and null without a timer. */
    getSecondsLeft(now: number): number | null {
        return this.isRunning ? (this.filter.gunAt - now) / 1000 : this.lastSeconds;
    }

    private update(reading: Reading | undefined): void {
        if (!reading) {
            this.filter = new GunTimeFilter();
            this.changedAt = -Infinity;
        } else if (reading.value !== this.lastSeconds) {
            this.filter.addSample(reading.value * 1000, reading.at);
            if (this.lastSeconds !== null) this.changedAt = reading.at;
        }
        this.lastSeconds = reading?.value ?? null;
        this.isRunning = reading !== undefined && reading.at - this.changedAt < STOPPED_AFTER_MS;
    }
}
