import { DEPTH } from '@/channels/ids';
import { METRES_PER } from '@/channels/units';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';
import { either } from '../Sentence';

function sounding(sentence: Sentence): number {
    const imperial = either(sentence.measure(1, 'F') * METRES_PER.ft, sentence.measure(5, 'F') * METRES_PER.fm);
    return either(sentence.measure(3, 'M'), imperial);
}

/** Depth below the transducer, and the boat's offset to its waterline or keel. */
export function DPT(sentence: Sentence, out: Batch): void {
    const offset = sentence.number(2);
    out.add(DEPTH, sentence.number(1));
    out.depthOffset = Number.isNaN(offset) ? 'own' : offset;
}

/** Depth below the transducer. It keeps the datum that DPT last gave. */
export function DBT(sentence: Sentence, out: Batch): void {
    out.add(DEPTH, sounding(sentence));
    out.depthOffset = 'any';
}

/** Depth below the keel. */
export function DBK(sentence: Sentence, out: Batch): void {
    out.add(DEPTH, sounding(sentence));
}

/** Depth below the surface. */
export const DBS = DBK;
