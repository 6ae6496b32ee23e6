import type { ChannelValue } from '@/protocols/DataLine';
import type { Origin, Reading } from './types';

export type ReadingContext = Pick<Reading, 'at' | 'arrivedAt'> & { origin: Origin };

type ReadingValue = Pick<ChannelValue, 'channelId' | 'value'>
    & Partial<Pick<Reading, 'north' | 'variation' | 'text'>>;

export default function createReading(
    { channelId, value, north = null, variation = null, text = null }: ReadingValue,
    { at, arrivedAt, origin }: ReadingContext,
): Reading {
    return { channelId, value, north, variation, text, at, arrivedAt, origin, isInvalidated: false };
}
