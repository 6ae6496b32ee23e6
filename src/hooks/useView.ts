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
export default function useView<View extends object | null>(source: ViewSource<View>): View {
    const isRendering = useIsRendering();

    return useObservable(useMemo((): Observable<View> => {
        let view = source.read();
        let isOutdated = false;
        return {
            get() {
                if (!isOutdated) return view;
                const nextView = source.read();
                if (!sameFields(nextView, view)) view = nextView;
                isOutdated = false;
                return view;
            },
            subscribe(listener) {
                if (!isRendering) return () => {};
                return source.subscribe(() => {
                    isOutdated = true;
                    listener();
                });
            },
        };
    }, [source, isRendering]));
}
