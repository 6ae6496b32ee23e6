import { type ReactElement, useMemo } from 'react';
import type { Channel } from '@/channels/types';
import { figureWidth } from '@/components/Figure';
import { useObservableFigure } from '@/hooks/useFigure';
import useObservable from '@/hooks/useObservable';
import useView, { type ViewSource } from '@/hooks/useView';
import type { FigureOptions, FigureView } from '@/instruments/figure';
import type { Observable } from '@/utility/ObservableValue';

export interface TileFigure extends Omit<FigureView, 'text'> {
    text: ReactElement;
    /** In ems. */
    textWidth: number;
}

function LiveText({ figure }: { figure: Observable<FigureView> }): string {
    return useObservable(figure).text;
}

/** A live figure whose text updates by itself, so that a new value of the same width does not render the tile. */
export default function useTileFigure(channel: Channel, options: FigureOptions): TileFigure {
    const figure = useObservableFigure(channel, options);

    return useView(useMemo((): ViewSource<TileFigure> => {
        const text = <LiveText figure={figure} />;
        return {
            read() {
                const view = figure.get();
                return { ...view, text, textWidth: figureWidth(view.text) };
            },
            subscribe: figure.subscribe,
        };
    }, [figure]));
}
