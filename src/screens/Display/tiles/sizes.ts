import type { Channel } from '@/channels/types';

/** No number on a page is smaller than this, in dp. */
export const MIN_FIGURE_SIZE = 24;
const MIN_LONG_FIGURE_SIZE = 16;

export const MIN_LABEL_SIZE = 11;

/** The least space on each side of a figure, in dp. */
export const MIN_GUTTER = 2;

/** The mean width of a label's letter, and the height of its line, in ems. */
export const LETTER_WIDTH = 0.6;
export const LINE_HEIGHT = 1.25;

/** The height that a figure needs, in ems. Its digits are 0.69 em high. */
export const FIGURE_HEIGHT = 0.88;

/** Android rounds a font size up to whole pixels, and would wrap a figure that only just fits. */
export const WIDTH_ALLOWANCE = 1.06;

export function getMinFigureSize({ kind }: Channel): number {
    return ['lat', 'lon', 'text'].includes(kind) ? MIN_LONG_FIGURE_SIZE : MIN_FIGURE_SIZE;
}
