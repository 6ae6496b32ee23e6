import { type ReactElement, useMemo } from 'react';
import { DRIFT, HDG, TWA, TWS } from '@/channels/ids';
import Region from '@/components/Region';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { TileProps } from '../types';
import CornerFigure from './CornerFigure';
import DialFace from './DialFace';
import layOutDial from './layOutDial';
import MovingParts from './MovingParts';

const CORNER_CHANNEL_IDS = [TWA, TWS, HDG, DRIFT];

/** A bow-up wind dial, with figures in the corners where there is room. */
export default function DialTile({ tile: { dampingSec }, size }: TileProps<'dial'>): ReactElement {
    // A paused app cannot update the needles, so it shows none.
    const isVisible = useObservable(useRuntime().isVisible);
    const { dial, corners } = useMemo(() => layOutDial(size), [size]);

    return (
        <>
            {corners.map((layout, index) => (
                <CornerFigure
                    key={index}
                    channelId={CORNER_CHANNEL_IDS[index]}
                    dampingSec={dampingSec}
                    layout={layout}
                />
            ))}
            <Region box={dial} role="img" aria-label={t('dial')}>
                <DialFace diameter={dial.width} />
                {isVisible && <MovingParts dampingSec={dampingSec} diameter={dial.width} />}
            </Region>
        </>
    );
}
