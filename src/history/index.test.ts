import { DEPTH, HDG, SET, TWD, TWS } from '@/channels/ids';
import countBufferBytes from '../../dev/bench/countBufferBytes';
import { createHistory, createSamples } from '../../test/history';
import createPipeline from '../../test/pipeline';
import History from '.';

let pipeline;
let history;
const setGraphed = (...graphed) => history.setRecordedChannels({ graphed, damped: [] });
const getMinima = (channelId) => history.getBuckets(channelId, 0).map(({ min }) => Math.round(min));

beforeEach(() => {
    pipeline = createPipeline('nmea', 'magnetic');
    history = new History(pipeline.readings);
});

test('a query returns the buckets between two times', () => {
    pipeline.streamLines(5, (second) => [`IIHDM,${second},M`]);
    expect(history.getBuckets(HDG, 1000, 3000).map(({ min }) => min)).toEqual([1, 2, 3]);
});

test('a channel takes no buffer before its first sample', () => {
    setGraphed(...Array(400).keys());
    expect(countBufferBytes(history)).toBe(0);
});

test('40 minutes at 50 Hz take under 1.2 MB', () => {
    const samples = createSamples(2400 * 50, 20, () => 10);
    expect(countBufferBytes(createHistory(TWS, samples))).toBeLessThan(1.2e6);
});

test('a channel that is removed from its graph and added back has its whole history', () => {
    setGraphed(DEPTH);
    pipeline.streamLines(1, ['SDDPT,10,0']);
    setGraphed();
    pipeline.streamLines(1, ['SDDPT,11,0']);
    setGraphed(DEPTH);
    expect(getMinima(DEPTH)).toEqual([10, 11]);
});

test('a calculated channel keeps its history while it is empty', () => {
    setGraphed(SET);
    pipeline.streamLines(10, ['IIVHW,,T,90,M,6,N,,K', 'GPVTG,,T,90,M,7,N,,K']);
    pipeline.streamLines(20, ['IIVHW,,T,90,M,6,N,,K', 'GPVTG,,T,90,M,6,N,,K']);
    expect(getMinima(SET)).toContain(90);
});

test('a change of north converts the history of a bearing that is sent in both', () => {
    pipeline.streamLines(2, ['WIMWD,110,T,100,M,10,N,,M']);
    pipeline.readings.setNorth('true');
    pipeline.streamLines(1, ['WIMWD,110,T,100,M,10,N,,M']);
    expect(getMinima(TWD)).toEqual([110, 110, 110]);
});

describe('with HDT and HDM and no variation', () => {
    const BOTH = ['IIHDM,100,M', 'IIHDT,110,T'];

    beforeEach(() => pipeline.streamLines(2, BOTH));

    test('a link dropout keeps the history', () => {
        pipeline.streamLines(10, []);
        pipeline.streamLines(1, BOTH);
        expect(getMinima(HDG)).toEqual([110, 110, 110]);
    });

    test('a failover never mixes the two norths', () => {
        pipeline.streamLines(7, ['IIHDM,100,M']);
        expect(getMinima(HDG)).not.toContain(110);
    });

    test('the history from before a failover returns with its source', () => {
        pipeline.streamLines(7, ['IIHDM,100,M']);
        pipeline.streamLines(1, BOTH);
        expect(getMinima(HDG)).toEqual([110, 110, 110]);
    });
});
