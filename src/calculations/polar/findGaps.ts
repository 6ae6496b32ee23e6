import type Polar from '.';
import { getMinTws } from './interpolation';
import { TARGET_KINDS, type TargetKind } from './types';

export type PolarGap =
    | { kind: 'noSpeeds' }
    | { kind: 'lightWind'; minTws: number }
    | { kind: 'noTargets'; targetKind: TargetKind }
    | { kind: 'lightWindTargets'; targetKind: TargetKind; minTws: number }
    | { kind: 'someTargets'; targetKind: TargetKind; windSpeeds: number[] };

/** Storm columns are often zeros, and nobody races on them. */
const MAX_RACING_TWS = 40;

function findTargetGaps(polar: Polar, targetKind: TargetKind): PolarGap[] {
    const rows = polar.targetRows[targetKind];
    if (!rows.some((row) => row[targetKind])) return [{ kind: 'noTargets', targetKind }];

    const minTws = getMinTws(rows);
    if (minTws > getMinTws(polar.curves)) return [{ kind: 'lightWindTargets', targetKind, minTws }];

    const windSpeeds = polar.curves
        .filter((curve) => curve.tws <= MAX_RACING_TWS && !curve[targetKind])
        .map(({ tws }) => tws);
    return windSpeeds.length > 0 ? [{ kind: 'someTargets', targetKind, windSpeeds }] : [];
}

/** The conditions in which `polar` gives no figure. */
export default function findGaps(polar: Polar): PolarGap[] {
    const gaps = TARGET_KINDS.flatMap((targetKind) => findTargetGaps(polar, targetKind));
    const minTws = getMinTws(polar.curves);
    if (minTws > 0) gaps.push({ kind: 'lightWind', minTws });
    if (polar.curves.length === 0) gaps.push({ kind: 'noSpeeds' });
    return gaps;
}
