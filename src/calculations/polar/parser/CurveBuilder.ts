import roundTo from '@/utility/roundTo';
import getVmg from '../getVmg';
import {
    getTargetKind, MAX_POLAR_BSP, MAX_POLAR_TWS, type PolarCurve, type PolarPoint, type TargetKind,
} from '../types';
import type Row from './Row';

// A table that starts this wide, or ends this early, may stop short of the best VMG.
const TRUNCATED_START_DEGREES = 48;
const TRUNCATED_END_DEGREES = 160;

/** A best VMG closer to the wind than this is filler data, or a boat under engine. */
const MIN_TARGET_DEGREES = 25;

// No boat exceeds this multiple of the wind speed. The margin allows for drifting in a calm.
const MAX_WIND_SPEED_RATIO = 5;
const SPEED_MARGIN_KNOTS = 2;

/** Collects and validates the points of one wind speed, and finds its targets. */
export default class CurveBuilder {
    readonly tws: number;

    private readonly speedsByAngle = new Map<number, number>();
    private readonly targetAngles = new Set<number>();
    private hasZeroAngle = false;

    /** `others` are the builders of the wind speeds before this one. */
    constructor(row: Row, tws: number, others: readonly CurveBuilder[]) {
        if (tws < 0 || tws > MAX_POLAR_TWS) throw row.createError('windSpeed', tws);
        if (others.some((other) => other.tws === tws)) throw row.createError('duplicate', tws);
        this.tws = tws;
    }

    /** A speed of zero is a missing value. `isTarget`: the file lists this angle as an optimum. */
    addPoint(row: Row, { twa, bsp }: PolarPoint, isTarget: boolean): void {
        const maxSpeed = Math.min(MAX_POLAR_BSP, this.tws * MAX_WIND_SPEED_RATIO + SPEED_MARGIN_KNOTS);
        if (twa < 0 || twa > 180) throw row.createError('angle', twa);
        if (bsp < 0 || bsp > maxSpeed) throw row.createError('boatSpeed', roundTo(bsp, 2));
        if (twa === 0) this.hasZeroAngle = true;
        if (twa === 0 || bsp === 0) return;

        // A target may fall on one of the table's regular angles, with its own rounding.
        const existingSpeed = this.speedsByAngle.get(twa) ?? bsp;
        if (isTarget) this.targetAngles.add(twa);
        else if (this.targetAngles.has(twa)) return;
        else if (existingSpeed !== bsp) throw row.createError('duplicate', twa);
        this.speedsByAngle.set(twa, bsp);
    }

    build(): PolarCurve {
        const points = [...this.speedsByAngle]
            .map(([twa, bsp]) => ({ twa, bsp: roundTo(bsp, 3) }))
            .sort((first, second) => first.twa - second.twa);
        const upwind = this.findTarget(points, 'upwind');
        const downwind = this.findTarget(points, 'downwind');

        // Interpolating from 0° is valid only if the curve reaches its upwind target.
        if (this.hasZeroAngle && upwind) points.unshift({ twa: 0, bsp: 0 });
        return { tws: this.tws, points, upwind, downwind };
    }

    private findTarget(points: PolarPoint[], kind: TargetKind): PolarPoint | null {
        const best = points
            .filter(({ twa }) => getTargetKind(twa) === kind)
            .sort((first, second) => Math.abs(getVmg(second)) - Math.abs(getVmg(first)))
            .at(0);
        if (!best || best.twa < MIN_TARGET_DEGREES) return null;

        const isTruncated = kind === 'upwind'
            ? best === points[0] && best.twa >= TRUNCATED_START_DEGREES
            : best === points.at(-1) && best.twa <= TRUNCATED_END_DEGREES;
        return isTruncated && !this.targetAngles.has(best.twa) ? null : best;
    }
}
