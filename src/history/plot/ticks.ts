import { scaleLinear } from 'd3-scale';
import { isCircular } from '@/channels/angles';
import type { Channel, ChannelKind, UnitChoices } from '@/channels/types';
import { unitFactor } from '@/channels/units';
import clamp from '@/utility/clamp';
import type { Range } from './axis';

export interface TickOptions {
    channel: Channel;
    units: UnitChoices;
    /** The length of the scale, in pixels. */
    breadth: number;
    /** The space that a label takes along the scale, in pixels. */
    labelExtent: number;
    formatLabel(value: number, decimals?: number): string;
}

export interface Tick {
    label: string;
    /** Pixels from the low end of the scale. */
    offset: number;
    /** Where the label starts. It is centred on `offset`, but stays within the scale. */
    labelOffset: number;
}

/** Wide scales of these kinds step in parts of a right angle or a minute, not by 50 or 100. */
const WHOLE_STEPS: Partial<Record<ChannelKind, number>> = {
    bearing: 90, windAngle: 90, duration: 60, date: 60,
};

const PREFERRED_SPACING = 56;
const MAX_PREFERRED_COUNT = 8;

/** With this many ticks, the outermost two are at least three quarters of the scale apart. */
const DENSE_COUNT = 16;

/** About `count` ticks at values that are round in the display unit. */
function createTicks([low, high]: Range, count: number, options: TickOptions): Tick[] {
    const { channel, units, breadth, labelExtent, formatLabel } = options;
    const stepUnit = (high - low) / count > 30 ? WHOLE_STEPS[channel.kind] ?? 1 : 1;
    const factor = unitFactor(channel, units) / stepUnit;
    const steps = scaleLinear().domain([low * factor, high * factor]).ticks(count);
    if (steps.length < 2) return [];

    const decimals = clamp(Math.ceil(-Math.log10(steps[1] - steps[0]) - 1e-6), 0, 3);
    return steps.map((step) => {
        const value = step / factor;
        const offset = breadth * (value - low) / (high - low);
        const labelOffset = clamp(offset - labelExtent / 2, 0, breadth - labelExtent);
        return { label: formatLabel(value, decimals), offset, labelOffset };
    });
}

function areReadable(ticks: Tick[], labelExtent: number): boolean {
    return ticks.length >= 2 && ticks.slice(1).every((tick, index) => (
        tick.label !== ticks[index].label && tick.labelOffset - ticks[index].labelOffset >= labelExtent
    ));
}

/** Two or more round ticks with different labels that do not overlap, if the scale has room. */
export default function chooseTicks(range: Range, options: TickOptions): Tick[] {
    const { channel, breadth, labelExtent } = options;
    // Ticks more than 180° apart would have ambiguous labels.
    const minCount = isCircular(channel.kind) ? Math.max(2, (range[1] - range[0]) / 180) : 2;
    const spacing = Math.max(PREFERRED_SPACING, 1.5 * labelExtent);
    const preferredCount = clamp(breadth / spacing, minCount, MAX_PREFERRED_COUNT);

    for (let count = preferredCount; count <= DENSE_COUNT; count++) {
        const ticks = createTicks(range, count, options);
        for (let stride = 1; stride < ticks.length; stride++) {
            const subset = ticks.filter((_, index) => index % stride === 0);
            if (areReadable(subset, labelExtent)) return subset;
        }
    }
    return [];
}
