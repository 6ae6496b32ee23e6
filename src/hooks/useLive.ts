import { useMemo } from 'react';
import type { LiveQuery } from '@/instruments/types';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import type { Observable } from '@/utility/ObservableValue';
import { after } from '@/utility/timers';
import useObservable from './useObservable';
import useRuntime from './useRuntime';
import { useObservableView, type ViewSource } from './useView';

export function useObservableLive<View extends object | null>(query: LiveQuery<View>): Observable<View> {
    const { instruments, frameScheduler } = useRuntime();

    return useObservableView(useMemo((): ViewSource<View> => ({
        read: () => query.read(instruments, instruments.clock.now()),
        subscribe(refresh) {
            const { intervalMs } = query;
            let cancelDeferral: Unsubscribe | null = null;
            const handleChange = (): void => {
                if (intervalMs === undefined) return frameScheduler.schedule(refresh);
                cancelDeferral ??= after(intervalMs - instruments.clock.now() % intervalMs, () => {
                    cancelDeferral = null;
                    refresh();
                });
            };
            // A packet may have arrived between the render and this subscription.
            frameScheduler.schedule(refresh);
            return combine([
                () => cancelDeferral?.(),
                instruments.ticks.subscribe(refresh),
                ...query.channelIds.map((id) => instruments.subscribeToChannel(id, handleChange)),
            ]);
        },
    }), [query, instruments, frameScheduler]));
}

/** A view of live data that renders only when one of its fields changes. Memoize `query`. */
export default function useLive<View extends object | null>(query: LiveQuery<View>): View {
    return useObservable(useObservableLive(query));
}
