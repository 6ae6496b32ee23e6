import * as id from '@/channels/ids';
import type Sentence from '../Sentence';
import {
    defineShape, matchQuantity, NUMBER, SPEED, TEMPERATURE, TRUE_AND_MAGNETIC,
} from '../shape';
import type { SentenceType } from '../types';
import { addWindDirection } from './wind';

const HECTOPASCALS_PER_BAR = 1000;
const HECTOPASCALS_PER_INCH = 33.8639;
const ZERO_CELSIUS_IN_KELVIN = 273.15;

const INCHES = matchQuantity('I');
const BARS = matchQuantity('B');

export function convertToCelsius(value: number, unit: string): number | null {
    if (unit === 'C' || unit === '') return value;
    if (unit === 'F') return (value - 32) / 1.8;
    return unit === 'K' ? value - ZERO_CELSIUS_IN_KELVIN : null;
}

export function convertToHectopascals(value: number, unit: string): number | null {
    if (unit === 'B') return value * HECTOPASCALS_PER_BAR;
    if (unit === 'P') return value / 100;
    return unit === 'H' ? value : null;
}

function getTemperature(sentence: Sentence, index: number): number | null {
    const value = sentence.getNumber(index);
    return value === null ? null : convertToCelsius(value, sentence.fields[index + 1]);
}

/** MDA and MMB both start with inches of mercury, then bars. */
function getPressure(sentence: Sentence): number | null {
    return sentence.getNumber(3, HECTOPASCALS_PER_BAR)
        ?? sentence.getNumber(1, HECTOPASCALS_PER_INCH);
}

export const MTW: SentenceType = {
    parseFields: defineShape([TEMPERATURE]),
    decode: (sentence, line) => line.addValue(id.SEA_TEMP, getTemperature(sentence, 1)),
};

export const MTA: SentenceType = {
    parseFields: defineShape([TEMPERATURE]),
    decode: (sentence, line) => line.addValue(id.AIR_TEMP, getTemperature(sentence, 1)),
};

export const MMB: SentenceType = {
    parseFields: defineShape([INCHES], [BARS]),
    decode: (sentence, line) => line.addValue(id.BARO, getPressure(sentence)),
};

/** A weather station's summary. */
export const MDA: SentenceType = {
    parseFields: defineShape(
        [INCHES, BARS],
        [TEMPERATURE, TEMPERATURE, NUMBER, NUMBER, TEMPERATURE, TRUE_AND_MAGNETIC, SPEED, SPEED],
    ),
    decode(sentence, line) {
        line.addValue(id.BARO, getPressure(sentence));
        line.addValue(id.AIR_TEMP, getTemperature(sentence, 5));
        line.addValue(id.SEA_TEMP, getTemperature(sentence, 7));
        addWindDirection(sentence, line, 13);
    },
};
