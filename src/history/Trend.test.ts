import fc from 'fast-check';
import { wrap360 } from '@/channels/angles';
import { TWD, TWS } from '@/channels/ids';
import { unevenSamples } from '../../test/arbitraries';
import { createHistory, createSamples } from '../../test/history';
import Trend from './Trend';

const SEEDED = { seed: 183, numRuns: 100 };
const periodsSec = fc.integer({ min: 2, max: 300 });

/** The trend's value at each bucket of `samples`. */
function getTrendValues(samples, kind, periodSec, channelId = TWS) {
    const trend = new Trend({ kind, periodSec, isCircular: channelId === TWD });
    return createHistory(channelId, samples).getBuckets(channelId, -Infinity).map((bucket) => {
        trend.add(bucket);
        return trend.getValue();
    });
}

test('MA is the mean of the last N seconds', () => {
    fc.assert(fc.property(unevenSamples, periodsSec, (samples, periodSec) => {
        const expected = samples.map(({ at }) => {
            const window = samples.filter((other) => other.at <= at && other.at > at - periodSec * 1000);
            return expect.closeTo(window.reduce((sum, { value }) => sum + value, 0) / window.length, 6);
        });
        expect(getTrendValues(samples, 'ma', periodSec)).toEqual(expected);
    }), SEEDED);
});

test('after its first period, EMA steps by α = 2 / (N × rate + 1)', () => {
    fc.assert(fc.property(fc.integer({ min: 2, max: 60 }), fc.constantFrom(1, 2, 10), (periodSec, rate) => {
        const samples = createSamples(periodSec * rate + 1, 1000 / rate, (index) => index * 37 % 23);
        const [previous, last] = getTrendValues(samples, 'ema', periodSec).slice(-2);
        const alpha = 2 / (periodSec * rate + 1);
        expect(last).toBeCloseTo(alpha * samples.at(-1).value + (1 - alpha) * previous, 6);
    }), SEEDED);
});

test.each(['ma', 'ema'])('%s averages angles as vectors', (kind) => {
    const samples = createSamples(2, 1000, (index) => wrap360(350 + index * 24));
    expect(getTrendValues(samples, kind, 30, TWD).at(-1)).toBeCloseTo(2);
});

test.each([1, 10, 50])('an EMA has the same step response at %d Hz', (rate) => {
    const samples = createSamples(75 * rate, 1000 / rate, (index) => (index < 60 * rate ? 0 : 10));
    expect(getTrendValues(samples, 'ema', 30).at(-1)).toBeCloseTo(6.32, 1);
});

test('a huge value leaves no rounding error in the MA once it has passed', () => {
    const samples = createSamples(40, 1000, (index) => (index === 5 ? 1e25 : 7.25));
    expect(getTrendValues(samples, 'ma', 10).slice(15)).toEqual(Array(25).fill(7.25));
});

describe('a 300 s EMA of a steady 100°, with one sample of 120° after a gap', () => {
    function getValuesAfterGap(gapSec) {
        const before = createSamples(1200, 1000, () => 100);
        const after = createSamples(60, 1000, (index) => (index === 0 ? 120 : 100), (1199 + gapSec) * 1000);
        return getTrendValues([...before, ...after], 'ema', 300, TWD).slice(before.length);
    }

    test.each([6, 290])('carries over a gap of %d s', (gapSec) => {
        expect(getValuesAfterGap(gapSec)[0]).toBeCloseTo(100.13, 1);
    });

    test('weighs every sample equally after a gap longer than its period', () => {
        expect(getValuesAfterGap(400)[39]).toBeCloseTo(100.5, 1);
    });
});
