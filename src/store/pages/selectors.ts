import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../types';
import { pageAdapter, seriesAdapter, tileAdapter, tileId } from './entities';
import type { Tile } from './types';

export const selectAllPages = pageAdapter.getSelectors((state: AppState) => state.pages.pages).selectAll;
export const selectAllTiles = tileAdapter.getSelectors((state: AppState) => state.pages.tiles).selectAll;
export const selectAllSeries = seriesAdapter.getSelectors((state: AppState) => state.pages.series).selectAll;

export const selectPageCount = (state: AppState): number => state.pages.pages.ids.length;

export function selectTile(state: AppState, pageId: string, slot: number): Tile | undefined {
    return state.pages.tiles.entities[tileId(pageId, slot)];
}

export const selectGraphedChannels = createSelector(
    [selectAllSeries, (_: AppState, pageId: string) => pageId],
    (series, pageId): number[] => series.filter((one) => one.pageId === pageId).map(({ channelId }) => channelId),
);
