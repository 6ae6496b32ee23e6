import { checksumFault } from '../checksum';
import type { DropCause } from '../types';

/** The index of the start character, after any tag block or logger timestamp. */
export default function findStartIndex(line: string): number | DropCause {
    const firstCharacter = line[0];
    if (firstCharacter === '$' || firstCharacter === '!') return 0;

    const tagEndIndex = firstCharacter === '\\' ? line.indexOf('\\', 1) : -1;
    const tagStarIndex = tagEndIndex < 0 ? -1 : line.lastIndexOf('*', tagEndIndex);
    const tagError = tagStarIndex > 0 && checksumFault(line.slice(0, tagEndIndex), 1, tagStarIndex);
    if (tagError) return tagError;

    const offset = line.slice(tagEndIndex + 1).search(/[$!]\w+,/);
    return offset < 0 ? 'unknownFormat' : tagEndIndex + 1 + offset;
}
