import type { PolarGap } from '@/calculations/polar/findGaps';
import type PolarError from '@/calculations/polar/parser/PolarError';
import type { PolarCurve, PolarPoint } from '@/calculations/polar/types';
import { NO_VALUE } from '@/channels/format';
import { joinWords, t } from '@/localisation';
import type { BoatState } from '@/store/boat/types';

export function getPolarName({ importedPolar, typedTargets }: BoatState): string {
    return importedPolar?.name ?? t(typedTargets.length > 0 ? 'polar-typed' : 'polar-none');
}

export function describeRange(curves: readonly PolarCurve[]): string {
    const filledCurves = curves.filter(({ points }) => points.length > 0);
    const angles = filledCurves.flatMap(({ points }) => points.filter(({ bsp }) => bsp > 0).map(({ twa }) => twa));
    return t('polar-range', {
        minTws: filledCurves[0].tws,
        maxTws: filledCurves[filledCurves.length - 1].tws,
        minTwa: Math.round(Math.min(...angles)),
        maxTwa: Math.round(Math.max(...angles)),
    });
}

export function describeTarget(target: PolarPoint | null): string {
    return target ? `${Math.round(target.twa)}° · ${target.bsp.toFixed(2)}` : NO_VALUE;
}

export function describeGap(gap: PolarGap): string {
    if (gap.kind === 'noSpeeds') return t('polar-gap-noSpeeds');
    if (gap.kind === 'lightWind') return t('polar-gap-lightWind', { minTws: gap.minTws });

    const targets = t(`polar-targets-${gap.targetKind}`);
    if (gap.kind === 'noTargets') return t('polar-gap-noTargets', { targets });
    if (gap.kind === 'lightWindTargets') return t('polar-gap-lightWindTargets', { targets, minTws: gap.minTws });
    return t('polar-gap-someTargets', { targets, windSpeeds: joinWords(gap.windSpeeds.map(String)) });
}

export function describeError({ kind, details }: PolarError): string {
    return t(`polar-error-${kind}`, { ...details });
}
