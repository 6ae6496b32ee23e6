import type { Box, Size } from '@/hooks/useSize';
import type { TextBox } from '../layOutFigure';
import { FIGURE_HEIGHT, LINE_HEIGHT, MIN_FIGURE_SIZE } from '../sizes';

export interface CornerLayout {
    heading: TextBox;
    figure: TextBox;
    align: 'left' | 'right';
}

interface DialLayout {
    /** A square. */
    dial: Box;
    /** Top left, top right, bottom left and bottom right; none if the tile has no room. */
    corners: CornerLayout[];
}

const MARGIN = 4;
const SIDE_MARGIN = 10;
const MAX_FIGURE_SIZE = 120;

/** Enough for "P179", in ems. */
export const CORNER_WIDTH = 2.25;

/** The dial gives up this much of its diameter, at most, to the corner figures. */
const MIN_DIAMETER_RATIO = 0.9;

function getLabelSize(figureSize: number): number {
    return Math.round(Math.max(12, figureSize * 0.32));
}

function getCornerSize(figureSize: number): Size {
    const height = getLabelSize(figureSize) * LINE_HEIGHT + figureSize * FIGURE_HEIGHT;
    return { width: figureSize * CORNER_WIDTH, height };
}

/** The largest centred circle that stays clear of the corners, or 0 if they touch each other. */
function getFreeDiameter({ width, height }: Size, figureSize: number): number {
    const corner = getCornerSize(figureSize);
    const x = width / 2 - SIDE_MARGIN - corner.width;
    const y = height / 2 - MARGIN - corner.height;
    return x > 0 && y > 0 ? 2 * Math.hypot(x, y) : 0;
}

function layOutCorners(size: Size, figureSize: number): CornerLayout[] {
    const { width, height } = getCornerSize(figureSize);
    const labelSize = getLabelSize(figureSize);
    const labelHeight = labelSize * LINE_HEIGHT;
    // The heading is wider than the figure, for the age of a stale value.
    const headingWidth = Math.min(1.6 * width, size.width / 2 - SIDE_MARGIN);

    return [MARGIN, size.height - MARGIN - height].flatMap((top) => (
        (['left', 'right'] as const).map((align) => {
            const alignColumn = (columnWidth: number): Pick<Box, 'left' | 'width'> => ({
                left: align === 'left' ? SIDE_MARGIN : size.width - SIDE_MARGIN - columnWidth,
                width: columnWidth,
            });
            const headingBox = { ...alignColumn(headingWidth), top, height: labelHeight };
            const figureBox = {
                ...alignColumn(width), top: top + labelHeight, height: height - labelHeight,
            };
            return {
                heading: { box: headingBox, fontSize: labelSize },
                figure: { box: figureBox, fontSize: figureSize },
                align,
            };
        })
    ));
}

function centreSquare({ width, height }: Size, side: number): Box {
    return { left: (width - side) / 2, top: (height - side) / 2, width: side, height: side };
}

/** Centres the dial, with the largest corner figures that leave it nearly its full size. */
export default function layOutDial(size: Size): DialLayout {
    const fullDiameter = Math.max(1, Math.min(size.width, size.height) - 2 * MARGIN);
    const maxFigureSize = Math.min(MAX_FIGURE_SIZE, Math.floor(size.height / 3));

    for (let figureSize = maxFigureSize; figureSize >= MIN_FIGURE_SIZE; figureSize--) {
        const diameter = Math.floor(Math.min(fullDiameter, getFreeDiameter(size, figureSize)));
        if (diameter >= fullDiameter * MIN_DIAMETER_RATIO) {
            return { dial: centreSquare(size, diameter), corners: layOutCorners(size, figureSize) };
        }
    }
    return { dial: centreSquare(size, fullDiameter), corners: [] };
}
