import { changeNorth } from '@/channels/angles';
import { type Leg, legBetween, type Position } from '@/channels/geo';
import { LAT, LON } from '@/channels/ids';
import type { North } from '@/channels/types';
import type Readings from '@/live/Readings';

/** The oldest fix that a ping or a start figure may be taken from. */
export const MAX_FIX_AGE_MS = 3000;

/** The boat's position, or null without a fresh fix. */
export function getPosition(readings: Readings, now: number, maxAgeMs?: number): Position | null {
    const lat = readings.getFresh(LAT, now, maxAgeMs);
    const lon = readings.getFresh(LON, now, maxAgeMs);
    return lat && lon ? { lat: lat.value, lon: lon.value } : null;
}

/** The boat's last known position, however old, with the time of that fix. */
export function getLastFix(readings: Readings): (Position & { at: number }) | null {
    const lat = readings.get(LAT);
    const lon = readings.get(LON);
    return lat && lon ? { lat: lat.value, lon: lon.value, at: Math.min(lat.at, lon.at) } : null;
}

/** The range and bearing between two positions, in the display north if the variation is known. */
export function getRangeAndBearing(
    from: Position,
    to: Position,
    readings: Readings,
): Leg & { north: North } {
    const { metres, bearing } = legBetween(from, to);
    const variation = readings.getVariation();
    if (variation === null) return { metres, bearing, north: 'true' };

    const north = readings.getNorth();
    return { metres, bearing: changeNorth(bearing, 'true', north, variation), north };
}
