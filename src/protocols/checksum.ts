import type { DropCause } from './types';

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

/** The XOR of the characters from `from` up to `to`, as two upper-case hex digits. */
export function checksum(text: string, from: number = 0, to: number = text.length): string {
    let sum = 0;
    for (let index = from; index < to; index++) {
        sum ^= text.charCodeAt(index);
    }
    return HEX[sum];
}

/** Compares the digits that end a line with the sum of the characters from `from` up to `to`. */
export function checksumFault(line: string, from: number, to: number): DropCause | null {
    const expected = checksum(line, from, to);
    const stated = line.slice(to + 1);
    if (stated === expected) return null;
    const tidied = stated.trim().toUpperCase();
    if (tidied === expected) return null;
    return tidied === '' ? 'noChecksum' : 'badChecksum';
}
