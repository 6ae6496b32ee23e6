import type { North } from '@/channels/types';
import type { SampleSum } from '@/utility/SlidingWindow';

/**
 * The samples of one interval. `x` is their sum, or for angles `x` and `y` are the sums of their
 * cosines and sines. `min` and `max` of angles are unwrapped: 359 is followed by 361, not by 1.
 */
export interface Bucket extends SampleSum {
    readonly min: number;
    readonly max: number;
}

const CAPACITY = 256;

/** A fixed number of consecutive buckets, in typed arrays. */
export default class Chunk {
    /** The reference of its samples, if they are bearings. */
    readonly north: North | null;

    private readonly times = new Float64Array(CAPACITY);
    private readonly counts = new Uint32Array(CAPACITY);
    private readonly minima = new Float64Array(CAPACITY);
    private readonly maxima = new Float64Array(CAPACITY);
    private readonly xSums = new Float64Array(CAPACITY);
    /** Allocated for angles only. */
    private readonly ySums: Float64Array | null;
    private length = 0;

    constructor(isCircular: boolean, north: North | null) {
        this.north = north;
        this.ySums = isCircular ? new Float64Array(CAPACITY) : null;
    }

    isFull(): boolean {
        return this.length === CAPACITY;
    }

    getLastTime(): number {
        return this.times[this.length - 1];
    }

    addBucket({ at, count, min, max, x, y }: Bucket): void {
        const index = this.length++;
        this.times[index] = at;
        this.counts[index] = count;
        this.minima[index] = min;
        this.maxima[index] = max;
        this.xSums[index] = x;
        if (this.ySums) this.ySums[index] = y;
    }

    /** The buckets from time `from` to time `to`, inclusive. */
    getBuckets(from: number, to: number): Bucket[] {
        const { times, counts, minima, maxima, xSums, ySums, length } = this;
        // Most queries are for the newest few buckets, so the search starts at the end.
        let startIndex = length;
        while (startIndex > 0 && times[startIndex - 1] >= from) startIndex--;

        const buckets: Bucket[] = [];
        for (let index = startIndex; index < length && times[index] <= to; index++) {
            buckets.push({
                at: times[index],
                count: counts[index],
                min: minima[index],
                max: maxima[index],
                x: xSums[index],
                y: ySums ? ySums[index] : 0,
            });
        }
        return buckets;
    }
}
