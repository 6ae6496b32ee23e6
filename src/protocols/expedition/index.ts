import Batch from '../Batch';
import { checksumFault } from '../checksum';
import parseDecimal from '../decimal';
import type { Decoded } from '../types';
import { fromWire } from './units';

const WHOLE_NUMBER = /^ *\d{1,9}$/;

function readPairs(fields: string[]): Decoded {
    const out = new Batch('#', 0);
    for (let index = 1; index < fields.length; index += 2) {
        const id = fields[index];
        const text = fields[index + 1];
        if (text === undefined && id.trim() === '') break;
        if (text === undefined || !WHOLE_NUMBER.test(id)) return { verdict: 'malformed' };

        const value = parseDecimal(text);
        if (Number.isNaN(value) && text.trim() !== '') return { verdict: 'malformed' };
        fromWire(+id, value, out);
    }
    return out;
}

/** Reads `#<boat>,<id>,<value>,…*CS`. Any other checked line is a message. */
export default function decodeExpedition(line: string): Decoded {
    const start = line.indexOf('#');
    if (start < 0) return { verdict: 'malformed' };
    const star = line.lastIndexOf('*');
    if (star < start) return { verdict: 'noChecksum' };

    // The sum covers the hash, and with the rare *X ending the asterisk too.
    const marker = line[star + 1];
    const fault = checksumFault(line, start, marker === 'X' || marker === 'x' ? star + 1 : star);
    if (fault) return { verdict: fault };

    const fields = line.slice(start + 1, star).split(',');
    if (!WHOLE_NUMBER.test(fields[0])) return { verdict: 'message', fields };
    return +fields[0] === 0 ? readPairs(fields) : { verdict: 'ignored' };
}
