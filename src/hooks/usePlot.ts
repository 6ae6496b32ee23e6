import { useMemo } from 'react';
import Plot, { type Frame, type PlotOptions } from '@/history/plot';
import useRuntime from './useRuntime';
import useView, { type ViewSource } from './useView';

/** A graph's frame, redrawn once a second, or twice in the 1-minute window. Memoize `options`. */
export default function usePlot(options: PlotOptions): Frame {
    const { history, ticks, clock } = useRuntime().instruments;

    return useView(useMemo((): ViewSource<Frame> => {
        const plot = new Plot(history, options);
        const ticksPerFrame = options.windowMin === 1 ? 1 : 2;
        let tickCount = 0;
        return {
            read: () => plot.draw(clock.now()),
            subscribe: (refresh) => ticks.subscribe(() => {
                tickCount++;
                if (tickCount % ticksPerFrame === 0) refresh();
            }),
        };
    }, [history, ticks, clock, options]));
}
