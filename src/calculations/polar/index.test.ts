import Polar from '.';
import { readCurves } from '../../../test/polars';
import findGaps from './findGaps';
import parsePolar from './parser';

const CERTIFICATE = readCurves('orc-certificate.txt');
const REACHING_TABLE = readCurves('reaching-table.pol');
const STRONG_WIND_TABLE = parsePolar('TWA 15 20\n40 7 7.2\n90 8 9\n140 8 10\n180 6 7');

const CARD = [
    { tws: 6, upwind: { twa: 44, bsp: 4.8 }, downwind: { twa: 140, bsp: 5 } },
    { tws: 10, upwind: { twa: 40, bsp: 6.5 }, downwind: null },
];

test.each([
    ['between two angles and two winds', 12, 100, (7.625 + 8.25) / 2],
    ['above the last wind', 30, 90, 8.1],
    ['below the first wind', 3, 90, 3.05],
    ['on port tack', 10, -90, 7.55],
    ['3° above the beat angle, at the target VMG', 10, 36, 6.18],
])('the speed %s', (_, tws, twa, expected) => {
    expect(new Polar(CERTIFICATE).getSpeed(tws, twa)).toBeCloseTo(expected, 2);
});

test.each([
    ['far above the beat angle', CERTIFICATE, 10, 25],
    ['past the edge of a table without targets', REACHING_TABLE, 10, 50],
    ['below a first wind of over 8 kn', STRONG_WIND_TABLE, 12, 90],
    ['between two targets alone', parsePolar('6 44 4.8 140 5\n10 40 6.5 150 7'), 10, 90],
])('there is no speed %s', (_, curves, tws, twa) => {
    expect(new Polar(curves).getSpeed(tws, twa)).toBeNull();
});

test('typed targets alone are interpolated in wind', () => {
    expect(new Polar([], CARD).getTarget(8, 'upwind')).toEqual({ twa: 42, bsp: 5.65 });
});

test('a typed target extends the curve of a table that lacks it', () => {
    expect(new Polar(REACHING_TABLE, CARD).getSpeed(10, 46)).toBeCloseTo((6.5 + 7.1) / 2);
});

test('a typed target replaces the imported one', () => {
    expect(new Polar(CERTIFICATE, CARD).getTarget(10, 'upwind')).toEqual({ twa: 40, bsp: 6.5 });
});

test('imported targets remain outside the typed wind range', () => {
    expect(new Polar(CERTIFICATE, CARD).getTarget(14, 'upwind').twa).toBe(37.5);
});

test.each([
    ['a certificate', CERTIFICATE, [], []],
    ['a reaching table', REACHING_TABLE, [], ['noTargets', 'noTargets']],
    ['a reaching table with typed targets', REACHING_TABLE, CARD, []],
    ['typed targets alone', [], CARD, ['noSpeeds']],
    ['a card from 10 kn, upwind only', [], CARD.slice(1), ['lightWindTargets', 'noTargets', 'noSpeeds']],
    ['a table from 15 kn', STRONG_WIND_TABLE, [], ['lightWind']],
])('the gaps of %s', (_, curves, typedTargets, expectedKinds) => {
    expect(findGaps(new Polar(curves, typedTargets)).map(({ kind }) => kind)).toEqual(expectedKinds);
});
