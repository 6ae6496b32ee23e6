import { readFileSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { decodeLayout, encodeLayout } from './codec';

const readSample = (version) => readFileSync(`test/stored/message-${version}.txt`, 'utf8');

test.each([1, 2, 3])('a version %d message opens whole', (version) => {
    const [, hex] = /\.([0-9A-F]+)\.END/.exec(readSample(version));
    const withoutCompared = (key, value) => (key === 'compared' ? undefined : value);
    const expected = JSON.parse(inflateSync(Buffer.from(hex, 'hex')), withoutCompared);
    expect(decodeLayout(readSample(version))).toMatchObject(expected);
});

test('in a version 1 message, BSP against target becomes a target bar and TWD keeps its shift', () => {
    const [twd, , , bsp] = decodeLayout(readSample(1)).pages[1].tiles;
    expect(twd).toMatchObject({ kind: 'number', compared: true });
    expect(bsp).toMatchObject({ kind: 'target' });
});

test('a new message is version 3', () => {
    expect(encodeLayout(decodeLayout(readSample(1)))).toMatch(/^LUFFLINE\.3\./);
});
