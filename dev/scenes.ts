// Ready-made set-ups, opened with ?scene=. Each is subscribed, and keeps its own storage.
import * as v from 'valibot';
import { READY_MADE_RULES } from '@/alarms/rules';
import parsePolar from '@/calculations/polar/parser';
import en from '@/localisation/lang/en/locale.json';
import { DEFAULT_PORTS } from '@/protocols/types';
import { PRODUCT_ID } from '@/services';
import { createModelPolarText } from '@/sources/demo/polar';
import alarms, { saveAlarmRule } from '@/store/alarms';
import boat from '@/store/boat';
import type { BoatState } from '@/store/boat/types';
import SLICE_FORMATS from '@/store/formats';
import pages, { addPages, deletePage } from '@/store/pages';
import { draftFromTemplate, RACING_SET, type TemplateName } from '@/store/pages/templates';
import { newTile } from '@/store/pages/tiles';
import { type Layout, type PageDraft, PageDraftSchema } from '@/store/pages/types';
import type { SavedPart } from '@/store/persistence/faults';
import { serializeState } from '@/store/persistence/format';
import { KEY_PREFIX } from '@/store/persistence/SliceStorage';

export const NUMBER_CHANNELS = [5, 6, 1, 13, 51, 50, 3, 2, 4, 31, 238, 57, 10, 20, 17];
export const GRAPH_CHANNELS = NUMBER_CHANNELS.slice(0, 4);

export const SCENE_NAMES = ['race', 'start', 'alarms', 'tactician', 'numbers', 'graphs', 'commands'] as const;
export type SceneName = typeof SCENE_NAMES[number];

/** The scenes that start with a past, and the time between its packets. */
export const HISTORY_INTERVALS_MS: Partial<Record<SceneName, number>> = { graphs: 100, tactician: 100, race: 1000 };

type Saved = Partial<Record<SavedPart, object>>;

/** A layout of just these pages. */
export function layoutOf(...drafts: v.InferInput<typeof PageDraftSchema>[]): Layout {
    const first = pages.getInitialState();
    const added = addPages(drafts.map((draft) => v.parse(PageDraftSchema, draft)));
    return pages.reducer(pages.reducer(first, added), deletePage(first.currentPageId));
}

/** What storage holds once the app has saved this. */
export function asStored(saved: Saved): Record<string, string> {
    return Object.fromEntries(Object.entries(saved).map(([part, state]) => (
        [KEY_PREFIX + part, serializeState(state, SLICE_FORMATS[part as SavedPart])]
    )));
}

export const SUBSCRIBED: Saved = { entitlement: { active: true, productId: PRODUCT_ID, expiresAt: null, lastCheckedAt: 0 } };

export function createSimulatedBoat(): BoatState {
    const importedPolar = { name: 'Simulated boat', curves: parsePolar(createModelPolarText()) };
    return { ...boat.getInitialState(), importedPolar };
}

function createTemplatePage(template: TemplateName): PageDraft {
    return draftFromTemplate(template, en[`template-${template}`]);
}

export const SCENES: Record<SceneName, () => Saved> = {
    race: () => ({
        settings: { targetIp: '127.0.0.1', targetPort: 5000 },
        pages: layoutOf(...[...RACING_SET, 'offshore' as const].map(createTemplatePage)),
    }),
    start: () => ({
        settings: { sourceType: 'nmea', listenPort: DEFAULT_PORTS.nmea },
        pages: layoutOf(createTemplatePage('start')),
    }),
    alarms: () => ({
        settings: { isTargetOfferDeclined: true },
        pages: layoutOf(createTemplatePage('offshore')),
        alarms: alarms.reducer(undefined, saveAlarmRule({ ...READY_MADE_RULES[0], isArmed: true })),
    }),
    numbers: () => ({
        settings: { isTargetOfferDeclined: true },
        pages: layoutOf({ name: 'Numbers', cols: 3, rows: 5, tiles: NUMBER_CHANNELS.map((id, slot) => newTile(slot, id)) }),
    }),
    graphs: () => ({
        settings: { isTargetOfferDeclined: true },
        pages: layoutOf({ name: 'Graphs', type: 'graph', windowMin: 30, trend: 'ema', trendPeriodSec: 30, series: GRAPH_CHANNELS }),
    }),
    tactician: () => ({
        settings: { isTargetOfferDeclined: true },
        pages: layoutOf(createTemplatePage('tactician')),
    }),
    commands: () => ({ settings: { targetIp: '127.0.0.1', targetPort: 5000 } }),
};
