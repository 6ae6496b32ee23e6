import { interpolateInAngle, interpolateInWind } from './interpolation';
import { type PolarCurve, type PolarPoint, TARGET_KINDS, type TargetKind, type TargetRow } from './types';

export function sortByWind<Row extends { tws: number }>(rows: readonly Row[]): Row[] {
    return [...rows].sort((first, second) => first.tws - second.tws);
}

/** Typed targets replace the imported ones within their own wind range. */
function mergeTargets(
    importedRows: readonly TargetRow[],
    typedRows: readonly TargetRow[],
    kind: TargetKind,
): readonly TargetRow[] {
    const typed = sortByWind(typedRows.filter((row) => row[kind]));
    if (typed.length === 0) return importedRows;

    const minTws = typed[0].tws;
    const maxTws = typed[typed.length - 1].tws;
    const others = importedRows.filter((row) => row[kind] && (row.tws < minTws || row.tws > maxTws));
    return sortByWind([...typed, ...others]);
}

/** A boat's speeds and targets in any wind, from an imported table, typed targets, or both. */
export default class Polar {
    /** The imported curves, each extended to any typed target beyond its ends. */
    readonly curves: readonly PolarCurve[];
    readonly targetRows: Record<TargetKind, readonly TargetRow[]>;

    /** `curves` must be in ascending order of `tws`. */
    constructor(curves: readonly PolarCurve[], typedTargets: readonly TargetRow[] = []) {
        this.targetRows = {
            upwind: mergeTargets(curves, typedTargets, 'upwind'),
            downwind: mergeTargets(curves, typedTargets, 'downwind'),
        };
        this.curves = curves.map((curve) => this.completeCurve(curve));
    }

    getSpeed(tws: number, twa: number): number | null {
        const angle = Math.abs(twa);
        const point = interpolateInWind(this.curves, tws, (curve) => interpolateInAngle(curve, angle));
        return point && point.bsp;
    }

    getTarget(tws: number, kind: TargetKind): PolarPoint | null {
        return interpolateInWind(this.targetRows[kind], tws, (row) => row[kind]);
    }

    hasTargets(): boolean {
        return TARGET_KINDS.some((kind) => this.targetRows[kind].some((row) => row[kind]));
    }

    /** The targets at every imported or typed wind speed. */
    listTargets(): TargetRow[] {
        const { upwind, downwind } = this.targetRows;
        const windSpeeds = new Set(sortByWind([...upwind, ...downwind]).map(({ tws }) => tws));
        return [...windSpeeds].map((tws) => this.getTargetRow(tws));
    }

    private getTargetRow(tws: number): TargetRow {
        return { tws, upwind: this.getTarget(tws, 'upwind'), downwind: this.getTarget(tws, 'downwind') };
    }

    private completeCurve(curve: PolarCurve): PolarCurve {
        if (curve.points.length === 0) return curve;

        const { tws, upwind, downwind } = this.getTargetRow(curve.tws);
        const points = [...curve.points];
        if (upwind && upwind.twa < points[0].twa) points.unshift(upwind);
        if (downwind && downwind.twa > points[points.length - 1].twa) points.push(downwind);
        return { tws, points, upwind, downwind };
    }
}
