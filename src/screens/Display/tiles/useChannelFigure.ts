import { useMemo } from 'react';
import { formatValue } from '@/channels/format';
import type { Channel, UnitChoices } from '@/channels/types';
import { unitFactor } from '@/channels/units';
import { figureWidth } from '@/components/Figure';
import type { Size } from '@/hooks/useSize';
import type { FigureOptions } from '@/instruments/figure';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import type { ChannelTile } from '@/store/pages/tiles';
import { selectUnits } from '@/store/settings/selectors';
import { SIDE_MARK_WIDTH } from './components/SideMark';
import layOutFigure, { type FigureLayout } from './layOutFigure';
import { getMinFigureSize, MIN_FIGURE_SIZE, MIN_GUTTER } from './sizes';
import useTileFigure, { type TileFigure } from './useTileFigure';

interface ChannelFigure {
    label: string;
    figure: TileFigure;
    layout: FigureLayout;
}

/** The widest figure that the channel usually shows. */
function getUsualText(channel: Channel, decimals: number, units: UnitChoices): string {
    if (channel.kind === 'duration') return formatValue(channel, 600, units);
    const value = 10 ** (channel.digits - 1) / unitFactor(channel, units);
    return formatValue(channel, channel.kind === 'angle' ? -value : value, units, decimals);
}

/** Returns a function that tells whether a number fits `width` at the minimum size. */
export function createFitCheck(width: number): (text: string) => boolean {
    return (text) => figureWidth(text) * MIN_FIGURE_SIZE <= width - 2 * MIN_GUTTER;
}

function shortenName(name: string, width: number, fontSize: number): string {
    const maxLength = Math.floor((width - 2 * MIN_GUTTER) / (figureWidth('0') * fontSize));
    return name.length > maxLength ? `${name.slice(0, maxLength - 1)}…` : name;
}

/** The live figure of a tile's channel, and the layout that fits it. */
export default function useChannelFigure(tile: ChannelTile, size: Size): ChannelFigure {
    const channel = useAppSelector((state) => selectChannel(state, tile.channelId));
    const units = useAppSelector(selectUnits);
    const label = tile.labelOverride ?? channel.label;
    const hasBar = tile.kind === 'target';
    const compared = hasBar || (tile.kind === 'number' && tile.compared);

    const figure = useTileFigure(channel, useMemo((): FigureOptions => ({
        ...tile,
        compared,
        canFit: createFitCheck(size.width),
        shortenName: (name) => shortenName(name, size.width, getMinFigureSize(channel)),
    }), [tile, compared, size, channel]));
    const usual = useMemo(() => ({
        text: figureWidth(getUsualText(channel, tile.decimals, units)),
        difference: figureWidth(channel.kind === 'speed' ? `+${(0).toFixed(tile.decimals)}` : '+00'),
    }), [channel, tile.decimals, units]);

    const textWidth = Math.max(usual.text, figure.textWidth);
    const differenceWidth = compared ? Math.max(usual.difference, figureWidth(figure.difference)) : 0;
    const sideWidth = tile.sided && channel.kind === 'windAngle' ? SIDE_MARK_WIDTH : 0;
    const layout = useMemo(() => layOutFigure(size, {
        labelLength: label.length,
        unitLength: figure.unit.length,
        usualWidth: usual.text + sideWidth,
        figureWidth: textWidth + sideWidth,
        minFigureSize: getMinFigureSize(channel),
        differenceWidth,
        hasBar,
    }), [size, label, figure.unit, usual, textWidth, sideWidth, channel, differenceWidth, hasBar]);

    return { label, figure, layout };
}
