import { isCircular } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import type { Reading } from '@/live/types';
import type History from '.';
import Trend from './Trend';

/** The mean of one channel over its last `periodSec`, for a damped figure. */
export default class RecentMean {
    private readonly periodSec: number;
    private state: { revision: string; trend: Trend; lastBucketAt: number } | null = null;

    constructor(periodSec: number) {
        this.periodSec = periodSec;
    }

    /** The mean up to `reading`, or its own value if the channel is not recorded. */
    getValue(history: History, reading: Reading): number {
        const { periodSec } = this;
        if (periodSec === 0) return reading.value;

        const { channelId, arrivedAt } = reading;
        const revision = history.getRevision(channelId);
        if (revision !== this.state?.revision) {
            const { kind } = getChannel(channelId);
            const trend = new Trend({ kind: 'ma', periodSec, isCircular: isCircular(kind) });
            this.state = { revision, trend, lastBucketAt: -Infinity };
        }

        const { state } = this;
        const from = Math.max(state.lastBucketAt, arrivedAt - state.trend.warmUpMs);
        for (const bucket of history.getBuckets(channelId, from)) {
            state.trend.add(bucket);
            state.lastBucketAt = bucket.at;
        }
        return state.lastBucketAt >= from ? state.trend.getValue() : reading.value;
    }
}
