import { wrap180 } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import type { AlarmCause, AlarmRule, RaisedAlarm } from './types';

const SILENCE_DURATION_MS = 10 * 60_000;

/** A recovery must last this long, or the hold time if that is shorter. */
const MAX_RECOVERY_MS = 2000;

/** Between the limit and the margin, the time counted towards the hold decays at this rate. */
const HOLD_DECAY_RATE = 0.5;

const MAX_SKIPPED_MS = 1000;

/** Applies one rule's limit, hold time, margin and silencing to a series of values. */
export default class AlarmState {
    raised: RaisedAlarm | null = null;

    private readonly rule: AlarmRule;
    private readonly isBearing: boolean;
    private pending: { heldMs: number; worstValue: number } | null = null;
    private recoveredSince: number | null = null;
    private lastValueAt = -Infinity;
    private maxElapsedMs = Infinity;

    constructor(rule: AlarmRule) {
        this.rule = rule;
        this.isBearing = rule.channelId !== null && getChannel(rule.channelId).kind === 'bearing';
    }

    addValue(value: number, at: number): void {
        const isIdle = this.raised === null && this.pending === null;
        if (isIdle && this.getExcess(value) <= 0) return;

        if (this.raised?.cause === 'limit') this.updateRaised(this.raised, value, at);
        else this.updatePending(value, at);
        this.lastValueAt = at;
        this.maxElapsedMs = Infinity;
    }

    /** Records an unusable sample, so that the time around it counts for little towards the hold. */
    skipValue(): void {
        this.maxElapsedMs = MAX_SKIPPED_MS;
    }

    reportTimeout(lastValue: number, now: number): void {
        this.resetHold();
        this.raise('timeout', now, lastValue, lastValue);
    }

    clear(): void {
        this.resetHold();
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

    private resetHold(): void {
        this.pending = null;
        this.recoveredSince = null;
    }

    private updatePending(value: number, at: number): void {
        const { rule, pending } = this;
        const excess = this.getExcess(value);
        const elapsedMs = pending ? Math.min(at - this.lastValueAt, this.maxElapsedMs) : 0;
        const heldMs = (pending?.heldMs ?? 0) + elapsedMs * (excess > 0 ? 1 : -HOLD_DECAY_RATE);
        if (excess <= -rule.margin || (excess <= 0 && heldMs <= 0)) return this.clear();

        const worstValue = this.selectWorse(value, pending?.worstValue ?? value);
        this.pending = { heldMs, worstValue };
        if (excess > 0 && heldMs >= rule.holdSec * 1000) this.raise('limit', at, value, worstValue);
    }

    private updateRaised({ worstValue }: RaisedAlarm, value: number, at: number): void {
        const { margin, holdSec } = this.rule;
        const isRecovered = this.getExcess(value) <= -margin;
        if (!isRecovered) {
            this.recoveredSince = null;
            return this.raise('limit', at, value, this.selectWorse(value, worstValue));
        }
        this.recoveredSince ??= at;
        if (at - this.recoveredSince >= Math.min(MAX_RECOVERY_MS, holdSec * 1000)) this.clear();
    }

    private selectWorse(first: number, second: number): number {
        return this.getExcess(first) > this.getExcess(second) ? first : second;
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
