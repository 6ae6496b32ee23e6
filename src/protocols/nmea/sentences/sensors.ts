import { AIR_TEMP, BARO, HEEL, RUDDER, SEA_TEMP, TRIM } from '@/channels/ids';
import type Batch from '../../Batch';
import type Sentence from '../Sentence';
import { either } from '../Sentence';
import { MWD } from './wind';

const HPA_PER_INCH = 33.8639;

const asSent = (value: number): number => value;

const TO_DEGREES = { '': asSent, 'D': asSent };
const TO_CELSIUS = {
    '': asSent,
    'C': asSent,
    'F': (fahrenheit: number): number => (fahrenheit - 32) / 1.8,
    'K': (kelvin: number): number => kelvin - 273.15,
};
const TO_HPA = {
    B: (bars: number): number => bars * 1000,
    P: (pascals: number): number => pascals / 100,
};

/** The names that makers give their transducers, with all but the letters taken out. */
const TRANSDUCERS = new Map([
    { id: HEEL, units: TO_DEGREES, names: ['HEEL', 'HEELANGLE', 'ROLL'] },
    { id: TRIM, units: TO_DEGREES, names: ['TRIM', 'TRIMANGLE', 'PTCH', 'PITCH', 'PITCHANGLE'] },
    { id: RUDDER, units: TO_DEGREES, names: ['RUDDER', 'RUDDERANGLE'] },
    { id: BARO, units: TO_HPA, names: ['BARO', 'BAROMETER', 'ENVATMOSP'] },
    { id: AIR_TEMP, units: TO_CELSIUS, names: ['AIR', 'AIRTEMP', 'TEMPAIR', 'ENVOUTAIRT', 'ENVOUTSIDET'] },
    { id: SEA_TEMP, units: TO_CELSIUS, names: ['SEATEMP', 'WATERTEMP', 'TEMPWATER', 'ENVWATERT', 'WTHI'] },
].flatMap((transducer) => transducer.names.map((name) => [name, transducer])));

/** Named transducers. Navico's doubled letters break the groups of four, so each value is found from its name. */
export function XDR(sentence: Sentence, out: Batch): void {
    const { fields } = sentence;
    for (let index = 4; index < fields.length; index++) {
        const name = fields[index];
        if (name.length < 3 || name < 'A') continue;
        const transducer = TRANSDUCERS.get(name) ?? TRANSDUCERS.get(name.replace(/[^A-Z]/g, ''));
        if (transducer) out.add(transducer.id, sentence.converted(index - 2, transducer.units));
    }
}

/** Rudder angle: the starboard or only rudder, or else the port one. */
export function RSA(sentence: Sentence, out: Batch): void {
    const angle = (index: number): number => (sentence.fields[index + 1] === 'V' ? NaN : sentence.number(index));
    out.add(RUDDER, either(angle(1), angle(3)));
}

export function MTW(sentence: Sentence, out: Batch): void {
    out.add(SEA_TEMP, sentence.converted(1, TO_CELSIUS));
}

/** A weather station's summary. */
export function MDA(sentence: Sentence, out: Batch): void {
    out.add(BARO, either(TO_HPA.B(sentence.measure(3, 'B')), sentence.measure(1, 'I') * HPA_PER_INCH));
    out.add(AIR_TEMP, sentence.converted(5, TO_CELSIUS));
    out.add(SEA_TEMP, sentence.converted(7, TO_CELSIUS));
    MWD(sentence, out, 13);
}
