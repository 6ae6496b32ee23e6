import type { Channel } from '@/channels/types';
import { METRES_PER_MILE, SECONDS_PER_DAY } from '@/channels/units';

const TICKS_PER_SECOND = 1e7;

// Times are days before version 12.8, and 100 ns ticks since. Only their magnitudes differ.
const MIN_DURATION_TICKS = 1000;
const MIN_DATE_TICKS = 1e6;

/** Converts `value` from Expedition's unit to the base unit of `channel`. */
export default function convertFromWire({ kind, sentIn }: Channel, value: number): number {
    if (kind === 'date') {
        // Every epoch in use starts at midnight, so the time of day is independent of the epoch.
        const isTicks = value >= MIN_DATE_TICKS;
        return (isTicks ? value / TICKS_PER_SECOND : value * SECONDS_PER_DAY) % SECONDS_PER_DAY;
    }
    if (kind === 'duration' && Math.abs(value) >= MIN_DURATION_TICKS) {
        return value / TICKS_PER_SECOND;
    }
    if (sentIn === 'days') return value * SECONDS_PER_DAY;
    return sentIn === 'nm' ? value * METRES_PER_MILE : value;
}
