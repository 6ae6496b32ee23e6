import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { AppState } from '../types';
import { pageAdapter, seriesAdapter, tileAdapter, tileId } from './entities';
import { PageDraftSchema, type PageSnapshot, type Tile } from './types';

export const selectAllPages = pageAdapter.getSelectors((state: AppState) => state.pages.pages).selectAll;
export const selectAllTiles = tileAdapter.getSelectors((state: AppState) => state.pages.tiles).selectAll;
export const selectAllSeries = seriesAdapter.getSelectors((state: AppState) => state.pages.series).selectAll;

export const selectPageCount = (state: AppState): number => state.pages.pages.ids.length;

export function selectTile(state: AppState, pageId: string, slot: number): Tile | undefined {
    return state.pages.tiles.entities[tileId(pageId, slot)];
}

export const selectPageTiles = createSelector(
    [selectAllTiles, (_: AppState, pageId: string) => pageId],
    (tiles, pageId): Tile[] => tiles.filter((tile) => tile.pageId === pageId),
);

export const selectGraphedChannels = createSelector(
    [selectAllSeries, (_: AppState, pageId: string) => pageId],
    (series, pageId): number[] => series.filter((one) => one.pageId === pageId).map(({ channelId }) => channelId),
);

export const selectPageSnapshots = createSelector(
    [selectAllPages, selectAllTiles, selectAllSeries],
    (pages, allTiles, allSeries): PageSnapshot[] => pages.map((page, index) => {
        const { id } = page;
        const tiles = allTiles.filter(({ pageId }) => pageId === id).sort((a, b) => a.slot - b.slot);
        const series = allSeries.filter(({ pageId }) => pageId === id).map((one) => one.channelId);
        return { id, index, draft: v.parse(PageDraftSchema, { ...page, tiles, series }) };
    }),
);
