import { DEPTH } from '@/channels/ids';
import type Instruments from '@/instruments';
import type { Reading } from '@/live/types';
import type { Unsubscribe } from '@/utility/Emitter';
import AlarmState from './AlarmState';
import createMeasure, { type Measure } from './measures';
import SounderFilter from './SounderFilter';
import type { AlarmRule } from './types';

const MIN_TIMEOUT_MS = 10_000;
const TIMEOUT_INTERVAL_COUNT = 3;

/** Assumed until a channel's interval has been measured, because a barometer may be this slow. */
const UNKNOWN_INTERVAL_MS = 60_000;

/** Watches one channel for one rule. */
export default class ChannelMonitor {
    readonly state: AlarmState;

    private readonly rule: AlarmRule;
    private readonly channelId: number;
    private readonly instruments: Instruments;
    private readonly sounder: SounderFilter | null;
    private measure: Measure;
    private lastReading: Reading | undefined;

    constructor(rule: AlarmRule, channelId: number, instruments: Instruments) {
        this.state = new AlarmState(rule);
        this.rule = rule;
        this.channelId = channelId;
        this.instruments = instruments;
        this.measure = createMeasure(rule, channelId, instruments);
        this.lastReading = instruments.readings.get(channelId);
        this.sounder = channelId === DEPTH ? new SounderFilter(this.lastReading?.value) : null;
    }

    subscribe(): Unsubscribe {
        const { readings } = this.instruments;
        return readings.subscribe(this.channelId, () => this.addReading(readings.get(this.channelId)));
    }

    /** Time before `listeningSince` does not count, because no packet could arrive then. */
    checkTimeout(now: number, listeningSince: number): void {
        const reading = this.lastReading;
        if (!reading) return;

        const isLinkLost = now - this.instruments.getLastPacketTime() >= MIN_TIMEOUT_MS;
        const hasTimedOut = now - Math.max(reading.at, listeningSince) >= this.getTimeoutMs(isLinkLost);
        if (!hasTimedOut) return;
        if (isLinkLost || !this.sounder?.hasLostBottom(reading)) this.state.reportTimeout(reading.value, now);
        else if (this.state.raised?.cause === 'timeout') this.state.clear();
    }

    /** The wind does not shift back, so the direction at this moment becomes the new reference. */
    silence(now: number): void {
        const isShift = this.rule.kind === 'windShift' && this.state.raised?.cause === 'limit';
        if (isShift) this.measure = createMeasure(this.rule, this.channelId, this.instruments);
        this.state.silence(now);
    }

    /** A calculated channel may be empty by design, as a layline is on a reach. */
    private addReading(reading: Reading | undefined): void {
        this.lastReading = reading;
        if (!reading) return this.state.clear();

        const isAccepted = !reading.isInvalidated && (this.sounder?.acceptReading(reading) ?? true);
        if (isAccepted) this.state.addValue(this.measure(reading), reading.at);
        else this.state.skipValue();
    }

    private getTimeoutMs(isLinkLost: boolean): number {
        const measuredMs = this.instruments.getSelectedSource(this.channelId)?.intervalMs ?? 0;
        const intervalMs = measuredMs === 0 && !isLinkLost ? UNKNOWN_INTERVAL_MS : measuredMs;
        return Math.max(MIN_TIMEOUT_MS, TIMEOUT_INTERVAL_COUNT * intervalMs);
    }
}
