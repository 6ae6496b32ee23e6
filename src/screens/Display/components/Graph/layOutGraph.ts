import type { Box, Size } from '@/hooks/useSize';
import clamp from '@/utility/clamp';
import type { TextBox } from '../../tiles/layOutFigure';
import { FIGURE_HEIGHT, LINE_HEIGHT, MIN_FIGURE_SIZE, MIN_GUTTER } from '../../tiles/sizes';

export interface AxisOptions {
    /** Time runs up the plot, with the scale above it. */
    isStrip: boolean;
    hasTimeAxis: boolean;
    /** The width of the widest scale label, in ems. */
    scaleWidth: number;
}

interface HeadingLayout {
    heading: TextBox;
    /** `fontSize` is the size of a usual value. A longer one shrinks. */
    figure: TextBox;
    align: 'left' | 'center' | 'right';
    /** What is left for the plot and its scale. */
    plotArea: Box;
}

export interface GraphLayout extends Omit<HeadingLayout, 'plotArea'>, Omit<AxisOptions, 'scaleWidth'> {
    plot: Box;
    tickSize: number;
    /** The size of one scale label. */
    tickLabel: Size;
    /** A strip's scale labels alternate between two rows if they are too wide for one. */
    tickRowCount: number;
}

export const TIME_AXIS_HEIGHT = 18;
export const STRIP_TIME_AXIS_WIDTH = 28;

const MARGIN = 8;
const TICK_GAP = 5;
const MAX_FIGURE_SIZE = 96;

/** The width in which any number or position fits at its minimum size. */
const MIN_FIGURE_WIDTH = 102;
const MIN_ROW_HEADING_WIDTH = 230;
const MAX_SIDE_HEADING_HEIGHT = 110;

function getFigureSize(...limits: number[]): number {
    return Math.round(clamp(Math.min(...limits), MIN_FIGURE_SIZE, MAX_FIGURE_SIZE));
}

function getLabelSize(figureSize: number): number {
    return Math.round(clamp(figureSize * 0.45, 12, 30));
}

/** The label above the figure, both to the left of a low plot. */
function layOutSideHeading({ left, width, height }: Box): HeadingLayout {
    const figureSize = getFigureSize(width / 10, height / 2);
    const labelSize = getLabelSize(figureSize);
    const [labelHeight, figureHeight] = [labelSize * LINE_HEIGHT, figureSize * FIGURE_HEIGHT];
    const column = { left: left + MARGIN, width: Math.max(MIN_FIGURE_WIDTH, figureSize * 2.8) };
    const top = (height - labelHeight - figureHeight) / 2;
    const figureBox = { ...column, top: top + labelHeight, height: figureHeight };
    const plotLeft = column.left + column.width + 4;
    return {
        heading: { box: { ...column, top, height: labelHeight }, fontSize: labelSize },
        figure: { box: figureBox, fontSize: figureSize },
        align: 'left',
        plotArea: { left: plotLeft, top: 3, width: left + width - plotLeft - 4, height: height - 7 },
    };
}

/** The label and the figure on one line above the plot. */
function layOutRowHeading({ left, width, height }: Box): HeadingLayout {
    const figureSize = getFigureSize(width / 8, height / 3.8);
    const line = { left: left + MARGIN, top: 2, width: width - 2 * MARGIN, height: figureSize };
    const figureWidth = Math.max(MIN_FIGURE_WIDTH, figureSize * 2.5);
    const labelWidth = line.width - figureWidth;
    const figureBox = { ...line, left: line.left + labelWidth, width: figureWidth };
    return {
        heading: { box: { ...line, width: labelWidth - 4 }, fontSize: getLabelSize(figureSize) },
        figure: { box: figureBox, fontSize: figureSize },
        align: 'right',
        plotArea: { ...line, top: figureSize + 4, height: height - figureSize - 9 },
    };
}

/** The label above the figure, both above a narrow plot. */
function layOutStackedHeading({ left, width, height }: Box): HeadingLayout {
    const figureSize = getFigureSize(width / 3.2, height / 6);
    const labelSize = getLabelSize(Math.min(figureSize, width / 4.5));
    const labelHeight = labelSize * LINE_HEIGHT;
    const line = { left: left + MARGIN, width: width - 2 * MARGIN };
    const figureLine = { left: left + MIN_GUTTER, width: width - 2 * MIN_GUTTER };
    const figureBox = { ...figureLine, top: labelHeight + 2, height: figureSize };
    const plotTop = labelHeight + figureSize + 4;
    return {
        heading: { box: { ...line, top: 2, height: labelHeight }, fontSize: labelSize },
        figure: { box: figureBox, fontSize: figureSize },
        align: 'center',
        plotArea: { ...line, top: plotTop, height: height - plotTop - 5 },
    };
}

function layOutHeading(area: Box, isStrip: boolean): HeadingLayout {
    if (isStrip || area.width < MIN_ROW_HEADING_WIDTH) return layOutStackedHeading(area);
    return area.height < MAX_SIDE_HEADING_HEIGHT ? layOutSideHeading(area) : layOutRowHeading(area);
}

/** Whether the plot has room for a trace and for two scale labels. */
export function hasReadablePlot({ plot, tickLabel }: GraphLayout): boolean {
    return plot.width >= 40 && plot.height >= 2.5 * tickLabel.height;
}

/** Places a graph's heading, plot and scale. The time axis does not affect the other parts' sizes. */
export default function layOutGraph(size: Size, options: AxisOptions): GraphLayout {
    const { isStrip, hasTimeAxis, scaleWidth } = options;
    const left = hasTimeAxis && isStrip ? STRIP_TIME_AXIS_WIDTH : 0;
    const height = size.height - (hasTimeAxis && !isStrip ? TIME_AXIS_HEIGHT : 0);
    const area = { left, top: 0, width: size.width - left, height };
    const { plotArea, ...heading } = layOutHeading(area, isStrip);

    const preferredTickSize = clamp(Math.min(area.width, area.height) / 14, 12, 20);
    const maxLabelWidth = plotArea.width * (isStrip ? 0.9 : 0.65);
    const tickSize = Math.max(1, Math.floor(Math.min(preferredTickSize, maxLabelWidth / scaleWidth)));
    const tickLabel = { width: Math.ceil(scaleWidth * tickSize) + TICK_GAP, height: tickSize + 1 };
    const tickRowCount = isStrip && plotArea.width < 2.5 * tickLabel.width ? 2 : 1;

    const scaleHeight = isStrip ? tickRowCount * tickLabel.height + TICK_GAP : 0;
    const plot = {
        left: plotArea.left,
        top: plotArea.top + scaleHeight,
        width: Math.max(0, Math.round(plotArea.width - (isStrip ? 0 : tickLabel.width))),
        height: Math.max(0, Math.round(plotArea.height - scaleHeight)),
    };
    return { ...heading, isStrip, hasTimeAxis, plot, tickSize, tickLabel, tickRowCount };
}
