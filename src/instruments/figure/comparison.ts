import { formatNumber } from '@/channels/format';
import { BSP, SHIFT, TARG_BSP, TARG_TWA, TWA, TWD } from '@/channels/ids';
import RecentMean from '@/history/RecentMean';
import type { LiveData } from '../types';

/** A tile's small second figure. */
export interface Comparison {
    comparison: 'target' | 'lift' | 'header' | 'steady' | null;
    target: string;
    difference: string;
}

/** Returns null while the channel to compare with is missing or stale. */
type Comparer = (value: number, live: LiveData, now: number) => Comparison | null;

export const NO_COMPARISON: Comparison = { comparison: null, target: '', difference: '' };

const INPUTS = new Map([[BSP, [TARG_BSP]], [TWA, [TARG_TWA]], [TWD, [SHIFT]]]);

/** The other channels that a comparison needs; none if the channel has no comparison. */
export function getComparisonInputs(channelId: number): number[] {
    return INPUTS.get(channelId) ?? [];
}

/** The difference is that of the two formatted figures, so that they always add up. */
function compareWithTarget(shown: string, target: string): Comparison {
    const difference = Number(shown) - Number(target);
    const decimals = shown.split('.')[1]?.length ?? 0;
    const sign = difference > 0 ? '+' : '';
    return { comparison: 'target', target, difference: sign + formatNumber(difference, decimals) };
}

function describeShift(liftDegrees: number): Comparison {
    const degrees = Math.round(Math.abs(liftDegrees));
    const direction = liftDegrees > 0 ? 'lift' : 'header';
    return { comparison: degrees ? direction : 'steady', target: '', difference: `${degrees}°` };
}

/** Target angles are sent with or without the sign of the tack. */
function formatAbsoluteAngle(degrees: number): string {
    return formatNumber(Math.abs(degrees), 0);
}

export default function createComparer(
    channelId: number,
    formatFigure: (value: number) => string,
    dampingSec: number,
): Comparer {
    const [inputId] = getComparisonInputs(channelId);
    const format = channelId === TWA ? formatAbsoluteAngle : formatFigure;
    const meanShift = new RecentMean(dampingSec);

    return (value, { readings, history }, now) => {
        const input = readings.getFresh(inputId, now);
        if (!input) return null;
        if (inputId === SHIFT) return describeShift(meanShift.getValue(history, input));
        return compareWithTarget(format(value), format(input.value));
    };
}
