import { addVectors, rotateVector, subtractVectors, type Vector } from '@/channels/vector';
import type Polar from '../polar';
import type { PolarPoint } from '../polar/types';
import { createVelocity, splitAlongTracks } from '../tracks';

const REACHING_ANGLES = [52, 60, 70, 80, 90, 100, 110, 120, 135, 150];

/** A bow up to this far over has arrived at the line. Further over, it has to sail back. */
const JUST_OVER_METRES = 20;

/** Every vector and angle is in the line's coordinates. */
export interface Approach {
    bow: Vector;
    lineLengthMetres: number;
    windDirection: number;
    current: Vector;
}

export function isJustOver(belowMetres: number): boolean {
    return belowMetres <= 0 && belowMetres >= -JUST_OVER_METRES;
}

/** The polar from the beat to the run. Where it has no speed, the nearest one upwind of that holds. */
function listPoints(polar: Polar, tws: number): PolarPoint[] {
    const beat = polar.getTarget(tws, 'upwind');
    if (!beat) return [];

    const run = polar.getTarget(tws, 'downwind');
    const points = [beat];
    for (const twa of REACHING_ANGLES) {
        const bsp = polar.getSpeed(tws, twa) ?? points[points.length - 1].bsp;
        if (twa > beat.twa && twa < (run?.twa ?? 180)) points.push({ twa, bsp });
    }
    return run ? [...points, run] : points;
}

/** Full speed on every useful course, clockwise from a wind at 0°. Empty without an upwind target. */
export function listVelocities(polar: Polar, tws: number): Vector[] {
    const onPort = listPoints(polar, tws).map(({ twa, bsp }) => createVelocity(twa, bsp));
    const onStarboard = onPort.map(({ x, y }) => ({ x, y: -y })).reverse();
    return [...onPort, ...onStarboard];
}

/** The boat alternates between the two neighbouring tracks that `displacement` lies between. */
function getTimeToPoint(displacement: Vector, tracks: Vector[]): number {
    let shortestTime = Infinity;
    tracks.forEach((starboard, index) => {
        const port = tracks[(index + 1) % tracks.length];
        const seconds = splitAlongTracks(displacement, { starboard, port });
        const totalTime = seconds.starboard + seconds.port;
        if (seconds.starboard >= 0 && seconds.port >= 0 && totalTime < shortestTime) shortestTime = totalTime;
    });
    return shortestTime;
}

/** The seconds to the nearest point in time between the ends. Null if the line cannot be reached. */
export function getTimeToLine(approach: Approach, velocities: Vector[]): number | null {
    const { bow, lineLengthMetres, windDirection, current } = approach;
    if (velocities.length === 0) return null;
    const isBetweenEnds = (y: number): boolean => y >= 0 && y <= lineLengthMetres;
    if (isJustOver(-bow.x) && isBetweenEnds(bow.y)) return 0;

    const tracks = velocities.map((velocity) => addVectors(rotateVector(velocity, windDirection), current));
    const getClosingSpeed = ({ x }: Vector): number => (bow.x > 0 ? -x : x);
    const bestTrack = tracks.reduce((best, track) => (getClosingSpeed(track) > getClosingSpeed(best) ? track : best));
    if (getClosingSpeed(bestTrack) <= 0) return null;

    const directTime = -bow.x / bestTrack.x;
    const crossingY = bow.y + bestTrack.y * directTime;
    if (isBetweenEnds(crossingY)) return directTime;

    const nearestEnd = { x: 0, y: crossingY < 0 ? 0 : lineLengthMetres };
    const timeToEnd = getTimeToPoint(subtractVectors(nearestEnd, bow), tracks);
    return Number.isFinite(timeToEnd) ? timeToEnd : null;
}
