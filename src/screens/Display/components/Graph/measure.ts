import type { Channel, ChannelKind } from '@/channels/types';
import type { Size } from '@/hooks/useSize';
import clamp from '@/utility/clamp';

export interface Box extends Size {
    left: number;
    top: number;
}

export interface GraphMetrics {
    isStrip: boolean;
    /** Whether the heading's parts stand under each other, so that no value sits beside its neighbour's label. */
    isHeadingStacked: boolean;
    figureSize: number;
    labelSize: number;
    heading: Box;
    plot: Box;
    /** The room for one value on the scale. */
    tickWidth: number;
}

export const TICK_SIZE = 13;
export const TICK_HEIGHT = 18;

export const MARGIN = 8;
const MIN_STACKED_HEIGHT = 60;
const STRIP_TIME_WIDTH = 32;
const WIDE_TICKS: Partial<Record<ChannelKind, number>> = { duration: 52, date: 66, lat: 92, lon: 100, plain: 50, range: 44 };

/** Places a graph's heading and plot. A side-by-side plot that is taller than wide becomes a strip chart. */
export default function measureGraph({ width, height }: Size, isSideBySide: boolean, { kind }: Channel): GraphMetrics {
    const isStrip = isSideBySide && height > width;
    const isLow = height < 130 && width > 480;
    const isHeadingStacked = isLow ? height >= MIN_STACKED_HEIGHT : isSideBySide && width < 480;
    const fitting = isHeadingStacked ? Math.min(width / 3.2, height / (isLow ? 3 : 8)) : Math.min(width / 11, height / 4.5);
    const figureSize = Math.round(clamp(fitting, 22, 64));
    const labelSize = Math.round(clamp(figureSize / 2, 13, isHeadingStacked ? 20 : 26));
    const tickWidth = WIDE_TICKS[kind] ?? 38;

    const headingHeight = figureSize + (isHeadingStacked ? labelSize * 2.5 : 0) + MARGIN;
    const heading = isLow
        ? { left: MARGIN, top: 2, width: isHeadingStacked ? 130 : 240, height: height - 4 }
        : { left: MARGIN, top: 2, width: width - 2 * MARGIN, height: headingHeight };
    const left = isStrip ? STRIP_TIME_WIDTH : MARGIN + (isLow ? heading.width : 0);
    const top = (isLow ? MARGIN : headingHeight + 6) + (isStrip ? TICK_HEIGHT : 0);
    const plot = {
        left,
        top,
        width: Math.max(0, Math.floor(width - left - (isStrip ? MARGIN : tickWidth))),
        height: Math.max(0, Math.floor(height - top - (isStrip ? MARGIN : TICK_HEIGHT + 2))),
    };
    return { isStrip, isHeadingStacked, figureSize, labelSize, heading, plot, tickWidth };
}
