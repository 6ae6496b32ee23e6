import { RADIANS_PER_DEGREE, wrap180 } from '@/channels/angles';
import { legBetween, movePosition, type Position } from '@/channels/geo';
import * as id from '@/channels/ids';
import { createVector, type Vector } from '@/channels/vector';
import { MIN_SOG_FOR_HEADING } from '../trueWind';

export const MIN_LINE_METRES = 20;

export const LINE_ENDS = ['port', 'starboard'] as const;
export type LineEnd = typeof LINE_ENDS[number];

export const END_CHANNEL_IDS: Record<LineEnd, [lat: number, lon: number]> = {
    port: [id.PORT_END_LAT, id.PORT_END_LON],
    starboard: [id.STBD_END_LAT, id.STBD_END_LON],
};

export interface StartLine {
    portEnd: Position;
    lengthMetres: number;
    /** The true bearing up the course, at right angles to the line. */
    normal: number;
}

export interface LineBias {
    /** TWD less the line's normal. Positive favours the starboard end. */
    degrees: number;
    /** How much further upwind the favoured end is. */
    advantageMetres: number;
}

/** A sender without an end may report it as 0°, 0°. */
export function isSetPosition({ lat, lon }: Position): boolean {
    return lat !== 0 || lon !== 0;
}

/** Null if an end is not set, or the ends are too close to define a direction. */
export function createStartLine(portEnd: Position, starboardEnd: Position): StartLine | null {
    if (!isSetPosition(portEnd) || !isSetPosition(starboardEnd)) return null;
    const { metres, bearing } = legBetween(portEnd, starboardEnd);
    return metres < MIN_LINE_METRES ? null : { portEnd, lengthMetres: metres, normal: bearing - 90 };
}

/** Metres from the port end: `x` up the course, and `y` towards the starboard end. */
export function toLineCoordinates(line: StartLine, position: Position): Vector {
    const { metres, bearing } = legBetween(line.portEnd, position);
    return createVector(bearing - line.normal, metres);
}

export function getLineBias(line: StartLine, trueTwd: number): LineBias {
    const degrees = wrap180(trueTwd - line.normal);
    return { degrees, advantageMetres: line.lengthMetres * Math.abs(Math.sin(degrees * RADIANS_PER_DEGREE)) };
}

/** The heading, or else COG while the boat is moving. */
export function getBowDirection(heading: number | null, cog: number | null, sog: number | null): number | null {
    const isMoving = sog !== null && sog > MIN_SOG_FOR_HEADING;
    return heading ?? (isMoving ? cog : null);
}

export function getBowPosition(antenna: Position, trueDirection: number | null, offsetMetres: number): Position {
    return trueDirection === null ? antenna : movePosition(antenna, createVector(trueDirection, offsetMetres));
}
