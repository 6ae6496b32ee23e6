import { createEntityAdapter } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { getChannel } from '@/channels/catalogue';
import { type GraphSeries, type Page, type Tile, type TileOptions, TileOptionsSchema } from './types';

export const pageAdapter = createEntityAdapter<Page>({ sortComparer: (a, b) => a.index - b.index });
export const tileAdapter = createEntityAdapter<Tile>();
export const seriesAdapter = createEntityAdapter<GraphSeries>({ sortComparer: (a, b) => a.order - b.order });

export function tileId(pageId: string, slot: number): string {
    return `${pageId}/${slot}`;
}

/** A tile as it is when its channel has just been chosen. */
export function newTile(slot: number, channelId: number): TileOptions {
    return v.parse(TileOptionsSchema, { slot, channelId, decimals: getChannel(channelId).decimals });
}
