const REQUIRED_REPEAT_COUNT = 3;

/** Bounds the memory that noise can take. Headers beyond it are never read without a checksum. */
const MAX_HEADER_COUNT = 1024;

/**
 * Decides which sentences of one sender are read without a checksum. Older instruments never send
 * one; on any other, a missing checksum means a damaged line.
 */
export default class ChecksumPolicy {
    private readonly headersWithChecksum = new Set<string>();
    /** Keyed by header and field count, so that a truncated line does not pass as a whole one. */
    private readonly repeatCounts = new Map<string, number>();

    recordChecksum(header: string): void {
        if (!this.headersWithChecksum.has(header) && !this.isFull()) this.headersWithChecksum.add(header);
    }

    /** Counts a well-formed sentence without a checksum, and returns whether it may be read. */
    acceptWithoutChecksum(header: string, fieldCount: number): boolean {
        if (this.headersWithChecksum.has(header)) return false;

        const key = `${header}/${fieldCount}`;
        const repeatCount = (this.repeatCounts.get(key) ?? 0) + 1;
        if (repeatCount > 1 || !this.isFull()) this.repeatCounts.set(key, repeatCount);
        return repeatCount >= REQUIRED_REPEAT_COUNT;
    }

    private isFull(): boolean {
        return this.headersWithChecksum.size + this.repeatCounts.size >= MAX_HEADER_COUNT;
    }
}
