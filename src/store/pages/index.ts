import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import moveItem from '@/utility/moveItem';
import { pageAdapter, seriesAdapter, tileAdapter, tileId } from './entities';
import { createFreeTiles, FREE_TILES_ID, isFirstPageFree } from './freeTiles';
import {
    moveTileToSlot, prepareColumnChange, putOrder, putPage, putTile, replaceSeries, replaceTiles,
} from './mutations';
import { draftFromTemplate } from './templates';
import {
    applyChanges, changeChannel, getChannelId, newTile, type TileChanges, type TileOptions,
} from './tiles';
import {
    type Layout, type PageDraft, type PageOptions, PageOptionsSchema, type PageSnapshot, type Tile,
} from './types';

interface PageUpdate {
    id: string;
    changes: Partial<PageOptions>;
}

interface ChannelAssignment {
    pageId: string;
    slot: number;
    channelId: number;
}

interface TileUpdate {
    id: string;
    /** The channel that the changes were made for. */
    channelId: number | null;
    changes: TileChanges;
}

function createFirstLayout(): Layout {
    const pageId = 'first';
    const draft = draftFromTemplate('first', '');
    const page = { ...v.parse(PageOptionsSchema, draft), id: pageId, index: 0 };
    const tiles = draft.tiles.map((tile) => ({ ...tile, id: tileId(pageId, tile.slot), pageId }));
    return {
        pages: pageAdapter.getInitialState({}, [page]),
        tiles: tileAdapter.getInitialState({}, tiles),
        series: seriesAdapter.getInitialState(),
        currentPageId: pageId,
        hasFreeTiles: false,
    };
}

const pages = createSlice({
    name: 'pages',
    initialState: createFirstLayout(),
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
        changePage(layout, { payload }: PayloadAction<PageUpdate>) {
            if (payload.changes.cols) prepareColumnChange(layout, payload.id, payload.changes.cols);
            pageAdapter.updateOne(layout.pages, payload);
        },
        movePage(layout, { payload }: PayloadAction<{ from: number; to: number }>) {
            putOrder(layout, moveItem(layout.pages.ids, payload.from, payload.to));
        },
        deletePage(layout, { payload: pageId }: PayloadAction<string>) {
            const index = layout.pages.ids.indexOf(pageId);
            const remainingIds = layout.pages.ids.filter((id) => id !== pageId);
            if (index < 0 || remainingIds.length === 0) return;

            pageAdapter.removeOne(layout.pages, pageId);
            replaceTiles(layout, pageId, []);
            replaceSeries(layout, pageId, []);
            putOrder(layout, remainingIds);
            if (layout.currentPageId === pageId) {
                layout.currentPageId = remainingIds[Math.max(0, index - 1)];
            }
        },
        assignChannel(layout, { payload }: PayloadAction<ChannelAssignment>) {
            const { pageId, slot, channelId } = payload;
            const tile: Tile | undefined = layout.tiles.entities[tileId(pageId, slot)];
            putTile(layout, pageId, tile ? changeChannel(tile, channelId) : newTile(slot, channelId));
        },
        /** A field commits when it unmounts, so changes made for an earlier channel are ignored. */
        changeTile(layout, { payload: { id, channelId, changes } }: PayloadAction<TileUpdate>) {
            const tile: Tile | undefined = layout.tiles.entities[id];
            if (!tile || getChannelId(tile) !== channelId) return;
            putTile(layout, tile.pageId, applyChanges(tile, changes));
        },
        setTile(layout, { payload: tile }: PayloadAction<TileOptions & { pageId: string }>) {
            putTile(layout, tile.pageId, tile);
        },
        moveTile(layout, { payload }: PayloadAction<{ id: string; slot: number }>) {
            moveTileToSlot(layout, layout.tiles.entities[payload.id], payload.slot);
        },
        clearTile(layout, { payload }: PayloadAction<string>) {
            tileAdapter.removeOne(layout.tiles, payload);
        },
        /** A free user edits a copy of page 1's tiles, unless nothing on that page could be lost. */
        setFreeMode(layout, { payload: isFree }: PayloadAction<boolean>) {
            const needsFreeTiles = isFree && !isFirstPageFree(layout);
            if (needsFreeTiles === layout.hasFreeTiles) return;
            layout.hasFreeTiles = needsFreeTiles;
            replaceTiles(layout, FREE_TILES_ID, needsFreeTiles ? createFreeTiles(layout) : []);
        },
        setSeries(layout, { payload }: PayloadAction<{ pageId: string; channelIds: number[] }>) {
            replaceSeries(layout, payload.pageId, payload.channelIds);
        },
    },
});

export const {
    showPage, addPages, setPages, changePage, movePage, deletePage, assignChannel, changeTile,
    setTile, moveTile, clearTile, setFreeMode, setSeries,
} = pages.actions;

export default pages;
