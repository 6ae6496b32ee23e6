import * as id from '@/channels/ids';

export const MAX_TREND_SEC = 300;
export const MAX_DAMPING_SEC = 30;

/** Kept beyond a graph's window, so that its trend has settled by the left edge. */
export const TREND_RETENTION_MS = 3 * MAX_TREND_SEC * 1000;
export const DAMPING_RETENTION_MS = MAX_DAMPING_SEC * 1000;

/** A new graph of one of these opens with its past. */
const ALWAYS_RECORDED_IDS = [
    id.TWS, id.TWD, id.TWA, id.AWS, id.AWA, id.BSP, id.HDG, id.BARO, id.DEPTH, id.SEA_TEMP,
];

/** This many channels stay recorded after they leave their last graph, in case they return. */
const MAX_REMOVED_COUNT = 16;

export type Retention = 'damping' | 'graph';

export interface RecordedChannels {
    graphed: readonly number[];
    damped: readonly number[];
}

/** Decides which channels are recorded, and for how long. */
export default class RetentionPolicy {
    /** The graphed channels, then the removed ones from newest to oldest. */
    private graphIds: number[] = [];

    updateRetentions({ graphed, damped }: RecordedChannels): Map<number, Retention> {
        const activeIds = new Set([...ALWAYS_RECORDED_IDS, ...graphed]);
        const removedIds = this.graphIds.filter((channelId) => !activeIds.has(channelId));
        this.graphIds = [...activeIds, ...removedIds.slice(0, MAX_REMOVED_COUNT)];

        const retentions = new Map<number, Retention>();
        for (const channelId of damped) retentions.set(channelId, 'damping');
        for (const channelId of this.graphIds) retentions.set(channelId, 'graph');
        return retentions;
    }
}
