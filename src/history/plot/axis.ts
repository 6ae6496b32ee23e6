import { scaleLinear } from 'd3-scale';
import type { Channel, ChannelKind } from '@/channels/types';

export type Range = readonly [low: number, high: number];

/** The least span of each kind's scale, so that noise does not look like a gale. */
const LEAST_SPANS: Partial<Record<ChannelKind, number>> = {
    speed: 2, bearing: 20, windAngle: 20, angle: 5, range: 200, depth: 2, duration: 30, date: 30, lat: 0.001, lon: 0.001,
};

/** Wide scales of these kinds step in parts of a right angle or of a minute, since 50 and 100 are not round on them. */
const WHOLE_STEPS: Partial<Record<ChannelKind, number>> = { bearing: 90, windAngle: 90, duration: 60, date: 60 };

const HEADROOM = 1.25;
const SHRINK_BELOW = 0.6;

/** A range that holds the data. The current one stays until the data leaves it or fills too little of it. */
export function fitRange(channel: Channel, [low, high]: Range, current: Range | null): Range {
    const middle = (low + high) / 2;
    const least = LEAST_SPANS[channel.kind] ?? 20 / 10 ** channel.decimals;
    const span = Math.max((high - low) * HEADROOM, least, Math.abs(middle) * 1e-6);
    if (current && low >= current[0] && high <= current[1] && span > (current[1] - current[0]) * SHRINK_BELOW) return current;
    return [middle - span / 2, middle + span / 2];
}

/** About `count` round values in the range, and never fewer than two. */
export function roundTicks(kind: ChannelKind, [low, high]: Range, count: number): number[] {
    const unit = (high - low) / count > 30 ? WHOLE_STEPS[kind] ?? 1 : 1;
    const ticks = scaleLinear().domain([low / unit, high / unit]).ticks(count).map((tick) => tick * unit);
    return ticks.length >= 2 ? ticks : roundTicks(kind, [low, high], count + 1);
}
