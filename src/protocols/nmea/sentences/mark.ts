import { MARK_BRG, MARK_RANGE, VMC, XTE as CROSS_TRACK } from '@/channels/ids';
import { METRES_PER_MILE } from '@/channels/units';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';

/** The letter is the way to steer, so the error is positive when the boat is to starboard of the track. */
function crossTrack(sentence: Sentence, index: number): number {
    return sentence.signed(index, 'L', 'R');
}

/** Cross-track error, and range, bearing and closing speed to the waypoint. */
export function RMB(sentence: Sentence, out: Batch): void {
    if (sentence.isVoid(1, 14)) return;
    out.add(CROSS_TRACK, crossTrack(sentence, 2) * METRES_PER_MILE);
    out.add(MARK_RANGE, sentence.number(10) * METRES_PER_MILE);
    out.add(MARK_BRG, sentence.number(11));
    out.add(VMC, sentence.number(12));
}

/** Bearing and range to the waypoint. */
export function BWC(sentence: Sentence, out: Batch): void {
    if (sentence.fields[13] === 'N') return;
    out.add(MARK_BRG, sentence.measure(6, 'T'), sentence.measure(8, 'M'));
    out.add(MARK_RANGE, sentence.measure(10, 'N') * METRES_PER_MILE);
}

export function XTE(sentence: Sentence, out: Batch): void {
    if (sentence.isVoid(1, 6) || sentence.fields[2] === 'V') return;
    out.add(CROSS_TRACK, crossTrack(sentence, 3) * (sentence.fields[5] === 'K' ? 1000 : METRES_PER_MILE));
}
