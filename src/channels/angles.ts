import type { ChannelKind, North } from './types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The same direction, from 0 up to 360. */
export function wrap360(degrees: number): number {
    return degrees >= 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360;
}

/** The same direction, from -180 to 180. */
export function wrap180(degrees: number): number {
    return degrees >= -180 && degrees <= 180 ? degrees : 180 - wrap360(180 - degrees);
}

/** Whether values of this kind go round the circle, so that 359 and 1 are neighbours. */
export function isCircular(kind: ChannelKind): boolean {
    return kind === 'bearing' || kind === 'windAngle';
}

/** A bearing measured from another north. Variation is positive to the east. */
export function changeNorth(bearing: number, from: North, to: North, variation: number): number {
    if (from === to) return bearing;
    return wrap360(to === 'true' ? bearing + variation : bearing - variation);
}
