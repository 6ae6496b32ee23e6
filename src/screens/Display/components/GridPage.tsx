import { memo, type ReactElement, useMemo } from 'react';
import useIsLandscape from '@/hooks/useIsLandscape';
import { useAppSelector } from '@/store';
import { selectTileOwnerId } from '@/store/entitlement/selectors';
import { getGridCells } from '@/store/pages/grid';
import { selectPageTiles } from '@/store/pages/selectors';
import { getChannelId } from '@/store/pages/tiles';
import { isLandscapeShape, placeAsGrid, rearrangeCells } from '../arrangeCells';
import Tile from '../tiles';
import type { PageProps } from '../types';
import PageCell from './PageCell';

export default memo(function GridPage({ page, width, height, onEdit }: PageProps): ReactElement[] {
    const pageId = page.id;
    const tiles = useAppSelector((state) => selectPageTiles(state, selectTileOwnerId(state, pageId)));
    const isRotated = useIsLandscape() !== isLandscapeShape(page);

    const placedCells = useMemo(() => {
        const cells = getGridCells(page, tiles);
        const area = { left: 0, top: 0, width, height };
        return page.rearranges && isRotated ? rearrangeCells(cells, area) : placeAsGrid(cells, area);
    }, [page, tiles, isRotated, width, height]);

    return placedCells.map(({ cell: { slot, tile }, box }) => (
        <PageCell
            key={slot}
            box={box}
            testID={`tile-${slot}`}
            channelId={tile ? getChannelId(tile) : null}
            onPress={() => onEdit({ pageId, slot })}
        >
            <Tile tile={tile} size={box} />
        </PageCell>
    ));
});
