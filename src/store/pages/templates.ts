import * as v from 'valibot';
import * as id from '@/channels/ids';
import { newTile, type TileOptions } from './tiles';
import { type PageDraft, PageDraftSchema } from './types';

/** The pages that a racing crew needs, in the order in which they are added together. */
export const RACING_SET = [
    'start', 'helm', 'downwind', 'trimmer', 'tactician', 'navigator', 'wind',
] as const;
export const TEMPLATE_NAMES = ['blank', ...RACING_SET, 'offshore'] as const;
export type TemplateName = typeof TEMPLATE_NAMES[number];

type Template = Omit<v.InferInput<typeof PageDraftSchema>, 'name'>;

const WIND_TREND = { windowMin: 10, trend: 'ma', trendPeriodSec: 180 } as const;
const WATCH_TREND = { windowMin: 180, trend: 'ma', trendPeriodSec: 300 } as const;

function createSpeedBar(slot: number, colSpan: number): TileOptions {
    return newTile(slot, id.BSP, { kind: 'target', colSpan, rowSpan: 2, dampingSec: 2, decimals: 2 });
}

function createAngleBar(slot: number, colSpan: number): TileOptions {
    return newTile(slot, id.TWA, { kind: 'target', colSpan, rowSpan: 2, dampingSec: 3, sided: true });
}

const TEMPLATES: Record<TemplateName | 'first', Template> = {
    first: {
        rearranges: false,
        tiles: id.FREE_CHANNELS.map((channelId, slot) => newTile(slot, channelId)),
    },
    blank: { rearranges: false },
    start: { type: 'start', phase: 'prestart' },
    helm: {
        cols: 1,
        rows: 5,
        phase: 'upwind',
        tiles: [createSpeedBar(0, 1), createAngleBar(2, 1), { slot: 4, kind: 'shift', dampingSec: 5 }],
    },
    downwind: {
        rows: 5,
        phase: 'downwind',
        tiles: [
            createAngleBar(0, 2),
            createSpeedBar(4, 2),
            newTile(8, id.AWA, { dampingSec: 2, sided: true }),
            newTile(9, id.TWS, { dampingSec: 3 }),
        ],
    },
    trimmer: {
        rows: 4,
        tiles: [
            createSpeedBar(0, 2),
            newTile(4, id.TWA, { dampingSec: 3, sided: true }),
            newTile(5, id.AWA, { dampingSec: 2, sided: true }),
            newTile(6, id.TWS, { dampingSec: 3 }),
            newTile(7, id.HEEL, { dampingSec: 2 }),
        ],
    },
    tactician: {
        rows: 5,
        tiles: [
            { slot: 0, kind: 'dial', colSpan: 2, rowSpan: 3, dampingSec: 2 },
            newTile(6, id.TWD, { kind: 'graph', colSpan: 2, ...WIND_TREND }),
            newTile(8, id.TIME_ON_PORT),
            newTile(9, id.TIME_ON_STBD),
        ],
    },
    navigator: {
        rows: 5,
        tiles: [
            newTile(0, id.COG, { dampingSec: 2 }),
            newTile(1, id.SOG, { dampingSec: 2 }),
            newTile(2, id.MARK_BRG),
            newTile(3, id.MARK_RANGE),
            newTile(4, id.SET, { dampingSec: 15 }),
            newTile(5, id.DRIFT, { dampingSec: 15 }),
            newTile(6, id.DEPTH, { kind: 'graph', colSpan: 2, windowMin: 10 }),
            newTile(8, id.LAT),
            newTile(9, id.LON),
        ],
    },
    wind: { type: 'graph', ...WIND_TREND, sided: true, series: [id.TWD, id.TWS] },
    offshore: {
        rows: 5,
        tiles: [
            newTile(0, id.BARO_TENDENCY),
            newTile(1, id.TOP_GUST),
            newTile(2, id.BARO, { kind: 'graph', colSpan: 2, windowMin: 1440 }),
            newTile(4, id.TWS, { kind: 'graph', colSpan: 2, ...WATCH_TREND }),
            newTile(6, id.TWD, { kind: 'graph', colSpan: 2, ...WATCH_TREND }),
            newTile(8, id.COG, { dampingSec: 5 }),
            newTile(9, id.DEPTH),
        ],
    },
};

export function draftFromTemplate(template: TemplateName | 'first', name: string): PageDraft {
    return v.parse(PageDraftSchema, { rearranges: true, ...TEMPLATES[template], name });
}
