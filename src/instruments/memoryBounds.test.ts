import { DEPTH } from '@/channels/ids';
import { nmea } from '../../test/lines';
import createPipeline from '../../test/pipeline';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const TALKERS = ['X', 'Y'].flatMap((first) => LETTERS.map((second) => first + second));

let pipeline;

const getDepth = () => pipeline.readings.get(DEPTH)?.value ?? null;

beforeEach(() => {
    pipeline = createPipeline('nmea');
});

test.each([[1023, 12], [1024, null]])(
    'after %d distinct headers, a new sentence without a checksum gives depth %s',
    (headerCount, expected) => {
        const headers = TALKERS.flatMap((talker) => LETTERS.map((letter) => `${talker}ZZ${letter}`));
        headers.slice(0, headerCount).forEach((header) => pipeline.receiveText(nmea(`${header},1`)));
        pipeline.receiveText('$SDDPT,12,0\r\n'.repeat(3));
        expect(getDepth()).toBe(expected);
    },
);

test.each([[7, 12], [8, null]])(
    'a partial line that is continued after packets from %d other ports gives depth %s',
    (portCount, expected) => {
        const line = nmea('SDDPT,12,0');
        pipeline.receiveText(line.slice(0, 8), 0, { port: 4000 });
        for (let index = 1; index <= portCount; index++) {
            pipeline.receiveText(nmea('IIHDT,90,T'), 0, { port: 4000 + index });
        }
        pipeline.receiveText(line.slice(8), 0, { port: 4000 });
        expect(getDepth()).toBe(expected);
    },
);

test('a channel keeps at most 16 sources while its talker keeps changing', () => {
    pipeline.streamLines(TALKERS.length, (second) => [`${TALKERS[second]}DPT,12,0`]);
    expect(getDepth()).toBe(12);
    expect(pipeline.processor.sourceSelector.getSources(DEPTH).length).toBeLessThanOrEqual(16);
});

test('a channel keeps at most 16 sources when more talkers send at once', () => {
    pipeline.streamLines(1, TALKERS.map((talker) => `${talker}DPT,12,0`));
    expect(pipeline.processor.sourceSelector.getSources(DEPTH)).toHaveLength(16);
});

test.each([[80, 12], [81, null]])('%d fields without a checksum give depth %s', (fieldCount, expected) => {
    pipeline.receiveText(`$SDDPT,12${','.repeat(fieldCount - 2)}\r\n`.repeat(3));
    expect(getDepth()).toBe(expected);
});
