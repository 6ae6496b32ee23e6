import { wrap180 } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import type { AlarmCause, AlarmRule, RaisedAlarm } from './types';

export const SILENCE_DURATION_MS = 10 * 60_000;

/** Applies one rule's limit, hold time, margin and silencing to a series of values. */
export default class AlarmState {
    raised: RaisedAlarm | null = null;

    private readonly rule: AlarmRule;
    private readonly isBearing: boolean;
    /** The run of consecutive values beyond the limit. */
    private violation: { since: number; worstValue: number } | null = null;

    constructor(rule: AlarmRule) {
        this.rule = rule;
        this.isBearing = rule.channelId !== null && getChannel(rule.channelId).kind === 'bearing';
    }

    addValue(value: number, at: number): void {
        const excess = this.getExcess(value);
        const isRaised = this.raised?.cause === 'limit';
        if (excess <= (isRaised ? -this.rule.margin : 0)) return this.clear();

        this.violation ??= { since: at, worstValue: value };
        if (excess > this.getExcess(this.violation.worstValue)) this.violation.worstValue = value;

        const { since, worstValue } = this.violation;
        if (at - since >= this.rule.holdSec * 1000) this.raise('limit', at, value, worstValue);
    }

    reportTimeout(lastValue: number, now: number): void {
        this.violation = null;
        this.raise('timeout', now, lastValue, lastValue);
    }

    clear(): void {
        this.violation = null;
        this.raised = null;
    }

    silence(now: number): void {
        if (this.raised?.silencedAt === null) this.raised = { ...this.raised, silencedAt: now };
    }

    expireSilence(now: number): void {
        const { raised } = this;
        if (raised && now - (raised.silencedAt ?? now) >= SILENCE_DURATION_MS) {
            this.raised = { ...raised, silencedAt: null };
        }
    }

    private raise(cause: AlarmCause, at: number, value: number, worstValue: number): void {
        const { raised, rule } = this;
        if (raised?.cause !== cause) this.raised = { rule, cause, raisedAt: at, silencedAt: null, value, worstValue };
        else if (raised.value !== value) this.raised = { ...raised, value, worstValue };
    }

    /** Positive beyond the limit. A bearing is high for the 180° clockwise from its limit. */
    private getExcess(value: number): number {
        const { kind, limit } = this.rule;
        const difference = this.isBearing ? wrap180(value - limit) : value - limit;
        return kind === 'low' ? -difference : difference;
    }
}
