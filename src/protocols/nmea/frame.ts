import { checksumFault } from '../checksum';
import type { DropCause } from '../types';

export interface Frame {
    /** The normalized text between the start character and the checksum. */
    body: string;
    /** Whether the line has an asterisk. */
    hasChecksum: boolean;
    checksumError: DropCause | null;
}

/** Navico plotters write -1.8 as "-1.-8" and -0.7 as "0.-7". */
const NAVICO_NEGATIVE = /,-?(\d+)\.-(\d+)/g;

/** A space after a digit is kept, because it is one flipped bit away from a zero. */
function removePadding(body: string): string {
    return body.replace(/, +/g, ',').replace(/([A-Z]) +(?=,|$)/g, '$1');
}

function normalizeBody(text: string): string {
    let body = text.toUpperCase();
    if (body.includes(' ')) body = removePadding(body);
    if (body.includes('.-')) body = body.replace(NAVICO_NEGATIVE, ',-$1.$2');
    return body;
}

/** The index of the start character, after any tag block or logger timestamp. */
function findStartIndex(line: string): number | DropCause {
    if (line[0] === '$' || line[0] === '!') return 0;

    const tagEndIndex = line[0] === '\\' ? line.indexOf('\\', 1) : -1;
    const tagStarIndex = tagEndIndex < 0 ? -1 : line.lastIndexOf('*', tagEndIndex);
    const tagError = tagStarIndex > 0 && checksumFault(line.slice(0, tagEndIndex), 1, tagStarIndex);
    if (tagError) return tagError;

    const offset = line.slice(tagEndIndex + 1).search(/[$!]\w+,/);
    return offset < 0 ? 'unknownFormat' : tagEndIndex + 1 + offset;
}

export default function parseFrame(line: string): Frame | DropCause {
    const startIndex = findStartIndex(line);
    if (typeof startIndex === 'string') return startIndex;

    const starIndex = line.indexOf('*', startIndex);
    if (starIndex < 0) {
        const body = normalizeBody(line.slice(startIndex + 1).trimEnd());
        return { body, hasChecksum: false, checksumError: null };
    }
    return {
        body: normalizeBody(line.slice(startIndex + 1, starIndex)),
        hasChecksum: true,
        checksumError: checksumFault(line, startIndex + 1, starIndex),
    };
}
