import * as v from 'valibot';
import type { SliceFormat } from '../persistence/format';

export const DISTANCE_UNITS = ['metres', 'lengths'] as const;

// Every timestamp is in milliseconds since 1970.
const PingSchema = v.object({
    lat: v.number(),
    lon: v.number(),
    timestamp: v.number(),
    /** When the user last confirmed that the end is still there. */
    confirmedTimestamp: v.number(),
});

const TimerSchema = v.object({
    /** On the timeline of `ClockService.now`, which is valid only until the process ends. */
    gunAt: v.number(),
    /** The same moment, from which `gunAt` is restored at the next launch. */
    gunTimestamp: v.number(),
});

const KeptStartSchema = v.object({
    port: v.nullable(PingSchema),
    starboard: v.nullable(PingSchema),
    timer: v.nullable(TimerSchema),
    /** Whether the last known wind was from behind the line. */
    isReversed: v.optional(v.boolean(), false),
    /** Whether the user has confirmed that the ends are not swapped. */
    isDownwind: v.boolean(),
});

const StartSchema = v.object({
    boat: KeptStartSchema,
    demo: KeptStartSchema,
    options: v.object({
        distanceUnit: v.picklist(DISTANCE_UNITS),
        hasSound: v.boolean(),
        hasVibration: v.boolean(),
    }),
});

export type Ping = v.InferOutput<typeof PingSchema>;
export type KeptStart = v.InferOutput<typeof KeptStartSchema>;
export type StartState = v.InferOutput<typeof StartSchema>;
export type StartOptions = StartState['options'];

/** Whose line and timer the phone keeps. */
export type StartOwner = 'boat' | 'demo';

export const START_FORMAT: SliceFormat<StartState> = { schema: StartSchema, migrations: [] };
