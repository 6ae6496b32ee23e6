import { RADIANS_PER_DEGREE } from '@/channels/angles';
import { SILENT_AFTER_MS } from '../types';
import type Series from './Series';

export type TrendKind = 'ma' | 'ema';

/** A value this many times the rest swamps a running sum, which is then added up again. */
const SWAMPING = 1e6;

/** After this many periods, where an EMA started from no longer shows. */
const EMA_MEMORY = 6;

/** A moving average of a series, at a constant cost for each new cell. Angles are averaged as vectors. */
export default class Trend {
    private readonly series: Series;
    private readonly isExponential: boolean;
    private readonly periodMs: number;
    private revision = -1;

    // The window is the cells from `from` up to `current`. The current cell may still grow, so it is kept out of the sums.
    private runStart = 0;
    private from = 0;
    private current = 0;
    private count = 0;
    private sum = 0;
    private sine = 0;

    // The average before the current cell, and with it.
    private earlierX = 0;
    private earlierY = 0;
    private x = 0;
    private y = 0;
    private countedInCurrent = 0;

    constructor(series: Series, kind: TrendKind, periodSec: number) {
        this.series = series;
        this.isExponential = kind === 'ema';
        this.periodMs = periodSec * 1000;
    }

    /** The average at the newest sample, or null if there is none. */
    latest(): number | null {
        const { first, end } = this.series;
        return end > first ? this.at(end - 1) : null;
    }

    /** The average at a cell; -180 to 180 for angles. Cheap as long as cells are asked for in order. */
    at(number: number): number {
        const { series } = this;
        if (this.revision !== series.revision || number < this.current || this.from < series.first) this.restart(number);
        if (this.countedInCurrent !== series.counts[this.current % series.capacity]) this.average();
        while (this.current < number) {
            this.advance();
            this.average();
        }
        return series.isCircular ? Math.atan2(this.y, this.x) / RADIANS_PER_DEGREE : this.x;
    }

    private restart(number: number): void {
        const { series } = this;
        const memory = this.periodMs * (this.isExponential ? EMA_MEMORY : 1);
        this.revision = series.revision;
        this.current = series.findCell(series.times[number % series.capacity] - memory);
        this.emptyWindow();
        this.average();
    }

    private emptyWindow(): void {
        this.runStart = this.from = this.current;
        this.count = this.sum = this.sine = 0;
    }

    private advance(): void {
        const { capacity, times, counts, sums, sines } = this.series;
        const previous = this.current++ % capacity;
        const time = times[this.current % capacity];
        if (this.isExponential && time - times[previous] > SILENT_AFTER_MS) return this.emptyWindow();

        this.earlierX = this.x;
        this.earlierY = this.y;
        this.count += counts[previous];
        this.sum += sums[previous];
        this.sine += sines[previous];
        for (let cell = this.from % capacity; time - times[cell] >= this.periodMs; cell = ++this.from % capacity) {
            const leaving = sums[cell];
            const sum = this.sum - leaving;
            this.count -= counts[cell];
            this.sine -= sines[cell];
            this.sum = leaving * leaving > SWAMPING * SWAMPING * (sum * sum + 1) ? this.addUp(this.from + 1) : sum;
        }
    }

    private addUp(from: number): number {
        let sum = 0;
        for (let number = from; number < this.current; number++) {
            sum += this.series.sums[number % this.series.capacity];
        }
        return sum;
    }

    private average(): void {
        const { capacity, counts, sums, sines } = this.series;
        const cell = this.current % capacity;
        const count = this.countedInCurrent = counts[cell];
        if (!this.isExponential || this.current === this.runStart) {
            this.x = (this.sum + sums[cell]) / (this.count + count);
            this.y = (this.sine + sines[cell]) / (this.count + count);
            return;
        }
        const alpha = 2 / (this.periodMs * this.samplesPerMs(count) + 1);
        const kept = alpha >= 1 ? 0 : (1 - alpha) ** count;
        this.x = (1 - kept) * sums[cell] / count + kept * this.earlierX;
        this.y = (1 - kept) * sines[cell] / count + kept * this.earlierY;
    }

    /** The channel's rate, measured over the window, or from the cell before if the window holds no other. */
    private samplesPerMs(count: number): number {
        const { capacity, times, counts } = this.series;
        const time = times[this.current % capacity];
        if (this.from === this.current) return count / (time - times[(this.current - 1) % capacity]);
        const oldest = this.from % capacity;
        return (this.count + count - counts[oldest]) / (time - times[oldest]);
    }
}
