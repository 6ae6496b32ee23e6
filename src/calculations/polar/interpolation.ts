import getVmg from './getVmg';
import { getTargetKind, type PolarCurve, type PolarPoint } from './types';

/** Below the first wind speed, boat speed is scaled to zero only from this TWS or less. */
const MAX_SCALABLE_TWS = 8;

/** Points further apart than this, such as the two targets of a card, do not describe a curve. */
const MAX_GAP_DEGREES = 60;

/** VMG is nearly constant around a target, which extends a curve by this much past its end. */
const TARGET_MARGIN_DEGREES = 5;

function interpolate(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}

function extendCurve(curve: PolarCurve, end: PolarPoint, twa: number): PolarPoint | null {
    const hasTarget = curve[getTargetKind(twa)] !== null;
    if (!hasTarget || Math.abs(twa - end.twa) > TARGET_MARGIN_DEGREES) return null;
    return { twa, bsp: getVmg(end) / getVmg({ twa, bsp: 1 }) };
}

export function interpolateInAngle(curve: PolarCurve, twa: number): PolarPoint | null {
    const { points } = curve;
    if (points.length === 0) return null;

    const upperIndex = points.findIndex((point) => point.twa >= twa);
    if (upperIndex < 0) return extendCurve(curve, points[points.length - 1], twa);
    const upper = points[upperIndex];
    if (upper.twa === twa) return upper;
    if (upperIndex === 0) return extendCurve(curve, upper, twa);

    const lower = points[upperIndex - 1];
    const gap = upper.twa - lower.twa;
    if (gap > MAX_GAP_DEGREES) return null;
    return { twa, bsp: interpolate(lower.bsp, upper.bsp, (twa - lower.twa) / gap) };
}

/** `rows` are in ascending order of `tws`. Above the last row, its point holds. */
export function interpolateInWind<Row extends { tws: number }>(
    rows: readonly Row[],
    tws: number,
    getPoint: (row: Row) => PolarPoint | null,
): PolarPoint | null {
    if (rows.length === 0) return null;

    const upperIndex = rows.findIndex((row) => row.tws >= tws);
    if (upperIndex < 0) return getPoint(rows[rows.length - 1]);
    const upperRow = rows[upperIndex];
    const upper = getPoint(upperRow);
    if (!upper || upperRow.tws === tws) return upper;
    if (upperIndex === 0) {
        if (upperRow.tws > MAX_SCALABLE_TWS) return null;
        return { twa: upper.twa, bsp: upper.bsp * tws / upperRow.tws };
    }

    const lowerRow = rows[upperIndex - 1];
    const lower = getPoint(lowerRow);
    const fraction = (tws - lowerRow.tws) / (upperRow.tws - lowerRow.tws);
    return lower && {
        twa: interpolate(lower.twa, upper.twa, fraction),
        bsp: interpolate(lower.bsp, upper.bsp, fraction),
    };
}

/** The TWS below which `rows` give no figure. */
export function getMinTws(rows: readonly { tws: number }[]): number {
    const firstTws = rows.at(0)?.tws ?? 0;
    return firstTws > MAX_SCALABLE_TWS ? firstTws : 0;
}
