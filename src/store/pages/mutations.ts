// The changes to a layout that the reducers are built from. Each one mutates an Immer draft.
import { pageAdapter, seriesAdapter, tileAdapter, tileId } from './entities';
import { getSlot, getSlotPosition } from './grid';
import type { TileOptions } from './tiles';
import { type Layout, MAX_SERIES, type PageSnapshot, type Tile } from './types';

function getTiles({ tiles }: Layout, pageId: string): Tile[] {
    return Object.values(tiles.entities).filter((tile) => tile.pageId === pageId);
}

export function putTile(layout: Layout, pageId: string, tile: TileOptions): void {
    tileAdapter.setOne(layout.tiles, { ...tile, id: tileId(pageId, tile.slot), pageId });
}

export function replaceTiles(layout: Layout, pageId: string, tiles: TileOptions[]): void {
    tileAdapter.removeMany(layout.tiles, getTiles(layout, pageId).map(({ id }) => id));
    tiles.forEach((tile) => putTile(layout, pageId, tile));
}

export function replaceSeries({ series }: Layout, pageId: string, channelIds: number[]): void {
    const currentIds = series.ids.filter((id) => series.entities[id].pageId === pageId);
    const uniqueIds = [...new Set(channelIds)].slice(0, MAX_SERIES);
    seriesAdapter.removeMany(series, currentIds);
    seriesAdapter.addMany(series, uniqueIds.map((channelId, order) => (
        { id: `${pageId}/${channelId}`, pageId, channelId, order }
    )));
}

export function putOrder(layout: Layout, pageIds: string[]): void {
    pageAdapter.updateMany(layout.pages, pageIds.map((id, index) => ({ id, changes: { index } })));
}

export function putPage(layout: Layout, { id, index, draft }: PageSnapshot): void {
    const { tiles, series, ...options } = draft;
    const order = layout.pages.ids.filter((otherId) => otherId !== id);
    order.splice(index, 0, id);
    pageAdapter.setOne(layout.pages, { ...options, id, index });
    putOrder(layout, order);
    replaceTiles(layout, id, tiles);
    replaceSeries(layout, id, series);
}

/**
 * Single tiles flow into a new number of columns. Spans would then cover each other, so a page
 * that has any keeps each tile's row and column instead.
 */
export function prepareColumnChange(layout: Layout, pageId: string, cols: number): void {
    const tiles = getTiles(layout, pageId);
    if (tiles.every(({ colSpan, rowSpan }) => colSpan === 1 && rowSpan === 1)) return;

    const previousCols = layout.pages.entities[pageId].cols;
    replaceTiles(layout, pageId, tiles.map((tile) => (
        { ...tile, slot: getSlot(getSlotPosition(tile.slot, previousCols), cols) }
    )));
}

/** Moves `tile` to `slot`. A tile that is there already takes its position, and they trade sizes. */
export function moveTileToSlot(layout: Layout, tile: Tile, slot: number): void {
    const { pageId, colSpan, rowSpan } = tile;
    const other: Tile | undefined = layout.tiles.entities[tileId(pageId, slot)];
    tileAdapter.removeOne(layout.tiles, tile.id);
    if (!other) {
        putTile(layout, pageId, { ...tile, slot });
        return;
    }
    putTile(layout, pageId, { ...other, slot: tile.slot, colSpan, rowSpan });
    putTile(layout, pageId, { ...tile, slot, colSpan: other.colSpan, rowSpan: other.rowSpan });
}
