import type DataLine from './DataLine';

/** `navigation` is Expedition's format, whoever sends it. */
export const SOURCE_TYPES = ['navigation', 'nmea'] as const;
export type SourceType = typeof SOURCE_TYPES[number];

export interface WireFormat {
    sourceType: SourceType;
    /** The boat whose Expedition lines are read; 0 by default. */
    boatNumber?: number;
}

export const DEFAULT_PORTS: Record<SourceType, number> = { navigation: 5001, nmea: 10110 };

export const DROP_CAUSES = [
    'noChecksum', 'badChecksum', 'malformed', 'unknownFormat', 'otherFormat', 'overLimit',
] as const;
export type DropCause = typeof DROP_CAUSES[number];

export type DecodedLine =
    | DataLine
    | { kind: 'message'; fields: string[] }
    /** A command or query for Expedition, from another phone or echoed from this one. */
    | { kind: 'request'; fields: string[] }
    | { kind: 'otherBoat'; boatNumber: number }
    /** A valid line of a type that the app does not use. */
    | { kind: 'ais' | 'nmea2000' | 'unused' }
    | { kind: 'dropped'; cause: DropCause };

export interface DecodedPacket {
    /** The lines that the packet completes. */
    lines: DecodedLine[];
    /** False for a packet of requests only, which comes from a phone. */
    isFromBoat: boolean;
}

/** Decodes the lines of one sender. */
export interface LineDecoder {
    decodeLine(line: string): DecodedLine;
}
