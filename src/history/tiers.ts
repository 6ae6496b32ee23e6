import { SILENT_AFTER_MS } from '@/live/freshness';

/** One resolution of the history. Every tier keeps each bucket's minimum and maximum. */
export interface Tier {
    /** Samples in the same interval share a bucket, so a faster source takes no more memory. */
    bucketMs: number;
    /** The longest graph window that is drawn from it. */
    windowMs: number;
    /** A longer time between two buckets breaks a graph's line. */
    gapMs: number;
}

const MINUTE_MS = 60_000;

export const TIERS: readonly Tier[] = [
    { bucketMs: 100, windowMs: MINUTE_MS, gapMs: SILENT_AFTER_MS },
    { bucketMs: 1000, windowMs: 30 * MINUTE_MS, gapMs: SILENT_AFTER_MS },
    { bucketMs: 15_000, windowMs: 180 * MINUTE_MS, gapMs: 2.5 * MINUTE_MS },
    { bucketMs: 120_000, windowMs: 1440 * MINUTE_MS, gapMs: 6 * MINUTE_MS },
];

export const FINEST_TIER = TIERS[0];
export const COARSEST_TIER = TIERS[TIERS.length - 1];

export function selectTier(windowMs: number): Tier {
    return TIERS.find((tier) => tier.windowMs >= windowMs) ?? COARSEST_TIER;
}
