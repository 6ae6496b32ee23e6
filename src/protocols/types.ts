/** `navigation` is Expedition's format, whoever sends it. */
export type SourceType = 'navigation' | 'nmea';

export type DropCause = 'noChecksum' | 'badChecksum' | 'malformed' | 'otherFormat' | 'overLimit';
