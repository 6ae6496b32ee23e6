import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { isUserChannel } from '@/channels/catalogue';
import type { ChannelNote } from '../channels';
import { selectKnownChannels } from '../channels/selectors';
import { selectVisiblePages } from '../entitlement/selectors';
import { selectAllSeries, selectAllTiles } from '../pages/selectors';
import { type PageDraft, PageDraftSchema } from '../pages/types';
import type { AppState } from '../types';
import type { SharedLayout } from './codec';

export interface ImportPlan {
    pages: PageDraft[];
    channels: ChannelNote[];
}

/** The pages and channel names, without ids, settings or the entitlement. */
export const selectSharedLayout = createSelector(
    [selectVisiblePages, selectAllTiles, selectAllSeries, selectKnownChannels],
    (pages, tiles, series, channels): SharedLayout => ({
        pages: pages.map((page) => v.parse(PageDraftSchema, {
            ...page,
            tiles: tiles.filter(({ pageId }) => pageId === page.id).sort((a, b) => a.slot - b.slot),
            series: series.filter(({ pageId }) => pageId === page.id).map(({ channelId }) => channelId),
        })),
        channels: channels
            .map(({ id, name, sentName, unit }) => ({ id, name: name || sentName, unit }))
            .filter(({ name, unit }) => name || unit),
    }),
);

/** What an import would add: pages that are not here already, and names and units where this phone has none. */
export const selectImportPlan = createSelector(
    [selectSharedLayout, (state: AppState) => state.channels.entities, (_: AppState, layout: SharedLayout) => layout],
    (own, known, layout): ImportPlan => {
        const present = new Set(own.pages.map((page) => JSON.stringify(page)));
        return {
            pages: layout.pages.filter((page) => !present.has(JSON.stringify(page))),
            channels: layout.channels.flatMap(({ id, name, unit }) => {
                const takesName = name !== '' && isUserChannel(id) && !known[id]?.name && !known[id]?.sentName;
                const takesUnit = unit !== '' && !known[id]?.unit;
                return takesName || takesUnit ? [{ id, ...(takesName && { name }), ...(takesUnit && { unit }) }] : [];
            }),
        };
    },
);
