import * as v from 'valibot';
import { ALARM_CAUSES, ALARM_KINDS } from '@/alarms/types';
import { NORTHS } from '@/channels/types';
import type { SliceFormat } from '../persistence/format';
import { boundedNumber, ChannelIdSchema, entities, type Limits } from '../schema';

export const HOLD_LIMITS: Limits = { min: 0, max: 600 };
export const MAX_EVENT_COUNT = 30;

const RuleSchema = v.object({
    id: v.string(),
    kind: v.picklist(ALARM_KINDS),
    channelId: v.nullable(ChannelIdSchema),
    limit: v.number(),
    north: v.optional(v.picklist(NORTHS)),
    margin: v.pipe(v.number(), v.minValue(0)),
    holdSec: boundedNumber(HOLD_LIMITS),
    isArmed: v.boolean(),
});

const EventSchema = v.object({
    id: v.string(),
    /** As it was when the alarm was raised. */
    rule: RuleSchema,
    cause: v.picklist(ALARM_CAUSES),
    /** In milliseconds since 1970. */
    timestamp: v.number(),
    worstValue: v.number(),
});

const AlarmsSchema = v.object({
    rules: entities(RuleSchema),
    /** Newest first. */
    events: v.array(EventSchema),
    /** Keeps the background service running without an alarm or a countdown. */
    isAlwaysRecording: v.boolean(),
});

export type AlarmEvent = v.InferOutput<typeof EventSchema>;
export type AlarmsState = v.InferOutput<typeof AlarmsSchema>;

export const ALARMS_FORMAT: SliceFormat<AlarmsState> = { schema: AlarmsSchema, migrations: [] };
