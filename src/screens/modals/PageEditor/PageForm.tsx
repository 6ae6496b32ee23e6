import type { ReactElement } from 'react';
import Field from '@/components/Field';
import { numberRule, textRule } from '@/components/Field/rules';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import Segmented from '@/components/Segmented';
import { PHASES } from '@/race/PhaseTracker';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import type { Feature } from '@/store/entitlement/features';
import { changePage } from '@/store/pages';
import {
    COLUMN_CHOICES, ORIENTATIONS, type Page, PAGE_TYPES, type PageOptions, ROW_CHOICES, TREND_PERIOD_LIMITS, TRENDS, WINDOW_CHOICES,
} from '@/store/pages/types';
import { getPageName } from '../../pageWords';
import SeriesList from './SeriesList';

interface Props {
    page: Page;
    onAddChannel(): void;
}

type Choosable = Exclude<keyof PageOptions, 'name' | 'trendPeriodSec'>;

function getFeature(option: Choosable): Feature {
    if (option === 'cols' || option === 'rows') return 'gridSizes';
    return option === 'phase' ? 'followRace' : 'graphs';
}

export default function PageForm({ page, onAddChannel }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const requireFeature = useFeatureGuard();
    const hasPages = useHasFeature('pages');

    const change = (changes: Partial<PageOptions>): void => {
        dispatch(changePage({ id: page.id, changes }));
    };

    const choice = <Key extends Choosable>(
        key: Key,
        choices: readonly Page[Key][],
        describe?: (one: Page[Key]) => string,
    ): ReactElement => (
        <Segmented
            label={t(`page-${key}`)}
            choices={choices}
            value={page[key]}
            describe={describe}
            isLocked={!hasPages}
            onChange={(value) => requireFeature(getFeature(key), () => change({ [key]: value }))}
        />
    );

    return (
        <>
            <Field label={t('name')} value={getPageName(page)} rule={textRule({ isRequired: true })} onCommit={(name) => change({ name })} />
            {choice('type', PAGE_TYPES, (type) => t(`type-${type}`))}
            {page.type === 'grid' && choice('cols', COLUMN_CHOICES)}
            {page.type === 'grid' && choice('rows', ROW_CHOICES)}
            {page.type === 'graph' && (
                <>
                    <SeriesList pageId={page.id} onAdd={onAddChannel} />
                    {choice('orientation', ORIENTATIONS, (orientation) => t(`orientation-${orientation}`))}
                    {choice('windowMin', WINDOW_CHOICES, (count) => t('minutes', { count }))}
                    {choice('trend', TRENDS, (trend) => t(`trend-${trend}`))}
                </>
            )}
            {page.type === 'graph' && page.trend !== 'none' && (
                <Field
                    label={t('trend-period')}
                    value={page.trendPeriodSec}
                    rule={numberRule(TREND_PERIOD_LIMITS)}
                    onCommit={(trendPeriodSec) => change({ trendPeriodSec })}
                />
            )}
            {hasPages && choice('phase', [null, ...PHASES], (phase) => t(`phase-${phase ?? 'none'}`))}
        </>
    );
}
