import { wrap180 } from '@/channels/angles';
import type { Bucket } from '../Chunk';
import Trend, { type TrendOptions } from '../Trend';

/** The samples that fall on one pixel along the time axis. */
export interface Column {
    /** Counted from time 0, so that a column's samples do not change as the plot scrolls. */
    index: number;
    low: number;
    high: number;
    /** Whether the low came before the high. */
    isRising: boolean;
    /** At the column's last sample, unwrapped like `low` and `high`. NaN without a trend. */
    trend: number;
    /** Whether a gap lies between this column and the one before. */
    followsGap: boolean;
}

/** Reduces buckets to their minimum and maximum in each column, reading each bucket only once. */
export default class Columns {
    private readonly getBuckets: (from: number) => Bucket[];
    private readonly columnMs: number;
    private readonly gapMs: number;
    private readonly trend: Trend | null;
    private readonly isCircular: boolean;
    private readonly columns: Column[] = [];
    private lastBucket: Bucket | null = null;

    constructor(
        getBuckets: (from: number) => Bucket[],
        { columnMs, gapMs }: { columnMs: number; gapMs: number },
        trendOptions: TrendOptions | null,
    ) {
        this.getBuckets = getBuckets;
        this.columnMs = columnMs;
        this.gapMs = gapMs;
        this.trend = trendOptions && new Trend(trendOptions);
        this.isCircular = trendOptions?.isCircular ?? false;
    }

    /** The columns from `firstIndex` on. `firstIndex` must not decrease between calls. */
    getColumns(firstIndex: number): readonly Column[] {
        const { columns } = this;
        const startAt = (firstIndex - 1) * this.columnMs - (this.trend?.warmUpMs ?? 0);
        // The last bucket is read again, because it may have gained samples.
        const from = Math.max(startAt, this.lastBucket?.at ?? -Infinity);
        for (const bucket of this.getBuckets(from)) this.addBucket(bucket);
        this.updateLastTrend();

        const firstKept = columns.findIndex(({ index }) => index >= firstIndex);
        columns.splice(0, firstKept < 0 ? columns.length : firstKept);
        return columns;
    }

    private addBucket(bucket: Bucket): void {
        const { at, min, max } = bucket;
        const index = Math.floor(at / this.columnMs);
        const followsGap = !this.lastBucket || at - this.lastBucket.at > this.gapMs;

        let column: Column | undefined = this.columns[this.columns.length - 1];
        if (column?.index !== index || followsGap) {
            this.updateLastTrend();
            const isRising = max >= (this.lastBucket?.max ?? max);
            column = { index, low: min, high: max, isRising, trend: NaN, followsGap };
            this.columns.push(column);
        }
        if (min < column.low) {
            column.low = min;
            column.isRising = false;
        }
        if (max > column.high) {
            column.high = max;
            column.isRising = true;
        }
        this.trend?.add(bucket);
        this.lastBucket = bucket;
    }

    private updateLastTrend(): void {
        const column = this.columns.at(-1);
        if (!this.trend || !column || !this.lastBucket) return;

        const value = this.trend.getValue();
        const { max } = this.lastBucket;
        column.trend = this.isCircular ? max + wrap180(value - max) : value;
    }
}
