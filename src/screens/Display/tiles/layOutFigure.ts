import type { Box, Size } from '@/hooks/useSize';
import clamp from '@/utility/clamp';
import {
    FIGURE_HEIGHT, LETTER_WIDTH, LINE_HEIGHT, MIN_FIGURE_SIZE, MIN_GUTTER, MIN_LABEL_SIZE,
    WIDTH_ALLOWANCE,
} from './sizes';

/** What a tile has to fit. Widths are in ems. */
export interface FigureContent {
    labelLength: number;
    unitLength: number;
    /** The channel's usual width sets the size, so that 9.9 and 10.0 match. */
    usualWidth: number;
    /** The greater of the usual width and that of the current value. */
    figureWidth: number;
    minFigureSize: number;
    /** Zero without a second figure. */
    differenceWidth: number;
    hasBar: boolean;
    /** For a heading that must be read from afar, since it is larger beside the figure. */
    prefersInline?: boolean;
}

export interface TextBox {
    box: Box;
    fontSize: number;
}

export interface FigureLayout {
    /** The heading and the footer are beside the figure, instead of above and below it. */
    isInline: boolean;
    heading: TextBox;
    figure: TextBox;
    bar: Box | null;
    /** For the second figure; null if there is none, or no room for one. */
    footer: TextBox | null;
}

const MIN_BAR_TILE_HEIGHT = 110;
const INLINE_GAP = 6;

// An inline heading is wide enough for an age, and shrinks to three letters if it must.
const AGE_WIDTH = 56;
const MIN_LABEL_WIDTH = 30;

/** Inline is chosen only where it makes the figure this much larger. */
const MIN_INLINE_GAIN = 1.2;

function getPadding({ width, height }: Size): number {
    return Math.round(clamp(Math.min(width * 0.05, height * 0.15), 5, 16));
}

function fitFigure(box: Box, gutter: number, content: FigureContent): TextBox {
    const { figureWidth, minFigureSize } = content;
    // The gutter gives way before the figure falls under its minimum size.
    const sizeForWidth = clamp(
        minFigureSize,
        (box.width - 2 * gutter) / figureWidth,
        (box.width - 2 * MIN_GUTTER) / figureWidth,
    );
    const fontSize = Math.floor(Math.min(sizeForWidth, box.height / FIGURE_HEIGHT));
    return { box, fontSize: Math.max(1, fontSize) };
}

function layOutStacked(size: Size, content: FigureContent): FigureLayout {
    const { width, height } = size;
    const padding = getPadding(size);
    const row = { left: padding, width: width - 2 * padding };

    const preferredLabelSize = Math.round(clamp(Math.min(width / 9, 8 + height / 12), 13, 36));
    const labelWidth = (content.labelLength + content.unitLength + 1) * LETTER_WIDTH;
    const labelSize = Math.floor(clamp(row.width / labelWidth, MIN_LABEL_SIZE, preferredLabelSize));
    const headingBox = { ...row, top: padding / 3, height: preferredLabelSize * LINE_HEIGHT };
    const figureTop = headingBox.top + headingBox.height;

    const maxDifferenceSize = Math.min(height * 0.2, row.width * 0.55 / content.differenceWidth);
    const differenceSize = Math.floor(Math.max(MIN_FIGURE_SIZE, maxDifferenceSize));
    const footerBox = { ...row, top: height - differenceSize - padding / 4, height: differenceSize };
    const hasFooter = content.differenceWidth > 0
        && footerBox.top - figureTop >= MIN_FIGURE_SIZE * FIGURE_HEIGHT;

    const barHeight = Math.round(clamp(height * 0.1, 14, 56));
    const hasBar = content.hasBar && height >= MIN_BAR_TILE_HEIGHT;
    const bar = hasBar ? { ...row, top: footerBox.top - barHeight * 1.2, height: barHeight } : null;

    const contentBottom = hasFooter ? footerBox.top : height - Math.min(figureTop / 2, height / 12);
    const figureHeight = (bar?.top ?? contentBottom) - figureTop;
    const figureBox = { left: 0, top: figureTop, width, height: figureHeight };
    return {
        isInline: false,
        heading: { box: headingBox, fontSize: labelSize },
        figure: fitFigure(figureBox, Math.max(8, width * 0.06), content),
        bar,
        footer: hasFooter ? { box: footerBox, fontSize: differenceSize } : null,
    };
}

function layOutInline(size: Size, content: FigureContent): FigureLayout {
    const { width, height } = size;
    const padding = getPadding(size);
    const column = { top: 0, height };

    const minFigureWidth = content.minFigureSize * content.figureWidth + 2 * INLINE_GAP;
    const spareWidth = Math.max(0, width - 2 * padding - minFigureWidth);

    const differenceSize = Math.floor(Math.max(MIN_FIGURE_SIZE, Math.min(height * 0.45, width / 11)));
    const differenceWidth = content.differenceWidth * differenceSize * WIDTH_ALLOWANCE;
    const footerWidth = differenceWidth + MIN_LABEL_WIDTH <= spareWidth ? differenceWidth : 0;
    const footerBox = { ...column, left: width - padding - footerWidth, width: footerWidth };

    const labelSize = Math.round(clamp(Math.min(width / 20, height / 4), 12, 36));
    const letterCount = Math.max(content.labelLength, content.unitLength + 1);
    const fullLabelWidth = clamp(letterCount * LETTER_WIDTH * labelSize, AGE_WIDTH, width * 0.4);
    const leftMargin = padding + clamp(spareWidth - footerWidth, MIN_LABEL_WIDTH, fullLabelWidth);

    const freeBox = { ...column, left: leftMargin, width: footerBox.left - leftMargin };
    const { fontSize } = fitFigure(freeBox, INLINE_GAP, content);
    // The figure stands as near to the middle of the tile as its neighbours allow.
    const boxWidth = Math.min(freeBox.width, fontSize * content.figureWidth + 2 * INLINE_GAP);
    const left = clamp((width - boxWidth) / 2, leftMargin, footerBox.left - boxWidth);
    return {
        isInline: true,
        heading: { box: { ...column, left: padding, width: left - padding }, fontSize: labelSize },
        figure: { box: { ...column, left, width: boxWidth }, fontSize },
        bar: null,
        footer: footerWidth > 0 ? { box: footerBox, fontSize: differenceSize } : null,
    };
}

/** Places a tile's heading, figure, bar and second figure. The label gives way first. */
export default function layOutFigure(size: Size, content: FigureContent): FigureLayout {
    const stacked = layOutStacked(size, content);
    if (stacked.bar) return stacked;
    const inline = layOutInline(size, content);

    // The usual width decides, so that the arrangement does not change with the value.
    const usualContent = { ...content, figureWidth: content.usualWidth };
    const inlineGain = layOutInline(size, usualContent).figure.fontSize
        / layOutStacked(size, usualContent).figure.fontSize;
    const isInline = inlineGain > (content.prefersInline ? 1 / MIN_INLINE_GAIN : MIN_INLINE_GAIN);
    const [preferred, other] = isInline ? [inline, stacked] : [stacked, inline];

    const minSize = Math.min(content.minFigureSize, other.figure.fontSize);
    return preferred.figure.fontSize >= minSize ? preferred : other;
}
