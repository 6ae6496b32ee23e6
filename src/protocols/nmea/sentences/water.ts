import { BSP, DRIFT, HDG, LOG_BSP, SET, TRIP_LOG, VMG } from '@/channels/ids';
import { KNOTS_PER, METRES_PER_MILE } from '@/channels/units';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';
import { either } from '../Sentence';

/** A speed given in knots and then in metres a second. */
export function knotsOrMetres(sentence: Sentence, index: number): number {
    return either(sentence.measure(index, 'N'), sentence.measure(index + 2, 'M') * KNOTS_PER['m/s']);
}

/** A speed given in knots and then in kilometres an hour. */
export function knotsOrKilometres(sentence: Sentence, index: number): number {
    return either(sentence.measure(index, 'N'), sentence.measure(index + 2, 'K') * KNOTS_PER['km/h']);
}

/** Heading and speed through the water. */
export function VHW(sentence: Sentence, out: Batch): void {
    out.add(HDG, sentence.measure(1, 'T'), sentence.measure(3, 'M'));
    out.add(BSP, knotsOrKilometres(sentence, 5));
}

/** Speed through the water, from a two-axis log. */
export function VBW(sentence: Sentence, out: Batch): void {
    if (sentence.fields[3] !== 'V') out.add(BSP, sentence.number(1));
}

/** Total and trip distance through the water. */
export function VLW(sentence: Sentence, out: Batch): void {
    out.add(LOG_BSP, sentence.measure(1, 'N') * METRES_PER_MILE);
    out.add(TRIP_LOG, sentence.measure(3, 'N') * METRES_PER_MILE);
}

/** Speed made good to windward. */
export function VPW(sentence: Sentence, out: Batch): void {
    out.add(VMG, knotsOrMetres(sentence, 1));
}

/** Set and drift. */
export function VDR(sentence: Sentence, out: Batch): void {
    out.add(SET, sentence.measure(1, 'T'), sentence.measure(3, 'M'));
    out.add(DRIFT, sentence.measure(5, 'N'));
}
