import { useMemo } from 'react';
import type { Unsubscribe } from '@/utility/Emitter';
import type { Observable } from '@/utility/ObservableValue';
import sameFields from '@/utility/sameFields';
import useIsRendering from './useIsRendering';
import useObservable from './useObservable';

export interface ViewSource<View> {
    read(): View;
    /** Calls `refresh` whenever the result of `read` may have changed. */
    subscribe(refresh: () => void): Unsubscribe;
}

/**
 * The latest result of `source.read`, which keeps its identity while its fields are equal.
 * React calls `read`, so an exception reaches an error boundary instead of freezing the view.
 */
export function useObservableView<View extends object | null>(source: ViewSource<View>): Observable<View> {
    const isRendering = useIsRendering();

    return useMemo((): Observable<View> => {
        const listeners = new Set<() => void>();
        let unsubscribe: Unsubscribe | undefined;
        let view = source.read();
        let isOutdated = false;
        const refresh = (): void => {
            isOutdated = true;
            listeners.forEach((listener) => listener());
        };
        return {
            get() {
                if (!isOutdated) return view;
                const nextView = source.read();
                if (!sameFields(nextView, view)) view = nextView;
                isOutdated = false;
                return view;
            },
            subscribe(listener) {
                if (isRendering && listeners.size === 0) unsubscribe = source.subscribe(refresh);
                listeners.add(listener);
                return () => {
                    listeners.delete(listener);
                    if (listeners.size === 0) unsubscribe?.();
                };
            },
        };
    }, [source, isRendering]);
}

/** Renders whenever a field of the view changes. */
export default function useView<View extends object | null>(source: ViewSource<View>): View {
    return useObservable(useObservableView(source));
}
