import * as id from '@/channels/ids';
import { METRES_PER_MILE } from '@/channels/units';
import { defineShape, matchQuantity, NUMBER, SPEED, STATUS, TRUE_AND_MAGNETIC } from '../shape';
import type { SentenceType } from '../types';
import addBearingPair from './bearing';

const MILES = matchQuantity('N');

/** Heading and speed through the water. */
export const VHW: SentenceType = {
    parseFields: defineShape([TRUE_AND_MAGNETIC], [SPEED, SPEED]),
    decode(sentence, line) {
        addBearingPair(line, id.HDG, sentence.getNumber(1), sentence.getNumber(3));
        line.addValue(id.BSP, sentence.getSpeed(5, 'N') ?? sentence.getSpeed(7, 'K'));
    },
};

/** Speed through the water, from a two-axis log. */
export const VBW: SentenceType = {
    parseFields: defineShape(
        [NUMBER, NUMBER, STATUS],
        [NUMBER + NUMBER + STATUS, NUMBER + STATUS, NUMBER + STATUS],
    ),
    decode(sentence, line) {
        if (sentence.fields[3] !== 'V') line.addValue(id.BSP, sentence.getNumber(1));
    },
};

/** Total and trip distance through the water. */
export const VLW: SentenceType = {
    parseFields: defineShape([MILES], [MILES, MILES, MILES]),
    decode(sentence, line) {
        line.addValue(id.LOG_BSP, sentence.getNumber(1, METRES_PER_MILE));
        line.addValue(id.TRIP_LOG, sentence.getNumber(3, METRES_PER_MILE));
    },
};

/** Speed made good to windward. */
export const VPW: SentenceType = {
    parseFields: defineShape([SPEED], [SPEED]),
    decode(sentence, line) {
        line.addValue(id.VMG, sentence.getSpeed(1, 'N') ?? sentence.getSpeed(3, 'M'));
    },
};

/** Set and drift. */
export const VDR: SentenceType = {
    parseFields: defineShape([TRUE_AND_MAGNETIC, SPEED]),
    decode(sentence, line) {
        addBearingPair(line, id.SET, sentence.getNumber(1), sentence.getNumber(3));
        line.addValue(id.DRIFT, sentence.getSpeed(5, 'N'));
    },
};
