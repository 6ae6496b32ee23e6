import { Fragment, memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import styled from 'styled-components/native';
import { Lettering } from '@/components/Lettering';
import { t } from '@/localisation';
import type { GraphOptions } from '@/store/pages/options';
import clamp from '@/utility/clamp';
import GridLine from './GridLine';
import type { GraphLayout } from './layOutGraph';

interface Props extends Pick<GraphOptions, 'windowMin'> {
    layout: GraphLayout;
}

interface TimeSteps {
    stepCount: number;
    stepSize: number;
    unit: 'seconds' | 'minutes' | 'hours';
}

const TIME_STEPS: Record<GraphOptions['windowMin'], TimeSteps> = {
    1: { stepCount: 4, stepSize: 15, unit: 'seconds' },
    5: { stepCount: 5, stepSize: 1, unit: 'minutes' },
    10: { stepCount: 5, stepSize: 2, unit: 'minutes' },
    30: { stepCount: 6, stepSize: 5, unit: 'minutes' },
    180: { stepCount: 3, stepSize: 1, unit: 'hours' },
    1440: { stepCount: 4, stepSize: 6, unit: 'hours' },
};

const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 15;
const NOW_LABEL_WIDTH = 28;

/** With less space between them, only the labels at the ends show. */
const MIN_LABEL_SPACING = 54;

const TimeLabel = styled(Lettering).attrs({ $size: 12, $tone: 'secondary' })`
    position: absolute;
    width: ${LABEL_WIDTH}px;
`;

/** `age` runs from 0 at the newest sample to 1 at the oldest. */
function getLabelStyle(age: number, { isStrip, plot }: GraphLayout): TextStyle {
    if (isStrip) {
        const top = clamp(age * plot.height - LABEL_HEIGHT / 2, 0, plot.height - LABEL_HEIGHT);
        return { left: -LABEL_WIDTH - 4, top, textAlign: 'right' };
    }
    const top = plot.height + 3;
    if (age === 0) return { left: plot.width - LABEL_WIDTH, top, textAlign: 'right' };
    if (age === 1) return { left: 0, top, textAlign: 'left' };
    return { left: (1 - age) * plot.width - LABEL_WIDTH / 2, top, textAlign: 'center' };
}

function hasLabel(step: number, stepCount: number, layout: GraphLayout): boolean {
    const { isStrip, hasTimeAxis, plot } = layout;
    if (!hasTimeAxis) return false;
    if (step === stepCount) return true;
    if (step === 0) return isStrip || plot.width >= LABEL_WIDTH + NOW_LABEL_WIDTH;
    if (isStrip) return plot.height / stepCount >= 2 * LABEL_HEIGHT;
    return plot.width / stepCount >= MIN_LABEL_SPACING;
}

/** The time grid of a plot, with labels if this plot carries the axis. */
export default memo(function TimeAxis({ windowMin, layout }: Props): ReactElement[] {
    const { isStrip, plot } = layout;
    const { stepCount, stepSize, unit } = TIME_STEPS[windowMin];

    const describeStep = (step: number): string => {
        const count = step * stepSize;
        if (step === stepCount) return t(isStrip ? `${unit}-short` : unit, { count });
        return step === 0 ? t('graph-now') : String(count);
    };

    return Array.from({ length: stepCount + 1 }, (_, step) => {
        const age = step / stepCount;
        const offset = isStrip ? age * plot.height : (1 - age) * plot.width;
        return (
            <Fragment key={step}>
                <GridLine plot={plot} isVertical={!isStrip} offset={offset} />
                {hasLabel(step, stepCount, layout) && (
                    <TimeLabel testID="time-tick" style={getLabelStyle(age, layout)}>
                        {describeStep(step)}
                    </TimeLabel>
                )}
            </Fragment>
        );
    });
});
