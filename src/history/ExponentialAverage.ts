import type { Vector } from '@/channels/vector';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type { SampleSum } from '@/utility/SlidingWindow';

interface State extends Vector {
    /** The time of the last bucket, and the interval before it. */
    at: number;
    intervalMs: number;
    sampleCount: number;
    /** Exponentially weighted totals without gaps, whose ratio is the sample rate. */
    rateSamples: number;
    rateMs: number;
}

const EMPTY_STATE: State = {
    x: 0, y: 0, at: -Infinity, intervalMs: 0, sampleCount: 0, rateSamples: 0, rateMs: 0,
};

/** The rate follows about the last 20 buckets. */
const RATE_DECAY = 0.95;

/** A long interval is a gap unless the channel is slow, in which case its intervals are similar. */
const GAP_INTERVAL_RATIO = 3;

/** An exponential moving average with α = 2 / (period × rate + 1). */
export default class ExponentialAverage {
    private readonly periodMs: number;
    private state = EMPTY_STATE;
    /** The state before the newest bucket, which may still gain samples. */
    private previousState = EMPTY_STATE;

    constructor(periodMs: number) {
        this.periodMs = periodMs;
    }

    /** Adds `bucket`, which replaces the newest bucket if both have the same `at`. */
    add(bucket: SampleSum): void {
        if (bucket.at !== this.state.at) this.previousState = this.state;
        this.state = this.getNextState(this.previousState, bucket);
    }

    getMean(): Vector {
        return this.state;
    }

    private getNextState(previous: State, { at, count, x, y }: SampleSum): State {
        const intervalMs = at - previous.at;
        if (intervalMs >= this.periodMs) {
            return { ...EMPTY_STATE, at, x: x / count, y: y / count, sampleCount: count };
        }

        // A gap must not lower the rate, or the first sample after it would get a large weight.
        const isGap = intervalMs > SILENT_AFTER_MS
            && intervalMs > previous.intervalMs * GAP_INTERVAL_RATIO;
        const rateSamples = previous.rateSamples * RATE_DECAY + (isGap ? 0 : count);
        const rateMs = previous.rateMs * RATE_DECAY + (isGap ? 0 : intervalMs);
        const alpha = rateMs > 0 ? 2 / (this.periodMs * rateSamples / rateMs + 1) : 0;

        // It starts as a plain mean, so that the first sample weighs no more than the next ones.
        const sampleCount = previous.sampleCount + count;
        const weight = Math.max(1 - (1 - alpha) ** count, count / sampleCount);
        return {
            x: previous.x + weight * (x / count - previous.x),
            y: previous.y + weight * (y / count - previous.y),
            at,
            intervalMs,
            sampleCount,
            rateSamples,
            rateMs,
        };
    }
}
