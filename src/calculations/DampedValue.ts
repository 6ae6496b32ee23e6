import { wrap180 } from '@/channels/angles';

const TIME_CONSTANT_MS = 2500;

/** An exponential average that removes the effect of single waves from the wind. */
export default class DampedValue {
    private readonly isBearing: boolean;
    /** The average and its time before the latest sample, which another at the same time replaces. */
    private previous = { value: 0, at: -Infinity };
    private latest = this.previous;

    constructor({ isBearing = false } = {}) {
        this.isBearing = isBearing;
    }

    /** Adds a sample, and returns the average. */
    update(sample: number, at: number): number {
        if (at > this.latest.at) this.previous = this.latest;
        const { previous } = this;
        const change = this.isBearing ? wrap180(sample - previous.value) : sample - previous.value;
        const remainingFraction = Math.exp((previous.at - at) / TIME_CONSTANT_MS);
        this.latest = { value: sample - change * remainingFraction, at };
        return this.latest.value;
    }
}
