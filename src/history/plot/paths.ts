import type { Range } from './axis';
import type { Column } from './Columns';

export interface Paths {
    line: string;
    /** The columns that have a gap on both sides. */
    dots: string;
    trend: string;
    /** The shading where the data is above its trend, and below it. */
    above: string;
    below: string;
}

export interface Canvas {
    /** Pixels along the time axis and across it. */
    length: number;
    breadth: number;
    /** Time runs up the plot with the newest at the top, and higher values lie to the right. */
    isStrip: boolean;
}

/** Path coordinates are whole numbers of this many to the pixel, which are much quicker to print than fractions. */
export const PATH_SCALE = 4;

export const NO_PATHS: Paths = { line: '', dots: '', trend: '', above: '', below: '' };

export interface TimeScale {
    newestIndex: number;
    /** The number of columns along the canvas. */
    columnCount: number;
}

/** SVG paths for the columns. Every coordinate is a whole number, since NaN crashes Android. */
export function drawPaths(
    columns: readonly Column[],
    timeScale: TimeScale,
    [least, most]: Range,
    canvas: Canvas,
): Paths {
    const { length, breadth, isStrip } = canvas;
    const { newestIndex, columnCount } = timeScale;
    const columnWidth = length * PATH_SCALE / columnCount;
    const slope = (isStrip ? breadth : -breadth) * PATH_SCALE / (most - least);
    const edge = isStrip ? least : most;
    const formatPoint = isStrip
        ? (offset: number, value: number): string => `${((value - edge) * slope + 0.5) | 0},${offset} `
        : (offset: number, value: number): string => `${length * PATH_SCALE - offset},${((value - edge) * slope + 0.5) | 0} `;

    const paths = { ...NO_PATHS };
    let trendRun = '';
    let aboveBack = '';
    let belowBack = '';

    for (let position = 0; position < columns.length; position++) {
        const column = columns[position];
        const offset = Math.round((newestIndex - column.index) * columnWidth);
        const low = formatPoint(offset, column.low);
        const high = column.high === column.low ? low : formatPoint(offset, column.high);
        const startsRun = position === 0 || column.followsGap;
        const endsRun = position + 1 === columns.length || columns[position + 1].followsGap;

        if (startsRun && endsRun) paths.dots += `M${low}${high}`;
        if (startsRun) paths.line += 'M';
        if (column.high === column.low && !startsRun) paths.line += low;
        else paths.line += column.isRising ? low + high : high + low;
        if (Number.isNaN(column.trend)) continue;

        const trend = formatPoint(offset, column.trend);
        trendRun += trend;
        aboveBack = (column.high > column.trend ? high : trend) + aboveBack;
        belowBack = (column.low < column.trend ? low : trend) + belowBack;
        if (!endsRun) continue;

        paths.trend += `M${trendRun}`;
        paths.above += `M${trendRun}${aboveBack}Z`;
        paths.below += `M${trendRun}${belowBack}Z`;
        trendRun = aboveBack = belowBack = '';
    }
    return paths;
}
