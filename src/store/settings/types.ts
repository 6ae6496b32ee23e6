import * as v from 'valibot';
import { DEPTH_UNITS, NORTHS, SPEED_UNITS } from '@/channels/types';
import { DEFAULT_PORTS, SOURCE_TYPES } from '@/protocols/types';
import type { SliceFormat } from '../persistence/format';
import { type Limits, wholeNumber } from '../schema';

export const PORT_LIMITS: Limits = { min: 1, max: 65_535 };

/** A retried timer loses the timeout, so the longest is well under the shortest timer. */
export const ACK_TIMEOUT_LIMITS: Limits = { min: 100, max: 5000 };

export const BOAT_NUMBER_LIMITS: Limits = { min: 0, max: 999_999_999 };

export const TRANSPORTS = ['udp', 'tcp'] as const;

export const PALETTE_NAMES = ['dark', 'sunlight', 'night'] as const;
export type PaletteName = typeof PALETTE_NAMES[number];

/** Empty until one is set. */
export const TargetIpSchema = v.union([v.literal(''), v.pipe(v.string(), v.ipv4())]);

/** Each setting with its default, which also fills it in for settings saved without it. */
export const SettingsSchema = v.object({
    sourceType: v.optional(v.picklist(SOURCE_TYPES), 'navigation'),
    listenPort: v.optional(wholeNumber(PORT_LIMITS), DEFAULT_PORTS.navigation),
    /** Applies to NMEA only. Expedition's format always comes by UDP. */
    transport: v.optional(v.picklist(TRANSPORTS), 'udp'),
    tcpAddress: v.optional(TargetIpSchema, ''),
    tcpPort: v.optional(wholeNumber(PORT_LIMITS), DEFAULT_PORTS.nmea),
    /** The origin id of the preferred sensor, by channel id. */
    preferredSensors: v.optional(v.record(v.string(), v.string()), {}),
    boatNumber: v.optional(wholeNumber(BOAT_NUMBER_LIMITS), 0),
    /** The Expedition sender that the user chose among several. */
    boatAddress: v.optional(TargetIpSchema, ''),
    targetIp: v.optional(TargetIpSchema, ''),
    targetPort: v.optional(wholeNumber(PORT_LIMITS), DEFAULT_PORTS.navigation),
    isTargetOfferDeclined: v.optional(v.boolean(), false),
    ackEnabled: v.optional(v.boolean(), true),
    ackTimeoutMs: v.optional(wholeNumber(ACK_TIMEOUT_LIMITS), 1500),
    demo: v.optional(v.boolean(), false),
    keepAwake: v.optional(v.boolean(), true),
    dataLock: v.optional(v.boolean(), false),
    pageLock: v.optional(v.boolean(), false),
    volumeKeysTurnPages: v.optional(v.boolean(), false),
    followRace: v.optional(v.boolean(), false),
    speedUnit: v.optional(v.picklist(SPEED_UNITS), 'kn'),
    depthUnit: v.optional(v.picklist(DEPTH_UNITS), 'm'),
    north: v.optional(v.picklist(NORTHS), 'magnetic'),
    palette: v.optional(v.picklist(PALETTE_NAMES), 'dark'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const SETTINGS_FORMAT: SliceFormat<Settings> = { schema: SettingsSchema, migrations: [] };
