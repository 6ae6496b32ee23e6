// What a free user may see is decided here and nowhere else. A lapse only hides: nothing stored is changed.
import { createSelector } from '@reduxjs/toolkit';
import { FREE_CHANNELS } from '@/channels/ids';
import { selectAllPages, selectAllSeries, selectAllTiles, selectPageCount, selectTile } from '../pages/selectors';
import type { Page, Tile } from '../pages/types';
import type { AppState } from '../types';

const FREE_SHAPE: Partial<Page> = { type: 'grid', cols: 2, rows: 2 };

export const selectIsSubscribed = (state: AppState): boolean => state.entitlement.active;

export function selectIsChannelOpen(state: AppState, channelId: number): boolean {
    return selectIsSubscribed(state) || FREE_CHANNELS.includes(channelId);
}

export const selectVisiblePages = createSelector(
    [selectAllPages, selectIsSubscribed],
    (pages, isSubscribed): Page[] => (isSubscribed ? [...pages] : [{ ...pages[0], ...FREE_SHAPE }]),
);

export const selectHiddenPageCount = (state: AppState): number => selectPageCount(state) - selectVisiblePages(state).length;

export const selectCurrentPage = createSelector(
    [selectVisiblePages, (state: AppState) => state.pages.currentPageId],
    (pages, currentPageId): Page => pages.find(({ id }) => id === currentPageId) ?? pages[0],
);

/** A tile without the second figure that only subscribers get. */
export const selectShownTile = createSelector(
    [selectTile, selectIsSubscribed],
    (tile, isSubscribed): Tile | undefined => (tile && { ...tile, compared: tile.compared && isSubscribed }),
);

/** The channels whose samples must be kept. */
export const selectRecordedChannels = createSelector(
    [selectAllSeries, selectAllTiles, selectIsSubscribed],
    (series, tiles, isSubscribed): { graphed: number[]; damped: number[] } => ({
        graphed: isSubscribed ? series.map(({ channelId }) => channelId) : [],
        damped: tiles.flatMap(({ channelId, dampingSec }) => (isSubscribed && dampingSec > 0 ? channelId ?? [] : [])),
    }),
);

export type CommandBlock = 'free' | 'nmea' | 'dataLock' | 'noTarget';

/** Why a command cannot go now. */
export function selectCommandBlock(state: AppState, isMob: boolean): CommandBlock | null {
    const { sourceType, dataLock, targetIp, demo } = state.settings;
    if (sourceType === 'nmea') return 'nmea';
    if (!selectIsSubscribed(state)) return 'free';
    if (dataLock && !isMob) return 'dataLock';
    return targetIp || demo ? null : 'noTarget';
}
