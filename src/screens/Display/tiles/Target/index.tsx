import type { ReactElement } from 'react';
import { TWA } from '@/channels/ids';
import type { Tone } from '@/components/Colors';
import LabelledFigure from '../components/LabelledFigure';
import type { TileProps } from '../types';
import useChannelFigure from '../useChannelFigure';
import TargetBar, { type Quantity } from './TargetBar';

/** The part of the bar that counts as on target: 0.1 kn, or 3°. */
const TOLERANCES: Record<Quantity, number> = { speed: 0.1, angle: 0.2 };

/** Null while on target. Sailing high or low is neither good nor bad in itself. */
function getOffTargetTone(quantity: Quantity, deviation: number): Tone | null {
    if (Math.abs(deviation) <= TOLERANCES[quantity]) return null;
    if (quantity === 'angle') return 'amber';
    return deviation < 0 ? 'red' : 'green';
}

/** BSP or TWA against its target: the figure, a bar where there is room, and the difference. */
export default function TargetTile({ tile, size }: TileProps<'target'>): ReactElement {
    const content = useChannelFigure(tile, size);
    const { comparison, deviation, isStale } = content.figure;
    const quantity = tile.channelId === TWA ? 'angle' : 'speed';
    const tone = getOffTargetTone(quantity, deviation);

    return (
        <>
            <LabelledFigure {...content} footerTone={isStale ? null : tone ?? 'text'} />
            {content.layout.bar && (
                <TargetBar
                    box={content.layout.bar}
                    quantity={quantity}
                    deviation={comparison && deviation}
                    tone={tone ?? 'secondary'}
                />
            )}
        </>
    );
}
