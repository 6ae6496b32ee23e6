import { getBowDirection, getBowPosition } from '@/calculations/start/line';
import { createVelocity } from '@/calculations/tracks';
import { changeNorth } from '@/channels/angles';
import { movePosition, type Position } from '@/channels/geo';
import { COG, HDG, SOG } from '@/channels/ids';
import { scaleVector, type Vector } from '@/channels/vector';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import { getLastFix, getPosition, MAX_FIX_AGE_MS } from './fix';

export interface Bow {
    position: Position;
    /** Degrees true. */
    direction: number | null;
    /** Over the ground, in metres a second. */
    velocity: Vector | null;
}

/** A fresh value, which for a bearing is true. Null if there is none, or it cannot be converted. */
export function getTrueValue(readings: Readings, channelId: number, now: number): number | null {
    const reading = readings.getFresh(channelId, now, SILENT_AFTER_MS);
    if (!reading) return null;
    if (reading.north !== 'magnetic') return reading.value;

    const variation = readings.getVariation();
    return variation === null ? null : changeNorth(reading.value, 'magnetic', 'true', variation);
}

/** The bow at `now`, carried forward from the last fix. Null without a recent fix. */
export function locateBow(readings: Readings, bowOffsetMetres: number, now: number): Bow | null {
    const fix = getPosition(readings, now, MAX_FIX_AGE_MS) && getLastFix(readings);
    if (!fix) return null;

    const [heading, cog, sog] = [HDG, COG, SOG].map((channelId) => getTrueValue(readings, channelId, now));
    const velocity = cog === null || sog === null ? null : createVelocity(cog, sog);
    const antenna = velocity ? movePosition(fix, scaleVector(velocity, (now - fix.at) / 1000)) : fix;
    const direction = getBowDirection(heading, cog, sog);
    return { position: getBowPosition(antenna, direction, bowOffsetMetres), direction, velocity };
}
