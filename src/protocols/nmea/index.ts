import { checksumFault } from '../checksum';
import DataLine from '../DataLine';
import type { DecodedLine, LineDecoder } from '../types';
import findStartIndex from './findStartIndex';
import Header from './Header';
import normalizeFields from './normalizeFields';
import Sentence from './Sentence';
import type { SenderState } from './types';

const MAX_HEADER_LENGTH = 8;

/** Bounds the memory that noise can take. Headers beyond it are never read without a checksum. */
const MAX_HEADER_COUNT = 1024;

export default class NmeaDecoder implements LineDecoder {
    private readonly headers = new Map<string, Header>();
    private readonly state: SenderState = {
        depthOffset: { metres: 0, sentence: '' },
        headersWithClosingSpeed: new Set(),
    };

    decodeLine(line: string): DecodedLine {
        const startIndex = findStartIndex(line);
        if (typeof startIndex === 'string') return { kind: 'dropped', cause: startIndex };

        const starIndex = line.indexOf('*', startIndex);
        if (starIndex < 0) return this.decodeWithoutChecksum(line.slice(startIndex + 1).trimEnd());

        const body = line.slice(startIndex + 1, starIndex);
        const header = this.getHeader(body);
        header.requiresChecksum = true;
        const cause = checksumFault(line, startIndex + 1, starIndex);
        return cause ? { kind: 'dropped', cause } : this.decodeBody(header, body);
    }

    private decodeWithoutChecksum(body: string): DecodedLine {
        const header = this.getHeader(body);
        if (!header.acceptWithoutChecksum(body)) return { kind: 'dropped', cause: 'noChecksum' };
        return this.decodeBody(header, body);
    }

    private decodeBody({ name, type, unusedKind }: Header, body: string): DecodedLine {
        if (!type) return { kind: unusedKind };
        const fields = type.parseFields(body);
        if (!fields) return { kind: 'dropped', cause: 'malformed' };

        const sentence = new Sentence(fields);
        const line = new DataLine(name, type.priority);
        type.decode(sentence, line, this.state);
        return sentence.isMalformed ? { kind: 'dropped', cause: 'malformed' } : line;
    }

    private getHeader(body: string): Header {
        const commaIndex = body.indexOf(',');
        const text = commaIndex > 0 && commaIndex <= MAX_HEADER_LENGTH ? body.slice(0, commaIndex) : '';
        return this.headers.get(text) ?? this.resolveHeader(normalizeFields(text));
    }

    private resolveHeader(name: string): Header {
        const header = this.headers.get(name) ?? new Header(name);
        if (this.headers.size < MAX_HEADER_COUNT) this.headers.set(name, header);
        return header;
    }
}
