import type { TextStyle } from 'react-native';
import { formatValue } from '@/channels/format';
import type { Channel, UnitChoices } from '@/channels/types';
import { unitFactor, unitLabel } from '@/channels/units';
import { figureWidth } from '@/components/Figure';
import type { Size } from '@/hooks/useSize';
import type { TileOptions } from '@/store/pages/types';
import clamp from '@/utility/clamp';

interface Arrangement {
    labelSize: number;
    /** The size of the second figure and the age. */
    noteSize: number;
    /** The room kept above and below the figure. */
    top: number;
    bottom: number;
    /** The width that the figure may take. */
    room: number;
}

export interface TileMetrics extends Arrangement {
    padding: number;
    /** The tile is too short for a line below the figure, so the age replaces the unit. */
    isCompact: boolean;
    /** A fixed position and size, so that a change of text does not lay out the tile again. */
    figureStyle: TextStyle;
    figureSize(text: string): number;
}

/** The P or S beside a wind angle, as a part of the figure's size. */
export const SIDE_SCALE = 0.5;

/** The mean width of a letter in a label, in ems. */
const LETTER_WIDTH = 0.58;

/** As in "Targ 10.25" or "59 min old". */
const NOTE_LETTERS = 9;

const COMPACT_HEIGHT = 72;

/** The widest figure that the channel usually shows. */
function usualFigure(channel: Channel, decimals: number, units: UnitChoices): string {
    const value = channel.kind === 'duration' ? 600 : 10 ** (channel.digits - 1) / unitFactor(channel, units);
    return formatValue(channel, channel.kind === 'angle' ? -value : value, units, decimals);
}

/** The label above the figure, and the second figure below it. */
function stacked({ width, height }: Size, padding: number, letters: number, isCompared: boolean): Arrangement {
    const size = Math.round(clamp(Math.min(width / 9, height / 7), 13, 34));
    const top = size * 1.25 + padding / 4;
    return {
        labelSize: Math.floor(clamp((width - 2 * padding) / (letters * LETTER_WIDTH), 11, size)),
        noteSize: isCompared ? size : Math.max(12, Math.round(size * 0.8)),
        top,
        bottom: isCompared ? size * 1.4 + padding / 4 : top * 0.7,
        room: width - 2 * Math.max(10, width * 0.07),
    };
}

/** The figure at the tile's full height, with the words in the corners beside it. */
function abreast({ width, height }: Size, padding: number, letters: number): Arrangement {
    const size = Math.round(clamp(Math.min(width / 24, height / 4), 13, 40));
    const margin = padding + Math.max(letters, NOTE_LETTERS) * LETTER_WIDTH * size;
    return { labelSize: size, noteSize: size, top: height / 32, bottom: height / 32, room: width - 2 * margin };
}

/** Sizes a figure to its tile and its usual width, so that 9.9 and 10.0 match. Only a longer value shrinks. */
export default function measureTile(size: Size, channel: Channel, tile: TileOptions, units: UnitChoices): TileMetrics {
    const padding = Math.round(clamp(size.width * 0.06, 8, 16));
    const letters = (tile.labelOverride ?? channel.label).length + 1;
    const side = tile.sided && channel.kind === 'windAngle' ? figureWidth('P.') * SIDE_SCALE : 0;
    const fit = ({ top, bottom, room }: Arrangement, text: string): number => (
        Math.max(1, Math.floor(Math.min((size.height - top - bottom) * 1.12, room / (figureWidth(text) + side))))
    );

    const usual = usualFigure(channel, tile.decimals, units);
    const [best] = [stacked(size, padding, letters + unitLabel(channel, units).length, tile.compared), abreast(size, padding, letters)]
        .sort((a, b) => fit(b, usual) - fit(a, usual));
    const usualSize = fit(best, usual);
    const figureStyle: TextStyle = {
        position: 'absolute',
        top: (size.height + best.top - best.bottom - usualSize) / 2,
        width: size.width,
        height: usualSize,
        lineHeight: usualSize,
        textAlign: 'center',
    };
    const isCompact = size.height < COMPACT_HEIGHT;
    return { ...best, padding, isCompact, figureStyle, figureSize: (text) => Math.min(usualSize, fit(best, text)) };
}
