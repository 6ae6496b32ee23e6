// Multiplexers splice two sentences and add a valid checksum, so every field is validated, even an
// unused one. Each pattern here captures its fields after their leading commas. Any may be empty.
import { DECIMAL_PATTERN } from '../decimal';
import normalizeFields from './normalizeFields';
import type { FieldParser } from './types';

/** One of the characters in `letters`. */
export function matchLetter(letters: string): string {
    return `,([${letters}]?)`;
}

export const NUMBER = `,(${DECIMAL_PATTERN}|)`;

/** A number, then a field with its unit, reference or side. */
export function matchQuantity(letters: string): string {
    return NUMBER + matchLetter(letters);
}

export const TEXT = ',([^,$]*)';
export const STATUS = matchLetter('AV');
export const MODE = matchLetter('ACDEFMNPRSUV');
export const SPEED = matchQuantity('NKMS');
export const TEMPERATURE = matchQuantity('CFK');
export const EAST_WEST = matchQuantity('EW');
export const LEFT_RIGHT = matchQuantity('LR');
export const POSITION = matchQuantity('NS') + EAST_WEST;
export const TRUE_AND_MAGNETIC = matchQuantity('T') + matchQuantity('M');

/** Allows no further fields, not even empty ones. */
export const END = '$';

/**
 * Matches a header and the `required` patterns, then any leading part of the `optional` patterns,
 * then any number of empty fields.
 */
export function defineShape(required: string[], optional: string[] = []): FieldParser {
    const optionalPattern = optional.reduceRight((rest, pattern) => `(?:${pattern}${rest}|)`, '');
    const shape = new RegExp(`^.{5}${required.join('')}${optionalPattern},*$`);
    return (body) => shape.exec(body) ?? shape.exec(normalizeFields(body));
}
