import { isCircular } from '@/channels/angles';
import type { Channel, ChannelKind } from '@/channels/types';

export type Range = readonly [low: number, high: number];

/** The minimum span of each kind's scale, so that noise does not look like a gale. */
const MIN_SPANS: Partial<Record<ChannelKind, number>> = {
    speed: 2,
    bearing: 20,
    windAngle: 20,
    angle: 5,
    range: 200,
    depth: 2,
    duration: 30,
    date: 30,
    lat: 0.001,
    lon: 0.001,
};

/** The scales of these kinds go below zero only when the data does. */
const MAGNITUDE_KINDS: readonly ChannelKind[] = ['speed', 'range', 'depth'];

const HEADROOM = 1.25;
const SHRINK_BELOW = 0.6;

/** A range that holds the data. `current` stays until the data leaves it or fills too little. */
export default function fitRange(channel: Channel, [low, high]: Range, current: Range | null): Range {
    const middle = (low + high) / 2;
    const floor = MAGNITUDE_KINDS.includes(channel.kind) && low >= 0 ? 0 : -Infinity;
    const minSpan = MIN_SPANS[channel.kind] ?? 20 / 10 ** channel.decimals;
    const maxSpan = isCircular(channel.kind) ? Math.max(360, high - low) : Infinity;
    const paddedSpan = Math.max((high - low) * HEADROOM, minSpan, Math.abs(middle) * 1e-6);
    const span = Math.min(paddedSpan, maxSpan);

    if (current) {
        const [currentLow, currentHigh] = current;
        const holdsData = currentLow >= floor && currentLow <= low && currentHigh >= high;
        if (holdsData && span > (currentHigh - currentLow) * SHRINK_BELOW) return current;
    }
    const start = Math.max(floor, middle - span / 2);
    return [start, start + span];
}
