import { RADIANS_PER_DEGREE, wrap180 } from '@/channels/angles';

/** Samples in the same tenth of a second share a cell, so a faster source takes no more room and loses no peak. */
export const CELL_MS = 100;

/**
 * One channel's recent samples, in a ring of cells. Cells are numbered from the first ever, `first` up to `end`,
 * and cell `n` is stored at `n % capacity`.
 */
export default class Series {
    readonly capacity: number;
    readonly isCircular: boolean;
    readonly times: Float64Array;
    readonly counts: Uint32Array;
    /** The least and greatest sample. Angles are unwrapped: 359 is followed by 361, not 1. */
    readonly lows: Float64Array;
    readonly highs: Float64Array;
    /** The sum of the samples, or for angles the sum of their cosines. */
    readonly sums: Float64Array;
    /** For angles, the sum of their sines. */
    readonly sines: Float64Array;
    first = 0;
    end = 0;
    /** Rises when cells already stored change, so that whatever was worked out from them starts again. */
    revision = 0;

    private latest = 0;

    constructor(seconds: number, isCircular: boolean) {
        this.capacity = seconds * 1000 / CELL_MS + 1;
        this.isCircular = isCircular;
        this.times = new Float64Array(this.capacity);
        this.counts = new Uint32Array(this.capacity);
        this.lows = new Float64Array(this.capacity);
        this.highs = new Float64Array(this.capacity);
        this.sums = new Float64Array(this.capacity);
        this.sines = new Float64Array(this.capacity);
    }

    push(at: number, sample: number): void {
        const isEmpty = this.end === this.first;
        const value = this.isCircular && !isEmpty ? this.latest + wrap180(sample - this.latest) : sample;
        this.latest = value;

        let cell = (this.end - 1) % this.capacity;
        if (isEmpty || Math.floor(at / CELL_MS) > Math.floor(this.times[cell] / CELL_MS)) {
            cell = this.end++ % this.capacity;
            if (this.end - this.first > this.capacity) this.first++;
            this.times[cell] = at;
            this.counts[cell] = this.sums[cell] = this.sines[cell] = 0;
            this.lows[cell] = this.highs[cell] = value;
        }
        this.counts[cell]++;
        if (value < this.lows[cell]) this.lows[cell] = value;
        if (value > this.highs[cell]) this.highs[cell] = value;
        this.sums[cell] += this.isCircular ? Math.cos(sample * RADIANS_PER_DEGREE) : sample;
        if (this.isCircular) this.sines[cell] += Math.sin(sample * RADIANS_PER_DEGREE);
    }

    /** The number of the first cell at or after that time. */
    findCell(at: number): number {
        let low = this.first;
        let high = this.end;
        while (low < high) {
            const middle = Math.floor((low + high) / 2);
            if (this.times[middle % this.capacity] < at) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    /** Turns every stored angle, for a change of north. */
    rotate(degrees: number): void {
        const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
        const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
        for (let number = this.first; number < this.end; number++) {
            const cell = number % this.capacity;
            const cosines = this.sums[cell];
            this.sums[cell] = cosines * cos - this.sines[cell] * sin;
            this.sines[cell] = cosines * sin + this.sines[cell] * cos;
            this.lows[cell] += degrees;
            this.highs[cell] += degrees;
        }
        this.latest += degrees;
        this.revision++;
    }

    clear(): void {
        this.first = this.end;
        this.revision++;
    }
}
