import { isCircular } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import { FREE_CHANNELS } from '@/channels/ids';
import type { North } from '@/channels/types';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import type Readings from '../Readings';
import type { Change } from '../Readings';
import Series from './Series';

export const MAX_WINDOW_SEC = 30 * 60;
export const MAX_TREND_SEC = 300;
export const MAX_DAMPING_SEC = 30;

interface Recording {
    channelId: number;
    seconds: number;
    series: Series;
    north: North | null;
    stop: Unsubscribe;
}

/** Fills empty recordings with their past, bearings in degrees magnetic. */
export type Backfill = (recordings: readonly Recording[]) => void;

/** Records the channels that graphs and damped tiles need, whether or not their page is showing. */
export default class History {
    /** A channel was given another series. */
    readonly changes = new Emitter();

    private readonly readings: Readings;
    private readonly recordings = new Map<number, Recording>();
    private backfill: Backfill | null = null;

    constructor(readings: Readings) {
        this.readings = readings;
        this.keep([], []);
    }

    get(channelId: number): Series | undefined {
        return this.recordings.get(channelId)?.series;
    }

    keep(graphed: readonly number[], damped: readonly number[]): void {
        // A graph keeps one period more than it shows, so that its trend is whole from the left edge.
        const wanted = new Map([
            ...damped.map((id) => [id, MAX_DAMPING_SEC + 1] as const),
            ...[...graphed, ...FREE_CHANNELS].map((id) => [id, MAX_WINDOW_SEC + MAX_TREND_SEC] as const),
        ]);
        this.recordings.forEach(({ seconds, stop }, id) => {
            if (wanted.get(id) === seconds) return;
            stop();
            this.recordings.delete(id);
        });
        this.fill([...wanted].filter(([id]) => !this.recordings.has(id)).map(([id, seconds]) => this.record(id, seconds)));
        this.changes.emit();
    }

    /** Gives every channel a past, now and when one is added. */
    setBackfill(backfill: Backfill | null): void {
        this.backfill = backfill;
        if (backfill) this.fill([...this.recordings.values()]);
    }

    private record(channelId: number, seconds: number): Recording {
        const recording: Recording = {
            channelId,
            seconds,
            series: new Series(seconds, isCircular(getChannel(channelId).kind)),
            north: null,
            stop: this.readings.subscribe(channelId, (change) => this.follow(recording, change)),
        };
        this.recordings.set(channelId, recording);
        return recording;
    }

    private fill(recordings: Recording[]): void {
        this.backfill?.(recordings);
        recordings.forEach((recording) => {
            recording.north = getChannel(recording.channelId).kind === 'bearing' ? 'magnetic' : null;
            if (this.readings.get(recording.channelId)) this.follow(recording, 'value');
        });
    }

    private follow(recording: Recording, change: Change): void {
        const { channelId, series } = recording;
        const reading = this.readings.get(channelId);
        if (!reading) return series.clear();

        // A change of north must not look like a wind shift: the past is turned with it, or else dropped.
        if (reading.north !== recording.north) {
            const { variation } = this.readings;
            if (variation === null) series.clear();
            else series.rotate(reading.north === 'true' ? variation : -variation);
            recording.north = reading.north;
        }
        if (change === 'value' && reading.text === null) series.push(reading.arrivedAt, reading.value);
    }
}
