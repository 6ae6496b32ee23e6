import type { ReactElement } from 'react';
import Field from '@/components/Field';
import { numberRule } from '@/components/Field/rules';
import Segmented from '@/components/Segmented';
import { t } from '@/localisation';
import {
    type GraphOptions, TREND_PERIOD_LIMITS, TRENDS, WINDOW_CHOICES,
} from '@/store/pages/options';

interface Props {
    options: GraphOptions;
    onChange(changes: Partial<GraphOptions>): void;
    onFocus?(): void;
}

function describeWindow(minutes: GraphOptions['windowMin']): string {
    return minutes < 60 ? t('minutes', { count: minutes }) : t('hours', { count: minutes / 60 });
}

/** The window and trend of a graph page or tile. */
export default function GraphFields({ options, onChange, onFocus }: Props): ReactElement {
    return (
        <>
            <Segmented
                label={t('page-windowMin')}
                choices={WINDOW_CHOICES}
                value={options.windowMin}
                describe={describeWindow}
                onChange={(windowMin) => onChange({ windowMin })}
            />
            <Segmented
                label={t('page-trend')}
                choices={TRENDS}
                value={options.trend}
                describe={(trend) => t(`trend-${trend}`)}
                onChange={(trend) => onChange({ trend })}
            />
            {options.trend !== 'none' && (
                <Field
                    label={t('trend-period')}
                    value={options.trendPeriodSec}
                    rule={numberRule(TREND_PERIOD_LIMITS)}
                    onFocus={onFocus}
                    onCommit={(trendPeriodSec) => onChange({ trendPeriodSec })}
                />
            )}
        </>
    );
}
