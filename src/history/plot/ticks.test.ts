import fc from 'fast-check';
import { getChannel } from '@/channels/catalogue';
import { formatValue } from '@/channels/format';
import { BSP, DEPTH, HEEL, LON, MARK_RANGE, TIME_TO_GUN, TWA, TWD } from '@/channels/ids';
import fitRange from './axis';
import chooseTicks from './ticks';

const UNITS = { speedUnit: 'km/h', depthUnit: 'fm', north: 'true' };
const LABEL_EXTENT = 13;

test('any scale with room for two labels has two or more different ones that do not overlap', () => {
    const channels = fc.constantFrom(BSP, TWD, TWA, HEEL, DEPTH, MARK_RANGE, TIME_TO_GUN, LON, 172).map(getChannel);
    const lows = fc.integer({ min: -4000, max: 4000 }).map((tenths) => tenths / 10);
    const spans = fc.constantFrom(0, 0.3, 7, 33, 170, 290, 360);
    const breadths = fc.integer({ min: Math.ceil(2.5 * LABEL_EXTENT), max: 700 });

    fc.assert(fc.property(channels, lows, spans, breadths, (channel, low, span, breadth) => {
        const formatLabel = (value, decimals) => formatValue(channel, value, UNITS, decimals);
        const range = fitRange(channel, [low, low + span], null);
        const [first, second] = chooseTicks(range, {
            channel,
            units: UNITS,
            breadth,
            labelExtent: LABEL_EXTENT,
            formatLabel,
        });
        expect(second.label).not.toBe(first.label);
        expect(second.labelOffset - first.labelOffset).toBeGreaterThanOrEqual(LABEL_EXTENT);
    }), { seed: 15, numRuns: 3000 });
});

test.each([
    [[0, 0.2], null], [[0.1, 30], null], [[0.1, 0.5], [-1, 1]],
])('the scale for speeds of %j starts at zero (previous scale %j)', (data, previousRange) => {
    expect(fitRange(getChannel(BSP), data, previousRange)[0]).toBe(0);
});

test('a speed\'s scale goes below zero when its data does', () => {
    expect(fitRange(getChannel(BSP), [-0.5, 3], null)[0]).toBeLessThan(-0.5);
});
