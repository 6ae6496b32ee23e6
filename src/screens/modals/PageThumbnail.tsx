import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { TIME_TO_GUN } from '@/channels/ids';
import type { Tone } from '@/components/Colors';
import { getGridCells, type GridCell } from '@/store/pages/grid';
import { newTile, type TileKind } from '@/store/pages/tiles';
import type { PageDraft } from '@/store/pages/types';
import { placeAsGrid } from '../Display/arrangeCells';

interface Sketch {
    /** The strokes are centred on the origin, within this size. */
    width: number;
    height: number;
    strokes: { d: string; tone: Tone; strokeWidth: number }[];
}

const AREA = { left: 0.5, top: 0.5, width: 40, height: 60 };

const SKETCHES: Record<TileKind | 'start', Sketch> = {
    start: {
        width: 40,
        height: 60,
        strokes: [
            { d: 'M-11 -20 H11', tone: 'text', strokeWidth: 9 },
            { d: 'M-15 -7 H-5 M5 -7 H15', tone: 'text', strokeWidth: 5 },
            { d: 'M-14 6 H14', tone: 'secondary', strokeWidth: 1.5 },
            { d: 'M8 24 L-5 10', tone: 'amber', strokeWidth: 2 },
        ],
    },
    number: { width: 20, height: 12, strokes: [{ d: 'M-5 0 H5', tone: 'text', strokeWidth: 4 }] },
    target: {
        width: 40,
        height: 24,
        strokes: [
            { d: 'M-10 -3 H10', tone: 'text', strokeWidth: 8 },
            { d: 'M-16 6 H16', tone: 'pressed', strokeWidth: 3 },
            { d: 'M-9 6 H0', tone: 'red', strokeWidth: 3 },
        ],
    },
    dial: {
        width: 30,
        height: 30,
        strokes: [
            { d: 'M0 -11 a11 11 0 1 0 0.01 0', tone: 'secondary', strokeWidth: 1.5 },
            { d: 'M0 0 L7 -8', tone: 'accent', strokeWidth: 2 },
        ],
    },
    graph: {
        width: 40,
        height: 14,
        strokes: [{ d: 'M-16 3 L-10 -3 L-3 4 L4 -4 L10 2 L16 -2', tone: 'accent', strokeWidth: 1.5 }],
    },
    shift: {
        width: 20,
        height: 12,
        strokes: [{ d: 'M-7 2 L-4 -1 L-1 2 M2 0 H8', tone: 'green', strokeWidth: 2.5 }],
    },
};

function getCells(page: PageDraft): GridCell[] {
    if (page.type === 'start') return getGridCells({ cols: 1, rows: 1 }, [newTile(0, TIME_TO_GUN)]);
    if (page.type === 'grid') return getGridCells(page, page.tiles);
    const plots = page.series.map((channelId, slot) => newTile(slot, channelId, { kind: 'graph' }));
    return getGridCells({ cols: 1, rows: Math.max(1, plots.length) }, plots);
}

/** A page's tiles in outline. */
export default function PageThumbnail({ page }: { page: PageDraft }): ReactElement {
    const theme = useTheme();
    const cells = placeAsGrid(getCells(page), AREA).map(({ cell: { slot, tile }, box }) => {
        const { left, top, width, height } = box;
        const sketch = SKETCHES[page.type === 'start' ? 'start' : tile?.kind ?? 'number'];
        const scale = Math.min(width / sketch.width, height / sketch.height);
        return (
            <G key={slot}>
                <Rect x={left} y={top} width={width} height={height} fill={theme.ground} />
                <G transform={`translate(${left + width / 2} ${top + height / 2}) scale(${scale})`}>
                    {tile && sketch.strokes.map(({ tone, ...path }) => (
                        <Path key={path.d} {...path} fill="none" stroke={theme[tone]} />
                    ))}
                </G>
            </G>
        );
    });

    return (
        <View aria-hidden testID="page-thumbnail">
            <Svg width={AREA.width + 1} height={AREA.height + 1}>
                <G stroke={theme.pressed}>{cells}</G>
            </Svg>
        </View>
    );
}
