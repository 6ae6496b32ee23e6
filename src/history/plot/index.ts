import { isCircular } from '@/channels/angles';
import { STALE_AFTER_MS } from '@/live/freshness';
import type History from '..';
import type { Bucket } from '../Chunk';
import { selectTier, type Tier } from '../tiers';
import type { TrendKind } from '../Trend';
import fitRange, { type Range } from './axis';
import Columns, { type Column } from './Columns';
import { type Canvas, drawPaths, NO_PATHS, type Paths } from './paths';
import chooseTicks, { type Tick, type TickOptions } from './ticks';
import wrapColumns from './wrapColumns';

export interface PlotOptions extends Canvas, TickOptions {
    windowMin: number;
    trend: TrendKind | 'none';
    trendPeriodSec: number;
}

export interface Frame extends Paths {
    /** The same array for as long as the scale stands. */
    ticks: readonly Tick[];
    /** Null without a trend, or once the channel is stale. */
    trendValue: string | null;
}

const EMPTY_FRAME: Frame = { ...NO_PATHS, ticks: [], trendValue: null };

/** A longer plot has wider columns, so that its cost does not grow with the screen. */
const MAX_COLUMN_COUNT = 420;

function extent(columns: readonly Column[]): Range {
    let least = Infinity;
    let most = -Infinity;
    for (let position = 0; position < columns.length; position++) {
        const { low, high, trend } = columns[position];
        if (low < least) least = low;
        if (high > most) most = high;
        if (trend < least) least = trend;
        if (trend > most) most = trend;
    }
    return [least, most];
}

/** Everything one graph draws, apart from React. */
export default class Plot {
    private readonly history: History;
    private readonly options: PlotOptions;
    private readonly isCircular: boolean;
    private readonly tier: Tier;
    private readonly columnCount: number;
    private readonly columnMs: number;
    private cache: { revision: string; columns: Columns } | null = null;
    private range: Range | null = null;
    private ticks: readonly Tick[] = [];

    constructor(history: History, options: PlotOptions) {
        this.history = history;
        this.options = { ...options, length: Math.floor(options.length) };
        this.isCircular = isCircular(options.channel.kind);
        const windowMs = options.windowMin * 60_000;
        this.tier = selectTier(windowMs);
        this.columnCount = Math.min(this.options.length, MAX_COLUMN_COUNT);
        this.columnMs = windowMs / this.columnCount;
    }

    draw(now: number): Frame {
        const { history, options } = this;
        if (!(options.length >= 1 && options.breadth >= 1)) return EMPTY_FRAME;
        const newestIndex = Math.floor(now / this.columnMs);
        const columns = this.limitToOneRotation(this.getColumns(newestIndex - this.columnCount));
        if (columns.length === 0) return EMPTY_FRAME;

        const range = fitRange(options.channel, extent(columns), this.range);
        if (range !== this.range) this.ticks = chooseTicks(range, options);
        this.range = range;

        const { trend } = columns[columns.length - 1];
        const isFresh = history.getBuckets(options.channel.id, now - STALE_AFTER_MS).length > 0;
        const trendValue = isFresh && !Number.isNaN(trend) ? options.formatLabel(trend) : null;
        const paths = drawPaths(columns, { newestIndex, columnCount: this.columnCount }, range, options);
        return { ...paths, ticks: this.ticks, trendValue };
    }

    private getColumns(firstIndex: number): readonly Column[] {
        const { channel, trend, trendPeriodSec } = this.options;
        const revision = this.history.getRevision(channel.id);
        if (revision !== this.cache?.revision) {
            const trendOptions = trend === 'none'
                ? null
                : { kind: trend, periodSec: trendPeriodSec, isCircular: this.isCircular };
            const getBuckets = (from: number): Bucket[] =>
                this.history.getBuckets(channel.id, from, Infinity, this.tier);
            const timing = { columnMs: this.columnMs, gapMs: this.tier.gapMs };
            this.cache = { revision, columns: new Columns(getBuckets, timing, trendOptions) };
        }
        return this.cache.columns.getColumns(firstIndex);
    }

    /** Unwrapped headings and wind angles grow by 360° with every lap, so data that spans more than that is wrapped again. */
    private limitToOneRotation(columns: readonly Column[]): readonly Column[] {
        if (!this.isCircular) return columns;
        const [min, max] = extent(columns);
        return max - min > 360 ? wrapColumns(columns, this.options.channel.kind === 'windAngle' ? -180 : 0) : columns;
    }
}
