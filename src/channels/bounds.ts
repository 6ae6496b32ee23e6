// Gateways forward NMEA 2000's "not available" codes as values, such as 42949672.9 m or 6553.5°.
// These bounds exclude them, and include a hurricane, a foiler and the deep ocean.
import { CATALOGUE } from './catalogue';
import * as id from './ids';
import type { ChannelKind } from './types';
import { METRES_PER_MILE } from './units';

export type Bounds = readonly [min: number, max: number];

const BOAT_SPEED: Bounds = [-100, 100];
const WIND_SPEED: Bounds = [0, 250];
const COMPASS: Bounds = [-180, 360];

/** The longest rhumb line on Earth, rounded up. */
const MAX_RANGE_METRES = 12_000 * METRES_PER_MILE;
const MAX_LOG_METRES = 1_000_000 * METRES_PER_MILE;

const BOUNDS_BY_ID: Partial<Record<number, Bounds>> = {
    [id.BSP]: [-20, 100],
    [id.SOG]: [0, 100],
    [id.VMG]: BOAT_SPEED,
    [id.VMC]: BOAT_SPEED,
    [id.AWS]: WIND_SPEED,
    [id.TWS]: WIND_SPEED,
    [id.DRIFT]: [0, 40],
    [id.HDG]: COMPASS,
    [id.COG]: COMPASS,
    [id.TWD]: COMPASS,
    [id.SET]: COMPASS,
    [id.MARK_BRG]: COMPASS,
    [id.MAG_VAR]: [-180, 180],
    [id.HEEL]: [-180, 180],
    [id.TRIM]: [-90, 90],
    [id.RUDDER]: [-180, 180],
    [id.LEEWAY]: [-90, 90],
    [id.ROT]: [-180, 180],
    // A keel offset makes depth negative when the boat is aground.
    [id.DEPTH]: [-20, 11_000],
    [id.AIR_TEMP]: [-90, 90],
    [id.SEA_TEMP]: [-10, 60],
    [id.BARO]: [500, 1100],
    [id.MARK_RANGE]: [0, MAX_RANGE_METRES],
    [id.XTE]: [-MAX_RANGE_METRES, MAX_RANGE_METRES],
    [id.LOG_BSP]: [0, MAX_LOG_METRES],
    [id.TRIP_LOG]: [0, MAX_LOG_METRES],
};

const BOUNDS_BY_KIND: Partial<Record<ChannelKind, Bounds>> = {
    speed: [-250, 250],
    // Derived bearings, such as TWD+90, may be sent unwrapped.
    bearing: [-360, 720],
    windAngle: [-360, 360],
    angle: [-360, 360],
    depth: [-20, 11_000],
    lat: [-90, 90],
    lon: [-180, 180],
};

const CHANNEL_BOUNDS = CATALOGUE.map((channel) => (
    BOUNDS_BY_ID[channel.id] ?? BOUNDS_BY_KIND[channel.kind]
));

export function getBounds(channelId: number): Bounds | undefined {
    return CHANNEL_BOUNDS[channelId];
}

/** Whether `value`, in the channel's base unit and before wrapping, is physically possible. */
export default function isPossibleValue(channelId: number, value: number): boolean {
    const bounds = CHANNEL_BOUNDS[channelId];
    return bounds ? value >= bounds[0] && value <= bounds[1] : Number.isFinite(value);
}
