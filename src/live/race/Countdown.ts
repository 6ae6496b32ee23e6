import { TIME_TO_GUN } from '@/channels/ids';
import type Readings from '../Readings';

/** A timer that repeats one value for longer than this is standing still. */
const STANDSTILL_MS = 1500;

/** A packet that puts the gun later by less than this was only held up on the way. */
const JITTER_MS = 500;

/** Runs the race timer on between packets. */
export default class Countdown {
    private seconds: number | null = null;
    private changedAt = -Infinity;
    private gunAt = Infinity;
    private isRunning = false;

    constructor(readings: Readings) {
        readings.subscribe(TIME_TO_GUN, () => {
            const reading = readings.get(TIME_TO_GUN);
            if (!reading) this.changedAt = -Infinity;
            if (reading && this.seconds !== null && reading.value !== this.seconds) {
                const gunAt = reading.at + reading.value * 1000;
                if (gunAt < this.gunAt || gunAt - this.gunAt > JITTER_MS) this.gunAt = gunAt;
                this.changedAt = reading.at;
            }
            this.seconds = reading?.value ?? null;
            this.isRunning = reading !== undefined && reading.at - this.changedAt < STANDSTILL_MS;
        });
    }

    /** Negative after the gun, and null without a timer. */
    secondsLeft(now: number): number | null {
        return this.isRunning ? (this.gunAt - now) / 1000 : this.seconds;
    }
}
