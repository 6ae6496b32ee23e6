import * as id from '@/channels/ids';
import parseDecimal from '../../decimal';
import normalizeFields from '../normalizeFields';
import type { SentenceType } from '../types';
import { convertToCelsius, convertToHectopascals } from './weather';

interface Transducer {
    channelId: number;
    /** Converts `value` to the channel's base unit. Null if `unit` does not fit the channel. */
    convert(value: number, unit: string): number | null;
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

/** Undefined for an unknown name. */
function findNamedTransducer(name: string = ''): Transducer | null | undefined {
    if (name.length <= 2 || name < 'A') return undefined;
    return TRANSDUCERS_BY_NAME.get(name) ?? TRANSDUCERS_BY_NAME.get(name.replace(/[^A-Z]/g, ''));
}

function findWeatherTransducer(typeLetter: string, valueText: string): Transducer | undefined {
    const transducer = WEATHER_TRANSDUCERS_BY_TYPE.get(typeLetter);
    return transducer && parseDecimal(valueText) !== null ? transducer : undefined;
}

/** Any number of groups of a type, a value, a unit and a name. The first value of each channel is used. */
export const XDR: SentenceType = {
    parseFields: (body) => (body.includes('$') ? null : normalizeFields(body).split(',')),
    decode(sentence, line) {
        const { fields } = sentence;
        const isWeatherTalker = line.sentence.startsWith('WI');
        let isSounder = false;

        // Navico's doubled type letters break the groups of four, so every field is tried as a value.
        for (let index = 2; index < fields.length - 1; index++) {
            const valueText = fields[index];
            let transducer = findNamedTransducer(fields[index + 2]);
            if (transducer === undefined && isWeatherTalker) {
                transducer = findWeatherTransducer(fields[index - 1], valueText);
            }
            if (!transducer) continue;

            isSounder ||= transducer === DEPTH;
            const value = parseDecimal(valueText);
            if (value === null) {
                sentence.isMalformed ||= valueText !== '';
            } else if (line.getValue(transducer.channelId) === null) {
                line.addValue(transducer.channelId, transducer.convert(value, fields[index + 1]));
            }
        }
        if (isSounder && line.getValue(id.DEPTH) === null) line.markUnavailable([id.DEPTH]);
    },
};
