import { readFileSync } from 'node:fs';
import { I18n } from 'i18n-js';
import Polar from '@/calculations/polar';
import parsePolar from '@/calculations/polar/parser';
import PolarError from '@/calculations/polar/parser/PolarError';
import en from '@/localisation/lang/en/locale.json';

/** Throws the app's own message if the file is refused. */
export default function readPolar(file: string): Polar {
    try {
        return new Polar(parsePolar(readFileSync(file, 'utf8')));
    } catch (error) {
        if (!(error instanceof PolarError)) throw error;
        throw new Error(new I18n({ en }).t(`polar-error-${error.kind}`, error.details));
    }
}
