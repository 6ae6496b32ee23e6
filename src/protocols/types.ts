import type DataLine from './DataLine';

/** `navigation` is Expedition's format, whoever sends it. */
export const SOURCE_TYPES = ['navigation', 'nmea'] as const;
export type SourceType = typeof SOURCE_TYPES[number];

export const DEFAULT_PORTS: Record<SourceType, number> = { navigation: 5001, nmea: 10110 };

export const DROP_CAUSES = [
    'noChecksum', 'badChecksum', 'malformed', 'otherFormat', 'overLimit',
] as const;
export type DropCause = typeof DROP_CAUSES[number];

export type DecodedLine =
    | DataLine
    | { kind: 'message'; fields: string[] }
    /** A valid line of a type that the app does not use. */
    | { kind: 'ignored' }
    | { kind: 'dropped'; cause: DropCause };

/** Decodes the lines of one sender. */
export interface LineDecoder {
    decodeLine(line: string): DecodedLine;
}
