import createPipeline, { expectValues } from '../../../test/pipeline';

/** San Francisco, where the model gives about 12.8° east. */
const POSITION = 'GPGLL,3748.00,N,12226.00,W';
const MODEL_TOLERANCE = 0.6;

let pipeline;

beforeEach(() => {
    pipeline = createPipeline('nmea');
});

test('an implied variation outranks the model', () => {
    pipeline.streamLines(3, [POSITION, 'GPVTG,115,T,100,M,5,N,,K']);
    expect(pipeline.getValue('Mag Var')).toBe(15);
});

test('the boat\'s own variation outranks an implied one, long after it was sent', () => {
    pipeline.streamLines(1, ['GPRMC,,A,,,,,,,,11,E,A']);
    pipeline.streamLines(120, [POSITION, 'GPVTG,115,T,100,M,5,N,,K']);
    expect(pipeline.getValue('Mag Var')).toBe(11);
});

test.each([0, 120])('one outlier after %d s of silence does not move an implied variation', (gapSec) => {
    pipeline.streamLines(10, ['IIVHW,115,T,100,M,5,N,,K']);
    pipeline.streamLines(gapSec, []);
    pipeline.streamLines(1, ['IIVHW,127,T,100,M,5,N,,K']);
    expect(pipeline.getValue('Mag Var')).toBe(15);
});

test('an implied variation follows a lasting change within a minute', () => {
    pipeline.streamLines(300, ['IIVHW,115,T,100,M,5,N,,K']);
    pipeline.streamLines(35, ['IIVHW,112,T,100,M,5,N,,K']);
    expect(pipeline.getValue('Mag Var')).toBe(12);
});

test('equal true and magnetic headings count as magnetic', () => {
    pipeline.streamLines(3, [POSITION, 'IIVHW,100,T,100,M,5,N,,K']);
    expectValues(pipeline, { HDG: 112.8 }, MODEL_TOLERANCE);
});

test('equal true and magnetic tracks count as true', () => {
    pipeline = createPipeline('nmea', 'magnetic');
    pipeline.streamLines(3, [POSITION, 'GPVTG,100,T,100,M,5,N,,K']);
    expectValues(pipeline, { COG: 87.2 }, MODEL_TOLERANCE);
});

test('equal fields both count where the variation is near zero', () => {
    pipeline.streamLines(1, ['GPRMC,,A,,,,,,,,0.4,E,A', 'IIVHW,100,T,100,M,5,N,,K']);
    expect(pipeline.getValue('HDG')).toBe(100);
});

test('an earlier bearing is converted when the variation becomes known', () => {
    pipeline.streamLines(1, ['IIHDM,355,M']);
    pipeline.streamLines(1, ['GPRMC,,A,,,,,,,,10,E,A']);
    expect(pipeline.getReading('HDG')).toMatchObject({ value: 5, north: 'true' });
});

test('a variation of zero from Expedition gives way to the model', () => {
    pipeline = createPipeline('navigation', 'true');
    pipeline.streamLines(1, ['0,13,100,48,37.8,49,-122.43,93,0']);
    expectValues(pipeline, { HDG: 112.8 }, MODEL_TOLERANCE);
});
