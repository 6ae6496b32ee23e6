import fc from 'fast-check';
import { wrap180, wrap360 } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import { HDG, TWD, TWS } from '@/channels/ids';
import openIntake from '../../../test/intake';
import { exp } from '../../../test/lines';
import History from '../history';
import Series from '../history/Series';
import Trend from '../history/Trend';
import Plot from '.';
import Columns from './Columns';

const seeded = { seed: 183, numRuns: 100 };

const OPTIONS = {
    channel: getChannel(TWS),
    units: { speedUnit: 'kn', depthUnit: 'm', north: 'magnetic' },
    windowMin: 1,
    trend: 'ma',
    trendPeriodSec: 10,
    length: 300,
    breadth: 200,
    isStrip: false,
};

/** Samples either side of north, at uneven times, with gaps. */
const samples = fc
    .array(fc.tuple(fc.constantFrom(100, 100, 200, 500, 1000, 5000, 5100, 40_000), fc.integer({ min: -60, max: 60 })), { minLength: 1, size: 'medium' })
    .map((steps) => {
        let at = 0;
        return steps.map(([intervalMs, value]) => {
            at += intervalMs;
            return { at, value, angle: wrap360(value) };
        });
    });

const periodsSec = fc.integer({ min: 2, max: 300 });

function seriesOf(points, isCircular = false) {
    const series = new Series(2100, isCircular);
    points.forEach(({ at, value, angle = value }) => series.push(at, isCircular ? angle : value));
    return series;
}

const evenly = (count, stepMs, valueAt) => Array.from({ length: count }, (_, index) => ({ at: index * stepMs, value: valueAt(index) }));
const toVector = (isCircular, value) => (isCircular ? [Math.cos(value * Math.PI / 180), Math.sin(value * Math.PI / 180)] : [value, 0]);
const toScalar = (isCircular, [x, y]) => (isCircular ? Math.atan2(y, x) * 180 / Math.PI : x);
const pointsOf = (path) => path.match(/-?\d+,-?\d+/g).map((point) => point.split(',').map(Number));

describe('against the plain formulas', () => {
    test('MA is the mean of the last N seconds', () => {
        fc.assert(fc.property(samples, fc.boolean(), periodsSec, (points, isCircular, period) => {
            const trend = new Trend(seriesOf(points, isCircular), 'ma', period);
            points.forEach(({ at }, index) => {
                const windowPoints = points.filter((point) => point.at <= at && point.at > at - period * 1000);
                const vectors = windowPoints.map(({ value }) => toVector(isCircular, value));
                const mean = [0, 1].map((axis) => vectors.reduce((sum, components) => sum + components[axis], 0) / vectors.length);
                expect(trend.at(index)).toBeCloseTo(toScalar(isCircular, mean), 6);
            });
        }), seeded);
    });

    test('EMA steps by 2 / (N·rate + 1), and starts again after a gap', () => {
        fc.assert(fc.property(samples, fc.boolean(), periodsSec, fc.constantFrom(1, 2, 10), (raw, isCircular, period, rate) => {
            let at = 0;
            const points = raw.map((point, index) => {
                const isAfterGap = index === 0 || point.at - raw[index - 1].at > 5000;
                at += isAfterGap ? 6000 : 1000 / rate;
                return { ...point, isAfterGap, at };
            });
            const trend = new Trend(seriesOf(points, isCircular), 'ema', period);
            const alpha = 2 / (period * rate + 1);
            let ema;
            points.forEach(({ value, isAfterGap }, index) => {
                ema = toVector(isCircular, value).map((part, axis) => (isAfterGap ? part : alpha * part + (1 - alpha) * ema[axis]));
                expect(trend.at(index)).toBeCloseTo(toScalar(isCircular, ema), 6);
            });
        }), seeded);
    });

    test('a column holds the least and greatest of its samples, whether drawn as they come or all at once', () => {
        fc.assert(fc.property(samples, fc.boolean(), fc.constantFrom(200, 1000, 4800), (points, isCircular, columnMs) => {
            const series = seriesOf([], isCircular);
            const running = new Columns(series, new Trend(series, 'ema', 20), columnMs);
            points.forEach(({ at, value, angle }) => {
                series.push(at, isCircular ? angle : value);
                running.since(0);
            });
            const columns = running.since(0);
            expect(columns).toEqual(new Columns(series, new Trend(series, 'ema', 20), columnMs).since(0));

            const indexes = [...new Set(points.map(({ at }) => Math.floor(at / columnMs)))];
            expect(columns.map(({ index, low, high }) => [index, wrap180(low), wrap180(high)])).toEqual(indexes.map((index) => {
                const values = points.filter(({ at }) => Math.floor(at / columnMs) === index).map(({ value }) => value);
                return [index, Math.min(...values), Math.max(...values)];
            }));
        }), seeded);
    });
});

test.each([1, 10, 50])('an EMA answers a step alike at %d Hz', (rate) => {
    const series = seriesOf(evenly(75 * rate, 1000 / rate, (index) => (index < 60 * rate ? 0 : 10)));
    expect(new Trend(series, 'ema', 30).latest()).toBeCloseTo(6.32, 1);
});

test('one absurd value leaves no trace in the MA once it has passed', () => {
    const trend = new Trend(seriesOf(evenly(40, 1000, (index) => (index === 5 ? 1e25 : 7.25))), 'ma', 10);
    expect([...Array(40).keys()].map((index) => trend.at(index)).slice(15)).toEqual(Array(25).fill(7.25));
});

