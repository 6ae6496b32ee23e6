import { RADIANS_PER_DEGREE } from './angles';

export interface Wind {
    /** Degrees from the bow, negative to port. */
    angle: number;
    speed: number;
}

/** Adds a headwind. Boat speed turns true wind into apparent, and its negative turns apparent into true. */
export function addHeadwind(angle: number, speed: number, headwind: number): Wind {
    const ahead = speed * Math.cos(angle * RADIANS_PER_DEGREE) + headwind;
    const abeam = speed * Math.sin(angle * RADIANS_PER_DEGREE);
    return { angle: Math.atan2(abeam, ahead) / RADIANS_PER_DEGREE, speed: Math.hypot(ahead, abeam) };
}
