import * as id from '@/channels/ids';
import type DataLine from '../../DataLine';
import type Sentence from '../Sentence';
import { defineShape, LEFT_RIGHT, matchQuantity, SPEED, STATUS, TRUE_AND_MAGNETIC } from '../shape';
import type { SentenceType } from '../types';
import addBearingPair from './bearing';

/** Wind angle and speed. R is apparent and T is true; both are measured from the bow. */
export const MWV: SentenceType = {
    parseFields: defineShape([matchQuantity('RT'), SPEED], [STATUS]),
    decode(sentence, line) {
        const reference = sentence.fields[2];
        if (reference === '' || sentence.fields[5] === 'V') return;
        line.addValue(reference === 'R' ? id.AWA : id.TWA, sentence.getNumber(1));
        line.addValue(reference === 'R' ? id.AWS : id.TWS, sentence.getSpeed(3));
    },
};

/** Some gateways send 0–360 clockwise from the bow, in which case the side adds nothing. */
function getSidedAngle(sentence: Sentence): number | null {
    const degrees = sentence.getNumber(1);
    return degrees !== null && degrees > 180 ? degrees : sentence.getSigned(1, 'L');
}

/** A sentence with a wind angle and its side, then the speed in up to three units. */
function defineSidedWind(angleId: number, speedId: number): SentenceType {
    return {
        parseFields: defineShape([LEFT_RIGHT, SPEED], [SPEED, SPEED]),
        decode(sentence, line) {
            const knots = sentence.getSpeed(3, 'N')
                ?? sentence.getSpeed(5, 'M')
                ?? sentence.getSpeed(7, 'K');
            line.addValue(angleId, getSidedAngle(sentence));
            line.addValue(speedId, knots);
        },
    };
}

export const VWR = defineSidedWind(id.AWA, id.AWS);
export const VWT = defineSidedWind(id.TWA, id.TWS);

/** Adds the true wind direction and speed from the eight fields that start at `index`. */
export function addWindDirection(sentence: Sentence, line: DataLine, index: number): void {
    addBearingPair(line, id.TWD, sentence.getNumber(index), sentence.getNumber(index + 2));
    line.addValue(id.TWS, sentence.getSpeed(index + 4, 'N') ?? sentence.getSpeed(index + 6, 'M'));
}

export const MWD: SentenceType = {
    parseFields: defineShape([TRUE_AND_MAGNETIC], [SPEED, SPEED]),
    decode: (sentence, line) => addWindDirection(sentence, line, 1),
};
