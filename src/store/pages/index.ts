import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import moveItem from '@/utility/moveItem';
import { newTile, pageAdapter, seriesAdapter, tileAdapter, tileId } from './entities';
import { draftFromTemplate } from './templates';
import { type Layout, MAX_SERIES, type PageDraft, type PageOptions, PageOptionsSchema, type TileOptions } from './types';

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

function firstLayout(): Layout {
    const pageId = 'first';
    const draft = draftFromTemplate('first', '');
    return {
        pages: pageAdapter.getInitialState({}, [{ ...v.parse(PageOptionsSchema, draft), id: pageId, index: 0 }]),
        tiles: tileAdapter.getInitialState({}, draft.tiles.map((tile) => ({ ...tile, id: tileId(pageId, tile.slot), pageId }))),
        series: seriesAdapter.getInitialState(),
        currentPageId: pageId,
    };
}

const pages = createSlice({
    name: 'pages',
    initialState: firstLayout(),
    reducers: {
        showPage(layout, { payload }: PayloadAction<string>) {
            layout.currentPageId = payload;
        },
        /** Adds them at the end and turns to the first of them. */
        addPages: {
            prepare: (drafts: PageDraft[]) => ({ payload: drafts.map((draft) => ({ ...draft, id: nanoid(10) })) }),
            reducer(layout, { payload }: PayloadAction<(PageDraft & { id: string })[]>) {
                payload.forEach(({ tiles, series, ...page }) => {
                    pageAdapter.addOne(layout.pages, { ...page, index: layout.pages.ids.length });
                    tiles.forEach((tile) => putTile(layout, page.id, tile));
                    putSeries(layout, page.id, series);
                });
                layout.currentPageId = payload[0]?.id ?? layout.currentPageId;
            },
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
            tileAdapter.removeMany(layout.tiles, layout.tiles.ids.filter((id) => layout.tiles.entities[id].pageId === pageId));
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
        setSeries(layout, { payload }: PayloadAction<{ pageId: string; channelIds: number[] }>) {
            putSeries(layout, payload.pageId, payload.channelIds);
        },
    },
});

export const {
    showPage, addPages, changePage, movePage, deletePage, assignChannel, changeTile, clearTile, setSeries,
} = pages.actions;

export default pages;
