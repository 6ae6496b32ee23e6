import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import moveItem from '@/utility/moveItem';
import { newTile, pageAdapter, seriesAdapter, tileAdapter, tileId } from './entities';
import { createFreeTiles, FREE_TILES_ID, isFirstPageFree } from './freeTiles';
import { draftFromTemplate } from './templates';
import {
    type Layout, MAX_SERIES, type PageDraft, type PageOptions, PageOptionsSchema, type PageSnapshot,
    type Tile, type TileOptions,
} from './types';

interface Slot {
    pageId: string;
    slot: number;
}

function putTile(layout: Layout, pageId: string, tile: TileOptions): void {
    tileAdapter.setOne(layout.tiles, { ...tile, id: tileId(pageId, tile.slot), pageId });
}

function putSeries(layout: Layout, pageId: string, channelIds: number[]): void {
    seriesAdapter.removeMany(layout.series, layout.series.ids.filter((id) => layout.series.entities[id].pageId === pageId));
    seriesAdapter.addMany(layout.series, [...new Set(channelIds)].slice(0, MAX_SERIES).map((channelId, order) => (
        { id: `${pageId}/${channelId}`, pageId, channelId, order }
    )));
}

function putOrder(layout: Layout, pageIds: string[]): void {
    pageAdapter.updateMany(layout.pages, pageIds.map((id, index) => ({ id, changes: { index } })));
}

function removeTiles({ tiles }: Layout, pageId: string): void {
    tileAdapter.removeMany(tiles, tiles.ids.filter((id) => tiles.entities[id].pageId === pageId));
}

function putPage(layout: Layout, { id, index, draft }: PageSnapshot): void {
    const { tiles, series, ...options } = draft;
    const order = layout.pages.ids.filter((otherId) => otherId !== id);
    order.splice(index, 0, id);
    pageAdapter.setOne(layout.pages, { ...options, id, index });
    putOrder(layout, order);
    removeTiles(layout, id);
    tiles.forEach((tile) => putTile(layout, id, tile));
    putSeries(layout, id, series);
}

function firstLayout(): Layout {
    const pageId = 'first';
    const draft = draftFromTemplate('first', '');
    return {
        pages: pageAdapter.getInitialState({}, [{ ...v.parse(PageOptionsSchema, draft), id: pageId, index: 0 }]),
        tiles: tileAdapter.getInitialState({}, draft.tiles.map((tile) => ({ ...tile, id: tileId(pageId, tile.slot), pageId }))),
        series: seriesAdapter.getInitialState(),
        currentPageId: pageId,
        hasFreeTiles: false,
    };
}

const pages = createSlice({
    name: 'pages',
    initialState: firstLayout(),
    reducers: {
        showPage(layout, { payload }: PayloadAction<string>) {
            layout.currentPageId = payload;
        },
        /** Appends the pages, and shows the first of them. */
        addPages: {
            prepare: (drafts: PageDraft[]) => ({
                payload: drafts.map((draft) => ({ id: nanoid(10), draft })),
            }),
            reducer(layout, { payload }: PayloadAction<Omit<PageSnapshot, 'index'>[]>) {
                payload.forEach(({ id, draft }) => {
                    putPage(layout, { id, index: layout.pages.ids.length, draft });
                });
                layout.currentPageId = payload[0]?.id ?? layout.currentPageId;
            },
        },
        /** Replaces or restores whole pages, and shows the first of them. */
        setPages(layout, { payload }: PayloadAction<PageSnapshot[]>) {
            payload.forEach((snapshot) => putPage(layout, snapshot));
            layout.currentPageId = payload[0]?.id ?? layout.currentPageId;
        },
        changePage(layout, { payload }: PayloadAction<{ id: string; changes: Partial<PageOptions> }>) {
            pageAdapter.updateOne(layout.pages, payload);
        },
        movePage(layout, { payload }: PayloadAction<{ from: number; to: number }>) {
            putOrder(layout, moveItem(layout.pages.ids, payload.from, payload.to));
        },
        deletePage(layout, { payload: pageId }: PayloadAction<string>) {
            const index = layout.pages.ids.indexOf(pageId);
            const remaining = layout.pages.ids.filter((id) => id !== pageId);
            if (index < 0 || remaining.length === 0) return;
            pageAdapter.removeOne(layout.pages, pageId);
            removeTiles(layout, pageId);
            putSeries(layout, pageId, []);
            putOrder(layout, remaining);
            if (layout.currentPageId === pageId) layout.currentPageId = remaining[Math.max(0, index - 1)];
        },
        /** A label or format set for one channel would misname another, so a new channel starts afresh. */
        assignChannel(layout, { payload: { pageId, slot, channelId } }: PayloadAction<Slot & { channelId: number }>) {
            if (layout.tiles.entities[tileId(pageId, slot)]?.channelId !== channelId) putTile(layout, pageId, newTile(slot, channelId));
        },
        /** Changes made for one channel never land on the next. */
        changeTile(layout, { payload }: PayloadAction<{ id: string; channelId: number; changes: Partial<TileOptions> }>) {
            if (layout.tiles.entities[payload.id]?.channelId === payload.channelId) tileAdapter.updateOne(layout.tiles, payload);
        },
        clearTile(layout, { payload }: PayloadAction<string>) {
            tileAdapter.removeOne(layout.tiles, payload);
        },
        restoreTile(layout, { payload: tile }: PayloadAction<Tile>) {
            putTile(layout, tile.pageId, tile);
        },
        /** A free user edits a copy of page 1's tiles, unless nothing on that page could be lost. */
        setFreeMode(layout, { payload: isFree }: PayloadAction<boolean>) {
            const needsFreeTiles = isFree && !isFirstPageFree(layout);
            if (needsFreeTiles === layout.hasFreeTiles) return;
            layout.hasFreeTiles = needsFreeTiles;
            removeTiles(layout, FREE_TILES_ID);
            if (!needsFreeTiles) return;
            createFreeTiles(layout).forEach((tile) => putTile(layout, FREE_TILES_ID, tile));
        },
        setSeries(layout, { payload }: PayloadAction<{ pageId: string; channelIds: number[] }>) {
            putSeries(layout, payload.pageId, payload.channelIds);
        },
    },
});

export const {
    showPage, addPages, setPages, changePage, movePage, deletePage, assignChannel, changeTile,
    clearTile, restoreTile, setFreeMode, setSeries,
} = pages.actions;

export default pages;
