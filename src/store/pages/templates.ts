import * as v from 'valibot';
import * as id from '@/channels/ids';
import { newTile } from './entities';
import { type PageDraft, PageDraftSchema, type PageOptions, type TileOptions } from './types';

export const TEMPLATE_NAMES = ['blank', 'start', 'helm', 'trimmer', 'tactician', 'navigator', 'wind'] as const;
export type TemplateName = typeof TEMPLATE_NAMES[number];

interface Template extends Partial<PageOptions> {
    tiles?: [channelId: number, options?: Partial<TileOptions>][];
    series?: number[];
}

const TEMPLATES: Record<TemplateName | 'first', Template> = {
    first: { tiles: id.FREE_CHANNELS.map((channelId) => [channelId]) },
    blank: {},
    start: {
        cols: 1,
        rows: 4,
        phase: 'prestart',
        tiles: [[id.TIME_TO_GUN], [id.TIME_TO_BURN], [id.BELOW_LINE], [id.BSP]],
    },
    helm: {
        cols: 1,
        rows: 3,
        phase: 'upwind',
        tiles: [
            [id.BSP, { decimals: 2, dampingSec: 2, compared: true }],
            [id.TWA, { dampingSec: 3, sided: true, compared: true }],
            [id.HDG, { dampingSec: 1 }],
        ],
    },
    trimmer: {
        rows: 3,
        tiles: [
            [id.BSP, { decimals: 2, dampingSec: 2, compared: true }], [id.TARG_BSP, { decimals: 2, dampingSec: 5 }],
            [id.TWA, { dampingSec: 3, sided: true }], [id.AWA, { dampingSec: 2, sided: true }],
            [id.TWS, { dampingSec: 3 }], [id.HEEL, { dampingSec: 2 }],
        ],
    },
    tactician: {
        rows: 4,
        tiles: [
            [id.TWD, { dampingSec: 5, compared: true }], [id.TWS, { dampingSec: 5 }],
            [id.HDG, { dampingSec: 2 }], [id.BSP, { dampingSec: 2, compared: true }],
            [id.MARK_BRG], [id.MARK_RANGE],
            [id.LAY_TIME], [id.VMG, { dampingSec: 5 }],
        ],
    },
    navigator: {
        rows: 5,
        tiles: [
            [id.COG, { dampingSec: 2 }], [id.SOG, { dampingSec: 2 }],
            [id.MARK_BRG], [id.MARK_RANGE],
            [id.SET, { dampingSec: 15 }], [id.DRIFT, { dampingSec: 15 }],
            [id.DEPTH], [id.GPS_TIME],
            [id.LAT], [id.LON],
        ],
    },
    wind: { type: 'graph', windowMin: 10, trend: 'ma', trendPeriodSec: 180, series: [id.TWD, id.TWS] },
};

export function draftFromTemplate(template: TemplateName | 'first', name: string): PageDraft {
    const { tiles = [], ...options } = TEMPLATES[template];
    return v.parse(PageDraftSchema, {
        ...options,
        name,
        tiles: tiles.map(([channelId, tile], slot) => ({ ...newTile(slot, channelId), ...tile })),
    });
}
