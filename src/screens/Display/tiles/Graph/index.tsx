import { type ReactElement, useMemo } from 'react';
import Graph from '../../components/Graph';
import layOutGraph, { hasReadablePlot } from '../../components/Graph/layOutGraph';
import useScaleWidth from '../../components/Graph/useScaleWidth';
import NumberTile from '../Number';
import type { TileProps } from '../types';

const MIN_TIME_AXIS_PLOT_HEIGHT = 56;

/** One channel's graph, or only its figure if the tile has no room for a plot. */
export default function GraphTile({ tile, size }: TileProps<'graph'>): ReactElement {
    const [scaleWidth, handleScaleWidth] = useScaleWidth(String(tile.channelId));
    const layout = useMemo(() => {
        const withAxis = layOutGraph(size, { isStrip: false, hasTimeAxis: true, scaleWidth });
        if (withAxis.plot.height >= MIN_TIME_AXIS_PLOT_HEIGHT) return withAxis;
        return layOutGraph(size, { isStrip: false, hasTimeAxis: false, scaleWidth });
    }, [size, scaleWidth]);

    if (!hasReadablePlot(layout)) return <NumberTile tile={tile} size={size} />;
    return (
        <Graph
            channelId={tile.channelId}
            options={tile}
            layout={layout}
            onScaleWidth={handleScaleWidth}
        />
    );
}
