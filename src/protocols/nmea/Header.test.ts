import { nmea } from '../../../test/lines';
import createPipeline from '../../../test/pipeline';

const DEPTH_LINE = '$SDDPT,12.4,-1.5\r\n';

let pipeline;

beforeEach(() => {
    pipeline = createPipeline('nmea');
});

test.each([[2, null], [3, 10.9]])('after %d lines without a checksum, depth is %s', (count, expected) => {
    pipeline.receiveText(DEPTH_LINE.repeat(count));
    expect(pipeline.getValue('Depth')).toBe(expected);
});

test('lines with neither a checksum nor a line end are read', () => {
    for (let count = 0; count < 4; count++) pipeline.receiveText(DEPTH_LINE.trim());
    expect(pipeline.getValue('Depth')).toBe(10.9);
});

test('a checksum on another sentence does not matter', () => {
    pipeline.receiveText(nmea('SDMTW,15,C') + DEPTH_LINE.repeat(3));
    expect(pipeline.getValue('Depth')).toBe(10.9);
});

test('a wrong checksum shows that the sentence should have one', () => {
    pipeline.receiveText(`$SDDPT,12.4,-1.5*00\r\n${DEPTH_LINE.repeat(5)}`);
    expect(pipeline.getValue('Depth')).toBeNull();
});

test('a change of letter case does not excuse a missing checksum', () => {
    pipeline.receiveText(nmea('SDDPT,5,0') + DEPTH_LINE.toLowerCase().repeat(3));
    expect(pipeline.getValue('Depth')).toBe(5);
});

test('Expedition lines always need a checksum', () => {
    pipeline = createPipeline('navigation');
    pipeline.receiveText('#0,1,7.5\r\n'.repeat(5));
    expect(pipeline.getValue('BSP')).toBeNull();
});

test.each([
    ['has fewer fields', ['$SDDPT,1\r\n'], {}],
    ['lost its end with a packet', ['$SDDPT,12.4,-1', '$SDMTW,15,C\r\n'], {}],
    ['comes from another sender', ['$IIDPT,1.0,0.0\r\n'], { address: '127.0.0.9' }],
])('once a sentence is trusted, a line that %s is still dropped', (_, packets, from) => {
    pipeline.receiveText(DEPTH_LINE.repeat(3));
    packets.forEach((text) => pipeline.receiveText(text, 0, from));
    expect(pipeline.getValue('Depth')).toBe(10.9);
    expect(pipeline.statistics.droppedCount).toBe(2 + packets.length);
});
