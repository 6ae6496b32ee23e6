import { createContext, useContext, useMemo } from 'react';
import type { Watch } from '@/live/types';
import ObservableValue, { type Observable } from '@/utility/ObservableValue';
import { combine } from '@/utility/Emitter';
import sameFields from '@/utility/sameFields';
import useObservable from './useObservable';
import useRuntime from './useRuntime';

/** False under a screen that covers this one, so that nothing is drawn for nobody. */
export const InSightContext = createContext(true);

const FRAME_MS = 16;

const waiting = new Set<() => void>();
let isBusy = false;

function repaint(): void {
    isBusy = waiting.size > 0;
    if (!isBusy) return;
    setTimeout(repaint, FRAME_MS);
    const refreshes = [...waiting];
    waiting.clear();
    refreshes.forEach((refresh) => refresh());
}

/** A packet is shown as soon as it has been read, but however many come there is one repaint a frame. */
function requestRepaint(refresh: () => void): void {
    waiting.add(refresh);
    if (!isBusy) Promise.resolve().then(repaint);
    isBusy = true;
}

/** A view of live data that renders only when one of its fields changes. `watch` must keep its identity. */
export default function useLive<View extends object | null>(watch: Watch<View>): View {
    const { instruments } = useRuntime();
    const isInSight = useContext(InSightContext);

    return useObservable(useMemo((): Observable<View> => {
        const view = new ObservableValue(watch.read(instruments, instruments.clock.now()), sameFields);
        const refresh = (): void => view.set(watch.read(instruments, instruments.clock.now()));
        const request = (): void => requestRepaint(refresh);
        return {
            get: view.get,
            subscribe(listener) {
                if (!isInSight) return () => {};
                request();
                return combine([
                    view.subscribe(listener),
                    instruments.ticks.subscribe(refresh),
                    ...watch.channelIds.map((id) => instruments.watch(id, request)),
                ]);
            },
        };
    }, [watch, instruments, isInSight]));
}
