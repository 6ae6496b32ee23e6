import { RADIANS_PER_DEGREE, wrap180, wrap360 } from './angles';
import { METRES_PER_MILE } from './units';
import type { Vector } from './vector';

export interface Position {
    lat: number;
    lon: number;
}

export interface Leg {
    metres: number;
    /** Degrees true. */
    bearing: number;
}

const METRES_PER_DEGREE = 60 * METRES_PER_MILE;

/** The great-circle range, and the bearing to set off on. */
export function legBetween(from: Position, to: Position): Leg {
    const fromLat = from.lat * RADIANS_PER_DEGREE;
    const toLat = to.lat * RADIANS_PER_DEGREE;
    const across = (to.lon - from.lon) * RADIANS_PER_DEGREE;
    const sinFrom = Math.sin(fromLat);
    const cosFrom = Math.cos(fromLat);
    const sinTo = Math.sin(toLat);
    const cosTo = Math.cos(toLat);
    const cosAcross = Math.cos(across);

    const east = cosTo * Math.sin(across);
    const north = cosFrom * sinTo - sinFrom * cosTo * cosAcross;
    const up = sinFrom * sinTo + cosFrom * cosTo * cosAcross;
    return {
        metres: Math.atan2(Math.hypot(east, north), up) / RADIANS_PER_DEGREE * METRES_PER_DEGREE,
        bearing: wrap360(Math.atan2(east, north) / RADIANS_PER_DEGREE),
    };
}

/** Moves `x` metres north and `y` metres east. It is accurate for the size of a start area. */
export function movePosition({ lat, lon }: Position, { x, y }: Vector): Position {
    return {
        lat: lat + x / METRES_PER_DEGREE,
        lon: wrap180(lon + y / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE)),
    };
}
