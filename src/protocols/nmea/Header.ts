import findSentenceType, { type RankedSentenceType } from './sentences';
import { classifyUnusedHeader, type UnusedKind } from './unusedLines';

const VALID_NAME = /^[A-Z0-9]{4,8}$/;
const REQUIRED_REPEAT_COUNT = 3;

/** No more fit in the standard's 82 characters. */
const MAX_FIELD_COUNT = 80;

/** One talker and sentence of one sender. */
export default class Header {
    /** Such as "GPRMC". */
    readonly name: string;
    readonly type: RankedSentenceType | undefined;
    /** What the line is if it has no `type`. */
    readonly unusedKind: UnusedKind;
    /** Older instruments never send a checksum. On any other, a missing one means a damaged line. */
    requiresChecksum: boolean;

    /** By field count, so that a truncated line does not pass as a whole one. */
    private readonly repeatCounts = new Map<number, number>();

    constructor(name: string) {
        this.name = name;
        this.type = findSentenceType(name);
        this.unusedKind = classifyUnusedHeader(name);
        this.requiresChecksum = !VALID_NAME.test(name);
    }

    /** Counts a sentence without a checksum if it is well formed, and returns whether it may be read. */
    acceptWithoutChecksum(body: string): boolean {
        if (this.requiresChecksum) return false;
        const fieldCount = body.split(',').length;
        if (fieldCount > MAX_FIELD_COUNT || this.type?.parseFields(body) === null) return false;

        const repeatCount = (this.repeatCounts.get(fieldCount) ?? 0) + 1;
        this.repeatCounts.set(fieldCount, repeatCount);
        return repeatCount >= REQUIRED_REPEAT_COUNT;
    }
}
