import { formatNumber } from '@/channels/format';
import { BSP, POLAR_BSP, SHIFT, TARG_BSP, TARG_TWA, TWA, TWD } from '@/channels/ids';
import RecentMean from '@/history/RecentMean';
import clamp from '@/utility/clamp';
import type { LiveData } from '../types';
import ReachDetector from './ReachDetector';

export type ShiftDirection = 'lift' | 'header' | 'steady';

/** A tile's second figure. */
export interface Comparison {
    comparison: 'target' | 'polar' | ShiftDirection | null;
    target: string;
    difference: string;
    /** The difference from a target as a part of the bar, from -1 (slow or high) to 1. */
    deviation: number;
}

/** Returns null while there is nothing fresh to compare with. */
type Comparer = (value: number, live: LiveData, now: number) => Comparison | null;
type Formatter = (value: number) => string;

export const NO_COMPARISON: Comparison = {
    comparison: null, target: '', difference: '', deviation: 0,
};

const FULL_BAR_KNOTS = 1;
const FULL_BAR_DEGREES = 15;

/** A finer `deviation` would cause renders that change no pixel. */
const DEVIATION_STEP_COUNT = 100;

const INPUTS = new Map([[BSP, [TARG_BSP, POLAR_BSP]], [TWA, [TARG_TWA]], [TWD, [SHIFT]]]);

/** The channels that a channel is compared with; none if it has no comparison. */
export function getComparisonInputs(channelId: number): number[] {
    return INPUTS.get(channelId) ?? [];
}

export function describeShift(liftDegrees: number): Comparison & { comparison: ShiftDirection } {
    const degrees = formatNumber(Math.abs(liftDegrees), 0);
    const direction = liftDegrees > 0 ? 'lift' : 'header';
    const comparison = degrees === '0' ? 'steady' : direction;
    return { ...NO_COMPARISON, comparison, difference: `${degrees}°` };
}

/** The difference is that of the two formatted figures, so that they always add up. */
function compareValues(value: number, target: number, format: Formatter, fullBar: number): Comparison {
    const [valueText, targetText] = [format(value), format(target)];
    const difference = Number(valueText) - Number(targetText);
    const decimals = valueText.split('.')[1]?.length ?? 0;
    const steps = Math.round(clamp((value - target) / fullBar, -1, 1) * DEVIATION_STEP_COUNT);
    return {
        comparison: 'target',
        target: targetText,
        difference: (difference > 0 ? '+' : '') + formatNumber(difference, decimals),
        deviation: difference === 0 ? 0 : steps / DEVIATION_STEP_COUNT,
    };
}

/** Targets are for beating and running, so a reach is compared with the polar speed. */
function createSpeedComparer(format: Formatter): Comparer {
    const reach = new ReachDetector();
    return (knots, { readings }, now) => {
        const isReaching = reach.isReaching(readings, now);
        const reference = readings.getFresh(isReaching ? POLAR_BSP : TARG_BSP, now);
        if (!reference) return null;

        const comparison = compareValues(knots, reference.value, format, FULL_BAR_KNOTS);
        return isReaching ? { ...comparison, comparison: 'polar' } : comparison;
    };
}

/** Target angles are sent with or without the sign of the tack. A reach has none. */
function createAngleComparer(): Comparer {
    const reach = new ReachDetector();
    const format: Formatter = (degrees) => formatNumber(degrees, 0);
    return (degrees, { readings }, now) => {
        const target = readings.getFresh(TARG_TWA, now);
        if (!target || reach.isReaching(readings, now)) return null;
        return compareValues(Math.abs(degrees), Math.abs(target.value), format, FULL_BAR_DEGREES);
    };
}

function createShiftComparer(dampingSec: number): Comparer {
    const meanShift = new RecentMean(dampingSec);
    return (_, { readings, history }, now) => {
        const shift = readings.getFresh(SHIFT, now);
        return shift ? describeShift(meanShift.getValue(history, shift)) : null;
    };
}

export default function createComparer(
    channelId: number,
    format: Formatter,
    dampingSec: number,
): Comparer | null {
    if (channelId === BSP) return createSpeedComparer(format);
    if (channelId === TWA) return createAngleComparer();
    return channelId === TWD ? createShiftComparer(dampingSec) : null;
}
