import { CATALOGUE } from '@/channels/catalogue';
import createSearch from './search';

const search = createSearch([...CATALOGUE]);
const labels = (query, heard = []) => search(query, new Set(heard)).map(({ label }) => label);

test.each([
    ['boat speed', 'BSP'], ['  BOAT   Speed ', 'BSP'], ['boatspeed', 'BSP'], ['tws', 'TWS'], ['heding', 'HDG'], ['depth', 'Depth'],
    ['countdown', 'Time to Gun'], ['user 3', 'User 3'], ['speed wind true', 'TWS'], ['user1', 'User 1'], ['heading', 'HDG'],
    ['compass', 'HDG'], ['water temp', 'Sea Temp'], ['waypoint distance', 'Mark Range'],
    ['STW', 'BSP'], ['speed through water', 'BSP'], ['DTW', 'Mark Range'], ['BTW', 'Mark Brg'], ['TTB', 'Time to Burn'],
    ['TTG', 'Time to Gun'], ['DTL', 'Dist to Line'], ['roll', 'Heel'], ['pitch', 'Trim'], ['position', 'Lat'],
    ['hedaing', 'HDG'], ['dpeth', 'Depth'], ['boat sped', 'BSP'], ['barometre', 'Baro'], ['Time to start', 'Time to Gun'],
])('%j finds %s first', (query, label) => {
    expect(labels(query)[0]).toBe(label);
});

test('"wind" finds the everyday wind channels first', () => {
    expect(labels('wind').slice(0, 6)).toEqual(expect.arrayContaining(['TWS', 'TWD', 'TWA', 'AWS', 'AWA']));
});

test('without a query it lists what has been heard, and the free four', () => {
    expect(labels('', [175]).sort()).toEqual(['BSP', 'HDG', 'TWD', 'TWS', 'User 3']);
    expect(labels('zzzzqq')).toEqual([]);
});

test('a renamed user channel is still first for its number', () => {
    const channels = CATALOGUE.map((channel) => (channel.label === 'User 2' ? { ...channel, label: 'Ram' } : channel));
    expect(createSearch(channels)('user 2', new Set([192]))[0].label).toBe('Ram');
});
