import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Channel } from '@/channels/types';
import Figure, { figureWidth } from '@/components/Figure';
import { Row } from '@/components/Layout';
import useFigure from '@/hooks/useFigure';
import { Age, EstimateMark, Lettering, ShrinkingLettering } from '@/components/Lettering';
import type { GraphMetrics } from './measure';

interface Props {
    channel: Channel;
    trend: string | null;
    metrics: GraphMetrics;
}

interface TitleProps {
    label: string;
    unit: string;
    isEstimate: boolean;
    metrics: GraphMetrics;
}

const FIGURE_OPTIONS = { throttled: true };

const Body = styled.View<{ $isStacked: boolean }>`
    flex: 1;
    flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
    align-items: center;
    justify-content: center;
    column-gap: 12px;
`;

const Name = styled(Row)<{ $isStacked: boolean }>`
    max-width: 100%;
    flex-grow: ${({ $isStacked }) => Number(!$isStacked)};
    flex-shrink: 1;
`;

const Title = memo(function GraphTitle({ label, unit, isEstimate, metrics }: TitleProps): ReactElement {
    return (
        <Name $gap={5} $isStacked={metrics.isHeadingStacked}>
            <ShrinkingLettering $size={metrics.labelSize}>{label}</ShrinkingLettering>
            <Lettering $size={metrics.labelSize} $tone="secondary">{unit}</Lettering>
            {isEstimate && <EstimateMark labelSize={metrics.labelSize} />}
        </Name>
    );
});

const Note = memo(function GraphNote({ trend, age, size }: { trend: string | null; age: number | null; size: number }): ReactElement {
    return age === null ? <Lettering $size={size} $tone="accent">{trend ?? '\u00a0'}</Lettering> : <Age seconds={age} size={size} />;
});

function LiveParts({ channel, trend, metrics }: Props): ReactElement {
    const { text, unit, isStale, isEstimate, age } = useFigure(channel, FIGURE_OPTIONS);
    const { isHeadingStacked, figureSize, labelSize, heading } = metrics;
    const size = Math.min(figureSize, Math.floor(heading.width * (isHeadingStacked ? 1 : 0.4) / figureWidth(text)));
    const note = <Note trend={trend} age={age} size={Math.max(13, labelSize - 3)} />;
    return (
        <>
            <Title label={channel.label} unit={unit} isEstimate={isEstimate} metrics={metrics} />
            {!isHeadingStacked && note}
            <Figure text={text} size={size} tone={isStale ? 'stale' : 'text'} />
            {isHeadingStacked && note}
        </>
    );
}

/** A graph's label, unit, current value and trend value. */
export default memo(function GraphHeading(props: Props): ReactElement {
    return <Body $isStacked={props.metrics.isHeadingStacked}><LiveParts {...props} /></Body>;
});
