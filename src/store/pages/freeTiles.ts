import { FREE_CHANNELS } from '@/channels/ids';
import { tileId } from './entities';
import { applyChanges, getChannelId, newTile, type TileOptions } from './tiles';
import type { Layout, Page, Tile } from './types';

/** The `pageId` of the tiles that stand in for page 1 during a lapse. No page has this id. */
export const FREE_TILES_ID = 'free';

export const FREE_SHAPE = { type: 'grid', cols: 2, rows: 2, rearranges: false } as const;

const PLAIN_NUMBER = { kind: 'number', colSpan: 1, rowSpan: 1, compared: false } as const;

function getFirstPage({ pages }: Layout): Page {
    return pages.entities[pages.ids[0]];
}

function getFirstTiles(layout: Layout): Tile[] {
    const { id } = getFirstPage(layout);
    return FREE_CHANNELS.flatMap((_, slot) => layout.tiles.entities[tileId(id, slot)] ?? []);
}

function hasFreeChannel(tile: TileOptions): boolean {
    return FREE_CHANNELS.some((channelId) => channelId === getChannelId(tile));
}

function isPlainNumber(tile: TileOptions): boolean {
    return tile.kind === 'number' && !tile.compared && tile.colSpan === 1 && tile.rowSpan === 1;
}

/** Whether page 1 uses nothing from the subscription, so that a free user can edit it directly. */
export function isFirstPageFree(layout: Layout): boolean {
    const { type, cols, rows } = getFirstPage(layout);
    return type === FREE_SHAPE.type && cols === FREE_SHAPE.cols && rows === FREE_SHAPE.rows
        && getFirstTiles(layout).every((tile) => hasFreeChannel(tile) && isPlainNumber(tile));
}

/** Page 1's first four tiles as plain numbers, or the free four if none of them would show. */
export function createFreeTiles(layout: Layout): TileOptions[] {
    const tiles = getFirstPage(layout).type === 'grid' ? getFirstTiles(layout) : [];
    if (!tiles.some(hasFreeChannel)) {
        return FREE_CHANNELS.map((channelId, slot) => newTile(slot, channelId));
    }
    return tiles
        .filter((tile) => getChannelId(tile) !== null)
        .map((tile) => applyChanges(tile, PLAIN_NUMBER));
}
