import { useMemo } from 'react';
import type { Channel } from '@/channels/types';
import createFigureQuery, { type FigureOptions, type FigureView } from '@/instruments/figure';
import { NO_COMPARISON } from '@/instruments/figure/comparison';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectUnits } from '@/store/settings/selectors';
import type { Observable } from '@/utility/ObservableValue';
import { useObservableLive } from './useLive';
import useObservable from './useObservable';
import useRuntime from './useRuntime';

export function useObservableFigure(channel: Channel, options?: FigureOptions): Observable<FigureView> {
    const units = useAppSelector(selectUnits);
    const isVisible = useObservable(useRuntime().isVisible);
    const query = useMemo(() => createFigureQuery(channel, units, options), [channel, units, options]);

    return useObservableLive(useMemo((): typeof query => ({
        ...query,
        read(live, now) {
            let figure = query.read(live, now);
            if (figure.isAtPresentSpeed) figure = { ...figure, unit: t('at-this-speed') };
            return isVisible ? figure : { ...figure, ...NO_COMPARISON, isStale: true };
        },
    }), [query, isVisible]));
}

/** A channel's live figure. While the app is paused it cannot update, so it is marked as stale. */
export default function useFigure(channel: Channel, options?: FigureOptions): FigureView {
    return useObservable(useObservableFigure(channel, options));
}
