/** Every speed in a polar is in knots, and every angle is from 0° to 180° on either tack. */
export interface PolarPoint {
    twa: number;
    bsp: number;
}

export const TARGET_KINDS = ['upwind', 'downwind'] as const;
export type TargetKind = typeof TARGET_KINDS[number];

/** The points of best VMG at one wind speed. Null is unknown. */
export interface TargetRow extends Record<TargetKind, PolarPoint | null> {
    tws: number;
}

export interface PolarCurve extends TargetRow {
    /** In ascending order of `twa`. */
    points: PolarPoint[];
}

export const MAX_POLAR_TWS = 100;
export const MAX_POLAR_BSP = 70;

/** Allows every degree at every knot of wind, and keeps the stored polar under 1 MB. */
export const MAX_POINT_COUNT = 20_000;

export function getTargetKind(twa: number): TargetKind {
    return Math.abs(twa) < 90 ? 'upwind' : 'downwind';
}
