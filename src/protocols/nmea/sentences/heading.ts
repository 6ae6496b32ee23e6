import { HDG as HEADING, MAG_VAR, ROT as RATE_OF_TURN } from '@/channels/ids';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';

/** The compass's reading, its deviation and the variation. */
export function HDG(sentence: Sentence, out: Batch): void {
    const magnetic = sentence.number(1) + (sentence.signed(2, 'E', 'W') || 0);
    const variation = sentence.signed(4, 'E', 'W');
    out.add(MAG_VAR, variation);
    out.add(HEADING, magnetic + variation, magnetic);
}

export function HDT(sentence: Sentence, out: Batch): void {
    out.add(HEADING, sentence.measure(1, 'T'));
}

export function HDM(sentence: Sentence, out: Batch): void {
    out.add(HEADING, NaN, sentence.measure(1, 'M'));
}

/** Rate of turn, sent in degrees a minute. */
export function ROT(sentence: Sentence, out: Batch): void {
    if (sentence.fields[2] !== 'V') out.add(RATE_OF_TURN, sentence.number(1) / 60);
}
