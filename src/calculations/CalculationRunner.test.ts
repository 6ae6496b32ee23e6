import { AWA, AWS, BSP } from '@/channels/ids';
import createPipeline, { expectValues } from '../../test/pipeline';

const LOG = 'IIVHW,,T,,M,6,N,,K';
const APPARENT_WIND = 'IIMWV,0,R,16,N,A';
const SENT_TRUE_WIND = 'IIMWV,0,T,12,N,A';
const COMPASS = 'IIHDT,90,T';
const GPS = 'GPVTG,100,T,,M,5,N,,K,A';

let pipeline;

beforeEach(() => {
    pipeline = createPipeline('nmea');
});

test('a result names its inputs', () => {
    pipeline.streamLines(1, [LOG, APPARENT_WIND]);
    expect(pipeline.getReading('TWS').origin)
        .toMatchObject({ kind: 'calculation', inputIds: [AWA, AWS, BSP] });
});

test('a result is as old as its oldest input', () => {
    pipeline.streamLines(1, [LOG]);
    pipeline.streamLines(4, [APPARENT_WIND, COMPASS]);
    expect(pipeline.getReading('TWD').at).toBe(0);
});

test('an input more than 5 s old is not used', () => {
    pipeline.streamLines(1, [LOG]);
    pipeline.streamLines(5, []);
    pipeline.streamLines(1, [APPARENT_WIND]);
    expect(pipeline.getValue('TWS')).toBeNull();
});

test('a calculation takes over when the instruments stop sending its channel', () => {
    pipeline.streamLines(2, [SENT_TRUE_WIND]);
    pipeline.streamLines(6, [LOG, APPARENT_WIND]);
    expect(pipeline.getValue('TWS')).toBe(10);
});

test('a sent value takes over from a calculation at once', () => {
    pipeline.streamLines(6, [LOG, APPARENT_WIND]);
    pipeline.streamLines(1, [SENT_TRUE_WIND, LOG, APPARENT_WIND]);
    expect(pipeline.getValue('TWS')).toBe(12);
});

test('a link dropout does not hand a sent channel to a calculation', () => {
    pipeline.streamLines(2, [SENT_TRUE_WIND]);
    pipeline.streamLines(30, []);
    pipeline.streamLines(1, [LOG, APPARENT_WIND]);
    expect(pipeline.getValue('TWS')).toBe(12);
});

test('a result is not recorded while the first sentences of a link may still replace it', () => {
    const recordedKinds = [];
    pipeline.readings.samples.subscribe((samples) => {
        recordedKinds.push(...samples.map(({ origin }) => origin.kind));
    });
    pipeline.streamLines(1, [LOG, APPARENT_WIND]);
    expect(recordedKinds).not.toContain('calculation');
});

test('bearings from different norths give no result while the variation is unknown', () => {
    pipeline.streamLines(1, ['IIHDM,10,M', 'WIMWD,330,T,,M,10,N,,M']);
    expect(pipeline.getValue('TWA')).toBeNull();
});

test('bearings from different norths are converted once the variation is known', () => {
    pipeline.streamLines(1, ['IIHDM,10,M', 'WIMWD,330,T,,M,10,N,,M', 'GPRMC,,A,,,,,,,,10,W,A']);
    expect(pipeline.getValue('TWA')).toBe(-30);
});

test('TWA and TWD do not keep each other fresh after the wind sensor stops', () => {
    pipeline.streamLines(1, [SENT_TRUE_WIND, COMPASS]);
    pipeline.streamLines(20, [COMPASS]);
    expect(pipeline.getReading('TWD').at).toBe(0);
});

test('a result turns grey at once when its GPS input loses the fix', () => {
    pipeline.streamLines(8, [GPS, APPARENT_WIND, COMPASS]);
    pipeline.streamLines(1, ['GPVTG,,T,,M,,N,,K,N']);
    expect(pipeline.getReading('TWD').isInvalidated).toBe(true);
});

describe('an estimate', () => {
    test('is not made before the log has had time to send', () => {
        pipeline.streamLines(3, [GPS, APPARENT_WIND]);
        expect(pipeline.getValue('TWS')).toBeNull();
    });

    test('marks whatever is calculated from it', () => {
        pipeline.streamLines(8, [GPS, APPARENT_WIND, COMPASS]);
        expect(pipeline.getReading('TWD').origin.kind).toBe('estimate');
    });

    test('gives no current and no VMG', () => {
        pipeline.streamLines(30, [GPS, APPARENT_WIND, COMPASS]);
        expectValues(pipeline, { Drift: null, VMG: null });
    });

    test('gives way at once to a log', () => {
        pipeline.streamLines(8, [GPS, APPARENT_WIND]);
        pipeline.streamLines(1, [GPS, APPARENT_WIND, LOG]);
        expect(pipeline.getReading('TWS')).toMatchObject({ value: 10, origin: { kind: 'calculation' } });
    });

    test('of TWD is removed when the boat stops', () => {
        pipeline.streamLines(8, [GPS, SENT_TRUE_WIND]);
        pipeline.streamLines(1, ['GPVTG,100,T,,M,0.5,N,,K,A']);
        expect(pipeline.getValue('TWD')).toBeNull();
    });
});
