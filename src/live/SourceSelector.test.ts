import { exp, nmea } from '../../test/lines';
import createPipeline from '../../test/pipeline';

const COMPASS = 'IIHDT,10,T';
const LOG_HEADING = 'IIVHW,20,T,,M,,N,,K';

let pipeline;

beforeEach(() => {
    pipeline = createPipeline('nmea');
});

describe('failover', () => {
    beforeEach(() => pipeline.streamLines(3, [COMPASS, LOG_HEADING]));

    test('a source keeps its channel through 5 s of silence', () => {
        pipeline.streamLines(5, [LOG_HEADING]);
        expect(pipeline.getValue('HDG')).toBe(10);
    });

    test('another source takes over after more than 5 s', () => {
        pipeline.streamLines(6, [LOG_HEADING]);
        expect(pipeline.getValue('HDG')).toBe(20);
    });

    test('the better sentence takes its channel back at once', () => {
        pipeline.streamLines(20, [LOG_HEADING]);
        pipeline.streamLines(1, [COMPASS, LOG_HEADING]);
        expect(pipeline.getValue('HDG')).toBe(10);
    });

    test('repeated link dropouts do not count towards it', () => {
        for (let count = 0; count < 3; count++) {
            pipeline.streamLines(30, []);
            pipeline.streamLines(1, [LOG_HEADING]);
            expect(pipeline.getValue('HDG')).toBe(10);
            pipeline.streamLines(1, [COMPASS]);
        }
    });
});

test('a second address does not make a figure flicker', () => {
    pipeline.streamLines(1, [COMPASS]);
    pipeline.streamLines(1, ['IIHDT,99,T'], { address: '127.0.0.9' });
    expect(pipeline.getValue('HDG')).toBe(10);
});

test('a reading names its sender and sentence', () => {
    pipeline.streamLines(1, [COMPASS]);
    expect(pipeline.getReading('HDG').origin)
        .toMatchObject({ kind: 'sensor', address: '127.0.0.2', sentence: 'IIHDT' });
});

test('a sender that uses a new port for every packet is one sender', () => {
    for (let port = 1; port <= 100; port++) pipeline.receiveText(nmea(`IIHDT,${port},T`), port, { port });
    expect(pipeline.getValue('HDG')).toBe(100);
});

test('a slow sentence yields to a faster one of lower priority', () => {
    pipeline.streamLines(21, (second) => (second % 4 === 0 ? [LOG_HEADING, COMPASS] : [LOG_HEADING]));
    expect(pipeline.getValue('HDG')).toBe(20);
});

test('two equally slow sources do not alternate', () => {
    const getBodies = (second) => [COMPASS, { 0: 'WIMTA,10,C', 7: 'IIMTA,20,C' }[second % 10] ?? COMPASS];
    pipeline.streamLines(30, getBodies);
    const values = new Set();
    pipeline.readings.samples.subscribe(() => values.add(pipeline.getValue('Air Temp')));
    pipeline.streamLines(60, getBodies);
    expect(values.size).toBe(1);
});

test('a sounder without a bottom does not grey the depth of another', () => {
    pipeline.streamLines(1, ['SDDPT,6.0,0', 'IIDBT,,f,,M,,F']);
    expect(pipeline.getReading('Depth').isInvalidated).toBe(false);
});

test('depth keeps its datum when DBT takes over', () => {
    pipeline.streamLines(1, ['SDDPT,6.0,-1.5']);
    pipeline.streamLines(6, ['SDDBT,,f,5.0,M,,F']);
    expect(pipeline.getValue('Depth')).toBe(3.5);
});

describe('with 32 senders', () => {
    beforeEach(() => {
        for (let host = 1; host <= 32; host++) {
            pipeline.receiveText(nmea(COMPASS), 0, { address: `127.0.1.${host}` });
        }
    });

    test('another is dropped and counted', () => {
        pipeline.receiveText(nmea('IIMTW,15,C'), 1000);
        expect(pipeline.statistics.dropCounts).toEqual({ overLimit: 1 });
    });

    test('another is read once one has gone silent', () => {
        pipeline.receiveText(nmea('IIMTW,15,C'), 6000);
        expect(pipeline.getValue('Sea Temp')).toBe(15);
    });
});

describe('with more than 1,024 channels', () => {
    beforeEach(() => {
        pipeline = createPipeline('navigation');
        pipeline.receiveText(exp(`0,${Array.from({ length: 1100 }, (_, index) => [500 + index, 1])}`));
    });

    test('the excess is dropped and counted', () => {
        expect(pipeline.readings.getChannelIds()).toHaveLength(1024);
        expect(pipeline.statistics.dropCounts).toEqual({ overLimit: 1 });
    });

    test('the earlier channels still update', () => {
        pipeline.receiveText(exp('0,500,7.5'));
        expect(pipeline.readings.get(500).value).toBe(7.5);
    });
});
