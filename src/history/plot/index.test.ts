import fc from 'fast-check';
import { wrap360 } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import { formatValue } from '@/channels/format';
import { HDG, TWD, TWS } from '@/channels/ids';
import { unevenSamples } from '../../../test/arbitraries';
import { createHistory, createSamples } from '../../../test/history';
import createPipeline from '../../../test/pipeline';
import { exp } from '../../../test/lines';
import History from '..';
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
    labelExtent: 13,
};

const getPoints = (path) => path.match(/-?\d+,-?\d+/g).map((point) => point.split(',').map(Number));

function createOptions(overrides = {}) {
    const options = { ...OPTIONS, ...overrides };
    return {
        ...options,
        formatLabel: (value, decimals) => formatValue(options.channel, value, options.units, decimals),
    };
}

function createPlot(samples, overrides) {
    const options = createOptions(overrides);
    return new Plot(createHistory(options.channel.id, samples), options);
}

describe('columns', () => {
    const columnDurations = fc.constantFrom(200, 1000, 4800);
    const createColumns = (history, columnMs) => new Columns(
        (from) => history.getBuckets(TWS, from),
        { columnMs, gapMs: 5000 },
        { kind: 'ema', periodSec: 20, isCircular: false },
    );

    test('hold the minimum and maximum of their samples', () => {
        fc.assert(fc.property(unevenSamples, columnDurations, (samples, columnMs) => {
            const indexes = [...new Set(samples.map(({ at }) => Math.floor(at / columnMs)))];
            const expected = indexes.map((index) => {
                const values = samples.filter(({ at }) => Math.floor(at / columnMs) === index).map(({ value }) => value);
                return { index, low: Math.min(...values), high: Math.max(...values) };
            });
            expect(createColumns(createHistory(TWS, samples), columnMs).getColumns(0)).toMatchObject(expected);
        }), seeded);
    });

    test('are the same whether read incrementally or at once', () => {
        fc.assert(fc.property(unevenSamples, columnDurations, (samples, columnMs) => {
            const history = createHistory(TWS);
            const incremental = createColumns(history, columnMs);
            samples.flatMap((sample) => [sample, { at: sample.at + 10, value: sample.value }]).forEach((sample) => {
                history.addSample(sample);
                incremental.getColumns(0);
            });
            expect(incremental.getColumns(0)).toEqual(createColumns(history, columnMs).getColumns(0));
        }), seeded);
    });
});

test('a one-sample gust at 50 Hz shows in a 30-minute window', () => {
    const samples = createSamples(3000, 20, (index) => (index === 1003 ? 30 : 10));
    expect(createPlot(samples, { windowMin: 30 }).draw(1_000_000).ticks.at(-1).label).toBe('30');
});

test('a swing through north is one line, with compass ticks', () => {
    const samples = createSamples(25, 1000, (index) => wrap360(348 + index));
    const { line, ticks } = createPlot(samples, { channel: getChannel(TWD) }).draw(25_000);
    const heights = getPoints(line).map(([, y]) => y);
    expect(heights).toEqual([...heights].sort((a, b) => b - a));
    expect(ticks.map(({ label }) => label)).toEqual(['350', '000', '010']);
});

test('a heading is plotted at the same height on every lap', () => {
    const lapHeadings = [45, 135, 225, 315];
    const samples = createSamples(12, 1000, (index) => lapHeadings[index % 4]);
    const { line } = createPlot(samples, { channel: getChannel(HDG), trend: 'none' }).draw(12_000);
    expect(new Set(getPoints(line).map(([, y]) => y)).size).toBe(lapHeadings.length);
});

test('on a strip chart the newest is at the top, and a left shift goes left', () => {
    const samples = createSamples(25, 1000, (index) => wrap360(10 - index));
    const points = getPoints(createPlot(samples, { channel: getChannel(TWD), isStrip: true }).draw(24_000).line);
    expect(points.at(-1)[1]).toBe(0);
    expect(points.at(-1)[0]).toBeLessThan(points[0][0]);
});

test.each([[5000, 1], [5100, 2]])('after %d ms of silence every path is in %d parts', (silence, parts) => {
    const samples = [0, 1000, 1000 + silence, 2000 + silence].map((at) => ({ at, value: at % 7 }));
    const { line, trend, above, below } = createPlot(samples).draw(10_000);
    expect([line, trend, above, below].map((path) => path.match(/M/g).length)).toEqual(Array(4).fill(parts));
});

test('only a sample with a gap on both sides is a dot', () => {
    const samples = [0, 1000, 10_000, 20_000, 21_000].map((at) => ({ at, value: 7 }));
    expect(createPlot(samples).draw(21_000).dots.match(/M/g)).toHaveLength(1);
});

test('noise neither fills the scale nor moves it', () => {
    const history = createHistory(TWS, [{ at: 0, value: 12 }]);
    const plot = new Plot(history, createOptions());
    const { ticks } = plot.draw(0);
    for (let at = 500; at < 200_000; at += 500) {
        history.addSample({ at, value: 12 + 0.2 * Math.sin(at) });
        expect(plot.draw(at).ticks).toBe(ticks);
    }
    expect([ticks[0].label, ticks.at(-1).label]).toEqual(['11.0', '13.0']);
});

test('a path is empty, or whole numbers after a move, whatever the samples and the size', () => {
    const value = fc.oneof(
        fc.constantFrom(0, 7, 1e-300, 1e33, -1e33),
        fc.double({ min: -1e33, max: 1e33, noNaN: true }),
    );
    const size = fc.constantFrom(0, -5, 0.4, 1, 333.3, NaN);
    const options = fc.record({
        channel: fc.nat(417).map(getChannel), trend: fc.constantFrom('none', 'ma', 'ema'), isStrip: fc.boolean(), length: size, breadth: size,
    });
    const examples = [[], [7], [7, 7, 7], [1e33, 1e33], [1e33, -1e33]].map((values) => [values, {}]);
    fc.assert(fc.property(fc.array(value), options, (values, chosen) => {
        const frame = createPlot(createSamples(values.length, 1000, (index) => values[index]), chosen).draw(20_000);
        ['line', 'dots', 'trend', 'above', 'below'].forEach((name) =>
            expect(frame[name]).toMatch(/^(M(-?\d+,-?\d+ )+Z?)*$/),
        );
        expect(frame.ticks.filter(({ offset }) => !Number.isFinite(offset))).toEqual([]);
    }), { ...seeded, numRuns: 500, examples });
});

test('a change of north turns the whole history, and shows as no shift', () => {
    const pipeline = createPipeline('navigation', 'true');
    const history = new History(pipeline.readings);
    const plot = new Plot(history, createOptions({ channel: getChannel(TWD) }));
    const heightsAt = (now) => new Set(getPoints(plot.draw(now).line + plot.draw(now).trend).map(([, y]) => y)).size;

    pipeline.receiveText(exp('0,6,355'), 0);
    expect(plot.draw(0).trendValue).toBe('355');
    pipeline.receiveText(exp('0,6,355,93,12'), 1000);
    pipeline.receiveText(exp('0,6,355'), 2000);
    expect([heightsAt(2000), plot.draw(2000).trendValue]).toEqual([1, '007']);
    pipeline.readings.setNorth('magnetic');
    pipeline.receiveText(exp('0,6,355'), 3000);
    expect([heightsAt(3000), plot.draw(3000).trendValue]).toEqual([1, '355']);
});
