import DataLine from '../DataLine';
import type { DecodedLine, LineDecoder } from '../types';
import ChecksumPolicy from './ChecksumPolicy';
import parseFrame from './frame';
import Sentence from './Sentence';
import findSentenceType from './sentences';
import type { SenderState } from './types';
import { classifyUnusedHeader } from './unusedLines';

const VALID_HEADER = /^[A-Z0-9]{4,8}$/;
const MAX_HEADER_LENGTH = 8;

function getHeader(body: string): string {
    const commaIndex = body.indexOf(',');
    return commaIndex > 0 && commaIndex <= MAX_HEADER_LENGTH ? body.slice(0, commaIndex) : '';
}

export default class NmeaDecoder implements LineDecoder {
    private readonly checksumPolicy = new ChecksumPolicy();
    private readonly state: SenderState = { depthOffset: { metres: 0, sentence: '' } };

    decodeLine(line: string): DecodedLine {
        const frame = parseFrame(line);
        if (typeof frame === 'string') return { kind: 'dropped', cause: frame };

        const { body, hasChecksum, checksumError } = frame;
        const header = getHeader(body);
        if (hasChecksum) this.checksumPolicy.recordChecksum(header);
        if (checksumError) return { kind: 'dropped', cause: checksumError };
        if (!hasChecksum && !this.acceptWithoutChecksum(header, body)) {
            return { kind: 'dropped', cause: 'noChecksum' };
        }
        return this.decodeBody(header, body);
    }

    private acceptWithoutChecksum(header: string, body: string): boolean {
        const isWellFormed = findSentenceType(header)?.shape.test(body) ?? true;
        return VALID_HEADER.test(header)
            && isWellFormed
            && this.checksumPolicy.acceptWithoutChecksum(header, body.split(',').length);
    }

    private decodeBody(header: string, body: string): DecodedLine {
        const type = findSentenceType(header);
        if (!type) return { kind: classifyUnusedHeader(header) };

        const sentence = new Sentence(body.split(','));
        const isValid = type.shape.test(body) && (type.isValid?.(sentence) ?? true);
        if (!isValid) return { kind: 'dropped', cause: 'malformed' };

        const dataLine = new DataLine(header, type.priority);
        type.decode(sentence, dataLine, this.state);
        return dataLine;
    }
}
