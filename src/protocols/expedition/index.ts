import type Batch from '../Batch';
import { checksumFault } from '../checksum';
import parseDecimal from '../decimal';
import type { LineDecoder, Verdict } from '../types';
import { fromWire } from './units';

const WHOLE_NUMBER = /^ *\d{1,9}$/;

function readPairs(fields: string[], out: Batch): Verdict {
    for (let index = 1; index < fields.length; index += 2) {
        const id = fields[index];
        if (index === fields.length - 1) return id.trim() === '' ? 'data' : 'malformed';
        if (!WHOLE_NUMBER.test(id)) return 'malformed';

        const value = parseDecimal(fields[index + 1]);
        if (Number.isNaN(value) && fields[index + 1].trim() !== '') return 'malformed';
        fromWire(+id, value, out);
    }
    return 'data';
}

/** Reads `#<boat>,<id>,<value>,…*CS`. Any other checked line is a message. */
export default class ExpeditionDecoder implements LineDecoder {
    decode(line: string, out: Batch): Verdict {
        const start = line.indexOf('#');
        if (start < 0) return 'malformed';
        const star = line.lastIndexOf('*');
        if (star < start) return 'noChecksum';

        // The sum covers the hash, and with the rare *X ending the asterisk too.
        const marker = line[star + 1];
        const fault = checksumFault(line, start, marker === 'X' || marker === 'x' ? star + 1 : star);
        if (fault) return fault;

        const fields = line.slice(start + 1, star).split(',');
        if (!WHOLE_NUMBER.test(fields[0])) {
            out.fields = fields;
            return 'message';
        }
        return +fields[0] === 0 ? readPairs(fields, out) : 'ignored';
    }
}
