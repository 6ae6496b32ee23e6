import * as v from 'valibot';
import { TARGET_CHANNELS } from './tiles';

const Version1TileSchema = v.looseObject({
    channelId: v.nullable(v.number()),
    compared: v.optional(v.boolean()),
});

/** Gives version 1 tiles a kind. A tile without a channel was an empty slot. */
export const Version1TilesSchema = v.pipe(
    v.array(Version1TileSchema),
    v.transform((tiles) => tiles.flatMap((tile): Record<string, unknown>[] => {
        if (tile.channelId === null) return [];
        const isTarget = tile.compared && TARGET_CHANNELS.includes(tile.channelId);
        return [{ ...tile, kind: isTarget ? 'target' : 'number' }];
    })),
);

const Version1LayoutSchema = v.looseObject({
    tiles: v.object({ entities: v.record(v.string(), v.unknown()) }),
});

export function migrateToVersion2(state: unknown): unknown {
    const layout = v.parse(Version1LayoutSchema, state);
    const tiles = v.parse(Version1TilesSchema, Object.values(layout.tiles.entities));
    const entities = Object.fromEntries(tiles.map((tile) => [tile.id, tile]));
    return { ...layout, tiles: { ids: Object.keys(entities), entities } };
}
