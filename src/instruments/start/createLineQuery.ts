import type { PolarPoint } from '@/calculations/polar/types';
import { LINE_ENDS, type LineEnd, type StartLine, toLineCoordinates } from '@/calculations/start/line';
import { createCurrent, getGroundTracks, type Tacks } from '@/calculations/tracks';
import { DRIFT, SET, TWS } from '@/channels/ids';
import { addVectors, rotateVector, scaleVector, type Vector } from '@/channels/vector';
import { getTrueValue, locateBow } from '@/race/bow';
import type { LiveData, LiveQuery } from '../types';
import { createLineWindReader, type LineWind, readEnd, readLine } from './readLine';

/** The laylines of a boat without targets are drawn for this beat. */
const NOMINAL_BEAT: PolarPoint = { twa: 45, bsp: 6 };

/** Every vector and angle is in the line's coordinates. */
export interface LineScene {
    state: 'ready';
    lengthMetres: number;
    wind: LineWind | null;
    /** The close-hauled ground tracks. */
    tracks: Tacks<Vector> | null;
    /** Null without a fix. */
    boat: { bow: Vector; direction: number | null; bowAtGun: Vector | null } | null;
}

export type LineView = LineScene | { state: 'tooShort' } | { state: 'incomplete'; missingEnds: LineEnd[] };

function readBoat(line: StartLine, live: LiveData, now: number): LineScene['boat'] {
    const located = locateBow(live.readings, live.getBoat().bowOffsetMetres, now);
    if (!located) return null;

    const { position, direction, velocity } = located;
    const bow = toLineCoordinates(line, position);
    const secondsLeft = live.countdown.getSecondsLeft(now) ?? 0;
    const travel = velocity && secondsLeft > 0 ? scaleVector(velocity, secondsLeft) : null;
    return {
        bow,
        direction: direction === null ? null : direction - line.normal,
        bowAtGun: travel && addVectors(bow, rotateVector(travel, -line.normal)),
    };
}

function readTracks(line: StartLine, wind: LineWind, live: LiveData, now: number): Tacks<Vector> {
    const [tws, set, drift] = [TWS, SET, DRIFT].map((channelId) => getTrueValue(live.readings, channelId, now));
    const beat = tws === null ? null : live.getBoat().polar.getTarget(tws, 'upwind');
    const current = rotateVector(createCurrent(set, drift), -line.normal);
    return getGroundTracks(wind.degrees, beat ?? NOMINAL_BEAT, current);
}

/** The state of the line and the content of its picture, updated on ticks. */
export default function createLineQuery(): LiveQuery<LineView> {
    const readWind = createLineWindReader();
    return {
        channelIds: [],
        read(live, now) {
            const missingEnds = LINE_ENDS.filter((end) => !readEnd(live.readings, end));
            if (missingEnds.length > 0) return { state: 'incomplete', missingEnds };
            const line = readLine(live.readings);
            if (!line) return { state: 'tooShort' };

            const wind = readWind(line, live, now);
            return {
                state: 'ready',
                lengthMetres: line.lengthMetres,
                wind,
                tracks: wind?.kind === 'upwind' ? readTracks(line, wind, live, now) : null,
                boat: readBoat(line, live, now),
            };
        },
    };
}
