import Batch from '../Batch';
import { checksumFault } from '../checksum';
import type { Decoded, DropCause } from '../types';
import Sentence from './Sentence';
import { DBK, DBS, DBT, DPT } from './sentences/depth';
import { HDG, HDM, HDT, ROT } from './sentences/heading';
import { BWC, RMB, XTE } from './sentences/mark';
import { GGA, GLL, RMC, VTG } from './sentences/position';
import { MDA, MTW, RSA, XDR } from './sentences/sensors';
import { VBW, VDR, VHW, VLW, VPW } from './sentences/water';
import { MWD, MWV, VWR, VWT } from './sentences/wind';

/** Where two sentences carry the same channel, the earlier one here is the better. */
const SENTENCES = new Map(Object.entries({
    MWV, VWR, VWT, MWD, MTW, MDA,
    HDG, HDT, HDM, VHW, VBW, VLW, VPW, ROT,
    RMC, VTG, GGA, GLL,
    DPT, DBK, DBT, DBS,
    RSA, XDR, VDR,
    RMB, BWC, XTE,
}).map(([type, read], rank) => [type, { read, rank }]));

/** Where the sentence starts, behind a tag block or a logger's time stamp. */
function findStart(line: string): number | DropCause {
    const tagEnd = line[0] === '\\' ? line.indexOf('\\', 1) : -1;
    const tagStar = tagEnd < 0 ? -1 : line.lastIndexOf('*', tagEnd);
    const fault = tagStar > 0 && checksumFault(line.slice(0, tagEnd), 1, tagStar);
    if (fault) return fault;
    const offset = line.slice(tagEnd + 1).search(/[$!]/);
    return offset < 0 ? 'malformed' : tagEnd + 1 + offset;
}

export default function decodeNmea(line: string): Decoded {
    const start = line[0] === '$' || line[0] === '!' ? 0 : findStart(line);
    if (typeof start === 'string') return { verdict: start };
    const star = line.indexOf('*', start);
    const fault = star < 0 ? 'noChecksum' : checksumFault(line, start + 1, star);
    if (fault) return { verdict: fault };

    const body = line.slice(start + 1, star).toUpperCase();
    const type = SENTENCES.get(body.slice(2, 5));
    // A leading P marks a maker's private sentence, whatever follows it.
    if (!type || body[5] !== ',' || body[0] === 'P') return { verdict: 'ignored' };

    const fields = body.split(',');
    const sentence = new Sentence(fields);
    const out = new Batch(fields[0], type.rank);
    type.read(sentence, out);
    return sentence.isMalformed ? { verdict: 'malformed' } : out;
}
