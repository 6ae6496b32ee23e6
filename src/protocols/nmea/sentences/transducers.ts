import * as id from '@/channels/ids';
import parseDecimal from '../../decimal';
import type { SentenceType } from '../types';
import { convertToCelsius, convertToHectopascals } from './weather';

interface Transducer {
    channelId: number;
    /** Converts `value` to the channel's base unit. Null if `unit` does not fit the channel. */
    convert(value: number, unit: string): number | null;
}

interface Measurement {
    transducer: Transducer;
    valueText: string;
    unit: string;
}

function convertToDegrees(value: number, unit: string): number | null {
    return unit === 'D' || unit === '' ? value : null;
}

function convertToMetres(value: number, unit: string): number | null {
    return unit === 'M' ? value : null;
}

const HEEL = { channelId: id.HEEL, convert: convertToDegrees };
const TRIM = { channelId: id.TRIM, convert: convertToDegrees };
const RUDDER = { channelId: id.RUDDER, convert: convertToDegrees };
const BARO = { channelId: id.BARO, convert: convertToHectopascals };
const AIR_TEMP = { channelId: id.AIR_TEMP, convert: convertToCelsius };
const SEA_TEMP = { channelId: id.SEA_TEMP, convert: convertToCelsius };
const DEPTH = { channelId: id.DEPTH, convert: convertToMetres };

/** The letters of the names that makers use. Null marks a temperature that is not the air's. */
const TRANSDUCER_NAMES: [Transducer | null, string[]][] = [
    [HEEL, ['HEEL', 'HEELANGLE', 'ROLL']],
    [TRIM, ['TRIM', 'TRIMANGLE', 'PTCH', 'PITCH', 'PITCHANGLE']],
    [RUDDER, ['RUDDER', 'RUDDERANGLE']],
    [BARO, ['BARO', 'BAROMETER', 'ENVATMOSP']],
    [AIR_TEMP, ['AIR', 'AIRTEMP', 'TEMPAIR', 'ENVOUTAIRT', 'ENVOUTSIDET']],
    [SEA_TEMP, ['SEATEMP', 'WATERTEMP', 'TEMPWATER', 'ENVWATERT', 'WTHI']],
    [DEPTH, ['DEPTH', 'XDHI', 'XDLO']],
    [null, ['WCHR', 'WCHT', 'WINDCHILL', 'HINX', 'HEATINDEX', 'DEWPOINT']],
];

const TRANSDUCERS_BY_NAME = new Map(TRANSDUCER_NAMES.flatMap(
    ([transducer, names]) => names.map((name) => [name, transducer]),
));

/** What a weather talker's type letter means when its transducer has no known name. */
const WEATHER_TRANSDUCERS_BY_TYPE = new Map([['P', BARO], ['C', AIR_TEMP]]);

/** A group is a type, a value, a unit and a name. */
function findTransducer(fields: string[], valueIndex: number): Transducer | null {
    const name = fields[valueIndex + 2] ?? '';
    const isName = name.length > 2 && name >= 'A';
    const named = isName ? TRANSDUCERS_BY_NAME.get(name.replace(/[^A-Z]/g, '')) : undefined;
    if (named !== undefined) return named;

    const isWeatherValue = fields[0].startsWith('WI') && parseDecimal(fields[valueIndex]) !== null;
    return isWeatherValue ? WEATHER_TRANSDUCERS_BY_TYPE.get(fields[valueIndex - 1]) ?? null : null;
}

/** Navico's doubled type letters break the groups of four, so every field is tried as a value. */
function findMeasurements(fields: string[]): Measurement[] {
    const measurements: Measurement[] = [];
    for (let index = 2; index < fields.length - 1; index++) {
        const transducer = findTransducer(fields, index);
        if (!transducer) continue;
        measurements.push({ transducer, valueText: fields[index], unit: fields[index + 1] });
    }
    return measurements;
}

/** Any number of named transducers. The first value of each channel is used. */
export const XDR: SentenceType = {
    shape: /^[^$]*$/,
    isValid: ({ fields }) => findMeasurements(fields).every(({ valueText }) => (
        valueText === '' || parseDecimal(valueText) !== null
    )),
    decode({ fields }, line) {
        const measurements = findMeasurements(fields);
        for (const { transducer: { channelId, convert }, valueText, unit } of measurements) {
            const value = parseDecimal(valueText);
            if (value === null || line.getValue(channelId) !== null) continue;
            line.addValue(channelId, convert(value, unit));
        }

        const isSounder = measurements.some(({ transducer }) => transducer === DEPTH);
        if (isSounder && line.getValue(id.DEPTH) === null) line.markUnavailable([id.DEPTH]);
    },
};
