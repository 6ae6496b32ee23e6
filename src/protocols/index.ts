import decodeExpedition from './expedition';
import decodeNmea from './nmea';
import type { Decoded, SourceType } from './types';

export const DECODERS: Record<SourceType, (line: string) => Decoded> = { navigation: decodeExpedition, nmea: decodeNmea };

export const OTHER_SOURCE: Record<SourceType, SourceType> = { navigation: 'nmea', nmea: 'navigation' };
