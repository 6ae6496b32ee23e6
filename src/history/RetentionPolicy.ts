import { FREE_CHANNELS } from '@/channels/ids';

export const MAX_WINDOW_SEC = 30 * 60;
export const MAX_TREND_SEC = 300;
export const MAX_DAMPING_SEC = 30;

/** One trend period more than the window, so that a trend is complete from the left edge. */
const GRAPH_RETENTION_MS = (MAX_WINDOW_SEC + MAX_TREND_SEC) * 1000;
const DAMPING_RETENTION_MS = MAX_DAMPING_SEC * 1000;

/** This many channels stay recorded after they leave their last graph, in case they return. */
const MAX_REMOVED_COUNT = 16;

export interface RecordedChannels {
    graphed: readonly number[];
    damped: readonly number[];
}

/** Decides which channels are recorded, and for how long. */
export default class RetentionPolicy {
    /** The graphed channels, then the removed ones from newest to oldest. */
    private graphIds: number[] = [];

    /** Returns the retention in milliseconds by channel id. */
    updateRetentions({ graphed, damped }: RecordedChannels): Map<number, number> {
        const activeIds = new Set([...FREE_CHANNELS, ...graphed]);
        const removedIds = this.graphIds.filter((channelId) => !activeIds.has(channelId));
        this.graphIds = [...activeIds, ...removedIds.slice(0, MAX_REMOVED_COUNT)];

        const retentions = new Map<number, number>();
        for (const channelId of damped) retentions.set(channelId, DAMPING_RETENTION_MS);
        for (const channelId of this.graphIds) retentions.set(channelId, GRAPH_RETENTION_MS);
        return retentions;
    }
}
