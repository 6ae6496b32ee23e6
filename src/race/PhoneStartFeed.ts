import { END_CHANNEL_IDS, LINE_ENDS, type LineEnd } from '@/calculations/start/line';
import type { Position } from '@/channels/geo';
import { TIME_TO_GUN } from '@/channels/ids';
import createReading from '@/live/createReading';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import type { PhoneOrigin } from '@/live/types';

/** The line and timer that the phone keeps when the boat has no Expedition. */
export interface PhoneStart {
    ends: Record<LineEnd, Position | null>;
    /** On the timeline of `ClockService.now`. */
    gunAt: number | null;
}

const ORIGIN: PhoneOrigin = { kind: 'phone', id: 'phone', priority: 0 };

const TIMER_INTERVAL_MS = 200;

/** The ends are published again at this interval, so that they stay fresh enough to be inputs. */
const ENDS_INTERVAL_MS = SILENT_AFTER_MS - 1000;

/** Publishes the phone's line and timer on the channels that Expedition uses for its own. */
export default class PhoneStartFeed {
    private readonly readings: Readings;
    private start: PhoneStart | null = null;
    private timerDueAt = -Infinity;
    private endsDueAt = -Infinity;

    constructor(readings: Readings) {
        this.readings = readings;
    }

    setStart(start: PhoneStart): void {
        this.start = start;
        this.timerDueAt = -Infinity;
        this.endsDueAt = -Infinity;
    }

    update(now: number): void {
        if (!this.start || now < this.timerDueAt) return;

        const { ends, gunAt } = this.start;
        this.timerDueAt = now + TIMER_INTERVAL_MS;
        this.publishValue(TIME_TO_GUN, gunAt === null ? undefined : (gunAt - now) / 1000, now);
        if (now < this.endsDueAt) return;

        this.endsDueAt = now + ENDS_INTERVAL_MS;
        for (const end of LINE_ENDS) {
            const [latId, lonId] = END_CHANNEL_IDS[end];
            this.publishValue(latId, ends[end]?.lat, now);
            this.publishValue(lonId, ends[end]?.lon, now);
        }
    }

    private publishValue(channelId: number, value: number | undefined, now: number): void {
        if (value === undefined) this.readings.remove(channelId);
        else this.readings.set(createReading({ channelId, value }, { origin: ORIGIN, at: now, arrivedAt: now }));
    }
}
