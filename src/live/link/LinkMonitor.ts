import { OTHER_SOURCE } from '@/protocols';
import { DEFAULT_PORTS, type SourceType } from '@/protocols/types';
import type { SocketError } from '@/services';
import ObservableValue from '@/utility/ObservableValue';
import sameFields from '@/utility/sameFields';
import type Intake from '../intake';
import {
    DEMO_RATE, LATE_AFTER_MS, type LinkHealth, type LinkProblem, type LinkStatus, type PortProblem, STALE_AFTER_MS,
} from '../types';

const RATE_WINDOW_MS = 3000;

/** Lines of no use often come first, such as satellites before the fix. */
const PATIENCE_MS = 1500;

export function describePortError(error: SocketError, port: number, sourceType: SourceType): PortProblem {
    const suggestedPort = port >= 1024 && port < 65_535 ? port + 1 : DEFAULT_PORTS[sourceType];
    return { kind: 'port', port, fault: error.fault, message: error.message, suggestedPort };
}

function healthAfter(silence: number): LinkHealth {
    if (silence < LATE_AFTER_MS) return 'live';
    return silence <= STALE_AFTER_MS ? 'late' : 'lost';
}

/** Judges the link for the status bar and the banner. */
export default class LinkMonitor {
    readonly status = new ObservableValue<LinkStatus>({ health: 'lost', onWifi: true, packetsPerSecond: 0, dropped: 0 }, sameFields);
    readonly problem = new ObservableValue<LinkProblem | null>({ kind: 'noData' }, sameFields);
    portProblem: PortProblem | null = null;

    private wifiReported = true;
    private heardWithoutWifi = false;
    private packets = 0;
    private heardAt = -Infinity;
    private heardSince = -Infinity;
    private counts: { at: number; packets: number }[] = [];

    reportWifi(isConnected: boolean): void {
        this.wifiReported = isConnected;
    }

    /** True if the packet ends a silence, which the status should show at once. */
    countPacket(at: number): boolean {
        const silence = at - this.heardAt;
        if (silence > STALE_AFTER_MS) this.heardSince = at;
        this.heardAt = at;
        this.heardWithoutWifi = !this.wifiReported;
        this.packets++;
        return silence >= LATE_AFTER_MS;
    }

    reset(): void {
        this.heardAt = -Infinity;
        this.counts = [];
    }

    review(now: number, intake: Intake, demo: boolean): void {
        const heard = healthAfter(now - this.heardAt);
        // Packets count as Wi-Fi: the phone may itself be the hotspot.
        const onWifi = this.wifiReported || heard === 'live' || (heard === 'late' && this.heardWithoutWifi);
        const { dropped } = intake;
        const packetsPerSecond = this.measureRate(now);

        this.status.set(demo
            ? { health: 'live', onWifi, packetsPerSecond: DEMO_RATE, dropped }
            : { health: onWifi ? heard : 'lost', onWifi, packetsPerSecond, dropped });
        this.problem.set(this.findProblem(now, intake, demo));
    }

    private measureRate(now: number): number {
        this.counts = [...this.counts.filter(({ at }) => now - at <= RATE_WINDOW_MS), { at: now, packets: this.packets }];
        const [oldest] = this.counts;
        const packets = this.packets - oldest.packets;
        return packets === 0 ? 0 : Math.max(1, Math.round(packets * 1000 / Math.max(now - oldest.at, 1000)));
    }

    private findProblem(now: number, intake: Intake, demo: boolean): LinkProblem | null {
        const hasData = now - intake.dataAt <= STALE_AFTER_MS;
        const looksLike = now - intake.otherFormatAt <= STALE_AFTER_MS ? OTHER_SOURCE[intake.sourceType] : null;
        if (demo) {
            const sourceType = hasData ? intake.sourceType : looksLike;
            return sourceType && { kind: 'boatHeard', sourceType };
        }
        if (this.portProblem) return this.portProblem;
        if (hasData) return null;
        const isArriving = now - this.heardAt <= STALE_AFTER_MS && now - this.heardSince >= PATIENCE_MS;
        return looksLike || isArriving ? { kind: 'unusable', looksLike } : { kind: 'noData' };
    }
}
