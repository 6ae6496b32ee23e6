import { wrap360 } from '@/channels/angles';
import isPossibleValue from '@/channels/bounds';
import * as id from '@/channels/ids';
import type Sentence from '../Sentence';
import { defineShape, EAST_WEST, matchLetter, NUMBER, STATUS } from '../shape';
import type { SentenceType } from '../types';

/** A variation or deviation in degrees east. Null for 0, which devices send when they have none. */
export function getCorrection(sentence: Sentence, index: number): number | null {
    const degrees = sentence.getSigned(index, 'W');
    return degrees && isPossibleValue(id.MAG_VAR, degrees) ? degrees : null;
}

/** The compass reading, its deviation and the variation. */
export const HDG: SentenceType = {
    parseFields: defineShape([NUMBER], [EAST_WEST, EAST_WEST]),
    decode(sentence, line) {
        const variation = getCorrection(sentence, 4);
        line.addValue(id.MAG_VAR, variation);

        const compass = sentence.getNumber(1);
        if (compass === null || !isPossibleValue(id.HDG, compass)) return;
        const deviation = getCorrection(sentence, 2) ?? 0;
        line.addBearing(id.HDG, wrap360(compass + deviation), 'magnetic', variation);
    },
};

export const HDT: SentenceType = {
    parseFields: defineShape([NUMBER], [matchLetter('T')]),
    decode: (sentence, line) => line.addBearing(id.HDG, sentence.getNumber(1), 'true'),
};

export const HDM: SentenceType = {
    parseFields: defineShape([NUMBER], [matchLetter('M')]),
    decode: (sentence, line) => line.addBearing(id.HDG, sentence.getNumber(1), 'magnetic'),
};

/** Rate of turn, sent in degrees a minute. */
export const ROT: SentenceType = {
    parseFields: defineShape([NUMBER], [STATUS]),
    decode(sentence, line) {
        if (sentence.fields[2] !== 'V') line.addValue(id.ROT, sentence.getNumber(1, 1 / 60));
    },
};

/** Rudder angle: the starboard or only rudder, or else the port one. */
export const RSA: SentenceType = {
    parseFields: defineShape([NUMBER], [STATUS, NUMBER, STATUS]),
    decode(sentence, line) {
        const getAngle = (index: number): number | null => (
            sentence.fields[index + 1] === 'V' ? null : sentence.getNumber(index)
        );
        line.addValue(id.RUDDER, getAngle(1) ?? getAngle(3));
    },
};
