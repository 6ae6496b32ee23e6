import type { Reading } from './types';

/** A link or a countdown without a packet for this long is shown as late. */
export const LATE_AFTER_MS = 2000;

/** After this long, a source fails over, a value is no input, and a graph's line breaks. */
export const SILENT_AFTER_MS = 5000;

/** After this long, a value is shown grey and a link is lost. */
export const STALE_AFTER_MS = 10_000;

export function isFresh(reading: Reading, now: number, maxAgeMs: number = STALE_AFTER_MS): boolean {
    return !reading.isInvalidated && now - reading.at <= maxAgeMs;
}
