import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import Plot, { EMPTY_FRAME, type Frame, type PlotOptions } from '@/live/plot';
import ObservableValue, { type Observable } from '@/utility/ObservableValue';
import { combine } from '@/utility/Emitter';
import sameFields from '@/utility/sameFields';
import { InSightContext } from './useLive';
import useObservable from './useObservable';
import useRuntime from './useRuntime';

/** A graph's picture: new twice a second in the shortest window, and once in the others. `options` must keep its identity. */
export default function usePlot(options: PlotOptions): Frame {
    const { history, ticks, clock } = useRuntime().instruments;
    const isInSight = useContext(InSightContext);
    const series = useSyncExternalStore(history.changes.subscribe, () => history.get(options.channel.id));
    const plot = useMemo(() => series && new Plot(series, options), [series, options]);
    const draw = useCallback(() => plot?.draw(clock.now()) ?? EMPTY_FRAME, [plot, clock]);
    const ticksPerFrame = options.windowMin === 1 ? 1 : 2;

    return useObservable(useMemo((): Observable<Frame> => {
        const frame = new ObservableValue(draw(), sameFields);
        let count = 0;
        const redraw = (): void => {
            if (isInSight && count++ % ticksPerFrame === 0) frame.set(draw());
        };
        return { get: frame.get, subscribe: (listener) => combine([frame.subscribe(listener), ticks.subscribe(redraw)]) };
    }, [draw, ticks, ticksPerFrame, isInSight]));
}
