import { CATALOGUE, getChannel } from '@/channels/catalogue';
import createPipeline, { expectValues } from '../../../test/pipeline';
import { exp } from '../../../test/lines';
import { readMessage } from './messages';

test.each([
    ['0,207,-0.010,105,1.5', { 'Below Line': -18.52, 'Mark Range': 2778 }],
    ['0,204,-0.000694,206,-150000000', { 'Time to Gun': -59.96, 'Time to Burn': -15 }],
    ['0,44,12,273,8.5', { 'GPS Age': 12, 'Tack Loss Time': 8.5 }],
    ['0,146,0.5,0,40348.25', { 'GPS Time': 43_200, 'UTC': 21_600 }],
    ['0,0,133485444000000000', { UTC: 3600 }],
    ['0,13,058.52,18,-0.0000,6,360.0,2,200', { HDG: 58.52, Heel: 0, TWD: 0, AWA: -160 }],
    ['0,18,-200,128,-7.5', { 'Heel': null, 'Line Bias': -7.5 }],
    ['0,5,646,17,42949672.9,13,6553.5', { TWS: null, Depth: null, HDG: null }],
    ['0,172,42949672.9', { 'User 0': 42_949_672.9 }],
    ['0,48,0,49,0,51,0', { Lat: null, Lon: null, SOG: null }],
    ['0,163,0,164,0', { 'Port End Lat': null }],
    ['0, 1, 6.5,', { BSP: 6.5 }],
])('reads #%s', (body, values) => {
    const pipeline = createPipeline('navigation');
    pipeline.receiveText(exp(body));
    expectValues(pipeline, values);
    expect(pipeline.statistics.droppedCount).toBe(0);
});

test.each(['0,1,6.5,5', '0,1.5,6', '0,-1,6', '0,,6', '0,1,6,5,1e3', `0,1,${'9'.repeat(400)}`])('drops the whole of #%s', (body) => {
    const pipeline = createPipeline('navigation');
    pipeline.receiveText(exp(body));
    expect(pipeline.readings.getChannelIds()).toEqual([]);
    expect(pipeline.statistics.droppedCount).toBe(1);
});

test('the table holds every standard channel under its id, and names those beyond it', () => {
    expect(CATALOGUE.map(({ id }) => id)).toEqual([...Array(418).keys()]);
    expect(new Set(CATALOGUE.map(({ label }) => label)).size).toBe(418);
    expect([172, 203, 418].map((id) => getChannel(id).label)).toEqual(['User 0', 'User 31', 'Channel 418']);
});

test('a sail name reaches its channel as text', () => {
    const pipeline = createPipeline('navigation');
    pipeline.receiveText(exp('S,N,A2'));
    expect(pipeline.getReading('Next Sail').text).toBe('A2');
});

test.each([
    ['ack,4f', { kind: 'ack', checksum: '4F' }],
    ['M,ACTIVE,Gate, left,50.10,-1.2,P', { kind: 'activeMark', mark: { name: 'Gate, left', place: '50.1,-1.2' } }],
    ['S,CHANNELNAME,172,,JibTack', { kind: 'channelName', channelId: 172, name: 'JibTack' }],
    ['M,3,Other,50,1,P', null],
    ['M,NEXT', null],
])('#%s as a message', (body, message) => {
    expect(readMessage(body.split(','))).toEqual(message);
});
