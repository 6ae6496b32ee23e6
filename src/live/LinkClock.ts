/** The most that one interval between packets adds to `activeMs`. */
const MAX_COUNTED_INTERVAL_MS = 1000;

/** A longer interval between packets is an outage of the link. */
const OUTAGE_AFTER_MS = 3000;

/** Measures time without the link's silences, so that a dropout is not taken for a failed sensor. */
export default class LinkClock {
    /** The time for which packets have been arriving. */
    activeMs = 0;
    /** The arrival time of the first packet after the last outage. */
    resumedAt = -Infinity;

    private lastPacketAt: number | null = null;

    countPacket(at: number): void {
        const intervalMs = at - (this.lastPacketAt ?? at);
        this.activeMs += Math.min(intervalMs, MAX_COUNTED_INTERVAL_MS);
        if (intervalMs > OUTAGE_AFTER_MS) this.resumedAt = at;
        this.lastPacketAt = at;
    }
}
