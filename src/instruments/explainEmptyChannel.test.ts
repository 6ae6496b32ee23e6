import createPipeline, { getChannelId } from '../../test/pipeline';
import explainEmptyChannel from './explainEmptyChannel';

const TRUE_WIND = 'IIMWV,40,T,12,N,A';
const LOG = 'IIVHW,,T,,M,6,N,,K';

test.each([
    ['nmea', [TRUE_WIND], 'TWS', null],
    ['nmea', [], 'TWS', { kind: 'noData' }],
    ['nmea', [TRUE_WIND], 'TWD', { kind: 'needs', requirements: ['heading'] }],
    ['nmea', [LOG], 'VMG', { kind: 'needs', requirements: ['wind'] }],
    ['nmea', [LOG], 'Drift', { kind: 'needs', requirements: ['heading', 'fix'] }],
    ['nmea', [LOG, TRUE_WIND], 'Polar %', { kind: 'needs', requirements: ['polar'] }],
    ['nmea', [LOG, TRUE_WIND], 'Targ BSP', { kind: 'needs', requirements: ['targets'] }],
    ['nmea', [LOG, TRUE_WIND, 'IIHDT,9,T'], 'Lay Time', { kind: 'needs', requirements: ['mark'] }],
    ['nmea', [LOG], 'Depth', { kind: 'notSent' }],
    ['nmea', [LOG], 'Forestay', { kind: 'expeditionOnly' }],
    ['navigation', ['0,1,7'], 'Depth', { kind: 'txFilter' }],
])('with %s lines %j, %s is explained as %j', (sourceType, bodies, label, expected) => {
    const pipeline = createPipeline(sourceType);
    pipeline.streamLines(1, bodies);
    const settings = { sourceType, boat: pipeline.getBoat() };
    expect(explainEmptyChannel(getChannelId(label), settings, pipeline.readings, 0)).toEqual(expected);
});
