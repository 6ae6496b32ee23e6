import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({
    middle: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

/** The part of a tile that follows the boat. */
export default function Face({ channel, tile, metrics }: Props): ReactElement {
    const { text, side, unit, isStale, age, comparison, target, difference } = useFigure(channel, tile);
    const size = metrics.figureSize(text);

    return (
        <>
            <Heading label={tile.labelOverride ?? channel.label} unit={unit} metrics={metrics} />
            <View style={[styles.middle, { top: metrics.top, bottom: metrics.bottom }]}>
                {side && <SideMark side={side} figureSize={size} isStale={isStale} />}
                <Figure text={text} size={size} tone={isStale ? 'stale' : 'text'} />
            </View>
            <Footing age={age} comparison={comparison} target={target} difference={difference} metrics={metrics} />
        </>
    );
}
