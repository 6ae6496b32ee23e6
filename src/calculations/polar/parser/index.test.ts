import fc from 'fast-check';
import * as v from 'valibot';
import boat from '@/store/boat';
import { BoatSchema } from '@/store/boat/types';
import parsePolar, { MAX_POLAR_BYTES } from '.';
import { fuzzing } from '../../../../test/arbitraries';
import { readPolarText } from '../../../../test/polars';
import PolarError from './PolarError';

const TABLE =
    'TWA\\TWS\t6\t10\t14\n40\t4.5\t6.4\t7.0\n52\t5.3\t7.1\t7.5\n90\t6.2\t7.7\t8.3\n140\t5\t7\t8\n180\t3.2\t5\t6.5';
const CERTIFICATE = readPolarText('orc-certificate.txt');
const DIAGONAL = readPolarText('orc-diagonal.csv');
const EXPEDITION = readPolarText('expedition.txt');
const FORMS = Object.entries({ TABLE, CERTIFICATE, DIAGONAL, EXPEDITION });

function getError(text) {
    try {
        parsePolar(text);
        return null;
    } catch (error) {
        if (!(error instanceof PolarError)) throw error;
        return { kind: error.kind, ...error.details };
    }
}

test('a table gives a curve for each wind speed', () => {
    expect(parsePolar(TABLE)[1]).toEqual({
        tws: 10,
        points: [[40, 6.4], [52, 7.1], [90, 7.7], [140, 7], [180, 5]].map(([twa, bsp]) => ({ twa, bsp })),
        upwind: { twa: 40, bsp: 6.4 },
        downwind: { twa: 140, bsp: 7 },
    });
});

describe.each(FORMS)('%s gives the same curves with', (_, text) => {
    test.each([
        ['a BOM', `\uFEFF${text}`],
        ['CR LF line ends', text.replaceAll('\n', '\r\n')],
        ['CR line ends', text.replaceAll('\n', '\r')],
        ['empty rows', text.replaceAll('\n', '\n\n;;;\n \t\n')],
        ['a title with numbers', `Swift 36 2019\n2019 season, "main and jib\n\n${text}`],
        ['comments', `! 1 2 3 4\n# 6 8 10 12\n${text}`],
        ['a note below', `${text}\nMeasured in 2024`],
        ['decimal commas', text.replace(/(\d)\.(\d)/g, '$1,$2')],
        ['upper case', text.toUpperCase()],
        ['trailing spaces', text.replaceAll('\n', '  \n')],
    ])('%s', (_name, variant) => expect(parsePolar(variant)).toEqual(parsePolar(text)));
});

test.each([
    ['commas', TABLE.replaceAll('\t', ',')],
    ['commas and spaces', TABLE.replaceAll('\t', ', ')],
    ['semicolons', TABLE.replaceAll('\t', ';')],
    ['aligned spaces', TABLE.replaceAll('\t', '    ')],
    ['non-breaking spaces', TABLE.replaceAll('\t', '\u00A0')],
    ['quoted decimal commas', TABLE.replace(/(\d)\.(\d)/g, '"$1,$2"').replaceAll('\t', ',')],
    ['an empty corner', TABLE.replace('TWA\\TWS', '')],
    ['an empty first and last column', TABLE.replace(/^|$/gm, '\t')],
    ['units', TABLE.replace('6\t10\t14', '6 kt\t10kn\t14 knots').replace(/^(\d+)/gm, '$1°')],
    ['degree signs from another code page', TABLE.replace(/^(\d+)/gm, '$1\uFFFD')],
])('a table with %s gives the same curves', (_, text) => {
    expect(parsePolar(text)).toEqual(parsePolar(TABLE));
});

test('an Expedition polar may start with column names', () => {
    expect(parsePolar(`TWS\tTwa0\tBsp0\tTwaUp\tBspUp\n${EXPEDITION}`)).toEqual(parsePolar(EXPEDITION));
});

test('a certificate in seconds a mile gives the same curves as its twin in knots', () => {
    const inSeconds = CERTIFICATE.replace(/\b\d\.\d\d\b/g, (knots) => (3600 / knots).toFixed(3));
    expect(parsePolar(inSeconds)).toEqual(parsePolar(CERTIFICATE));
});

test('the tables that follow a certificate\'s speeds are skipped', () => {
    expect(parsePolar(`${CERTIFICATE}Selected Courses\nAll purpose 700 520 470`)).toEqual(parsePolar(CERTIFICATE));
});

