import { changeNorth } from '@/channels/angles';
import { type Leg, legBetween, type Position } from '@/channels/geo';
import { LAT, LON } from '@/channels/ids';
import type { North } from '@/channels/types';
import type Readings from '../Readings';
import { STALE_AFTER_MS } from '../types';

/** Where the boat is, or null without a fresh fix. */
export function currentFix(readings: Readings, now: number): Position | null {
    const lat = readings.getSince(LAT, now - STALE_AFTER_MS);
    const lon = readings.getSince(LON, now - STALE_AFTER_MS);
    return lat && lon ? { lat: lat.value, lon: lon.value } : null;
}

/** Range and bearing from the boat, in the wanted north if the variation is known. */
export function wayTo(position: Position, readings: Readings, now: number, wanted: North): (Leg & { north: North }) | null {
    const fix = currentFix(readings, now);
    if (!fix) return null;
    const { metres, bearing } = legBetween(fix, position);
    const north = readings.variation === null ? 'true' : wanted;
    return { metres, bearing: changeNorth(bearing, 'true', north, readings.variation ?? 0), north };
}
