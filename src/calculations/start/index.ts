import * as id from '@/channels/ids';
import { rotateVector, type Vector } from '@/channels/vector';
import DampedValue from '../DampedValue';
import { createCurrent, createVelocity } from '../tracks';
import { type Calculation, type CalculationContext, MEDIUM_INTERVAL_MS, SLOW_INTERVAL_MS } from '../types';
import { getBowDirection, getBowPosition, getLineBias, type StartLine, toLineCoordinates } from './line';
import requireLine from './requireLine';
import { getTimeToLine, isJustOver } from './timeToLine';
import VelocityTable from './VelocityTable';

const BOW_DIRECTION_IDS = [id.HDG, id.COG, id.SOG];

/** In metres a second. A slower approach is GPS noise. */
const MIN_CLOSING_SPEED = 0.05;

/** `context.optionalInputs` must start with `BOW_DIRECTION_IDS`. */
function locateBow(line: StartLine, lat: number, lon: number, context: CalculationContext): Vector {
    const [heading, cog, sog] = context.optionalInputs;
    const direction = getBowDirection(heading, cog, sog);
    return toLineCoordinates(line, getBowPosition({ lat, lon }, direction, context.boat.bowOffsetMetres));
}

const BELOW_LINE = requireLine({
    inputIds: [id.LAT, id.LON],
    optionalInputIds: BOW_DIRECTION_IDS,
    outputIds: [id.BELOW_LINE],
    calculate: (line, [lat, lon], context) => [-locateBow(line, lat, lon, context).x],
});

// The line's normal is true. With a position the variation is known, so that TWD is true too.
const LINE_BIAS = requireLine({
    inputIds: [id.TWD, id.LAT],
    outputIds: [id.LINE_BIAS, id.LINE_SQUARE_WIND],
    minIntervalMs: SLOW_INTERVAL_MS,
    calculate: (line, [twd]) => [getLineBias(line, twd).degrees, line.normal],
});

function createTimeAtFullSpeed(): Calculation {
    const dampedTwd = new DampedValue({ isBearing: true });
    const dampedTws = new DampedValue();
    let table: VelocityTable | undefined;
    return requireLine({
        inputIds: [id.LAT, id.LON, id.TWD, id.TWS],
        optionalInputIds: [...BOW_DIRECTION_IDS, id.SET, id.DRIFT],
        outputIds: [id.TIME_TO_LINE],
        minIntervalMs: MEDIUM_INTERVAL_MS,
        isEnabled: ({ polar }) => polar.hasTargets(),
        calculate(line, [lat, lon, twd, tws], context) {
            const { now, boat, optionalInputs } = context;
            const [set, drift] = optionalInputs.slice(BOW_DIRECTION_IDS.length);
            const approach = {
                bow: locateBow(line, lat, lon, context),
                lineLengthMetres: line.lengthMetres,
                windDirection: dampedTwd.update(twd, now) - line.normal,
                current: rotateVector(createCurrent(set, drift), -line.normal),
            };
            if (table?.polar !== boat.polar) table = new VelocityTable(boat.polar);
            return [getTimeToLine(approach, table.getVelocities(dampedTws.update(tws, now)))];
        },
    });
}

const TIME_AT_PRESENT_SPEED = requireLine({
    inputIds: [id.BELOW_LINE, id.COG, id.SOG],
    outputIds: [id.TIME_TO_LINE],
    isAtPresentSpeed: true,
    calculate(line, [belowMetres, cog, sog]) {
        if (isJustOver(belowMetres)) return [0];
        const closingSpeed = createVelocity(cog - line.normal, sog).x * Math.sign(belowMetres);
        return closingSpeed < MIN_CLOSING_SPEED ? null : [Math.abs(belowMetres) / closingSpeed];
    },
});

const TIME_TO_BURN: Calculation = {
    inputIds: [id.TIME_TO_GUN, id.TIME_TO_LINE],
    outputIds: [id.TIME_TO_BURN],
    minIntervalMs: MEDIUM_INTERVAL_MS,
    calculate: ([timeToGun, timeToLine]) => (timeToGun > 0 ? [timeToGun - timeToLine] : null),
};

export default function createStartCalculations(): Calculation[] {
    return [BELOW_LINE, LINE_BIAS, createTimeAtFullSpeed(), TIME_AT_PRESENT_SPEED, TIME_TO_BURN];
}
