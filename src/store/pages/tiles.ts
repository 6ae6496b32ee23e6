import * as v from 'valibot';
import { getChannel } from '@/channels/catalogue';
import { BSP, SHIFT, TWA, TWD } from '@/channels/ids';
import { getComparisonInputs } from '@/instruments/figure/comparison';
import { DIAL_DAMPED_IDS } from '@/instruments/figure/dial';
import { ChannelIdSchema, wholeNumber } from '../schema';
import {
    DAMPING_LIMITS, GraphOptionsSchema, MAX_COLUMNS, MAX_ROWS, MAX_SLOTS, NameSchema,
} from './options';

export const TILE_KINDS = ['number', 'target', 'dial', 'graph', 'shift'] as const;
export const TARGET_CHANNELS: readonly number[] = [BSP, TWA];

const PLACEMENT = {
    /** The top left cell, counted across the rows. A tile beyond the grid is hidden but kept. */
    slot: wholeNumber({ min: 0, max: MAX_SLOTS - 1 }),
    colSpan: v.optional(wholeNumber({ min: 1, max: MAX_COLUMNS }), 1),
    rowSpan: v.optional(wholeNumber({ min: 1, max: MAX_ROWS }), 1),
};

const CHANNEL = {
    channelId: ChannelIdSchema,
    decimals: wholeNumber({ min: 0, max: 3 }),
    labelOverride: v.optional(v.nullable(NameSchema), null),
    sided: GraphOptionsSchema.entries.sided,
};

const DAMPING = { dampingSec: v.optional(wholeNumber(DAMPING_LIMITS), 0) };

export const TileOptionsSchema = v.variant('kind', [
    v.object({
        kind: v.optional(v.literal('number'), 'number'),
        ...PLACEMENT,
        ...CHANNEL,
        ...DAMPING,
        /** Adds TWD's lift or header as a second figure. */
        compared: v.optional(v.boolean(), false),
    }),
    v.object({ kind: v.literal('target'), ...PLACEMENT, ...CHANNEL, ...DAMPING }),
    v.object({ kind: v.literal('dial'), ...PLACEMENT, ...DAMPING }),
    v.object({ kind: v.literal('graph'), ...PLACEMENT, ...CHANNEL, ...GraphOptionsSchema.entries }),
    v.object({ kind: v.literal('shift'), ...PLACEMENT, ...DAMPING }),
]);

export type TileKind = typeof TILE_KINDS[number];
export type TileOptions = v.InferOutput<typeof TileOptionsSchema>;
export type TileOf<Kind extends TileKind> = Extract<TileOptions, { kind: Kind }>;
export type ChannelTile = Extract<TileOptions, { channelId: number }>;

/** Any options of any kind. Those that a tile's kind lacks are ignored. */
export type TileChanges = Partial<
    Omit<TileOf<'number'>, 'kind'> & Omit<TileOf<'graph'>, 'kind'> & { kind: TileKind }
>;

/** A tile as it is when its channel has just been chosen. */
export function newTile(slot: number, channelId: number, options?: TileChanges): TileOptions {
    const { decimals } = getChannel(channelId);
    return v.parse(TileOptionsSchema, { slot, channelId, decimals, ...options });
}

/** Null for a kind without a choice of channel. */
export function getChannelId(tile: TileOptions): number | null {
    return 'channelId' in tile ? tile.channelId : null;
}

export function applyChanges(tile: TileOptions, changes: TileChanges): TileOptions {
    return v.parse(TileOptionsSchema, { ...tile, ...changes });
}

/** A label or format set for one channel would misname another, so they are reset. */
export function changeChannel(tile: TileOptions, channelId: number): TileOptions {
    if (getChannelId(tile) === channelId) return tile;
    const { slot, colSpan, rowSpan } = tile;
    const keepsKind = tile.kind === 'graph'
        || (tile.kind === 'target' && TARGET_CHANNELS.includes(channelId));
    const defaults = newTile(slot, channelId, { colSpan, rowSpan });
    return applyChanges(tile, { ...defaults, kind: keepsKind ? tile.kind : 'number' });
}

/** Keeps the options that both kinds have, and the channel if the new kind can show it. */
export function changeKind(tile: TileOptions, kind: TileKind): TileOptions {
    const currentId = getChannelId(tile) ?? TWD;
    const channelId = kind === 'target' && !TARGET_CHANNELS.includes(currentId) ? BSP : currentId;
    return applyChanges(changeChannel(tile, channelId), { kind });
}

/** The channels whose recent samples the tile needs for its damping. */
export function getDampedChannelIds(tile: TileOptions): readonly number[] {
    if (tile.kind === 'graph' || tile.dampingSec === 0) return [];
    switch (tile.kind) {
        case 'number':
            return [tile.channelId, ...(tile.compared ? getComparisonInputs(tile.channelId) : [])];
        case 'target':
            return [tile.channelId];
        case 'dial':
            return DIAL_DAMPED_IDS;
        case 'shift':
            return [SHIFT];
    }
}
