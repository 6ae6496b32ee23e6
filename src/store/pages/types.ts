import * as v from 'valibot';
import { MAX_DAMPING_SEC, MAX_TREND_SEC } from '@/history/RetentionPolicy';
import { PHASES } from '@/race/PhaseTracker';
import { MAX_NAME_LENGTH } from '@/protocols/expedition/messages';
import { keepState, type SliceFormat } from '../persistence/format';
import { ChannelIdSchema, entities, type Limits, wholeNumber } from '../schema';

export const MAX_PAGES = 100;
export const MAX_SERIES = 4;
export const MAX_SLOTS = 15;

export const COLUMN_CHOICES = [1, 2, 3] as const;
export const ROW_CHOICES = [1, 2, 3, 4, 5] as const;
export const DECIMAL_CHOICES = [0, 1, 2, 3] as const;
export const WINDOW_CHOICES = [1, 5, 10, 30] as const;
export const PAGE_TYPES = ['grid', 'graph'] as const;
export const ORIENTATIONS = ['vertical', 'horizontal'] as const;
export const TRENDS = ['none', 'ma', 'ema'] as const;

export const TREND_PERIOD_LIMITS: Limits = { min: 2, max: MAX_TREND_SEC };
export const DAMPING_LIMITS: Limits = { min: 0, max: MAX_DAMPING_SEC };

export const NameSchema = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));

/** What the sailor sets on a page, with the defaults of a new one. */
export const PageOptionsSchema = v.object({
    name: NameSchema,
    type: v.optional(v.picklist(PAGE_TYPES), 'grid'),
    cols: v.optional(v.picklist(COLUMN_CHOICES), 2),
    rows: v.optional(v.picklist(ROW_CHOICES), 2),
    orientation: v.optional(v.picklist(ORIENTATIONS), 'vertical'),
    windowMin: v.optional(v.picklist(WINDOW_CHOICES), 5),
    trend: v.optional(v.picklist(TRENDS), 'none'),
    trendPeriodSec: v.optional(wholeNumber(TREND_PERIOD_LIMITS), 30),
    phase: v.optional(v.nullable(v.picklist(PHASES)), null),
});

/** What the sailor sets on a tile. Slots run across the rows, and a slot beyond the grid is kept out of sight. */
export const TileOptionsSchema = v.object({
    slot: wholeNumber({ min: 0, max: MAX_SLOTS - 1 }),
    channelId: v.nullable(ChannelIdSchema),
    decimals: wholeNumber({ min: 0, max: 3 }),
    labelOverride: v.optional(v.nullable(NameSchema), null),
    dampingSec: v.optional(wholeNumber(DAMPING_LIMITS), 0),
    /** A wind angle as 0–180 with P or S. */
    sided: v.optional(v.boolean(), false),
    /** A second figure: against the target, or as a lift or header. */
    compared: v.optional(v.boolean(), false),
});

const PageSchema = v.object({ id: v.string(), index: v.number(), ...PageOptionsSchema.entries });
const TileSchema = v.object({ id: v.string(), pageId: v.string(), ...TileOptionsSchema.entries });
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
export type TileOptions = v.InferOutput<typeof TileOptionsSchema>;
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
    // Version 2 allows the ids of the phone's own channels.
    migrations: [keepState],
};
