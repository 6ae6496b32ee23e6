import type { North } from '@/channels/types';

export const ALARM_KINDS = ['low', 'high', 'windShift', 'pressureFall', 'dataLost'] as const;
export type AlarmKind = typeof ALARM_KINDS[number];

/** `low` is raised below its limit, and every other kind above it. */
export interface AlarmRule {
    id: string;
    kind: AlarmKind;
    /** Null for `dataLost`. */
    channelId: number | null;
    /** In the channel's base unit, or in seconds for `dataLost`. */
    limit: number;
    /** The reference of a limit on a bearing. */
    north?: North;
    /** How far inside the limit the value must return for the alarm to end. */
    margin: number;
    /** How long the value must stay beyond the limit for the alarm to be raised. */
    holdSec: number;
    isArmed: boolean;
}

/** `timeout`: the channel has stopped arriving. */
export const ALARM_CAUSES = ['limit', 'timeout'] as const;
export type AlarmCause = typeof ALARM_CAUSES[number];

export interface RaisedAlarm {
    readonly rule: AlarmRule;
    readonly cause: AlarmCause;
    /** On the timeline of `ClockService.now`, as is `silencedAt`. */
    readonly raisedAt: number;
    readonly silencedAt: number | null;
    readonly value: number;
    readonly worstValue: number;
}
