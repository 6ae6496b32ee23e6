import type { ReactElement } from 'react';
import { TIME_ON_PORT, TIME_ON_STBD } from '@/channels/ids';
import { SIDE_TONES } from '@/components/Colors';
import LabelledFigure from '../components/LabelledFigure';
import { SHIFT_TONES } from '../Shift';
import type { TileProps } from '../types';
import useChannelFigure from '../useChannelFigure';

const CHANNEL_TONES = new Map([
    [TIME_ON_PORT, SIDE_TONES.port],
    [TIME_ON_STBD, SIDE_TONES.starboard],
]);

/** One channel as a figure. A graph tile that is too small for its plot shows this too. */
export default function NumberTile({ tile, size }: TileProps<'number' | 'graph'>): ReactElement {
    const content = useChannelFigure(tile, size);
    const { comparison } = content.figure;
    const isShift = comparison === 'lift' || comparison === 'header';
    return (
        <LabelledFigure
            {...content}
            tone={CHANNEL_TONES.get(tile.channelId)}
            footerTone={comparison && SHIFT_TONES[isShift ? comparison : 'steady']}
        />
    );
}
