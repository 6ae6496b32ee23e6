import { DEFAULT_BOAT } from '@/calculations/boat';
import createPipeline, { expectValues } from '../../test/pipeline';
import { createBoat } from '../../test/polars';

const LOG = 'IIVHW,,T,,M,6,N,,K';
const createWind = (twa, tws) => `IIMWV,${twa},T,${tws},N,A`;

function createPolarPipeline(sourceType = 'nmea') {
    const pipeline = createPipeline(sourceType);
    pipeline.setBoat(createBoat({ file: 'orc-certificate.txt' }));
    return pipeline;
}

test('upwind percentages compare with the target', () => {
    const pipeline = createPolarPipeline();
    pipeline.streamLines(1, [LOG, createWind(41, 10)]);
    expectValues(pipeline, { 'Targ VMG': 5, 'VMG %': 90.6, 'Targ BSP %': 93.3 });
});

test('downwind, the target VMG is negative and its percentage is positive', () => {
    const pipeline = createPolarPipeline();
    pipeline.streamLines(1, [LOG, createWind(150, 10)]);
    expectValues(pipeline, { 'Targ VMG': -5.6, 'VMG %': 92.8 });
});

test('the target angle has the sign of the tack', () => {
    const pipeline = createPolarPipeline();
    pipeline.streamLines(1, [createWind(319, 10)]);
    expect(pipeline.getValue('Targ TWA')).toBe(-39);
});

test('one second of a 4 kn gust moves the target a third of the way', () => {
    const pipeline = createPolarPipeline();
    pipeline.streamLines(5, [createWind(41, 6)]);
    pipeline.streamLines(1, [createWind(41, 10)]);
    expectValues(pipeline, { 'Targ TWA': 43 - 4 / 3 });
});

test('a target that the boat sends wins, and the others follow from it', () => {
    const pipeline = createPolarPipeline('navigation');
    pipeline.streamLines(1, ['0,1,6,4,41,5,10,238,7.5']);
    expectValues(pipeline, { 'Targ BSP': 7.5, 'Targ BSP %': 80 });
});

test('a percentage is emptied with its polar speed', () => {
    const pipeline = createPolarPipeline();
    pipeline.streamLines(1, [LOG, createWind(41, 10)]);
    pipeline.streamLines(3, [LOG, createWind(5, 10)]);
    expectValues(pipeline, { 'Polar BSP': null, 'Polar %': null });
});

test('removing the polar empties its channels', () => {
    const pipeline = createPolarPipeline();
    pipeline.streamLines(1, [LOG, createWind(41, 10)]);
    pipeline.setBoat(DEFAULT_BOAT);
    pipeline.streamLines(1, [LOG, createWind(41, 10)]);
    expectValues(pipeline, { 'Polar %': null, 'Targ BSP': null, 'Targ VMG': null, 'VMG %': null });
});