test('beat rows named TWA and VMG are targets, and not the header', () => {
    const [curve] = parsePolar('TWS;6;10\nTWA;60;40\nVMG;2,5;5\n90;6;7\n140;5;6');
    expect(curve).toMatchObject({ tws: 6, upwind: { twa: 60, bsp: 5 } });
});

test.each([
    ['a plain table', readPolarText('reaching-table.pol')],
    ['a plain table with a row of zeros', readPolarText('reaching-table.pol').replace('\n', '\n0\t0\t0\t0\n')],
    ['a table converted to pairs', '6 52 5.3 90 6.2 120 6 150 4.6\n10 52 7.1 90 7.7 120 7.8 150 6.6'],
])('the best VMG on the edge of %s is no target', (_, text) => {
    expect(parsePolar(text)[1]).toMatchObject({ upwind: null, downwind: null });
});

test('a column for no wind is dropped', () => {
    expect(parsePolar('TWA 0 6\n40 0 4\n90 0 6').map(({ tws }) => tws)).toEqual([6]);
});

test.each([
    ['a letter in a speed', TABLE.replace('7.7', '7.o'), { kind: 'notNumber', lineNumber: 4, value: '7.o' }],
    ['a letter in the first row', EXPEDITION.replace('6.8', '6.B'), { kind: 'notNumber', lineNumber: 2 }],
    ['a missing cell', TABLE.replace('\t7.7', ''), { kind: 'cellCount', lineNumber: 4 }],
    ['a truncated last row', TABLE.slice(0, -4), { kind: 'cellCount', lineNumber: 6 }],
    ['commas as both separators', TABLE.replace(/[\t.]/g, ','), { kind: 'cellCount', lineNumber: 2 }],
    ['no header', TABLE.replace(/.*\n/, ''), { kind: 'noHeader', lineNumber: 1 }],
    ['a second table', `${TABLE}\n${TABLE}`, { kind: 'unknownRow', lineNumber: 7 }],
    ['a repeated angle', `${TABLE}\n90\t6\t7\t8`, { kind: 'duplicate', lineNumber: 7 }],
    ['a repeated wind speed', TABLE.replace('14', '10'), { kind: 'duplicate', lineNumber: 1 }],
    ['a negative speed', TABLE.replace('7.7', '-7.7'), { kind: 'boatSpeed', lineNumber: 4 }],
    ['speeds in tenths of a knot', TABLE.replaceAll('.', ''), { kind: 'boatSpeed', lineNumber: 2 }],
    ['an angle over 180', `${TABLE}\n200\t3\t5\t6`, { kind: 'angle', lineNumber: 7 }],
    ['swapped rows and columns', 'TWS 40 90 140\n6 4 6 5\n10 6 7 7', { kind: 'windSpeed', value: 140 }],
    ['wind in m/s', TABLE.replace('TWS', 'TWS (m/s)'), { kind: 'notKnots', lineNumber: 1 }],
    ['an angle without a speed', EXPEDITION.replace('\t5.6', ''), { kind: 'unpairedCell', lineNumber: 3 }],
    ['no gybe angles', CERTIFICATE.replace(/Gybe.*/, ''), { kind: 'unpairedRow', value: 'Run VMG' }],
    ['no beat angles', CERTIFICATE.replace(/Beat Angles.*/, ''), { kind: 'unpairedRow' }],
    ['only zeros', 'TWA 6 10\n40 0 0\n90 0 0', { kind: 'noSpeeds' }],
    ['only prose', 'Dear crew,\nsee you at 10.', { kind: 'noTable' }],
    ['UTF-16 bytes', [...TABLE].join('\0'), { kind: 'notText' }],
    ['over 256 KB', TABLE.padEnd(MAX_POLAR_BYTES + 1), { kind: 'tooLarge' }],
])('text with %s is refused', (_, text, expected) => {
    expect(getError(text)).toMatchObject(expected);
});

test('damaged text is refused, or gives curves that can be stored', () => {
    const edit = fc.record({
        index: fc.nat(),
        deleteCount: fc.nat(12),
        inserted: fc.string({ unit: fc.constantFrom(...'0123456789.,;-e\t\n "°!x'), maxLength: 5 }),
    });
    const applyEdit = (text, { index, deleteCount, inserted }) => {
        const start = index % (text.length + 1);
        return text.slice(0, start) + inserted + text.slice(start + deleteCount);
    };

    fc.assert(fc.property(fc.constantFrom(...FORMS), fc.array(edit, { maxLength: 5 }), ([, original], edits) => {
        const text = edits.reduce(applyEdit, original);
        if (getError(text)) return true;
        return v.is(BoatSchema, { ...boat.getInitialState(), importedPolar: { name: '', curves: parsePolar(text) } });
    }), fuzzing);
});
