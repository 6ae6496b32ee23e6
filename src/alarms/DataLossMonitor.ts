import type Instruments from '@/instruments';
import { LATE_AFTER_MS } from '@/live/freshness';
import AlarmState from './AlarmState';
import type { AlarmRule } from './types';

/** Watches the seconds since the last packet, once the link has been live while it is armed. */
export default class DataLossMonitor {
    readonly state: AlarmState;

    private readonly instruments: Instruments;
    private readonly armedAt: number;

    constructor(rule: AlarmRule, instruments: Instruments) {
        this.state = new AlarmState(rule);
        this.instruments = instruments;
        this.armedAt = instruments.clock.now();
    }

    checkTimeout(now: number, listeningSince: number): void {
        const lastPacketAt = this.instruments.getLastPacketTime();
        if (lastPacketAt < this.armedAt - LATE_AFTER_MS) return;
        this.state.addValue(Math.ceil((now - Math.max(lastPacketAt, listeningSince)) / 1000), now);
    }

    silence(now: number): void {
        this.state.silence(now);
    }
}
