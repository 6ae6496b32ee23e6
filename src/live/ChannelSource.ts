import { SILENT_AFTER_MS } from './freshness';
import type LinkClock from './LinkClock';
import type { Reading } from './types';

const SLOW_INTERVAL_MS = 3000;

/** A slow source yields only to one this many times as fast, so that equals do not alternate. */
const MIN_RATE_RATIO = 1.25;

/** Readings this close together are one burst, and say nothing about the source's rate. */
const BURST_MS = 20;

/** A slow source times out after this many of its intervals. */
const TIMEOUT_INTERVAL_COUNT = 2.5;

/** The weight of each interval in the displayed rate. */
const RATE_WEIGHT = 0.1;

/** One sensor or calculation that provides one channel. */
export default class ChannelSource {
    readonly originId: string;
    readonly priority: number;
    /** Its latest reading, whether or not it is the selected source. */
    reading: Reading;
    /** The usual time between its readings; 0 until measured. */
    intervalMs = 0;
    /** False after it reports no bottom, no fix or no result. */
    isAvailable = true;

    private readonly clock: LinkClock;
    private lastActiveMs: number;
    private previousIntervalMs = Infinity;
    private meanIntervalMs = 0;

    constructor(reading: Reading, clock: LinkClock) {
        this.originId = reading.origin.id;
        this.priority = reading.origin.priority;
        this.reading = reading;
        this.clock = clock;
        this.lastActiveMs = clock.activeMs;
    }

    /** Without `intervalMs`, the interval is measured. */
    update(reading: Reading, intervalMs?: number): void {
        if (intervalMs === undefined) this.measureInterval(reading.arrivedAt);
        else this.intervalMs = intervalMs;

        this.reading = reading;
        this.isAvailable = true;
        this.lastActiveMs = this.clock.activeMs;
    }

    /** Readings a second, or null until measured. A calculation has the rate of its slowest input. */
    getRate(): number | null {
        const isSensor = this.reading.origin.kind === 'sensor';
        const intervalMs = isSensor ? this.meanIntervalMs : this.intervalMs;
        return intervalMs > 0 ? 1000 / intervalMs : null;
    }

    isActive(): boolean {
        const timeoutMs = this.isSlow() ? this.intervalMs * TIMEOUT_INTERVAL_COUNT : SILENT_AFTER_MS;
        return this.isAvailable && this.getAbsentMs() <= timeoutMs;
    }

    /** The time for which packets have arrived without a reading from this source. */
    getAbsentMs(): number {
        return this.clock.activeMs - this.lastActiveMs;
    }

    isSlow(): boolean {
        return this.intervalMs > SLOW_INTERVAL_MS;
    }

    /** A slow source yields to a faster one, unless that is an estimate. */
    yieldsTo(other: ChannelSource): boolean {
        return this.isSlow()
            && other.intervalMs * MIN_RATE_RATIO < this.intervalMs
            && other.reading.origin.kind !== 'estimate';
    }

    private measureInterval(arrivedAt: number): void {
        const intervalMs = arrivedAt - this.reading.arrivedAt;
        const spansOutage = this.reading.arrivedAt < this.clock.resumedAt;
        if (intervalMs > BURST_MS && !spansOutage) {
            // The shorter of two intervals, so that one lost line does not make a source slow.
            this.intervalMs = Math.min(intervalMs, this.previousIntervalMs);
            this.previousIntervalMs = intervalMs;
        }
        if (this.meanIntervalMs === 0) this.meanIntervalMs = intervalMs;
        else if (!spansOutage) this.meanIntervalMs += (intervalMs - this.meanIntervalMs) * RATE_WEIGHT;
    }
}
