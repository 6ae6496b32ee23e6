import { useMemo } from 'react';
import type { Channel } from '@/channels/types';
import createFigureQuery, { type FigureOptions, type FigureView } from '@/instruments/figure';
import { NO_COMPARISON } from '@/instruments/figure/comparison';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectUnits } from '@/store/settings/selectors';
import useLive from './useLive';
import useObservable from './useObservable';
import useRuntime from './useRuntime';

/** A channel's live figure. While the app is paused it cannot update, so it is marked as stale. */
export default function useFigure(channel: Channel, options?: FigureOptions): FigureView {
    const units = useAppSelector(selectUnits);
    const isVisible = useObservable(useRuntime().isVisible);
    const liveFigure = useLive(useMemo(
        () => createFigureQuery(channel, units, options),
        [channel, units, options],
    ));
    const figure = liveFigure.isAtPresentSpeed ? { ...liveFigure, unit: t('at-this-speed') } : liveFigure;
    return isVisible ? figure : { ...figure, ...NO_COMPARISON, isStale: true };
}
