import { Fragment, memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import { figureWidth } from '@/components/Figure';
import type { Tick } from '@/history/plot';
import { t } from '@/localisation';
import clamp from '@/utility/clamp';
import { Lettering } from '@/components/Lettering';
import { type GraphMetrics, MARGIN, TICK_HEIGHT, TICK_SIZE } from './measure';

const TIME_WIDTH = 56;
const LABEL_GAP = 5;

/** Into how many steps each window is cut. */
const TIME_STEPS: Record<number, number> = { 1: 4, 5: 5, 10: 5, 30: 6 };

const Rule = styled.View`
    position: absolute;
    background-color: ${color('hairline')};
`;

const Upright = styled(Rule)`
    top: 0;
    bottom: 0;
    width: 1px;
`;

const Level = styled(Rule)`
    left: 0;
    right: 0;
    height: 1px;
`;

const TickLabel = styled(Lettering).attrs({ $size: TICK_SIZE, $tone: 'secondary' })<{ $align: 'left' | 'center' | 'right' }>`
    position: absolute;
    text-align: ${({ $align }) => $align};
`;

export const ValueAxis = memo(function Values({ ticks, metrics }: { ticks: readonly Tick[]; metrics: GraphMetrics }): ReactElement[] {
    const { isStrip, plot: { left, width, height }, tickWidth } = metrics;
    const spacing = (ticks[1]?.fraction - ticks[0]?.fraction) * (isStrip ? width : height);
    const labelWidth = Math.max(...ticks.map(({ label }) => figureWidth(label))) * TICK_SIZE + LABEL_GAP;
    const labelEvery = Math.ceil((isStrip ? labelWidth : TICK_SIZE) / spacing);

    return ticks.map(({ label, fraction }, index) => {
        // A label that the cell clips would read as another number, so it is omitted.
        const distanceToCellEdge = Math.min(left + fraction * width, (1 - fraction) * width + MARGIN);
        const isClipped = isStrip && distanceToCellEdge < (labelWidth - LABEL_GAP) / 2;
        const position = isStrip
            ? { left: fraction * width - tickWidth / 2, top: -TICK_HEIGHT }
            : { left: width + 5, top: (1 - fraction) * height - TICK_SIZE * 0.625 };
        return (
            <Fragment key={index}>
                {isStrip ? <Upright style={{ left: fraction * width }} /> : <Level style={{ top: (1 - fraction) * height }} />}
                {index % labelEvery === 0 && !isClipped && (
                    <TickLabel testID="value-tick" $align={isStrip ? 'center' : 'left'} style={{ ...position, width: tickWidth }}>
                        {label}
                    </TickLabel>
                )}
            </Fragment>
        );
    });
});

function describeTime(step: number, steps: number, windowMin: number, isStrip: boolean): string {
    if (step === 0) return t('graph-now');
    const [count, unit] = windowMin === 1 ? [60 * step / steps, 'seconds'] as const : [windowMin * step / steps, 'minutes'] as const;
    return step === steps ? t(isStrip ? `${unit}-short` : unit, { count }) : String(count);
}

export const TimeAxis = memo(function Times({ windowMin, metrics }: { windowMin: number; metrics: GraphMetrics }): ReactElement[] {
    const { isStrip, plot: { left, width, height } } = metrics;
    const steps = TIME_STEPS[windowMin];
    const isCrowded = !isStrip && width / steps < TIME_WIDTH;

    return Array.from({ length: steps + 1 }, (_, step) => {
        const age = step / steps;
        const isEnd = step % steps === 0;
        const endAlign = step === 0 ? 'right' : 'left';
        const align = isEnd ? endAlign : 'center';
        const place = isStrip
            ? { left: 3 - left, top: clamp(age * height - TICK_HEIGHT / 2, 0, height - TICK_SIZE) }
            : { left: clamp((1 - age) * width - TIME_WIDTH / 2, 0, width - TIME_WIDTH), top: height + 2 };
        return (
            <Fragment key={step}>
                {isStrip ? <Level style={{ top: age * height }} /> : <Upright style={{ left: (1 - age) * width }} />}
                {!(isCrowded && (step === 1 || step === steps - 1)) && (
                    <TickLabel testID="time-tick" $align={isStrip ? 'left' : align} style={{ ...place, width: TIME_WIDTH }}>
                        {describeTime(step, steps, windowMin, isStrip)}
                    </TickLabel>
                )}
            </Fragment>
        );
    });
});
