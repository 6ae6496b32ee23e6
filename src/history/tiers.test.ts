import { getChannel } from '@/channels/catalogue';
import { BARO, TWD, TWS } from '@/channels/ids';
import countBufferBytes from '../../dev/bench/countBufferBytes';
import { createHistory, createSamples } from '../../test/history';
import createPipeline from '../../test/pipeline';
import History from '.';
import Plot from './plot';
import { COARSEST_TIER } from './tiers';

const DAY_SEC = 86_400;

function countLineSegments(history, windowMin, now) {
    const canvas = { length: 300, breadth: 200, isStrip: false, labelExtent: 13, formatLabel: String };
    const plot = new Plot(history, { ...canvas, channel: getChannel(BARO), units: {}, windowMin, trend: 'none' });
    return plot.draw(now).line.split('M').length - 1;
}

test('a one-second gust and lull are still there 23 hours later', () => {
    const samples = createSamples(DAY_SEC, 1000, (second) => ({ 3600: 41, 3601: 2 })[second] ?? 12);
    const buckets = createHistory(TWS, samples).getBuckets(TWS, 0, Infinity, COARSEST_TIER);
    expect(buckets.filter(({ max }) => max > 12)).toMatchObject([{ min: 2, max: 41 }]);
});

test('three days of a bearing take under 1.2 MB', () => {
    const lastHour = createSamples(36_000, 100, () => 10, 3 * DAY_SEC * 1000);
    const history = createHistory(TWD, [...createSamples(3 * DAY_SEC / 10, 10_000, () => 10), ...lastHour]);
    expect(countBufferBytes(history)).toBeLessThan(1.2e6);
});

describe.each([180, 1440])('in the %d-minute window, a barometer that sends once a minute', (windowMin) => {
    const samples = createSamples(120, 60_000, (minute) => 1010 - minute / 60);

    test('draws one line', () => {
        expect(countLineSegments(createHistory(BARO, samples), windowMin, 7_200_000)).toBe(1);
    });

    test('shows a dropout of a quarter of an hour', () => {
        const history = createHistory(BARO, [...samples.slice(0, 50), ...samples.slice(65)]);
        expect(countLineSegments(history, windowMin, 7_200_000)).toBe(2);
    });
});

test.each([1, 4, 5, 6, 13, 15, 16, 17])('channel %d is recorded before it is graphed', (channelId) => {
    const pipeline = createPipeline('navigation');
    const history = new History(pipeline.readings);
    pipeline.streamLines(1, [`0,${channelId},${channelId === BARO ? 1010 : 12}`]);
    expect(history.getBuckets(channelId, 0, Infinity, COARSEST_TIER)).toHaveLength(1);
});
