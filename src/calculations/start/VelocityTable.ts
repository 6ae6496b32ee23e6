import type { Vector } from '@/channels/vector';
import type Polar from '../polar';
import type { PolarPoint } from '../polar/types';
import { createVelocity } from '../tracks';

const REACHING_ANGLES = [52, 60, 70, 80, 90, 100, 110, 120, 135, 150];

const ROWS_PER_KNOT = 10;

/** The polar from the beat to the run. Where it has no speed, the nearest one upwind of that holds. */
function listPoints(polar: Polar, tws: number): PolarPoint[] {
    const beat = polar.getTarget(tws, 'upwind');
    if (!beat) return [];

    const run = polar.getTarget(tws, 'downwind');
    const points = [beat];
    for (const twa of REACHING_ANGLES) {
        const bsp = polar.getSpeed(tws, twa) ?? points[points.length - 1].bsp;
        if (twa > beat.twa && twa < (run?.twa ?? 180)) points.push({ twa, bsp });
    }
    return run ? [...points, run] : points;
}

function listVelocities(polar: Polar, tws: number): Vector[] {
    const onPort = listPoints(polar, tws).map(({ twa, bsp }) => createVelocity(twa, bsp));
    const onStarboard = onPort.map(({ x, y }) => ({ x, y: -y })).reverse();
    return [...onPort, ...onStarboard];
}

/** A polar's full speed on every useful course, by wind speed. Each row is calculated at its first use. */
export default class VelocityTable {
    readonly polar: Polar;

    private readonly rows = new Map<number, readonly Vector[]>();

    constructor(polar: Polar) {
        this.polar = polar;
    }

    /** Clockwise from a wind at 0°. Empty without an upwind target. */
    getVelocities(tws: number): readonly Vector[] {
        const rowIndex = Math.round(tws * ROWS_PER_KNOT);
        let row = this.rows.get(rowIndex);
        if (!row) {
            row = listVelocities(this.polar, rowIndex / ROWS_PER_KNOT);
            this.rows.set(rowIndex, row);
        }
        return row;
    }
}
