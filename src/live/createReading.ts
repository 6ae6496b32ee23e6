import type { ChannelValue } from '@/protocols/DataLine';
import type { Reading } from './types';

export type ReadingContext = Pick<Reading, 'origin' | 'at' | 'arrivedAt'>;

type ReadingValue = Pick<ChannelValue, 'channelId' | 'value'> & Partial<ChannelValue>;

export default function createReading(
    { channelId, value, north = null, variation = null }: ReadingValue,
    { origin, at, arrivedAt }: ReadingContext,
): Reading {
    return { channelId, value, north, variation, text: null, at, arrivedAt, origin, isInvalidated: false };
}
