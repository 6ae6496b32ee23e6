import { formatValue } from '@/channels/format';
import type { Channel, UnitChoices } from '@/channels/types';
import { unitFactor } from '@/channels/units';
import clamp from '@/utility/clamp';
import type Series from '../history/Series';
import Trend, { type TrendKind } from '../history/Trend';
import { STALE_AFTER_MS } from '../types';
import { fitRange, type Range, roundTicks } from './axis';
import Columns, { type Column } from './Columns';
import { type Canvas, drawPaths, NO_PATHS, type Paths } from './paths';
import wrapColumns from './wrapColumns';

export interface PlotOptions extends Canvas {
    channel: Channel;
    units: UnitChoices;
    windowMin: number;
    trend: TrendKind | 'none';
    trendPeriodSec: number;
}

export interface Tick {
    label: string;
    /** From 0 at the low end of the scale to 1 at the high end. */
    fraction: number;
}

export interface Frame extends Paths {
    /** The same array for as long as the scale stands. */
    ticks: readonly Tick[];
    /** Null without a trend, or once the channel is stale. */
    trendValue: string | null;
}

export const EMPTY_FRAME: Frame = { ...NO_PATHS, ticks: [], trendValue: null };

const TICK_SPACING = 56;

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
    private readonly series: Series;
    private readonly options: PlotOptions;
    private readonly columnMs: number;
    private readonly columns: Columns;
    private range: Range | null = null;
    private ticks: readonly Tick[] = [];

    constructor(series: Series, options: PlotOptions) {
        const { windowMin, trend, trendPeriodSec } = options;
        this.series = series;
        this.options = { ...options, length: Math.floor(options.length) };
        this.columnMs = windowMin * 60_000 / this.options.length;
        this.columns = new Columns(series, trend === 'none' ? null : new Trend(series, trend, trendPeriodSec), this.columnMs);
    }

    draw(now: number): Frame {
        const { series, options } = this;
        if (!(options.length >= 1 && options.breadth >= 1)) return EMPTY_FRAME;
        const newestIndex = Math.floor(now / this.columnMs);
        const columns = this.limitToOneRotation(this.columns.since(newestIndex - options.length));
        if (columns.length === 0) return EMPTY_FRAME;

        const range = fitRange(options.channel, extent(columns), this.range);
        if (range !== this.range) this.ticks = this.labelTicks(range);
        this.range = range;

        const { trend } = columns[columns.length - 1];
        const isFresh = now - series.times[(series.end - 1) % series.capacity] <= STALE_AFTER_MS;
        const trendValue = isFresh && !Number.isNaN(trend) ? formatValue(options.channel, trend, options.units) : null;
        return { ...drawPaths(columns, newestIndex, range, options), ticks: this.ticks, trendValue };
    }

    /** Unwrapped headings and wind angles grow by 360° with every lap, so data that spans more than that is wrapped again. */
    private limitToOneRotation(columns: readonly Column[]): readonly Column[] {
        if (!this.series.isCircular) return columns;
        const [min, max] = extent(columns);
        return max - min > 360 ? wrapColumns(columns, this.options.channel.kind === 'windAngle' ? -180 : 0) : columns;
    }

    private labelTicks([low, high]: Range): Tick[] {
        const { channel, units, breadth } = this.options;
        const factor = unitFactor(channel, units);
        // Ticks more than 180° apart would have ambiguous labels.
        const minTickCount = this.series.isCircular ? (high - low) / 180 : 0;
        const tickCount = clamp(Math.max(breadth / TICK_SPACING, minTickCount), 1.5, 8);
        const ticks = roundTicks(channel.kind, [low * factor, high * factor], tickCount);
        const decimals = clamp(Math.ceil(-Math.log10(ticks[1] - ticks[0]) - 1e-6), 0, 3);
        return ticks.map((tick) => ({
            label: formatValue(channel, tick / factor, units, decimals),
            fraction: (tick / factor - low) / (high - low),
        }));
    }
}
