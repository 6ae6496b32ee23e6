import createPipeline, { expectValues } from '../../test/pipeline';
import { exp, nmea } from '../../test/lines';

const HEADING = nmea('IIHDT,63.0,T');

test.each([
    ['nmea', `${HEADING}\\s:MUX7,c:1718446500*47\\${nmea('IIVHW,,T,,M,7.2,N,,K')}`],
    ['navigation', `${exp('0,13,63')}${exp('0,1,7.2')}`],
])('%s reads the same wherever the stream is cut', (sourceType, stream) => {
    for (let first = 0; first <= stream.length; first++) {
        for (let second = first; second <= stream.length; second += 3) {
            const pipeline = createPipeline(sourceType);
            [stream.slice(0, first), stream.slice(first, second), stream.slice(second)].forEach((text) =>
                pipeline.receiveText(text),
            );
            expect([pipeline.getValue('HDG'), pipeline.getValue('BSP'), pipeline.statistics.droppedCount]).toEqual([
                63, 7.2, 0,
            ]);
        }
    }
});

test.each([
    `${HEADING.trim()}\r`, `${HEADING.trim()}\0`, `  ${HEADING.trim()}  \n \n`, `${HEADING.trim()} `, `12:00:01.250 ${HEADING}`,
])('reads %j', (text) => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(text);
    expect([pipeline.getValue('HDG'), pipeline.statistics.droppedCount]).toEqual([63, 0]);
});

test('each sender has its own tail', () => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(HEADING.slice(0, 9));
    pipeline.receiveText(nmea('IIMTW,15,C'), 0, { port: 4001 });
    pipeline.receiveText(HEADING.slice(9));
    expectValues(pipeline, { 'HDG': 63, 'Sea Temp': 15 });
});

test('a tail whose end was lost costs one line, not the next one too', () => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText('$IIMTW,1');
    pipeline.receiveText(HEADING);
    expect([pipeline.getValue('HDG'), pipeline.statistics.dropCounts]).toEqual([63, { noChecksum: 1 }]);
});

test('an endless line is one drop, and the next line is read', () => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText('$IIXDR,');
    for (let count = 0; count < 50; count++) pipeline.receiveText('x'.repeat(1400));
    pipeline.receiveText(`xx\r\n${HEADING}`);
    expect([pipeline.getValue('HDG'), pipeline.statistics.dropCounts]).toEqual([63, { overLimit: 1 }]);
});

test('a line that is cut across two ports of one sender is joined', () => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(HEADING.slice(0, 9));
    pipeline.receiveText(HEADING.slice(9), 0, { port: 4001 });
    expect(pipeline.getValue('HDG')).toBe(63);
});

test('a partial line is not joined to text that arrives more than 5 s later', () => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(HEADING.slice(0, 9), 0);
    pipeline.receiveText(HEADING.slice(9), 5001);
    expect(pipeline.getValue('HDG')).toBeNull();
});
