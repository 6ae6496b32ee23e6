import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_BOAT } from '@/calculations/boat';
import Polar from '@/calculations/polar';
import parsePolar from '@/calculations/polar/parser';

export const getPolarPath = (name) => join(__dirname, name);
export const readPolarText = (name) => readFileSync(getPolarPath(name), 'utf8');
export const readCurves = (name) => parsePolar(readPolarText(name));

export function createBoat({ file, targets = [], ...settings }) {
    return { ...DEFAULT_BOAT, ...settings, polar: new Polar(file ? readCurves(file) : [], targets) };
}
