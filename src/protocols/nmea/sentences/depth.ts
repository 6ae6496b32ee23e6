import { METRES_PER } from '@/channels/units';
import type Sentence from '../Sentence';
import { defineShape, matchQuantity, NUMBER } from '../shape';
import type { SentenceType } from '../types';

/** A larger offset is a gateway's "not available" code. */
const MAX_OFFSET_METRES = 30;

/** Feet, metres and fathoms. */
const parseSounding = defineShape([matchQuantity('F')], [matchQuantity('M'), matchQuantity('F')]);

function getSounding(sentence: Sentence): number | null {
    return sentence.getNumber(3)
        ?? sentence.getNumber(1, METRES_PER.ft)
        ?? sentence.getNumber(5, METRES_PER.fm);
}

function addOffset(metres: number | null, offsetMetres: number): number | null {
    return metres === null ? null : metres + offsetMetres;
}

/** Depth below the transducer, and the offset to the waterline or keel. */
export const DPT: SentenceType = {
    parseFields: defineShape([NUMBER], [NUMBER, NUMBER]),
    decode(sentence, line, state) {
        const sentOffset = sentence.getNumber(2);
        if (sentOffset !== null && Math.abs(sentOffset) <= MAX_OFFSET_METRES) {
            state.depthOffset = { metres: sentOffset, sentence: line.sentence };
        }
        const isOwnOffset = state.depthOffset.sentence === line.sentence;
        line.addDepth(addOffset(sentence.getNumber(1), isOwnOffset ? state.depthOffset.metres : 0));
    },
};

/** Depth below the transducer. The last DPT offset applies, so that a failover keeps the datum. */
export const DBT: SentenceType = {
    parseFields: parseSounding,
    decode(sentence, line, state) {
        line.addDepth(addOffset(getSounding(sentence), state.depthOffset.metres));
    },
};

/** Depth below the keel. */
export const DBK: SentenceType = {
    parseFields: parseSounding,
    decode: (sentence, line) => line.addDepth(getSounding(sentence)),
};

/** Depth below the surface. */
export const DBS = DBK;
