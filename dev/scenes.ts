// Ready-made set-ups, opened with ?scene=. Each is subscribed, and keeps its own storage.
import * as v from 'valibot';
import parsePolar from '@/calculations/polar/parser';
import { getChannel } from '@/channels/catalogue';
import situationAt from '@/sources/demo/situation';
import { MAX_WINDOW_SEC } from '@/history/RetentionPolicy';
import { BUCKET_MS } from '@/history/Series';
import { type Datagram, PRODUCT_ID, type SocketService } from '@/services';
import { createModelPolarText } from '@/sources/demo/polar';
import boat from '@/store/boat';
import type { BoatState } from '@/store/boat/types';
import SLICE_FORMATS from '@/store/formats';
import pages, { addPages, deletePage } from '@/store/pages';
import { draftFromTemplate } from '@/store/pages/templates';
import { newTile } from '@/store/pages/tiles';
import { type Layout, PageDraftSchema } from '@/store/pages/types';
import type { SavedPart } from '@/store/persistence/faults';
import { serializeState } from '@/store/persistence/format';
import { KEY_PREFIX } from '@/store/persistence/SliceStorage';
import { expeditionLine } from './boat/wire';
import clock from './services/clock';

export const NUMBER_CHANNELS = [5, 6, 1, 13, 51, 50, 3, 2, 4, 31, 238, 57, 10, 20, 17];
export const GRAPH_CHANNELS = NUMBER_CHANNELS.slice(0, 4);

export const SCENE_NAMES = ['numbers', 'graphs', 'commands', 'tactician'] as const;
export type SceneName = typeof SCENE_NAMES[number];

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

export const SCENES: Record<SceneName, () => Saved> = {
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
        pages: layoutOf(draftFromTemplate('tactician', 'Tactician')),
    }),
    commands: () => ({ settings: { targetIp: '127.0.0.1', targetPort: 5000 } }),
};

function deliverPast(onDatagram: (datagram: Datagram) => void): void {
    const channels = GRAPH_CHANNELS.map(getChannel);
    const [now, wallNow] = [clock.now(), clock.wall()];
    for (let step = MAX_WINDOW_SEC * 1000 / BUCKET_MS; step > 0; step--) {
        const wall = wallNow - step * BUCKET_MS;
        const text = expeditionLine(situationAt(wall / 1000, wall), channels);
        onDatagram({ address: '127.0.0.1', port: 1, text, at: now - step * BUCKET_MS });
    }
}

/** The same socket, whose first listener gets the simulated boat's last 30 minutes at 10 Hz. */
export function withFullHistory(socket: SocketService): SocketService {
    let isDelivered = false;
    return {
        send: (text, to) => socket.send(text, to),
        onReply: (listener) => socket.onReply(listener),
        async listen(port, onDatagram) {
            const stop = await socket.listen(port, onDatagram);
            if (!isDelivered) deliverPast(onDatagram);
            isDelivered = true;
            return stop;
        },
    };
}
