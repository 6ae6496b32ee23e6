import createPipeline, { expectValues } from '../../../test/pipeline';
import { createBoat } from '../../../test/polars';

/** 0.001° of latitude. */
const STEP_METRES = 111.12;

/** At 45°, 5.498 kn closes a square line at 2 m/s. */
const TARGETS = [{ tws: 10, upwind: { twa: 45, bsp: 5.498 }, downwind: null }];

function approach({ port, starboard, position, extra = '', boat = {} }) {
    const pipeline = createPipeline('navigation', 'true');
    pipeline.setBoat(createBoat(boat));
    const ends = `163,${port[0]},164,${port[1]},165,${starboard[0]},166,${starboard[1]}`;
    // Expedition's bearings are magnetic, and so 10° less than true.
    pipeline.streamLines(1, [`0,93,10,48,${position[0]},49,${position[1]},${ends}${extra}`]);
    return pipeline;
}

test.each([
    ['a northerly start in the north', [50, -1.002], [50, -1], [49.999, -1.001], STEP_METRES],
    ['a southerly start in the south', [-36.8, 174.802], [-36.8, 174.8], [-36.799, 174.801], STEP_METRES],
    ['an easterly start at 60° south', [-60, 20], [-60.002, 20], [-60.001, 19.999], STEP_METRES / 2],
    ['a line across 180°', [-16.8, 179.999], [-16.8, -179.999], [-16.801, -179.9995], STEP_METRES],
    ['a boat on the other side of 180°', [0.002, -179.9995], [0.001, -179.9995], [0.0015, 179.9995], STEP_METRES],
    ['a boat that is over', [50, -1.002], [50, -1], [50.001, -1.001], -STEP_METRES],
    ['a boat outside the ends', [50, -1.002], [50, -1], [49.999, -0.995], STEP_METRES],
])('Below Line for %s', (_, port, starboard, position, expected) => {
    expectValues(approach({ port, starboard, position }), { 'Below Line': expected });
});

describe('111 m below the middle of a 444 m line that faces north', () => {
    const LINE = { port: [0.01, 0], starboard: [0.01, 0.004], position: [0.009, 0.002] };
    const NORTH_WIND = ',5,10,6,350';

    test.each([
        ['along the heading', ',13,50,50,350,51,5', 5],
        ['along COG without a compass', ',50,350,51,5', 10],
        ['not at all when drifting without a compass', ',50,350,51,1', 0],
    ])('a 10 m bow offset applies %s', (_, extra, gainedMetres) => {
        const pipeline = approach({ ...LINE, extra, boat: { bowOffsetMetres: 10 } });
        expectValues(pipeline, { 'Below Line': STEP_METRES - gainedMetres });
    });

    test.each([
        ['close-hauled', {}, '', STEP_METRES / 2],
        ['against 0.5 m/s of tide', {}, ',11,170,12,0.972', STEP_METRES / 1.5],
        ['with a tack, below a short line', { port: [0.01, 0.0018], starboard: [0.01, 0.0022] }, '', STEP_METRES / 2],
        ['reaching to the nearer end', { position: [0.009, 0.00573205] }, '', 2 * STEP_METRES / 2.828],
        ['zero when just over', { position: [0.0101, 0.002] }, '', 0],
        ['the reach to the end when just above its extension', { position: [0.01001, 0.006] }, '', 2 * STEP_METRES / 2.828],
        ['the run back at 150° when far over', { position: [0.011, 0.002] }, '', STEP_METRES / 2.449],
    ])('with targets, Time to Line is %s', (_, geometry, current, expected) => {
        const pipeline = approach({ ...LINE, ...geometry, extra: NORTH_WIND + current, boat: { targets: TARGETS } });
        expectValues(pipeline, { 'Time to Line': expected });
    });

    test('Time to Line follows a change of targets', () => {
        const pipeline = approach({ ...LINE, extra: NORTH_WIND, boat: { targets: TARGETS } });
        pipeline.setBoat(createBoat({ targets: [{ ...TARGETS[0], upwind: { twa: 45, bsp: 2 * 5.498 } }] }));
        pipeline.streamLines(1, [`0${NORTH_WIND}`]);
        expectValues(pipeline, { 'Time to Line': STEP_METRES / 4 });
    });

    test('Time to Line uses the lifted tack in a wind 15° from the right', () => {
        const pipeline = approach({ ...LINE, extra: ',5,10,6,5', boat: { targets: TARGETS } });
        expectValues(pipeline, { 'Time to Line': STEP_METRES / 2.449 });
    });

    test('Time to Line is a straight beat to an end that lies exactly upwind, against the tide', () => {
        const extra = ',5,10,6,20,11,200,12,0.972';
        const pipeline = approach({ ...LINE, position: [0.009, -0.00057735], extra, boat: { targets: TARGETS } });
        expectValues(pipeline, { 'Time to Line': STEP_METRES / Math.cos(Math.PI / 6) / 1.5 });
    });

    test('Time to Burn is positive when early', () => {
        const pipeline = approach({ ...LINE, extra: `${NORTH_WIND},204,600000000`, boat: { targets: TARGETS } });
        expectValues(pipeline, { 'Time to Burn': 60 - STEP_METRES / 2 });
    });

    test('without targets, the burn is at the present speed', () => {
        const pipeline = approach({ ...LINE, extra: ',50,50,51,3.888,204,600000000' });
        expect(pipeline.getReading('Time to Burn'))
            .toMatchObject({ value: expect.closeTo(60 - STEP_METRES, 1), origin: { isAtPresentSpeed: true } });
    });

    test('without targets, a boat that is not closing has no time', () => {
        expectValues(approach({ ...LINE, extra: ',50,100,51,6' }), { 'Time to Line': null });
    });

    test('a wind from the right gives a positive bias', () => {
        expectValues(approach({ ...LINE, extra: ',6,358' }), { 'Line Bias': 8 });
    });

    test.each([
        ['ends 19 m apart', { starboard: [0.01, 0.00017] }],
        ['an end that is not set', { port: [0, 0] }],
    ])('%s give no figure', (_, ends) => {
        expectValues(approach({ ...LINE, ...ends }), { 'Below Line': null });
    });

    test('Expedition\'s own Below Line wins', () => {
        expectValues(approach({ ...LINE, extra: ',207,0.01' }), { 'Below Line': 18.52 });
    });
});
