import {
    createStartLine, END_CHANNEL_IDS, getLineBias, isSetPosition, type LineEnd, type StartLine,
} from '@/calculations/start/line';
import type { Position } from '@/channels/geo';
import { TWD } from '@/channels/ids';
import RecentMean from '@/history/RecentMean';
import type Readings from '@/live/Readings';
import { getTrueValue } from '@/race/bow';
import type { LiveData } from '../types';

/** Beyond this bias it is not an upwind start, and neither end is named. */
const MAX_UPWIND_BIAS_DEGREES = 45;

/** Beyond this bias it is a downwind start, or the ends are swapped. */
const MIN_REVERSED_BIAS_DEGREES = 135;

const WIND_DAMPING_SEC = 5;

export interface LineWind {
    /** TWD less the line's normal. */
    degrees: number;
    kind: 'upwind' | 'reaching' | 'reversed';
    /** Null if the line is square, or the start is not upwind. */
    favouredEnd: LineEnd | null;
    advantageMetres: number;
}

/** An end does not move by itself, so it remains valid through a dropout. */
export function readEnd(readings: Readings, end: LineEnd): Position | null {
    const [lat, lon] = END_CHANNEL_IDS[end].map((channelId) => readings.get(channelId)?.value);
    if (lat === undefined || lon === undefined) return null;
    return isSetPosition({ lat, lon }) ? { lat, lon } : null;
}

export function readLine(readings: Readings): StartLine | null {
    const portEnd = readEnd(readings, 'port');
    const starboardEnd = readEnd(readings, 'starboard');
    return portEnd && starboardEnd && createStartLine(portEnd, starboardEnd);
}

function describeWind(line: StartLine, trueTwd: number): LineWind {
    const bias = getLineBias(line, trueTwd);
    const magnitude = Math.abs(bias.degrees);
    if (magnitude > MIN_REVERSED_BIAS_DEGREES) return { ...bias, kind: 'reversed', favouredEnd: null };
    if (magnitude > MAX_UPWIND_BIAS_DEGREES) return { ...bias, kind: 'reaching', favouredEnd: null };

    const upwindEnd = bias.degrees > 0 ? 'starboard' : 'port';
    return { ...bias, kind: 'upwind', favouredEnd: Math.round(magnitude) === 0 ? null : upwindEnd };
}

/** Returns a reader of the damped wind's relation to a line. */
export function createLineWindReader(): (line: StartLine, live: LiveData, now: number) => LineWind | null {
    const meanTwd = new RecentMean(WIND_DAMPING_SEC);
    return (line, { readings, history }, now) => {
        const reading = readings.get(TWD);
        const trueTwd = getTrueValue(readings, TWD, now);
        if (!reading || trueTwd === null) return null;

        const offsetToTrue = trueTwd - reading.value;
        return describeWind(line, meanTwd.getValue(history, reading) + offsetToTrue);
    };
}
