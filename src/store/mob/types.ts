import * as v from 'valibot';
import { StoredRecordSchema } from '../history/types';
import type { SliceFormat } from '../persistence/format';

const FixSchema = v.object({
    lat: v.number(),
    lon: v.number(),
    /** The time of the fix relative to the hold: negative before it. */
    offsetMs: v.number(),
    /** The boat's speed at the fix, if known. */
    speedKnots: v.nullable(v.number()),
});

const AlarmSchema = v.object({
    /** The time of the hold, in milliseconds since 1970. */
    at: v.number(),
    /** The same on the timeline of `ClockService.now`, which a restart invalidates. */
    monotonicAt: v.pipe(v.nullable(v.number()), v.transform((): number | null => null)),
    /** The last fix before the hold, and the first after it. */
    fixBefore: v.nullable(FixSchema),
    fixAfter: v.nullable(FixSchema),
    /** The fixes are the Demo boat's. */
    demo: v.boolean(),
    /** Its own copy of the command, which outlives a cleared history. */
    record: StoredRecordSchema,
    /** The best result of any send, which a later failure does not change. */
    deliveredState: v.nullable(v.picklist(['sent', 'acked'])),
});

const MobSchema = v.object({
    /** Every hold that has not been dismissed, oldest first. */
    alarms: v.array(AlarmSchema),
    /** The `record.id` of the alarm that the banner shows. */
    shownId: v.nullable(v.string()),
});

export type MobFix = v.InferOutput<typeof FixSchema>;
export type MobAlarm = v.InferOutput<typeof AlarmSchema>;
export type MobState = v.InferOutput<typeof MobSchema>;

const Version1Schema = v.object({
    alarms: v.array(v.object({
        ...v.pick(AlarmSchema, ['at', 'demo', 'record']).entries,
        position: v.nullable(v.pick(FixSchema, ['lat', 'lon'])),
    })),
});

function migrateToVersion2(state: unknown): MobState {
    const alarms = v.parse(Version1Schema, state).alarms.map(({ position, ...alarm }): MobAlarm => ({
        ...alarm,
        monotonicAt: null,
        fixBefore: position && { ...position, offsetMs: 0, speedKnots: null },
        fixAfter: null,
        deliveredState: alarm.record.state === 'acked' ? 'acked' : null,
    }));
    return { alarms, shownId: null };
}

export const MOB_FORMAT: SliceFormat<MobState> = {
    schema: MobSchema,
    migrations: [migrateToVersion2],
};
