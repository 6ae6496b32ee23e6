import { RADIANS_PER_DEGREE } from '@/channels/angles';
import { KNOTS_PER } from '@/channels/units';
import { addVectors, createVector, getCrossProduct, getLength, type Vector } from '@/channels/vector';
import type { PolarPoint } from './polar/types';

/** Tracks closer than this to parallel make the split between them meaningless. */
const MIN_TRACK_SEPARATION_DEGREES = 20;

export interface Tacks<Value> {
    starboard: Value;
    port: Value;
}

/** A velocity in metres a second. */
export function createVelocity(direction: number, knots: number): Vector {
    return createVector(direction, knots / KNOTS_PER['m/s']);
}

/** Zero if the current is unknown, or too weak to have a set. */
export function createCurrent(set: number | null, drift: number | null): Vector {
    return set === null || drift === null ? { x: 0, y: 0 } : createVelocity(set, drift);
}

/** The velocity over the ground on each tack, for an angle and a speed through the water. */
export function getGroundTracks(twd: number, { twa, bsp }: PolarPoint, current: Vector): Tacks<Vector> {
    return {
        starboard: addVectors(createVelocity(twd - twa, bsp), current),
        port: addVectors(createVelocity(twd + twa, bsp), current),
    };
}

export function areNearlyParallel({ starboard, port }: Tacks<Vector>): boolean {
    const minSine = Math.sin(MIN_TRACK_SEPARATION_DEGREES * RADIANS_PER_DEGREE);
    return Math.abs(getCrossProduct(starboard, port)) <= minSine * getLength(starboard) * getLength(port);
}

/** The seconds on each track that add up to `displacement`. One is negative beyond a layline. */
export function splitAlongTracks(displacement: Vector, { starboard, port }: Tacks<Vector>): Tacks<number> {
    const determinant = getCrossProduct(starboard, port);
    return {
        starboard: getCrossProduct(displacement, port) / determinant,
        port: getCrossProduct(starboard, displacement) / determinant,
    };
}
