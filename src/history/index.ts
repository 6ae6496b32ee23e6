import { isCircular } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import type { North } from '@/channels/types';
import type Readings from '@/live/Readings';
import type { Reading } from '@/live/types';
import ChannelHistory from './ChannelHistory';
import type { Bucket } from './Chunk';
import RetentionPolicy, { type RecordedChannels } from './RetentionPolicy';
import { COARSEST_TIER, FINEST_TIER, type Tier } from './tiers';

/** Returns the readings of `channelIds` from the last `durationMs`, oldest first. */
export type Backfill = (channelIds: readonly number[], durationMs: number) => Reading[];

/** Records the channels that graphs and damped tiles need, whether or not they are on screen. */
export default class History {
    private readonly readings: Readings;
    private readonly retentionPolicy = new RetentionPolicy();
    private channels = new Map<number, ChannelHistory>();
    private graphedIds: readonly number[] = [];
    private backfill: Backfill | null = null;
    private refillCount = 0;

    constructor(readings: Readings) {
        this.readings = readings;
        this.setRecordedChannels({ graphed: [], damped: [] });
        readings.samples.subscribe((samples) => this.addSamples(samples));
    }

    /** The buckets from time `from` to time `to`, in the same north as the channel's figure. */
    getBuckets(channelId: number, from: number, to: number = Infinity, tier: Tier = FINEST_TIER): Bucket[] {
        const north = this.getNorth(channelId);
        const variation = this.readings.getVariation();
        return this.channels.get(channelId)?.getSeries(tier)?.getBuckets(from, to, north, variation) ?? [];
    }

    /** Changes whenever the buckets that `getBuckets` returned earlier are no longer valid. */
    getRevision(channelId: number): string {
        const north = this.getNorth(channelId);
        const isConvertible = north !== null && this.readings.getVariation() !== null;
        return `${this.refillCount}/${north}/${isConvertible}`;
    }

    setRecordedChannels(recorded: RecordedChannels): void {
        const previousChannels = this.channels;
        this.channels = new Map();
        this.retentionPolicy.updateRetentions(recorded).forEach((retention, channelId) => {
            const channel = previousChannels.get(channelId)
                ?? new ChannelHistory(isCircular(getChannel(channelId).kind));
            channel.setRetention(retention);
            this.channels.set(channelId, channel);
        });

        const addedIds = recorded.graphed.filter((channelId) => !this.graphedIds.includes(channelId));
        this.graphedIds = recorded.graphed;
        this.refill(addedIds);
    }

    /** Discards every sample. `backfill` then provides the past of each graphed channel. */
    reset(backfill: Backfill | null = null): void {
        this.backfill = backfill;
        this.channels.forEach((channel) => channel.clear());
        this.refillCount++;
        this.refill(this.graphedIds);
    }

    private refill(channelIds: readonly number[]): void {
        if (!this.backfill || channelIds.length === 0) return;
        channelIds.forEach((channelId) => this.channels.get(channelId)?.clear());
        this.addSamples(this.backfill(channelIds, COARSEST_TIER.windowMs));
        this.refillCount++;
    }

    private addSamples(samples: readonly Reading[]): void {
        for (const sample of samples) {
            const channel = this.channels.get(sample.channelId);
            if (channel && sample.text === null) channel.addSample(sample.arrivedAt, sample.value, sample.north);
        }
    }

    private getNorth(channelId: number): North | null {
        if (getChannel(channelId).kind !== 'bearing') return null;
        return this.readings.get(channelId)?.north ?? this.readings.getNorth();
    }
}
