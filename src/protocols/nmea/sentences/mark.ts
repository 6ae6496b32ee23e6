import isPossibleValue from '@/channels/bounds';
import * as id from '@/channels/ids';
import { METRES_PER_MILE } from '@/channels/units';
import type Sentence from '../Sentence';
import {
    defineShape, LEFT_RIGHT, matchLetter, matchQuantity, MODE, NUMBER, POSITION, STATUS, TEXT,
    TRUE_AND_MAGNETIC,
} from '../shape';
import type { SenderState, SentenceType } from '../types';
import addBearingPair from './bearing';

/** The letter is the direction to steer, so the error is positive to starboard of the track. */
function getCrossTrack(sentence: Sentence, index: number, metresPerUnit: number): number | null {
    return sentence.getSigned(index, 'R', metresPerUnit);
}

/** Returns `value`, and marks `sentence` as malformed if it is impossible: free-text names let a splice match its shape. */
function checkValue(sentence: Sentence, channelId: number, value: number | null): number | null {
    if (value !== null && !isPossibleValue(channelId, value)) sentence.isMalformed = true;
    return value;
}

function checkPosition(sentence: Sentence, latIndex: number): void {
    checkValue(sentence, id.LAT, sentence.getCoordinate(latIndex, 'S'));
    checkValue(sentence, id.LON, sentence.getCoordinate(latIndex + 2, 'W'));
}

/** The end of an RMC, ",,,A", fits the end of an RMB. It leaves no closing speed, and no V for "not arrived". */
function checkClosingSpeed(sentence: Sentence, header: string, state: SenderState): void {
    const hasSpeed = sentence.fields[12] !== '';
    const endsLikeRmc = !hasSpeed && sentence.fields[13] !== 'V' && !sentence.isVoid(1, 14);
    if (endsLikeRmc && state.headersWithClosingSpeed.has(header)) sentence.isMalformed = true;
    if (hasSpeed) state.headersWithClosingSpeed.add(header);
    else state.headersWithClosingSpeed.delete(header);
}

/** Cross-track error, and range, bearing and closing speed to the waypoint. */
export const RMB: SentenceType = {
    parseFields: defineShape(
        [STATUS, LEFT_RIGHT, TEXT, TEXT, POSITION, NUMBER, NUMBER, NUMBER, STATUS],
        [MODE],
    ),
    decode(sentence, line, state) {
        checkClosingSpeed(sentence, line.sentence, state);
        checkPosition(sentence, 6);
        const crossTrack = checkValue(sentence, id.XTE, getCrossTrack(sentence, 2, METRES_PER_MILE));
        const range = checkValue(sentence, id.MARK_RANGE, sentence.getNumber(10, METRES_PER_MILE));
        const bearing = checkValue(sentence, id.MARK_BRG, sentence.getNumber(11));
        const closingSpeed = checkValue(sentence, id.VMC, sentence.getNumber(12));
        if (sentence.isVoid(1, 14)) return;

        line.addValue(id.XTE, crossTrack);
        line.addValue(id.MARK_RANGE, range);
        line.addBearing(id.MARK_BRG, bearing, 'true');
        line.addValue(id.VMC, closingSpeed);
    },
};

/** Bearing and range to the waypoint. */
export const BWC: SentenceType = {
    parseFields: defineShape([NUMBER, POSITION, TRUE_AND_MAGNETIC, matchQuantity('N')], [TEXT, MODE]),
    decode(sentence, line) {
        checkValue(sentence, id.GPS_TIME, sentence.getTime(1));
        checkPosition(sentence, 2);
        const trueBearing = checkValue(sentence, id.MARK_BRG, sentence.getNumber(6));
        const magneticBearing = checkValue(sentence, id.MARK_BRG, sentence.getNumber(8));
        const range = checkValue(sentence, id.MARK_RANGE, sentence.getNumber(10, METRES_PER_MILE));
        if (sentence.fields[13] === 'N') return;

        addBearingPair(line, id.MARK_BRG, trueBearing, magneticBearing);
        line.addValue(id.MARK_RANGE, range);
    },
};

export const XTE: SentenceType = {
    parseFields: defineShape([STATUS, STATUS, LEFT_RIGHT], [matchLetter('NK'), MODE]),
    decode(sentence, line) {
        if (sentence.isVoid(1, 6) || sentence.fields[2] === 'V') return;
        const metresPerUnit = sentence.fields[5] === 'K' ? 1000 : METRES_PER_MILE;
        line.addValue(id.XTE, getCrossTrack(sentence, 3, metresPerUnit));
    },
};