test('a 50 Hz source fills 30 minutes in under 1 MB, and its one-sample gust still shows', () => {
    const series = seriesOf(evenly(2400 * 50, 20, (index) => (index === 31_003 ? 30 : 10)));
    const { line, ticks } = new Plot(series, { ...OPTIONS, windowMin: 30 }).draw(2_400_000);
    expect(pointsOf(line)[0][0]).toBe(0);
    expect(ticks.at(-1).label).toBe('30');
    expect(Object.values(series).reduce((sum, part) => sum + (part.byteLength ?? 0), 0)).toBeLessThan(1e6);
});

test('a swing through north is one line, with compass ticks', () => {
    const series = seriesOf(evenly(25, 1000, (index) => wrap360(348 + index)), true);
    const { line, ticks } = new Plot(series, { ...OPTIONS, channel: getChannel(TWD) }).draw(25_000);
    const heights = pointsOf(line).map(([, y]) => y);
    expect(heights).toEqual([...heights].sort((a, b) => b - a));
    expect(ticks.map(({ label }) => label)).toEqual(['350', '000', '010']);
});

test('a heading is plotted at the same height on every lap', () => {
    const lapHeadings = [45, 135, 225, 315];
    const series = seriesOf(evenly(12, 1000, (index) => lapHeadings[index % 4]), true);
    const { line } = new Plot(series, { ...OPTIONS, channel: getChannel(HDG), trend: 'none' }).draw(12_000);
    expect(new Set(pointsOf(line).map(([, y]) => y)).size).toBe(lapHeadings.length);
});

test('on a strip chart the newest is at the top, and a left shift goes left', () => {
    const series = seriesOf(evenly(25, 1000, (index) => wrap360(10 - index)), true);
    const points = pointsOf(new Plot(series, { ...OPTIONS, channel: getChannel(TWD), isStrip: true }).draw(24_000).line);
    expect(points.at(-1)[1]).toBe(0);
    expect(points.at(-1)[0]).toBeLessThan(points[0][0]);
});

test.each([[5000, 1], [5100, 2]])('after %d ms of silence every path is in %d parts', (silence, parts) => {
    const series = seriesOf([0, 1000, 1000 + silence, 2000 + silence].map((at) => ({ at, value: at % 7 })));
    const { line, trend, above, below } = new Plot(series, OPTIONS).draw(10_000);
    expect([line, trend, above, below].map((path) => path.match(/M/g).length)).toEqual(Array(4).fill(parts));
});

test('noise neither fills the scale nor moves it', () => {
    const series = seriesOf([{ at: 0, value: 12 }]);
    const plot = new Plot(series, OPTIONS);
    const { ticks } = plot.draw(0);
    for (let at = 500; at < 200_000; at += 500) {
        series.push(at, 12 + 0.2 * Math.sin(at));
        expect(plot.draw(at).ticks).toBe(ticks);
    }
    expect([ticks[0].label, ticks.at(-1).label]).toEqual(['11.0', '13.0']);
});

test('a path is empty, or whole numbers after a move, whatever the samples and the size', () => {
    const value = fc.oneof(fc.constantFrom(0, 7, 1e-300, 1e33, -1e33), fc.double({ min: -1e33, max: 1e33, noNaN: true }));
    const size = fc.constantFrom(0, -5, 0.4, 1, 333.3, NaN);
    const options = fc.record({
        channel: fc.nat(417).map(getChannel), trend: fc.constantFrom('none', 'ma', 'ema'), isStrip: fc.boolean(), length: size, breadth: size,
    });
    const examples = [[], [7], [7, 7, 7], [1e33, 1e33], [1e33, -1e33]].map((values) => [values, {}]);
    fc.assert(fc.property(fc.array(value), options, (values, chosen) => {
        const frame = new Plot(seriesOf(evenly(values.length, 1000, (index) => values[index])), { ...OPTIONS, ...chosen }).draw(20_000);
        ['line', 'trend', 'above', 'below'].forEach((name) => expect(frame[name]).toMatch(/^(M(-?\d+,-?\d+ )+Z?)*$/));
        expect(frame.ticks.filter(({ fraction }) => !Number.isFinite(fraction))).toEqual([]);
    }), { ...seeded, numRuns: 500, examples });
});

test('a change of north turns the whole history, and shows as no shift', () => {
    const intake = openIntake('navigation', 'true');
    const history = new History(intake.readings);
    const plot = new Plot(history.get(TWD), { ...OPTIONS, channel: getChannel(TWD) });
    const heightsAt = (now) => new Set(pointsOf(plot.draw(now).line + plot.draw(now).trend).map(([, y]) => y)).size;

    intake.feed(exp('0,6,355'), 0);
    expect(plot.draw(0).trendValue).toBe('355');
    intake.feed(exp('0,6,355,93,12'), 1000);
    intake.feed(exp('0,6,355'), 2000);
    expect([heightsAt(2000), plot.draw(2000).trendValue]).toEqual([1, '007']);
    intake.readings.setNorth('magnetic');
    intake.feed(exp('0,6,355'), 3000);
    expect([heightsAt(3000), plot.draw(3000).trendValue]).toEqual([1, '355']);
});
