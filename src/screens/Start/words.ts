import type { LineWind } from '@/instruments/start/readLine';
import { t } from '@/localisation';
import type { StartResult } from '@/race/StartRecorder';
import type { StartOptions } from '@/store/start/types';

export interface DistanceFormat {
    unit: StartOptions['distanceUnit'];
    boatLengthMetres: number;
}

/** The magnitude of `belowMetres`. A boat that is over is never shown as 0. */
export function formatDistance(belowMetres: number, { unit, boatLengthMetres }: DistanceFormat): string {
    const decimals = unit === 'metres' ? 0 : 1;
    const distance = Math.abs(belowMetres) / (unit === 'metres' ? 1 : boatLengthMetres);
    const smallestDistance = belowMetres < 0 ? 10 ** -decimals : 0;
    return Math.max(distance, smallestDistance).toFixed(decimals);
}

export function describeResult({ belowMetres, targetPercent }: StartResult, format: DistanceFormat): string {
    const values = { distance: formatDistance(belowMetres, format), unit: t(`distance-${format.unit}`) };
    const position = t(belowMetres < 0 ? 'result-over' : 'result-below', values);
    return targetPercent === null ? position : t('result-speed', { position, percent: Math.round(targetPercent) });
}

export function describeBias(wind: LineWind | null, boatLengthMetres: number): string {
    if (!wind) return t('bias-noWind');
    if (!wind.favouredEnd) return t(`bias-${wind.kind}`);
    return t(`bias-${wind.favouredEnd}`, { lengths: (wind.advantageMetres / boatLengthMetres).toFixed(1) });
}

/** `minutes` is null for an end that was already set when the app first received it. */
export function describePingAge(minutes: number | null): string {
    if (minutes === null) return t('ping-set');
    if (minutes < 1) return t('ping-set-now');
    if (minutes < 120) return t('ping-set-minutes', { count: minutes });

    const hours = Math.floor(minutes / 60);
    return hours < 48 ? t('ping-set-hours', { count: hours }) : t('ping-set-days', { count: Math.floor(hours / 24) });
}
