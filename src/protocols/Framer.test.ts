import fc from 'fast-check';
import { datagrams, fuzzing } from '../../test/arbitraries';
import openIntake, { expectValues } from '../../test/intake';
import { exp, nmea } from '../../test/lines';

const HEADING = nmea('IIHDT,63.0,T');

test.each([
    ['nmea', `${HEADING}\\s:MUX7,c:1718446500*47\\${nmea('IIVHW,,T,,M,7.2,N,,K')}`],
    ['navigation', `${exp('0,13,63')}${exp('0,1,7.2')}`],
])('%s reads the same wherever the stream is cut', (sourceType, stream) => {
    for (let first = 0; first <= stream.length; first++) {
        for (let second = first; second <= stream.length; second += 3) {
            const intake = openIntake(sourceType);
            [stream.slice(0, first), stream.slice(first, second), stream.slice(second)].forEach((text) => intake.feed(text));
            expect([intake.value('HDG'), intake.value('BSP'), intake.dropped]).toEqual([63, 7.2, 0]);
        }
    }
});

test.each([
    `${HEADING.trim()}\r`, `${HEADING.trim()}\0`, `  ${HEADING.trim()}  \n \n`, `${HEADING.trim()} `, `12:00:01.250 ${HEADING}`,
])('reads %j', (text) => {
    const intake = openIntake('nmea');
    intake.feed(text);
    expect([intake.value('HDG'), intake.dropped]).toEqual([63, 0]);
});

test('each sender has its own tail', () => {
    const intake = openIntake('nmea');
    intake.feed(HEADING.slice(0, 9));
    intake.feed(nmea('IIMTW,15,C'), 0, { port: 4001 });
    intake.feed(HEADING.slice(9));
    expectValues(intake, { 'HDG': 63, 'Sea Temp': 15 });
});

test('a tail whose end was lost costs one line, not the next one too', () => {
    const intake = openIntake('nmea');
    intake.feed('$IIMTW,1');
    intake.feed(HEADING);
    expect([intake.value('HDG'), intake.drops]).toEqual([63, { noChecksum: 1 }]);
});

test('an endless line is one drop, and the next line is read', () => {
    const intake = openIntake('nmea');
    for (let count = 0; count < 50; count++) intake.feed('x'.repeat(1400));
    intake.feed(`xx\r\n${HEADING}`);
    expect([intake.value('HDG'), intake.drops]).toEqual([63, { overLimit: 1 }]);
});

test('no input throws, drops a line twice, or gives a value that is not finite', () => {
    fc.assert(fc.property(datagrams, (texts) => ['nmea', 'navigation'].every((sourceType) => {
        const intake = openIntake(sourceType);
        texts.forEach((text) => intake.feed(text));
        return intake.dropped <= intake.lines && intake.readings.channelIds().every((id) => Number.isFinite(intake.readings.get(id).value));
    })), fuzzing);
});
