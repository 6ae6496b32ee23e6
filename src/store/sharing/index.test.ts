import { deflateSync, inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { layoutOf, SUBSCRIBED } from '../../../dev/scenes';
import { bytes, fuzzing } from '../../../test/arbitraries';
import runApp from '../../../test/runApp';
import { noteChannels } from '../channels';
import { draftFromTemplate, TEMPLATE_NAMES } from '../pages/templates';
import { decodeLayout, encodeLayout } from './codec';
import { selectSharedLayout } from './selectors';

const LAYOUT = {
    pages: TEMPLATE_NAMES.map((name) => draftFromTemplate(name, `${name} ⛵ på`)),
    channels: [{ id: 172, name: '<b>Jib</b> %{x}', sentName: '', unit: 't' }, { id: 173, name: '', sentName: 'Ram', unit: 'bar' }],
};
const TEXT = encodeLayout(LAYOUT);
const pack = (json) => `LUFFLINE.1.${deflateSync(json).toString('hex')}.END`;

test.each([
    ['as it is', TEXT],
    ['among other words', `[07/01, 10:02] Ann: our Luffline pages.\n${TEXT}\nSee you at the end.`],
    ['wrapped and quoted', TEXT.replace(/.{37}/g, '$&\r\n> ')],
    ['with invisible breaks', TEXT.replace(/.{20}/g, '$&\u200b\u00a0')],
    ['after numbered steps', `1. Install Luffline.\n2. Paste this\n${TEXT}`],
    ['after a cut copy of itself', `${TEXT.slice(0, 90)}\n${TEXT}`],
    ['before a damaged copy of itself', `${TEXT}\n${TEXT.slice(0, 91)}.END`],
    ['in lower case', TEXT.toLowerCase()],
])('a layout is read %s', (_, text) => {
    expect(decodeLayout(text)).toEqual(LAYOUT);
});

test.each([
    ['missing', 'See you on the dock'],
    ['damaged', TEXT.slice(0, -40)],
    ['damaged', `${TEXT.slice(0, -12)}.END`],
    ['damaged', pack(JSON.stringify({ ...LAYOUT, pages: [{ name: 'Wide', cols: 4 }] }))],
    ['newer', 'LUFFLINE.99.ABCDEF.END'],
    ['missing', '1. Install Luffline.\n2. Ask Ann for the pages'],
    ['oversized', TEXT + ' '.repeat(256 * 1024)],
    ['oversized', pack(' '.repeat(5e6))],
])('text is refused as %s (%#)', (fault, text) => {
    expect(decodeLayout(text)).toBe(fault);
});

test('damage anywhere gives a reason or the same layout, never another', () => {
    const spliced = fc.tuple(fc.nat(TEXT.length), fc.nat(4), fc.oneof(bytes, fc.stringMatching(/^[0-9A-F]{0,4}$/)))
        .map(([at, cut, text]) => TEXT.slice(0, at) + text + TEXT.slice(at + cut));
    fc.assert(fc.property(fc.oneof(spliced, bytes, fc.json().map(pack)), (text) => {
        const result = decodeLayout(text);
        return typeof result === 'string' || JSON.stringify(result) === JSON.stringify(LAYOUT);
    }), fuzzing);
});

test('what is shared is pages and names alone', async () => {
    const app = await runApp({ saved: { ...SUBSCRIBED, pages: layoutOf(...LAYOUT.pages.slice(1)) } });
    app.dispatch(noteChannels([{ id: 172, name: 'Mine' }]));
    const [, , hex] = encodeLayout(selectSharedLayout(app.state())).split('.');
    expect(JSON.parse(inflateSync(Buffer.from(hex, 'hex'))))
        .toEqual({ pages: LAYOUT.pages.slice(1), channels: [{ id: 172, name: 'Mine', sentName: '', unit: '' }] });
});
