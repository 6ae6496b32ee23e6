import { useMemo } from 'react';
import type { LiveQuery } from '@/instruments/types';
import { combine } from '@/utility/Emitter';
import useRuntime from './useRuntime';
import useView, { type ViewSource } from './useView';

/** A view of live data that renders only when one of its fields changes. Memoize `query`. */
export default function useLive<View extends object | null>(query: LiveQuery<View>): View {
    const { instruments, frameScheduler } = useRuntime();

    return useView(useMemo((): ViewSource<View> => ({
        read: () => query.read(instruments, instruments.clock.now()),
        subscribe(refresh) {
            const handleChange = (): void => frameScheduler.schedule(refresh);
            // A packet may have arrived between the render and this subscription.
            handleChange();
            return combine([
                instruments.ticks.subscribe(refresh),
                ...query.channelIds.map((id) => instruments.subscribeToChannel(id, handleChange)),
            ]);
        },
    }), [query, instruments, frameScheduler]));
}
