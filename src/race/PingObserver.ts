import { END_CHANNEL_IDS, LINE_ENDS, type LineEnd } from '@/calculations/start/line';
import type Readings from '@/live/Readings';

/** Records when each end of Expedition's line moves, which Expedition itself does not report. */
export default class PingObserver {
    readonly movedAt: Record<LineEnd, number | null> = { port: null, starboard: null };

    constructor(readings: Readings) {
        for (const end of LINE_ENDS) {
            END_CHANNEL_IDS[end].forEach((channelId) => this.observeChannel(readings, channelId, end));
        }
    }

    private observeChannel(readings: Readings, channelId: number, end: LineEnd): void {
        let previous = readings.get(channelId);
        readings.subscribe(channelId, () => {
            const reading = readings.get(channelId);
            if (!reading) this.movedAt[end] = null;
            else if (previous && reading.value !== previous.value) this.movedAt[end] = reading.at;
            previous = reading;
        });
    }
}
