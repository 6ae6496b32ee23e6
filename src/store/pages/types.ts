import * as v from 'valibot';
import { PHASES } from '@/race/PhaseTracker';
import { keepState, type SliceFormat } from '../persistence/format';
import { ChannelIdSchema, entities } from '../schema';
import { migrateToVersion2 } from './migrations';
import { COLUMN_CHOICES, GraphOptionsSchema, MAX_SLOTS, NameSchema, ROW_CHOICES } from './options';
import { TileOptionsSchema } from './tiles';

export const MAX_PAGES = 100;
export const MAX_SERIES = 4;

export const PAGE_TYPES = ['grid', 'graph', 'start'] as const;
export const ORIENTATIONS = ['vertical', 'horizontal'] as const;

/** What the sailor sets on a page, with the defaults of a new one. */
export const PageOptionsSchema = v.object({
    name: NameSchema,
    type: v.optional(v.picklist(PAGE_TYPES), 'grid'),
    cols: v.optional(v.picklist(COLUMN_CHOICES), 2),
    rows: v.optional(v.picklist(ROW_CHOICES), 2),
    /** Reflows the tiles for the largest figures when the screen is turned. */
    rearranges: v.optional(v.boolean(), false),
    orientation: v.optional(v.picklist(ORIENTATIONS), 'vertical'),
    ...GraphOptionsSchema.entries,
    phase: v.optional(v.nullable(v.picklist(PHASES)), null),
});

const PageSchema = v.object({ id: v.string(), index: v.number(), ...PageOptionsSchema.entries });
const TileSchema = v.intersect([v.object({ id: v.string(), pageId: v.string() }), TileOptionsSchema]);
const SeriesSchema = v.object({ id: v.string(), pageId: v.string(), channelId: ChannelIdSchema, order: v.number() });

const LayoutSchema = v.object({
    pages: v.pipe(entities(PageSchema), v.check(({ ids }) => ids.length > 0)),
    tiles: entities(TileSchema),
    series: entities(SeriesSchema),
    currentPageId: v.string(),
    /** Whether `tiles` holds the stand-ins for page 1, under `FREE_TILES_ID`. */
    hasFreeTiles: v.optional(v.boolean(), false),
});

/** A page that is not in the layout yet: a template, or one from another phone. */
export const PageDraftSchema = v.object({
    ...PageOptionsSchema.entries,
    tiles: v.optional(v.pipe(v.array(TileOptionsSchema), v.maxLength(MAX_SLOTS)), []),
    series: v.optional(v.pipe(v.array(ChannelIdSchema), v.maxLength(MAX_SERIES)), []),
});

export type PageOptions = v.InferOutput<typeof PageOptionsSchema>;
export type Page = v.InferOutput<typeof PageSchema>;
export type Tile = v.InferOutput<typeof TileSchema>;
export type GraphSeries = v.InferOutput<typeof SeriesSchema>;
export type Layout = v.InferOutput<typeof LayoutSchema>;
export type PageDraft = v.InferOutput<typeof PageDraftSchema>;

/** A whole page with its position in the layout. */
export interface PageSnapshot {
    id: string;
    index: number;
    draft: PageDraft;
}

export const PAGES_FORMAT: SliceFormat<Layout> = {
    schema: LayoutSchema,
    // Version 2 adds tile kinds, spans and the phone's own channels.
    // Version 3 adds the Start page and the windows of 3 and 24 hours.
    migrations: [migrateToVersion2, keepState],
};
