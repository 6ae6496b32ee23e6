import parseDecimal from '../decimal';

/** Navico plotters write -1.8 as "-1.-8" and -0.7 as "0.-7". */
const NAVICO_NEGATIVE = /^-?(\d+)\.-(\d+)$/;

/** The first value, or the second if the first is missing. */
export function either(first: number, second: number): number {
    return Number.isNaN(first) ? second : first;
}

/** The fields of a sentence, numbered from 1. A field without a value reads as NaN. */
export default class Sentence {
    readonly fields: string[];
    /** Set once any field could not be read, which drops the whole line. */
    isMalformed = false;

    constructor(fields: string[]) {
        this.fields = fields;
    }

    number(index: number): number {
        const text = this.fields[index];
        if (!text) return NaN;
        const value = parseDecimal(text);
        return value - value === 0 ? value : this.oddNumber(text);
    }

    /** A number followed by its unit's letter, which some talkers leave out. */
    measure(index: number, letter: string): number {
        const value = this.number(index);
        const sent = this.fields[index + 1];
        return sent === letter || !sent ? value : this.refuse(value);
    }

    /** A number whose sign is the letter behind it. Without the letter only zero has a meaning. */
    signed(index: number, plus: string, minus: string): number {
        const value = this.number(index);
        const sent = this.fields[index + 1];
        if (sent === plus) return value;
        // Some talkers write a westerly variation with a minus as well as the W.
        if (sent === minus) return value > 0 ? -value : value;
        if (sent) return this.refuse(value);
        return value === 0 ? 0 : NaN;
    }

    /** A number in whichever unit the letter behind it names. */
    converted(index: number, conversions: Partial<Record<string, (value: number) => number>>): number {
        const value = this.number(index);
        const sent = this.fields[index + 1] ?? '';
        const convert = conversions[sent];
        if (convert) return convert(value);
        return sent === '' ? NaN : this.refuse(value);
    }

    /** Degrees from dddmm.mmm and a hemisphere. */
    coordinate(index: number, plus: string, minus: string): number {
        const value = this.signed(index, plus, minus);
        const minutes = value % 100;
        return (value - minutes) / 100 + minutes / 60;
    }

    /** Seconds since midnight from hhmmss.ss. */
    time(index: number): number {
        const value = this.number(index);
        const seconds = value % 100;
        const minutes = (value % 10_000 - seconds) / 100;
        return (value - value % 10_000) * 0.36 + minutes * 60 + seconds;
    }

    /** Whether the talker disowns its numbers: status V, or mode N. */
    isVoid(statusIndex: number, modeIndex: number): boolean {
        return this.fields[statusIndex] === 'V' || this.fields[modeIndex] === 'N';
    }

    /** Marks the line as malformed, unless there was no value to misread. */
    refuse(value: number): number {
        if (!Number.isNaN(value)) this.isMalformed = true;
        return NaN;
    }

    private oddNumber(text: string): number {
        const repaired = parseDecimal(text.replace(NAVICO_NEGATIVE, '-$1.$2'));
        if (Number.isNaN(repaired) && text.trim() !== '') this.isMalformed = true;
        return repaired;
    }
}
