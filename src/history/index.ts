import { isCircular } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import type { North } from '@/channels/types';
import type Readings from '@/live/Readings';
import type { Reading } from '@/live/types';
import type { Bucket } from './Chunk';
import RetentionPolicy, { type RecordedChannels } from './RetentionPolicy';
import Series from './Series';

/** Returns the readings of `channelIds` from the last `durationMs`, oldest first. */
export type Backfill = (channelIds: number[], durationMs: number) => Reading[];

/** Records the channels that graphs and damped tiles need, whether or not they are on screen. */
export default class History {
    private readonly readings: Readings;
    private readonly retentionPolicy = new RetentionPolicy();
    private series = new Map<number, Series>();
    private backfill: Backfill | null = null;
    private refillCount = 0;

    constructor(readings: Readings) {
        this.readings = readings;
        this.setRecordedChannels({ graphed: [], damped: [] });
        readings.samples.subscribe((samples) => this.addSamples(samples));
    }

    /** The buckets from time `from` to time `to`, in the same north as the channel's figure. */
    getBuckets(channelId: number, from: number, to: number = Infinity): Bucket[] {
        const north = this.getNorth(channelId);
        const variation = this.readings.getVariation();
        return this.series.get(channelId)?.getBuckets(from, to, north, variation) ?? [];
    }

    /** Changes whenever the buckets that `getBuckets` returned earlier are no longer valid. */
    getRevision(channelId: number): string {
        const north = this.getNorth(channelId);
        const isConvertible = north !== null && this.readings.getVariation() !== null;
        return `${this.refillCount}/${north}/${isConvertible}`;
    }

    setRecordedChannels(channels: RecordedChannels): void {
        const previousSeries = this.series;
        const extendedIds: number[] = [];
        this.series = new Map();

        this.retentionPolicy.updateRetentions(channels).forEach((retentionMs, channelId) => {
            const series = previousSeries.get(channelId)
                ?? new Series(isCircular(getChannel(channelId).kind));
            if (retentionMs > series.retentionMs) extendedIds.push(channelId);
            series.retentionMs = retentionMs;
            this.series.set(channelId, series);
        });
        if (this.backfill && extendedIds.length > 0) this.refill(extendedIds);
    }

    /** Discards every sample. `backfill` then provides the past of each recorded channel. */
    reset(backfill: Backfill | null = null): void {
        this.backfill = backfill;
        this.refill([...this.series.keys()]);
    }

    private refill(channelIds: number[]): void {
        const seriesList = channelIds.flatMap((channelId) => this.series.get(channelId) ?? []);
        const durationMs = Math.max(...seriesList.map(({ retentionMs }) => retentionMs));
        seriesList.forEach((series) => series.clear());
        this.addSamples(this.backfill?.(channelIds, durationMs) ?? []);
        this.refillCount++;
    }

    private addSamples(samples: readonly Reading[]): void {
        for (const { channelId, arrivedAt, value, north, text } of samples) {
            if (text === null) this.series.get(channelId)?.addSample(arrivedAt, value, north);
        }
    }

    private getNorth(channelId: number): North | null {
        if (getChannel(channelId).kind !== 'bearing') return null;
        return this.readings.get(channelId)?.north ?? this.readings.getNorth();
    }
}
