import ExpeditionDecoder from './expedition';
import NmeaDecoder from './nmea';
import type { LineDecoder, SourceType, WireFormat } from './types';

export const OTHER_SOURCE: Record<SourceType, SourceType> = {
    navigation: 'nmea',
    nmea: 'navigation',
};

export function createLineDecoder({ sourceType, boatNumber }: WireFormat): LineDecoder {
    return sourceType === 'nmea' ? new NmeaDecoder() : new ExpeditionDecoder(boatNumber);
}
