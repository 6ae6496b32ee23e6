import { formatSided, formatValue, NO_VALUE, type Side } from '@/channels/format';
import { TIME_TO_BURN, TIME_TO_GUN } from '@/channels/ids';
import type { Channel, UnitChoices } from '@/channels/types';
import { unitLabel } from '@/channels/units';
import RecentMean from '@/history/RecentMean';
import { isFresh, LATE_AFTER_MS } from '@/live/freshness';
import type { LiveQuery } from '../types';
import createComparer, { type Comparison, getComparisonInputs, NO_COMPARISON } from './comparison';

export interface FigureOptions {
    decimals?: number;
    dampingSec?: number;
    sided?: boolean;
    compared?: boolean;
    /** Updates on the 2 Hz tick only, instead of on every packet. */
    throttled?: boolean;
    /** A number that fails this check loses decimal places until it passes. */
    canFit?(text: string): boolean;
    /** Applied to a sail's name. */
    shortenName?(name: string): string;
}

export interface FigureView extends Comparison {
    text: string;
    side: Side | null;
    unit: string;
    isStale: boolean;
    /** Whether GPS replaces a missing log or compass in this value. */
    isEstimate: boolean;
    isAtPresentSpeed: boolean;
    /** Whole seconds, once the value is old enough for its age to be shown. */
    age: number | null;
}

/** For what cannot be read any faster: needles, and times in whole seconds. */
export const SLOW_INTERVAL_MS = 200;

const EMPTY_VIEW = {
    text: NO_VALUE, side: null, isStale: false, isEstimate: false, isAtPresentSpeed: false, age: null, ...NO_COMPARISON,
};

/** The mean of a timer or a position is a wrong value. */
export function takesDamping({ kind }: Channel): boolean {
    return !['duration', 'date', 'lat', 'lon', 'text'].includes(kind);
}

/** Turns a channel's readings into what a tile shows. */
export default function createFigureQuery(
    channel: Channel,
    units: UnitChoices,
    options: FigureOptions = {},
): LiveQuery<FigureView> {
    const { decimals = channel.decimals, dampingSec = 0, sided, compared, throttled } = options;
    const { shortenName = (name: string): string => name } = options;
    const isCountdown = channel.id === TIME_TO_GUN;
    const isSlow = channel.kind === 'duration' && !isCountdown && channel.id !== TIME_TO_BURN;
    const isSided = sided && channel.kind === 'windAngle';
    const mean = new RecentMean(takesDamping(channel) ? dampingSec : 0);
    const format = (value: number, places: number = decimals): string => {
        const text = formatValue(channel, value, units, places);
        return places > 0 && options.canFit?.(text) === false ? format(value, places - 1) : text;
    };
    const compare = compared ? createComparer(channel.id, format, dampingSec) : null;
    const comparisonIds = compared ? getComparisonInputs(channel.id) : [];

    return {
        channelIds: throttled ? [] : [channel.id, ...comparisonIds],
        intervalMs: isSlow ? SLOW_INTERVAL_MS : undefined,
        read(live, now) {
            const reading = live.readings.get(channel.id);
            const unit = unitLabel(channel, units, reading?.north);
            if (!reading) return { ...EMPTY_VIEW, unit };

            const isStale = !isFresh(reading, now);
            const showsAge = isCountdown ? !isFresh(reading, now, LATE_AFTER_MS) : isStale;
            const secondsLeft = isCountdown ? live.countdown.getWholeSecondsLeft(now) : null;
            const value = secondsLeft ?? mean.getValue(live.history, reading);
            const sidedValue = isSided ? formatSided(value) : null;
            const comparison = isStale ? null : compare?.(value, live, now);
            return {
                text: reading.text === null ? sidedValue?.text ?? format(value) : shortenName(reading.text),
                side: sidedValue?.side ?? null,
                unit,
                isStale,
                isEstimate: reading.origin.kind === 'estimate',
                isAtPresentSpeed: reading.origin.isAtPresentSpeed ?? false,
                age: showsAge ? Math.floor((now - reading.at) / 1000) : null,
                ...comparison ?? NO_COMPARISON,
            };
        },
    };
}
