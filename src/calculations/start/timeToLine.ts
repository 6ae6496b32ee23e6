import {
    addVectors, createVector, getCrossProduct, rotateVector, subtractVectors, type Vector,
} from '@/channels/vector';
import { splitAlongTracks } from '../tracks';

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

/** The velocity that makes the most progress along `direction`. */
function findBestVelocity(velocities: readonly Vector[], direction: Vector): Vector {
    const { x, y } = direction;
    let best = velocities[0];
    let bestProgress = -Infinity;
    for (const velocity of velocities) {
        const progress = velocity.x * x + velocity.y * y;
        if (progress > bestProgress) {
            best = velocity;
            bestProgress = progress;
        }
    }
    return best;
}

/** The boat alternates between the two neighbouring tracks that `displacement` lies between. */
function getTimeToPoint(displacement: Vector, velocities: readonly Vector[], current: Vector): number {
    const currentToRight = getCrossProduct(displacement, current);
    let shortestTime = Infinity;
    let previous = velocities[velocities.length - 1];
    let previousToRight = getCrossProduct(displacement, previous) + currentToRight;

    for (const velocity of velocities) {
        const toRight = getCrossProduct(displacement, velocity) + currentToRight;
        const hasChangedSide = toRight * previousToRight <= 0;
        if (hasChangedSide) {
            const tracks = { starboard: addVectors(previous, current), port: addVectors(velocity, current) };
            const { starboard, port } = splitAlongTracks(displacement, tracks);
            if (starboard >= 0 && port >= 0) shortestTime = Math.min(shortestTime, starboard + port);
        }
        previous = velocity;
        previousToRight = toRight;
    }
    return shortestTime;
}

/**
 * The seconds to the nearest point in time between the ends, or null if the line cannot be reached.
 * `velocities` are clockwise from a wind at 0°.
 */
export function getTimeToLine(approach: Approach, velocities: readonly Vector[]): number | null {
    const { bow, lineLengthMetres, windDirection, current } = approach;
    if (velocities.length === 0) return null;
    const isBetweenEnds = (y: number): boolean => y >= 0 && y <= lineLengthMetres;
    if (isJustOver(-bow.x) && isBetweenEnds(bow.y)) return 0;

    const closingSign = bow.x > 0 ? -1 : 1;
    const bestVelocity = findBestVelocity(velocities, createVector(-windDirection, closingSign));
    const bestTrack = addVectors(rotateVector(bestVelocity, windDirection), current);
    if (bestTrack.x * closingSign <= 0) return null;

    const directTime = -bow.x / bestTrack.x;
    const crossingY = bow.y + bestTrack.y * directTime;
    if (isBetweenEnds(crossingY)) return directTime;

    const nearestEnd = { x: 0, y: crossingY < 0 ? 0 : lineLengthMetres };
    const toEnd = rotateVector(subtractVectors(nearestEnd, bow), -windDirection);
    const timeToEnd = getTimeToPoint(toEnd, velocities, rotateVector(current, -windDirection));
    return Number.isFinite(timeToEnd) ? timeToEnd : null;
}
