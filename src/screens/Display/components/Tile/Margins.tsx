// What stands round a tile's figure. Each part is memoised, since it changes far less often than the figure.
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Side } from '@/channels/format';
import Figure from '@/components/Figure';
import { Row } from '@/components/Layout';
import type { FigureView } from '@/instruments/figure';
import type { Comparison } from '@/instruments/figure/comparison';
import { t } from '@/localisation';
import { Age, EstimateMark, Lettering, ShrinkingLettering } from '@/components/Lettering';
import { SIDE_SCALE, type TileMetrics } from './measure';

interface HeadingProps extends Pick<FigureView, 'age' | 'isEstimate'> {
    label: string;
    unit: string;
    metrics: TileMetrics;
}

interface SideMarkProps {
    side: Side;
    figureSize: number;
    isStale: boolean;
}

interface FootingProps extends Comparison, Pick<FigureView, 'age'> {
    metrics: TileMetrics;
}

const SIDE_TONES = { port: 'red', starboard: 'green' } as const;
const COMPARISON_TONES = { target: 'text', steady: 'text', lift: 'green', header: 'red' } as const;

const Edge = styled(Row)<{ $edge: 'top' | 'bottom'; $padding: number }>`
    position: absolute;
    ${({ $edge, $padding }) => `${$edge}: ${$padding / 3}px;`}
    left: ${({ $padding }) => $padding}px;
    right: ${({ $padding }) => $padding}px;
    justify-content: space-between;
    gap: 4px;
`;

export const Heading = memo(function TileHeading(props: HeadingProps): ReactElement {
    const { label, unit, isEstimate, age, metrics } = props;
    return (
        <Edge $edge="top" $padding={metrics.padding}>
            <ShrinkingLettering $size={metrics.labelSize}>{label}</ShrinkingLettering>
            {isEstimate && <EstimateMark labelSize={metrics.labelSize} />}
            {age === null
                ? <Lettering $size={metrics.labelSize} $tone="secondary">{unit}</Lettering>
                : <Age seconds={age} size={metrics.labelSize} />}
        </Edge>
    );
});

export const SideMark = memo(function TileSideMark({ side, figureSize, isStale }: SideMarkProps): ReactElement {
    const color = useTheme()[isStale ? 'stale' : SIDE_TONES[side]];
    const style = { color, fontSize: figureSize * SIDE_SCALE, letterSpacing: figureSize * 0.08 };
    return <Text allowFontScaling={false} style={style}>{t(`side-${side}`)}</Text>;
});

export const Footing = memo(function TileFooting({ age, comparison, target, difference, metrics }: FootingProps): ReactElement | null {
    if (age === null && comparison === null) return null;
    const words = comparison && t(`comparison-${comparison}`, { target });
    return (
        <Edge $edge="bottom" $padding={metrics.padding}>
            <ShrinkingLettering $size={Math.round(metrics.noteSize * 0.85)} $tone="secondary">{words}</ShrinkingLettering>
            {comparison && <Figure text={difference} size={metrics.noteSize * 1.35} tone={COMPARISON_TONES[comparison]} />}
            {age !== null && <Age seconds={age} size={metrics.noteSize} />}
        </Edge>
    );
});
