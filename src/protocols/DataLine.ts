import { wrap180, wrap360 } from '@/channels/angles';
import isPossibleValue from '@/channels/bounds';
import { CATALOGUE } from '@/channels/catalogue';
import { COG, DEPTH, GPS_TIME, LAT, LON, SOG } from '@/channels/ids';
import type { North } from '@/channels/types';

export interface ChannelValue {
    readonly channelId: number;
    /** Always finite, in the base unit of the channel's kind. */
    readonly value: number;
    /** The reference of a bearing; null for other kinds. */
    readonly north: North | null;
    /** True minus magnetic, if the line gave this bearing in both references. */
    readonly variation: number | null;
}

/** The channels that depend on a GPS fix. */
export const FIX_CHANNEL_IDS: readonly number[] = [LAT, LON, COG, SOG, GPS_TIME];

/** Receivers that are starting up report a position of exactly 0, 0. */
export function isValidPosition(lat: number, lon: number): boolean {
    return isPossibleValue(LAT, lat) && isPossibleValue(LON, lon) && (lat !== 0 || lon !== 0);
}

/** The values of one line. A null or impossible value is omitted. */
export default class DataLine {
    readonly kind = 'data';
    /** The talker and sentence, such as "GPRMC". Empty for Expedition. */
    readonly sentence: string;
    /** Lower is better, where several sentences carry the same channel. */
    readonly priority: number;
    values: ChannelValue[] = [];
    /** The channels for which the source reports no bottom or no fix. */
    unavailableIds: number[] = [];

    constructor(sentence: string, priority: number) {
        this.sentence = sentence;
        this.priority = priority;
    }

    getValue(channelId: number): number | null {
        return this.values.find((entry) => entry.channelId === channelId)?.value ?? null;
    }

    addValue(channelId: number, value: number | null): void {
        if (value === null || !isPossibleValue(channelId, value)) return;
        const wrapped = CATALOGUE[channelId]?.kind === 'windAngle' ? wrap180(value) : value;
        this.values.push({ channelId, value: wrapped, north: null, variation: null });
    }

    addBearing(
        channelId: number,
        degrees: number | null,
        north: North,
        variation: number | null = null,
    ): void {
        if (degrees === null || !isPossibleValue(channelId, degrees)) return;
        this.values.push({ channelId, value: wrap360(degrees), north, variation });
    }

    /** A sounder reports a lost bottom as an empty or impossible depth. */
    addDepth(metres: number | null): void {
        if (metres !== null && isPossibleValue(DEPTH, metres)) this.addValue(DEPTH, metres);
        else this.markUnavailable([DEPTH]);
    }

    markUnavailable(channelIds: readonly number[]): void {
        this.values = this.values.filter(({ channelId }) => !channelIds.includes(channelId));
        this.unavailableIds.push(...channelIds);
    }
}
