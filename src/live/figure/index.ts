import { formatSided, formatValue, NO_VALUE, type Side } from '@/channels/format';
import { TIME_TO_GUN } from '@/channels/ids';
import type { Channel, UnitChoices } from '@/channels/types';
import { unitLabel } from '@/channels/units';
import { LATE_AFTER_MS, STALE_AFTER_MS, type Watch } from '../types';
import { compare, type Comparison, comparisonInputs, NO_COMPARISON, SHIFT_MEAN_SEC } from './comparison';
import RecentMean from './RecentMean';

export interface FigureOptions {
    decimals?: number;
    dampingSec?: number;
    sided?: boolean;
    compared?: boolean;
    /** Updates on the 2 Hz tick only, instead of on every packet. */
    throttled?: boolean;
}

export interface FigureView extends Comparison {
    text: string;
    side: Side | null;
    unit: string;
    isStale: boolean;
    /** Whole seconds, once the value is old enough for that to be shown. */
    age: number | null;
}

/** An averaged timer or position would simply be a wrong one. */
export function takesDamping({ kind }: Channel): boolean {
    return !['duration', 'date', 'lat', 'lon', 'text'].includes(kind);
}

/** Turns a channel's readings into what a tile shows. */
export default function watchFigure(channel: Channel, units: UnitChoices, options: FigureOptions = {}): Watch<FigureView> {
    const { decimals = channel.decimals, dampingSec = 0, sided = false, compared = false, throttled = false } = options;
    const damped = dampingSec > 0 && takesDamping(channel) ? new RecentMean(channel.id, dampingSec) : null;
    const usual = new RecentMean(channel.id, SHIFT_MEAN_SEC);
    const isCountdown = channel.id === TIME_TO_GUN;

    return {
        channelIds: throttled ? [] : [channel.id, ...(compared ? comparisonInputs(channel.id) : [])],
        read(live, now) {
            const reading = live.readings.get(channel.id);
            const unit = unitLabel(channel, units, reading?.north);
            if (!reading) return { text: NO_VALUE, side: null, unit, isStale: false, age: null, ...NO_COMPARISON };

            const ageMs = now - reading.at;
            const isStale = ageMs > STALE_AFTER_MS;
            const age = isStale || (isCountdown && ageMs > LATE_AFTER_MS) ? Math.floor(ageMs / 1000) : null;
            const value = (isCountdown ? live.countdown.secondsLeft(now) : damped?.read(live.history)) ?? reading.value;
            const { text, side } = sided && channel.kind === 'windAngle'
                ? formatSided(value)
                : { text: reading.text ?? formatValue(channel, value, units, decimals), side: null };

            const format = (other: number): string => formatValue(channel, other, units, decimals);
            const comparison = compared && !isStale && compare(channel.id, value, { live, now, usual, format });
            return { text, side, unit, isStale, age, ...(comparison || NO_COMPARISON) };
        },
    };
}
