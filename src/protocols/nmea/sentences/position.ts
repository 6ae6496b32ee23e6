import * as id from '@/channels/ids';
import { KNOTS_PER } from '@/channels/units';
import type DataLine from '../../DataLine';
import { FIX_CHANNEL_IDS, isValidPosition } from '../../DataLine';
import type Sentence from '../Sentence';
import {
    defineShape, EAST_WEST, END, matchQuantity, MODE, NUMBER, POSITION, SPEED, STATUS, TEXT,
    TRUE_AND_MAGNETIC,
} from '../shape';
import type { SentenceType } from '../types';
import addBearingPair from './bearing';
import { getCorrection } from './heading';

interface FixFields {
    latIndex: number;
    timeIndex: number;
    isVoid: boolean;
}

/** Adds the position and time, or marks the fix as unavailable and returns false. */
function addFix(sentence: Sentence, line: DataLine, fields: FixFields): boolean {
    const lat = sentence.getCoordinate(fields.latIndex, 'S');
    const lon = sentence.getCoordinate(fields.latIndex + 2, 'W');
    const hasPosition = lat !== null && lon !== null;
    if (fields.isVoid || (hasPosition && !isValidPosition(lat, lon))) {
        line.markUnavailable(FIX_CHANNEL_IDS);
        return false;
    }
    if (hasPosition) {
        line.addValue(id.LAT, lat);
        line.addValue(id.LON, lon);
    }
    line.addValue(id.GPS_TIME, sentence.getTime(fields.timeIndex));
    return true;
}

/** Position, track and variation. */
export const RMC: SentenceType = {
    parseFields: defineShape([NUMBER, STATUS, POSITION, NUMBER, NUMBER, NUMBER], [EAST_WEST, MODE, MODE]),
    decode(sentence, line) {
        const isVoid = sentence.isVoid(2, 12);
        if (!addFix(sentence, line, { latIndex: 3, timeIndex: 1, isVoid })) return;
        line.addValue(id.MAG_VAR, getCorrection(sentence, 10));
        line.addValue(id.SOG, sentence.getNumber(7));
        line.addBearing(id.COG, sentence.getNumber(8), 'true');
    },
};

const parseVtg = defineShape([TRUE_AND_MAGNETIC, SPEED], [SPEED, MODE]);
const parseOldestVtg = defineShape([NUMBER, NUMBER, NUMBER, NUMBER, END]);

/** Course and speed over the ground. The oldest form has four numbers and no letters. */
export const VTG: SentenceType = {
    parseFields: (body) => parseVtg(body) ?? parseOldestVtg(body),
    decode(sentence, line) {
        if (sentence.fields[9] === 'N') {
            line.markUnavailable([id.COG, id.SOG]);
        } else if (sentence.fields.length === 5) {
            const knots = sentence.getNumber(3) ?? sentence.getNumber(4, KNOTS_PER['km/h']);
            addBearingPair(line, id.COG, sentence.getNumber(1), sentence.getNumber(2));
            line.addValue(id.SOG, knots);
        } else {
            addBearingPair(line, id.COG, sentence.getNumber(1), sentence.getNumber(3));
            line.addValue(id.SOG, sentence.getSpeed(5, 'N') ?? sentence.getSpeed(7, 'K'));
        }
    },
};

const ALTITUDE = matchQuantity('MF');

/** Position. A quality of 0 is no fix. */
export const GGA: SentenceType = {
    parseFields: defineShape(
        [NUMBER, POSITION, NUMBER],
        [NUMBER, NUMBER, ALTITUDE, ALTITUDE, NUMBER, TEXT],
    ),
    decode(sentence, line) {
        addFix(sentence, line, { latIndex: 2, timeIndex: 1, isVoid: sentence.getNumber(6) === 0 });
    },
};

export const GLL: SentenceType = {
    parseFields: defineShape([POSITION], [NUMBER, STATUS, MODE]),
    decode(sentence, line) {
        addFix(sentence, line, { latIndex: 1, timeIndex: 5, isVoid: sentence.isVoid(6, 7) });
    },
};
