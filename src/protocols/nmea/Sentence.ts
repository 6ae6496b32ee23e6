import { KNOTS_PER, SECONDS_PER_HOUR } from '@/channels/units';

const KNOTS_PER_UNIT: Partial<Record<string, number>> = {
    N: KNOTS_PER.kn,
    K: KNOTS_PER['km/h'],
    M: KNOTS_PER['m/s'],
    S: KNOTS_PER.mph,
};

/** The fields of a sentence with a valid shape, indexed from 1. An empty field reads as null. */
export default class Sentence {
    readonly fields: string[];
    /** Set by a decoder that finds what the shape cannot reject. The sentence is then dropped whole. */
    isMalformed = false;

    constructor(fields: string[]) {
        this.fields = fields;
    }

    getNumber(index: number, scale: number = 1): number | null {
        const text = this.fields[index];
        return text ? parseFloat(text) * scale : null;
    }

    /** A number whose sign is the letter in the next field. Only zero needs no letter. */
    getSigned(index: number, negativeLetter: string, scale: number = 1): number | null {
        const value = this.getNumber(index, scale);
        const letter = this.fields[index + 1];
        if (value === null || value === 0) return value;
        if (!letter) return null;
        // Some talkers write a westerly variation with a minus sign as well as the W.
        return letter === negativeLetter ? -Math.abs(value) : value;
    }

    /** Knots, from a speed whose unit is the letter in the next field, or else `defaultUnit`. */
    getSpeed(index: number, defaultUnit: string = ''): number | null {
        const scale = KNOTS_PER_UNIT[this.fields[index + 1] || defaultUnit];
        return scale === undefined ? null : this.getNumber(index, scale);
    }

    /** Degrees, from dddmm.mmm and a hemisphere. NaN if the minutes exceed 60. */
    getCoordinate(index: number, negativeLetter: string): number | null {
        const value = this.getSigned(index, negativeLetter);
        if (value === null) return null;

        const degrees = Math.trunc(value / 100);
        const minutes = value - degrees * 100;
        return Math.abs(minutes) <= 60 ? degrees + minutes / 60 : NaN;
    }

    /** Seconds since midnight, from hhmmss.ss. NaN if it is not a time of day. */
    getTime(index: number): number | null {
        const value = this.getNumber(index);
        if (value === null) return null;

        const hours = Math.floor(value / 10_000);
        const minutes = Math.floor(value / 100) % 100;
        const seconds = value % 100;
        const isTimeOfDay = value >= 0 && hours < 24 && minutes < 60 && seconds < 61;
        return isTimeOfDay ? hours * SECONDS_PER_HOUR + minutes * 60 + seconds : NaN;
    }

    /** Whether the talker marks its data as invalid, with status V or mode N. */
    isVoid(statusIndex: number, modeIndex: number): boolean {
        return this.fields[statusIndex] === 'V' || this.fields[modeIndex] === 'N';
    }
}
