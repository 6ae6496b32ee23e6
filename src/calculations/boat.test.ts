import createPipeline, { expectValues } from '../../test/pipeline';
import { createBoat } from '../../test/polars';

const FOULED_BOAT = [
    'IIVHW,,T,,M,2,N,,K', 'GPVTG,90,T,,M,6,N,,K,A', 'IIHDT,90,T', 'IIMWV,0,R,16,N,A', 'IIMWV,0,T,14,N,A',
];

test('the leeway coefficient scales leeway', () => {
    const pipeline = createPipeline('navigation');
    pipeline.setBoat(createBoat({ leewayCoefficient: 15 }));
    pipeline.streamLines(1, ['0,1,6,4,-40,18,12']);
    expect(pipeline.getValue('Leeway')).toBe(5);
});

describe('with boat speed from GPS', () => {
    let pipeline;

    beforeEach(() => {
        pipeline = createPipeline('nmea');
        pipeline.streamLines(20, FOULED_BOAT);
        pipeline.setBoat(createBoat({ speedSource: 'gps' }));
        pipeline.streamLines(1, FOULED_BOAT);
    });

    test('BSP is SOG, marked as an estimate', () => {
        expect(pipeline.getReading('BSP')).toMatchObject({ value: 6, origin: { kind: 'estimate' } });
    });

    test('the true wind that the instruments derive from the log is replaced', () => {
        expect(pipeline.getValue('TWS')).toBe(10);
    });

    test('there is no current', () => {
        pipeline.streamLines(20, FOULED_BOAT);
        expectValues(pipeline, { Set: null, Drift: null });
    });

    test('switching back restores the log at once', () => {
        pipeline.setBoat(createBoat({ speedSource: 'log' }));
        pipeline.streamLines(1, FOULED_BOAT);
        expectValues(pipeline, { BSP: 2, TWS: 14 });
    });
});
