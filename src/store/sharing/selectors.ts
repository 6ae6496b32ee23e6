import { createSelector } from '@reduxjs/toolkit';
import type { ChannelNote } from '../channels';
import { selectKnownChannels } from '../channels/selectors';
import { selectVisibleSnapshots } from '../entitlement/selectors';
import { selectPageSnapshots } from '../pages/selectors';
import type { AppState } from '../types';
import { type BoatPlan, planBoat } from './boat';
import type { SharedLayout } from './codec';
import { type PagePlan, planChannel, planPages } from './importPlan';

export interface ImportPlan extends PagePlan {
    channels: ChannelNote[];
    boat: BoatPlan;
}

/** The pages and channel names, without ids, settings or the entitlement. */
export const selectSharedLayout = createSelector(
    [selectVisibleSnapshots, selectKnownChannels],
    (snapshots, channels): SharedLayout => ({
        pages: snapshots.map(({ draft }) => draft),
        channels: channels
            .map(({ id, name, sentName, unit }) => ({ id, name, sentName, unit }))
            .filter(({ name, sentName, unit }) => name || sentName || unit),
    }),
);

export const selectImportPlan = createSelector(
    [
        selectPageSnapshots,
        (state: AppState) => state.channels.entities,
        (state: AppState) => state.boat,
        (_: AppState, layout: SharedLayout) => layout,
    ],
    (ownPages, ownChannels, ownBoat, { pages, channels, boat }): ImportPlan => ({
        ...planPages(pages, ownPages),
        channels: channels.flatMap((shared) => planChannel(shared, ownChannels[shared.id]) ?? []),
        boat: planBoat(ownBoat, boat),
    }),
);
