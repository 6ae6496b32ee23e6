import { wrap180 } from '@/channels/angles';
import { formatNumber } from '@/channels/format';
import { BSP, HDG, TARG_BSP, TARG_TWA, TWA, TWD } from '@/channels/ids';
import { type LiveData, STALE_AFTER_MS } from '../types';
import type RecentMean from './RecentMean';

/** A tile's small second figure. */
export interface Comparison {
    comparison: 'target' | 'lift' | 'header' | 'steady' | null;
    target: string;
    difference: string;
}

interface Context {
    live: LiveData;
    now: number;
    usual: RecentMean;
    format(value: number): string;
}

export const NO_COMPARISON: Comparison = { comparison: null, target: '', difference: '' };
export const SHIFT_MEAN_SEC = 300;

const INPUTS = new Map([[BSP, [TARG_BSP]], [TWA, [TARG_TWA]], [TWD, [TWA, HDG]]]);

/** The other channels that a comparison needs; none if the channel has no comparison. */
export function comparisonInputs(channelId: number): number[] {
    return INPUTS.get(channelId) ?? [];
}

/** The difference is that of the two figures as shown, so that they always add up. */
function againstTarget(shown: string, target: string): Comparison {
    const difference = Number(shown) - Number(target);
    const decimals = shown.split('.')[1]?.length ?? 0;
    return { comparison: 'target', target, difference: (difference > 0 ? '+' : '') + formatNumber(difference, decimals) };
}

function asShift(twd: number, { live: { readings, history }, now, usual }: Context): Comparison | null {
    const since = now - STALE_AFTER_MS;
    const heading = readings.getSince(HDG, since);
    const offBow = heading && heading.north === readings.get(TWD)?.north ? wrap180(twd - heading.value) : null;
    const twa = readings.getSince(TWA, since)?.value ?? offBow;
    const mean = usual.read(history);
    if (twa === null || mean === null) return null;

    // A shift to the right lifts starboard tack and heads port.
    const lift = Math.round(wrap180(twd - mean)) * (twa < 0 ? -1 : 1);
    const direction = lift > 0 ? 'lift' : 'header';
    return { comparison: lift === 0 ? 'steady' : direction, target: '', difference: `${Math.abs(lift)}°` };
}

/** Null while anything it needs is missing or stale. */
export function compare(channelId: number, value: number, context: Context): Comparison | null {
    if (channelId === TWD) return asShift(value, context);
    const target = context.live.readings.getSince(comparisonInputs(channelId)[0], context.now - STALE_AFTER_MS);
    if (!target) return null;
    // Target angles come with or without the tack's sign.
    const format = channelId === TWA ? (angle: number): string => formatNumber(Math.abs(angle), 0) : context.format;
    return againstTarget(format(value), format(target.value));
}
