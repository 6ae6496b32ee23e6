import { wrap180 } from '@/channels/angles';
import * as id from '@/channels/ids';
import { createVector, getLength, type Vector } from '@/channels/vector';
import DampedValue from './DampedValue';
import { getTargetKind, type PolarPoint } from './polar/types';
import { areNearlyParallel, createCurrent, getGroundTracks, splitAlongTracks, type Tacks } from './tracks';
import { type Calculation, type Results, SLOW_INTERVAL_MS } from './types';

/** A mark between these angles from TWD is on a reach, and has no laylines. */
const REACH_DEGREES = { min: 70, max: 110 };

const OUTPUT_IDS = [
    id.DIST_ON_STBD, id.TIME_ON_STBD, id.DIST_ON_PORT, id.TIME_ON_PORT, id.LAY_DIST, id.LAY_TIME,
];

interface LaylineInputs {
    markRange: number;
    markBearing: number;
    twd: number;
    /** Its sign is the present tack. */
    twa: number;
    /** The angle and speed through the water on both tacks. */
    sailedPoint: PolarPoint;
    current: Vector;
}

/** Overstood, the tack that lays the mark takes the direct distance. */
function getSecondsOnTacks(toMark: Vector, tracks: Tacks<Vector>): Tacks<number> | null {
    if (areNearlyParallel(tracks)) return null;
    const seconds = splitAlongTracks(toMark, tracks);
    if (seconds.starboard < 0 && seconds.port < 0) return null;

    const range = getLength(toMark);
    if (seconds.port < 0) return { starboard: range / getLength(tracks.starboard), port: 0 };
    if (seconds.starboard < 0) return { starboard: 0, port: range / getLength(tracks.port) };
    return seconds;
}

function calculateLaylines(inputs: LaylineInputs): Results | null {
    const { markRange, markBearing, twd, twa, sailedPoint, current } = inputs;
    const markAngle = Math.abs(wrap180(markBearing - twd));
    const isReach = markAngle >= REACH_DEGREES.min && markAngle <= REACH_DEGREES.max;
    const isSailingAway = getTargetKind(sailedPoint.twa) !== getTargetKind(markAngle);
    if (isReach || isSailingAway) return null;

    const tracks = getGroundTracks(twd, sailedPoint, current);
    const seconds = getSecondsOnTacks(createVector(markBearing, markRange), tracks);
    if (!seconds) return null;

    const onStarboard = [seconds.starboard * getLength(tracks.starboard), seconds.starboard];
    const onPort = [seconds.port * getLength(tracks.port), seconds.port];
    return [...onStarboard, ...onPort, ...(twa < 0 ? onPort : onStarboard)];
}

export function createTargetLaylines(): Calculation {
    const dampedTws = new DampedValue();
    let dampedTwd = new DampedValue({ isBearing: true });
    return {
        inputIds: [id.MARK_RANGE, id.MARK_BRG, id.TWD, id.TWS, id.TWA, id.TARG_TWA, id.TARG_BSP],
        optionalInputIds: [id.SET, id.DRIFT],
        outputIds: OUTPUT_IDS,
        minIntervalMs: SLOW_INTERVAL_MS,
        calculate(inputs, { now, boat, optionalInputs: [set, drift] }) {
            const [markRange, markBearing, rawTwd, rawTws, twa, targetTwa, targetBsp] = inputs;
            const twd = dampedTwd.update(rawTwd, now);
            const tws = dampedTws.update(rawTws, now);
            const markKind = getTargetKind(wrap180(markBearing - twd));
            // While the boat sails away from the mark, the target channels are for the other leg.
            const sailedPoint = getTargetKind(targetTwa) === markKind
                ? { twa: Math.abs(targetTwa), bsp: targetBsp }
                : boat.polar.getTarget(tws, markKind);
            if (!sailedPoint) return null;

            const current = createCurrent(set, drift);
            return calculateLaylines({ markRange, markBearing, twd, twa, sailedPoint, current });
        },
        reset() {
            dampedTwd = new DampedValue({ isBearing: true });
        },
    };
}

/** Without targets, the boat is assumed to hold its present angle and speed on both tacks. */
export const COURSE_LAYLINES: Calculation = {
    inputIds: [id.MARK_RANGE, id.MARK_BRG, id.TWD, id.TWA, id.COURSE, id.BSP],
    optionalInputIds: [id.SET, id.DRIFT],
    outputIds: OUTPUT_IDS,
    minIntervalMs: SLOW_INTERVAL_MS,
    calculate([markRange, markBearing, twd, twa, course, bsp], { optionalInputs: [set, drift] }) {
        return calculateLaylines({
            markRange,
            markBearing,
            twd,
            twa,
            sailedPoint: { twa: Math.abs(wrap180(twd - course)), bsp },
            current: createCurrent(set, drift),
        });
    },
};
