import type Batch from './Batch';

/** `navigation` is Expedition's format, whoever sends it. */
export const SOURCE_TYPES = ['navigation', 'nmea'] as const;
export type SourceType = typeof SOURCE_TYPES[number];

export const DEFAULT_PORTS: Record<SourceType, number> = { navigation: 5001, nmea: 10110 };

export const DROP_CAUSES = ['noChecksum', 'badChecksum', 'malformed', 'otherFormat', 'overLimit'] as const;
export type DropCause = typeof DROP_CAUSES[number];

/** What a line turned out to be. `ignored` is a good line of a kind we don't use. */
export type Decoded = Batch | { verdict: 'message'; fields: string[] } | { verdict: 'ignored' | DropCause };
