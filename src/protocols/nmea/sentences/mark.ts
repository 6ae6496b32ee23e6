import isPossibleValue from '@/channels/bounds';
import * as id from '@/channels/ids';
import { METRES_PER_MILE } from '@/channels/units';
import type Sentence from '../Sentence';
import {
    defineShape, LEFT_RIGHT, matchLetter, matchQuantity, MODE, NUMBER, POSITION, STATUS, TEXT,
    TRUE_AND_MAGNETIC,
} from '../shape';
import type { SentenceType } from '../types';
import addBearingPair from './bearing';

/** The letter is the direction to steer, so the error is positive to starboard of the track. */
function getCrossTrack(sentence: Sentence, index: number, metresPerUnit: number): number | null {
    return sentence.getSigned(index, 'R', metresPerUnit);
}

/** Free-text waypoint names let a spliced sentence match its shape, so the values are checked. */
function areAllPossible(values: [channelId: number, value: number | null][]): boolean {
    return values.every(([channelId, value]) => (
        value === null || isPossibleValue(channelId, value)
    ));
}

/** Cross-track error, and range, bearing and closing speed to the waypoint. */
export const RMB: SentenceType = {
    shape: defineShape(
        [STATUS, LEFT_RIGHT, TEXT, TEXT, POSITION, NUMBER, NUMBER, NUMBER, STATUS],
        [MODE],
    ),
    isValid: (sentence) => areAllPossible([
        [id.XTE, getCrossTrack(sentence, 2, METRES_PER_MILE)],
        [id.LAT, sentence.getCoordinate(6, 'S')],
        [id.LON, sentence.getCoordinate(8, 'W')],
        [id.MARK_RANGE, sentence.getNumber(10, METRES_PER_MILE)],
        [id.MARK_BRG, sentence.getNumber(11)],
        [id.VMC, sentence.getNumber(12)],
    ]),
    decode(sentence, line) {
        if (sentence.isVoid(1, 14)) return;
        line.addValue(id.XTE, getCrossTrack(sentence, 2, METRES_PER_MILE));
        line.addValue(id.MARK_RANGE, sentence.getNumber(10, METRES_PER_MILE));
        line.addBearing(id.MARK_BRG, sentence.getNumber(11), 'true');
        line.addValue(id.VMC, sentence.getNumber(12));
    },
};

/** Bearing and range to the waypoint. */
export const BWC: SentenceType = {
    shape: defineShape([NUMBER, POSITION, TRUE_AND_MAGNETIC, matchQuantity('N')], [TEXT, MODE]),
    isValid: (sentence) => areAllPossible([
        [id.GPS_TIME, sentence.getTime(1)],
        [id.LAT, sentence.getCoordinate(2, 'S')],
        [id.LON, sentence.getCoordinate(4, 'W')],
        [id.MARK_BRG, sentence.getNumber(6)],
        [id.MARK_BRG, sentence.getNumber(8)],
        [id.MARK_RANGE, sentence.getNumber(10, METRES_PER_MILE)],
    ]),
    decode(sentence, line) {
        if (sentence.fields[13] === 'N') return;
        addBearingPair(line, id.MARK_BRG, sentence.getNumber(6), sentence.getNumber(8));
        line.addValue(id.MARK_RANGE, sentence.getNumber(10, METRES_PER_MILE));
    },
};

export const XTE: SentenceType = {
    shape: defineShape([STATUS, STATUS, LEFT_RIGHT], [matchLetter('NK'), MODE]),
    decode(sentence, line) {
        if (sentence.isVoid(1, 6) || sentence.fields[2] === 'V') return;
        const metresPerUnit = sentence.fields[5] === 'K' ? 1000 : METRES_PER_MILE;
        line.addValue(id.XTE, getCrossTrack(sentence, 3, metresPerUnit));
    },
};
