import createPipeline, { expectValues, getChannelId } from '../../test/pipeline';

/** An Expedition line body from values by label. */
function createBody(values) {
    return `0,${Object.entries(values).map(([label, value]) => [getChannelId(label), value])}`;
}

let pipeline;
const streamValues = (seconds, values) => pipeline.streamLines(seconds, [createBody(values)]);

beforeEach(() => {
    pipeline = createPipeline('navigation');
});

test.each([
    ['VMG upwind', { BSP: 6, TWA: -60 }, { VMG: 3 }],
    ['VMG downwind', { BSP: 8, TWA: 120 }, { VMG: -4 }],
    ['VMC across north', { 'SOG': 8, 'COG': 330, 'Mark Brg': 30 }, { VMC: 4 }],
    ['leeway on starboard', { BSP: 7, Heel: 19.6, TWA: 45 }, { Leeway: -4 }],
    ['leeway on port, whatever the sign of heel', { BSP: 7, Heel: -19.6, TWA: -45 }, { Leeway: 4 }],
    ['leeway at rest', { BSP: 0, Heel: 5, TWA: -45 }, { Leeway: 10 }],
    ['leeway at rest and upright', { BSP: 0, Heel: 0, TWA: -45 }, { Leeway: 0 }],
    ['assumed leeway on a beam reach', { TWA: -90 }, { Leeway: 2 }],
    ['assumed leeway on a run', { TWA: -150 }, { Leeway: 0 }],
    ['course, whatever the sign of sent leeway', { HDG: 2, Leeway: 5, TWA: 45 }, { Course: 357 }],
    ['course without wind', { HDG: 100, Heel: 20, BSP: 6 }, { Course: 100, Leeway: null }],
    ['the opposite track', { Course: 320, TWD: 5 }, { 'Opp Track': 50 }],
    ['a VMG that the boat sends', { BSP: 6, TWA: 60, VMG: 2.5 }, { VMG: 2.5 }],
])('%s', (_, inputs, expected) => {
    streamValues(1, inputs);
    expectValues(pipeline, expected);
});

describe('the current', () => {
    const STARBOARD = { Course: 0, BSP: 6, COG: 9.46, SOG: 6.083 };
    const PORT = { Course: 90, BSP: 6, COG: 90, SOG: 7 };

    test('is the ground track less the water track', () => {
        streamValues(15, STARBOARD);
        expectValues(pipeline, { Set: 90, Drift: 1 }, 0.1);
    });

    test('is not given from a single sample', () => {
        streamValues(1, STARBOARD);
        expect(pipeline.getValue('Drift')).toBeNull();
    });

    test('has no set under 0.2 kn', () => {
        streamValues(15, STARBOARD);
        streamValues(15, { Course: 0, BSP: 6, COG: 0, SOG: 6.1 });
        expectValues(pipeline, { Set: null, Drift: 0.1 });
    });

    test('holds through a tack in which the GPS lags behind the compass', () => {
        streamValues(20, STARBOARD);
        pipeline.streamLines(7, (second) => [
            createBody({ Course: Math.min(90, 15 + second * 15), BSP: 4, COG: second * 15, SOG: 5.5 }),
        ]);
        expectValues(pipeline, { Set: 90, Drift: 1 }, 0.1);
        streamValues(12, PORT);
        expectValues(pipeline, { Set: 90, Drift: 1 }, 0.1);
    });

    describe('of a boat that is blown astern', () => {
        const STERNWAY = { Course: 0, BSP: 0.9, COG: 180, SOG: 1.2, TWS: 7 };

        test('holds its last value', () => {
            streamValues(20, { ...STARBOARD, TWS: 7 });
            streamValues(60, STERNWAY);
            expectValues(pipeline, { Set: 90, Drift: 1 }, 0.1);
        });

        test('is removed after 90 s', () => {
            streamValues(20, { ...STARBOARD, TWS: 7 });
            streamValues(92, STERNWAY);
            expectValues(pipeline, { Set: null, Drift: null });
        });
    });

    test('is the ground track of a becalmed boat', () => {
        streamValues(15, { Course: 0, BSP: 0, COG: 200, SOG: 1.2, TWS: 2 });
        expectValues(pipeline, { Set: 200, Drift: 1.2 });
    });

    test('is given at a modest speed in a gale', () => {
        streamValues(15, { Course: 0, BSP: 3, COG: 0, SOG: 4, TWS: 35 });
        expectValues(pipeline, { Drift: 1 });
    });

    test('is removed after minutes of circling', () => {
        streamValues(20, STARBOARD);
        pipeline.streamLines(120, (second) => [createBody({ ...STARBOARD, Course: second * 20 % 360 })]);
        expect(pipeline.getValue('Drift')).toBeNull();
    });
});

describe('the shift', () => {
    test.each([
        [40, 6, 8], [-40, 6, -8], [40, 350, -8], [-40, 350, 8],
    ])('at TWA %d, from 358 to %d, is %d', (twa, twd, expected) => {
        streamValues(300, { TWD: 358, TWA: twa });
        streamValues(1, { TWD: twd, TWA: twa });
        expectValues(pipeline, { Shift: expected });
    });

    test('is not affected by a change of the display north', () => {
        const values = { 'TWD': 100, 'TWA': 40, 'Mag Var': 15 };
        streamValues(300, values);
        pipeline.readings.setNorth('true');
        streamValues(1, { ...values, TWD: 105 });
        expectValues(pipeline, { Shift: 5 });
    });
});
