import { createContext, useContext, useMemo } from 'react';
import Plot, { type Frame, type PlotOptions } from '@/history/plot';
import useRuntime from './useRuntime';
import useView, { type ViewSource } from './useView';

/** react-native-svg paints in software on the UI thread, so a redraw would make a swipe stutter. */
export const IsSwipingContext = createContext({ current: false });

/** About the time in which the plot moves by one column, up to 4 s. */
function getTicksPerFrame(windowMin: number): number {
    if (windowMin >= 30) return 8;
    return windowMin > 1 ? 2 : 1;
}

/** A graph's frame, which is redrawn less often in a longer window. Memoize `options`. */
export default function usePlot(options: PlotOptions): Frame {
    const { history, ticks, clock } = useRuntime().instruments;
    const isSwiping = useContext(IsSwipingContext);

    return useView(useMemo((): ViewSource<Frame> => {
        const plot = new Plot(history, options);
        const ticksPerFrame = getTicksPerFrame(options.windowMin);
        let tickCount = 0;
        let isEmpty = true;
        return {
            read() {
                const frame = plot.draw(clock.now());
                isEmpty = frame.line === '';
                return frame;
            },
            subscribe: (refresh) => ticks.subscribe(() => {
                tickCount++;
                const isDue = isEmpty || tickCount % ticksPerFrame === 0;
                if (isDue && !isSwiping.current) refresh();
            }),
        };
    }, [history, ticks, clock, options, isSwiping]));
}
