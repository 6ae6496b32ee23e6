import { wrap180 } from '@/channels/angles';
import type Series from '../history/Series';
import type Trend from '../history/Trend';
import { SILENT_AFTER_MS } from '../types';

/** The samples that fall on one pixel along the time axis. */
export interface Column {
    /** Counted from the start of the clock, so that a column's samples never change as the plot scrolls. */
    index: number;
    low: number;
    high: number;
    /** Whether the low came before the high. */
    isRising: boolean;
    /** At the column's last sample, on the same turn of the circle. NaN without a trend. */
    trend: number;
    /** Whether a gap lies between this column and the one before. */
    followsGap: boolean;
}

/** Reduces a series to its least and greatest sample in each column, reading only what is new each time. */
export default class Columns {
    private readonly series: Series;
    private readonly trend: Trend | null;
    private readonly columnMs: number;
    private columns: Column[] = [];
    private revision = -1;
    private next = 0;
    private lastTime = -Infinity;

    constructor(series: Series, trend: Trend | null, columnMs: number) {
        this.series = series;
        this.trend = trend;
        this.columnMs = columnMs;
    }

    /** The columns from that index on. */
    since(firstIndex: number): readonly Column[] {
        const { series } = this;
        if (this.revision !== series.revision) {
            this.revision = series.revision;
            this.columns = [];
            this.next = 0;
        }
        this.read(Math.max(this.next, series.findCell((firstIndex - 1) * this.columnMs)));

        const kept = this.columns.findIndex(({ index }) => index >= firstIndex);
        this.columns.splice(0, kept < 0 ? this.columns.length : kept);
        return this.columns;
    }

    private read(from: number): void {
        const { columns, trend, columnMs } = this;
        const { capacity, times, lows, highs, end, isCircular } = this.series;
        let column = columns.at(-1);
        let { lastTime } = this;

        const finish = (finished: Column, number: number): void => {
            if (!trend) return;
            const near = highs[number % capacity];
            finished.trend = isCircular ? near + wrap180(trend.at(number) - near) : trend.at(number);
        };

        for (let number = from; number < end; number++) {
            const cell = number % capacity;
            const time = times[cell];
            const low = lows[cell];
            const high = highs[cell];
            const index = Math.floor(time / columnMs);
            const followsGap = time - lastTime > SILENT_AFTER_MS;
            lastTime = time;
            if (!column || column.index !== index || followsGap) {
                if (column && number > from) finish(column, number - 1);
                column = { index, low, high, isRising: true, trend: NaN, followsGap };
                columns.push(column);
            }
            if (low < column.low) {
                column.low = low;
                column.isRising = false;
            }
            if (high > column.high) {
                column.high = high;
                column.isRising = true;
            }
        }
        if (column && end > from) finish(column, end - 1);

        // The newest cell may still grow, so it is read again next time.
        this.next = Math.max(from, end - 1);
        this.lastTime = lastTime;
    }
}
