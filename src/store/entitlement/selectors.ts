// What a free user may see is decided here and nowhere else. A lapse changes no stored page.
import { createSelector } from '@reduxjs/toolkit';
import { FREE_CHANNELS } from '@/channels/ids';
import type { RecordedChannels } from '@/history/RetentionPolicy';
import { FREE_SHAPE, FREE_TILES_ID } from '../pages/freeTiles';
import {
    selectAllPages, selectAllSeries, selectAllTiles, selectPageCount, selectPageSnapshots,
} from '../pages/selectors';
import { getDampedChannelIds } from '../pages/tiles';
import type { Page, PageSnapshot } from '../pages/types';
import type { AppState } from '../types';
import { type Feature, FEATURE_TIERS } from './features';

export const selectIsSubscribed = (state: AppState): boolean => state.entitlement.active;

export function selectHasFeature(state: AppState, feature: Feature): boolean {
    return FEATURE_TIERS[feature] === 'free' || selectIsSubscribed(state);
}

export function selectIsChannelOpen(state: AppState, channelId: number): boolean {
    const feature = FREE_CHANNELS.includes(channelId) ? 'basicChannels' : 'allChannels';
    return selectHasFeature(state, feature);
}

export const selectVisiblePages = createSelector(
    [selectAllPages, (state: AppState) => selectHasFeature(state, 'pages')],
    (pages, hasPages): Page[] => (hasPages ? [...pages] : [{ ...pages[0], ...FREE_SHAPE }]),
);

export const selectVisibleSnapshots = createSelector(
    [selectPageSnapshots, selectVisiblePages],
    (snapshots, visiblePages): PageSnapshot[] => snapshots.slice(0, visiblePages.length),
);

export const selectHiddenPageCount = (state: AppState): number => selectPageCount(state) - selectVisiblePages(state).length;

export const selectCurrentPage = createSelector(
    [selectVisiblePages, (state: AppState) => state.pages.currentPageId],
    (pages, currentPageId): Page => pages.find(({ id }) => id === currentPageId) ?? pages[0],
);

/** The `pageId` under which the tiles shown on a page are stored. */
export function selectTileOwnerId(state: AppState, pageId: string): string {
    return state.pages.hasFreeTiles ? FREE_TILES_ID : pageId;
}

/** Hidden pages and tiles reveal a lapse from before `wasActive` was stored. */
export function selectHasLapsed(state: AppState): boolean {
    const { active, wasActive } = state.entitlement;
    return !active && (wasActive || state.pages.hasFreeTiles || selectHiddenPageCount(state) > 0);
}

/** The offer lasts until the user declines it or adds a page. */
export function selectIsRacingSetOffered(state: AppState): boolean {
    const { active, isNewSubscriber } = state.entitlement;
    return active && isNewSubscriber && selectPageCount(state) === 1 && !state.settings.pageLock;
}

/** The channels whose samples must be kept. */
export const selectRecordedChannels = createSelector(
    [selectAllSeries, selectAllTiles, (state: AppState) => selectHasFeature(state, 'graphs')],
    (series, tiles, hasGraphs): RecordedChannels => {
        const graphs = [...series, ...tiles.filter((tile) => tile.kind === 'graph')];
        return {
            graphed: hasGraphs ? graphs.map(({ channelId }) => channelId) : [],
            damped: tiles.flatMap(getDampedChannelIds),
        };
    },
);

export type CommandBlock = 'free' | 'nmea' | 'dataLock' | 'noTarget';

/** Why a command cannot go now. */
export function selectCommandBlock(state: AppState, isMob: boolean): CommandBlock | null {
    const { sourceType, dataLock, targetIp, demo } = state.settings;
    if (sourceType === 'nmea') return 'nmea';
    if (!selectHasFeature(state, 'commands')) return 'free';
    if (dataLock && !isMob) return 'dataLock';
    return targetIp || demo ? null : 'noTarget';
}
