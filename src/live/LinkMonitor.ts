import { LATE_AFTER_MS, STALE_AFTER_MS } from './freshness';
import type { LinkHealth, LinkStatus } from './types';

const RATE_WINDOW_MS = 3000;

/** Measures the health and packet rate of one source. */
export default class LinkMonitor {
    /** The arrival time of the first packet since the link was last lost. */
    receivingSince = -Infinity;
    lastReceivedAt = -Infinity;

    private wasReceivedOffWifi = false;
    private packetCount = 0;
    private rateSamples: { at: number; packetCount: number }[] = [];

    countPacket(at: number, isWifiConnected: boolean): void {
        if (this.getHealth(at) === 'lost') this.receivingSince = at;
        this.lastReceivedAt = at;
        this.wasReceivedOffWifi = !isWifiConnected;
        this.packetCount++;
    }

    getHealth(now: number): LinkHealth {
        const silenceMs = now - this.lastReceivedAt;
        if (silenceMs < LATE_AFTER_MS) return 'live';
        return silenceMs <= STALE_AFTER_MS ? 'late' : 'lost';
    }

    measureStatus(
        now: number,
        isWifiConnected: boolean,
    ): Pick<LinkStatus, 'health' | 'onWifi' | 'packetsPerSecond'> {
        const health = this.getHealth(now);
        // Packets count as Wi-Fi, because Android reports none while the phone is the hotspot.
        const isReceiving = health === 'live' || (health === 'late' && this.wasReceivedOffWifi);
        const onWifi = isWifiConnected || isReceiving;
        return { health: onWifi ? health : 'lost', onWifi, packetsPerSecond: this.measureRate(now) };
    }

    private measureRate(now: number): number {
        this.rateSamples = this.rateSamples.filter(({ at }) => now - at <= RATE_WINDOW_MS);
        this.rateSamples.push({ at: now, packetCount: this.packetCount });

        const [oldest] = this.rateSamples;
        const packetCount = this.packetCount - oldest.packetCount;
        const seconds = Math.max(now - oldest.at, 1000) / 1000;
        return packetCount === 0 ? 0 : Math.max(1, Math.round(packetCount / seconds));
    }
}
