import { AWA, AWS, TWA, TWD, TWS } from '@/channels/ids';
import { KNOTS_PER } from '@/channels/units';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';
import { either } from '../Sentence';
import { knotsOrMetres } from './water';

const TO_KNOTS = {
    N: (speed: number): number => speed,
    M: (speed: number): number => speed * KNOTS_PER['m/s'],
    K: (speed: number): number => speed * KNOTS_PER['km/h'],
    S: (speed: number): number => speed * KNOTS_PER.mph,
};

/** Wind angle and speed. R is apparent and T true; both are measured from the bow. */
export function MWV(sentence: Sentence, out: Batch): void {
    if (sentence.fields[5] === 'V') return;
    const reference = sentence.fields[2];
    const angle = sentence.number(1);
    const speed = sentence.converted(3, TO_KNOTS);
    if (reference === 'R' || reference === 'T') {
        out.add(reference === 'R' ? AWA : TWA, angle);
        out.add(reference === 'R' ? AWS : TWS, speed);
    } else if (reference) {
        sentence.refuse(either(angle, speed));
    }
}

function sidedWind(sentence: Sentence, out: Batch, angleId: number, speedId: number): void {
    out.add(angleId, sentence.signed(1, 'R', 'L'));
    out.add(speedId, either(knotsOrMetres(sentence, 3), sentence.measure(7, 'K') * KNOTS_PER['km/h']));
}

/** Apparent wind, as 0–180 and a side. */
export function VWR(sentence: Sentence, out: Batch): void {
    sidedWind(sentence, out, AWA, AWS);
}

/** True wind, as 0–180 and a side. */
export function VWT(sentence: Sentence, out: Batch): void {
    sidedWind(sentence, out, TWA, TWS);
}

/** True wind direction and speed. MDA holds the same fields further along. */
export function MWD(sentence: Sentence, out: Batch, first: number = 1): void {
    out.add(TWD, sentence.measure(first, 'T'), sentence.measure(first + 2, 'M'));
    out.add(TWS, knotsOrMetres(sentence, first + 4));
}
