import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { getChannel } from '@/channels/catalogue';
import { NO_VALUE } from '@/channels/format';
import { SHIFT } from '@/channels/ids';
import Figure, { figureWidth } from '@/components/Figure';
import Region from '@/components/Region';
import useFigure from '@/hooks/useFigure';
import { describeShift } from '@/instruments/figure/comparison';
import { t } from '@/localisation';
import Heading from '../components/Heading';
import layOutFigure from '../layOutFigure';
import { MIN_FIGURE_SIZE } from '../sizes';
import type { TileProps } from '../types';
import ShiftArrow, { ARROW_WIDTH } from './ShiftArrow';

export const SHIFT_TONES = { lift: 'green', header: 'red', steady: 'text' } as const;

const CHANNEL = getChannel(SHIFT);
const USUAL_WIDTH = figureWidth('10°') + ARROW_WIDTH;

const styles = StyleSheet.create({
    figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

/** The wind shift on this tack, with an arrow up for a lift or down for a header. */
export default function ShiftTile({ tile, size }: TileProps<'shift'>): ReactElement {
    const figure = useFigure(CHANNEL, tile);
    const shift = figure.text === NO_VALUE ? null : describeShift(Number(figure.text));
    const direction = shift?.comparison ?? 'steady';
    const text = shift?.difference ?? NO_VALUE;
    const tone = figure.isStale ? 'stale' : SHIFT_TONES[direction];

    const width = Math.max(USUAL_WIDTH, figureWidth(text) + ARROW_WIDTH);
    const layout = useMemo(() => layOutFigure(size, {
        labelLength: CHANNEL.label.length,
        unitLength: t('shift-header').length + 1,
        usualWidth: USUAL_WIDTH,
        figureWidth: width,
        minFigureSize: MIN_FIGURE_SIZE,
        differenceWidth: 0,
        hasBar: false,
        prefersInline: true,
    }), [size, width]);
    const { box, fontSize } = layout.figure;
    const lineBox = { ...box, top: box.top + (box.height - fontSize) / 2, height: fontSize };

    return (
        <>
            <Heading
                {...layout.heading}
                label={CHANNEL.label}
                unit={shift ? t(`shift-${direction}`) : ''}
                unitTone={tone}
                unitPosition={layout.isInline ? 'below' : 'end'}
                age={figure.age}
                isEstimate={figure.isEstimate}
            />
            <Region box={lineBox} style={styles.figure}>
                {direction !== 'steady' && (
                    <ShiftArrow isUp={direction === 'lift'} figureSize={fontSize} tone={tone} />
                )}
                <Figure text={text} size={fontSize} tone={tone} />
            </Region>
        </>
    );
}
