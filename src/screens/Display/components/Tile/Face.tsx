import type { ReactElement } from 'react';
import type { Channel } from '@/channels/types';
import Figure from '@/components/Figure';
import useFigure from '@/hooks/useFigure';
import type { TileOptions } from '@/store/pages/types';
import { Footing, Heading, SideMark } from './Margins';
import type { TileMetrics } from './measure';

interface Props {
    channel: Channel;
    tile: TileOptions;
    metrics: TileMetrics;
}

/** The part of a tile that follows the boat. */
export default function Face({ channel, tile, metrics }: Props): ReactElement {
    const { text, side, unit, isStale, isEstimate, age, ...comparison } = useFigure(channel, tile);
    const size = metrics.figureSize(text);

    return (
        <>
            <Heading
                label={tile.labelOverride ?? channel.label}
                unit={unit}
                isEstimate={isEstimate}
                age={metrics.isCompact ? age : null}
                metrics={metrics}
            />
            <Figure
                text={text}
                size={size}
                tone={isStale ? 'stale' : 'text'}
                prefix={side && <SideMark side={side} figureSize={size} isStale={isStale} />}
                style={metrics.figureStyle}
            />
            <Footing age={metrics.isCompact ? null : age} {...comparison} metrics={metrics} />
        </>
    );
}
