import { COG, GPS_TIME, LAT, LON, MAG_VAR, SOG } from '@/channels/ids';
import { KNOTS_PER } from '@/channels/units';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';
import { either } from '../Sentence';
import { knotsOrKilometres } from './water';

function fix(sentence: Sentence, out: Batch, latIndex: number, timeIndex: number): void {
    out.add(LAT, sentence.coordinate(latIndex, 'N', 'S'));
    out.add(LON, sentence.coordinate(latIndex + 2, 'E', 'W'));
    out.add(GPS_TIME, sentence.time(timeIndex));
}

/** Position, track and variation. */
export function RMC(sentence: Sentence, out: Batch): void {
    if (sentence.isVoid(2, 12)) return;
    out.add(MAG_VAR, sentence.signed(10, 'E', 'W'));
    fix(sentence, out, 3, 1);
    out.add(SOG, sentence.number(7));
    out.add(COG, sentence.number(8));
}

/** Course and speed over the ground. The oldest form has four numbers and no letters. */
export function VTG(sentence: Sentence, out: Batch): void {
    if (sentence.fields[9] === 'N') return;
    if (sentence.fields.length === 5 && sentence.fields[2] !== 'T') {
        out.add(COG, sentence.number(1), sentence.number(2));
        out.add(SOG, either(sentence.number(3), sentence.number(4) * KNOTS_PER['km/h']));
        return;
    }
    out.add(COG, sentence.measure(1, 'T'), sentence.measure(3, 'M'));
    out.add(SOG, knotsOrKilometres(sentence, 5));
}

/** Position. Quality 0 is no fix. */
export function GGA(sentence: Sentence, out: Batch): void {
    if (sentence.number(6) !== 0) fix(sentence, out, 2, 1);
}

export function GLL(sentence: Sentence, out: Batch): void {
    if (!sentence.isVoid(6, 7)) fix(sentence, out, 1, 5);
}
