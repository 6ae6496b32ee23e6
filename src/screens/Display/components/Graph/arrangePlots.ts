import type { Box, Size } from '@/hooks/useSize';
import type { GridShape } from '@/store/pages/grid';
import type { PageOptions } from '@/store/pages/types';
import { STRIP_TIME_AXIS_WIDTH, TIME_AXIS_HEIGHT } from './layOutGraph';

interface PlotCell {
    box: Box;
    isStrip: boolean;
    hasTimeAxis: boolean;
}

const MIN_STACKED_HEIGHT = 80;
const MIN_SIDE_BY_SIDE_WIDTH = 110;

function getShape(count: number, isSideBySide: boolean, { width, height }: Size): GridShape {
    // On an upright screen, half the width would be worse than a low plot.
    const isTooSmall = isSideBySide
        ? (width - STRIP_TIME_AXIS_WIDTH) / count < MIN_SIDE_BY_SIDE_WIDTH
        : (height - TIME_AXIS_HEIGHT) / count < MIN_STACKED_HEIGHT && width > 1.5 * height;
    if (count > 2 && isTooSmall) return { cols: 2, rows: 2 };
    return isSideBySide ? { cols: count, rows: 1 } : { cols: 1, rows: count };
}

/**
 * Divides a graph page into equal plots that share a time axis: under the bottom plots, or to the
 * left of the first strips. A side-by-side plot that is taller than wide is a strip.
 */
export default function arrangePlots(
    count: number,
    orientation: PageOptions['orientation'],
    size: Size,
): PlotCell[] {
    const isSideBySide = orientation === 'horizontal';
    const { cols, rows } = getShape(count, isSideBySide, size);
    const isStrip = isSideBySide && size.height / rows > size.width / cols;
    const axisWidth = isStrip ? STRIP_TIME_AXIS_WIDTH : 0;
    const axisHeight = isStrip ? 0 : TIME_AXIS_HEIGHT;
    const width = (size.width - axisWidth) / cols;
    const height = (size.height - axisHeight) / rows;

    return Array.from({ length: count }, (_, index) => {
        const [col, row] = [index % cols, Math.floor(index / cols)];
        const hasTimeAxis = isStrip ? col === 0 : index + cols >= count;
        const box = {
            left: col === 0 ? 0 : axisWidth + col * width,
            top: row * height,
            width: width + (hasTimeAxis ? axisWidth : 0),
            height: height + (hasTimeAxis ? axisHeight : 0),
        };
        return { box, isStrip, hasTimeAxis };
    });
}
