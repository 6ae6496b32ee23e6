import createPipeline, { expectValues } from '../../test/pipeline';
import { createBoat } from '../../test/polars';

// At 6 kn a mile takes 600 s, and the tacks are at right angles upwind and downwind.
const TARGETS = [{ tws: 10, upwind: { twa: 45, bsp: 6 }, downwind: { twa: 135, bsp: 6 } }];

/** The wind is from north, and the mark is one mile away. */
function sail({ twa, markBearing, current = '', targets = TARGETS, twd = 0 }) {
    const pipeline = createPipeline('navigation');
    pipeline.setBoat(createBoat({ targets }));
    pipeline.streamLines(1, [`0,1,5,4,${twa},5,10,6,${twd},9,${twd - twa},105,1,106,${markBearing}${current}`]);
    return pipeline;
}

test.each([
    // 600 × cos 65° on starboard, and 600 × cos 25° on port.
    ['upwind on starboard', { twa: 45, markBearing: 20 }, 253.6, 543.8, 253.6],
    ['upwind on port', { twa: -45, markBearing: 20 }, 253.6, 543.8, 543.8],
    ['upwind across north', { twa: 45, markBearing: 10, twd: 350 }, 253.6, 543.8, 253.6],
    ['running away from a windward mark', { twa: 150, markBearing: 20 }, 253.6, 543.8, 253.6],
    ['downwind on starboard', { twa: 135, markBearing: 200 }, 543.8, 253.6, 543.8],
    ['downwind on port', { twa: -135, markBearing: 200 }, 543.8, 253.6, 253.6],
    // Both tacks make 4.243 kn north. Starboard makes 3.243 kn west, and port 5.243 kn east.
    ['in 1 kn of tide to the east', { twa: 45, markBearing: 0, current: ',11,90,12,1' }, 524.3, 324.3, 524.3],
    ['overstood, on the tack that lays the mark', { twa: 45, markBearing: 300 }, 600, 0, 600],
    ['overstood, on the other tack', { twa: -45, markBearing: 300 }, 600, 0, 0],
    // The present 5 kn at 50°: 720 / 2 / cos 50°.
    ['without targets', { twa: 50, markBearing: 0, targets: [] }, 560.1, 560.1, 560.1],
])('%s', (_, conditions, onStarboard, onPort, toLayline) => {
    expectValues(sail(conditions), { 'Time on Stbd': onStarboard, 'Time on Port': onPort, 'Lay Time': toLayline });
});

test('distances are over the ground, in metres', () => {
    const pipeline = sail({ twa: -45, markBearing: 0, current: ',11,90,12,1' });
    expectValues(pipeline, { 'Dist on Stbd': 1440, 'Dist on Port': 1125, 'Lay Dist': 1125 }, 0.5);
});

test.each([
    ['a mark on a reach', { twa: 80, markBearing: 280 }],
    ['a run away from a windward mark, without targets', { twa: 150, markBearing: 60, targets: [] }],
    ['tracks under 20° apart', { twa: 175, markBearing: 180, targets: [] }],
    ['a foul tide faster than the boat', { twa: 45, markBearing: 0, current: ',11,180,12,6' }],
])('there is no layline for %s', (_, conditions) => {
    expectValues(sail(conditions), { 'Lay Time': null, 'Time on Port': null });
});
