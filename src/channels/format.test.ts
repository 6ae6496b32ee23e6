import { CATALOGUE } from './catalogue';
import { formatSided, formatValue } from './format';
import { legBetween } from './geo';

const UNITS = { speedUnit: 'kn', depthUnit: 'm', north: 'magnetic' };

test.each([
    ['HDG', 359.6, '000'], ['HDG', 7.4, '007'], ['TWA', -43, '317'], ['TWA', -0.4, '0'], ['Heel', -19.2, '-19'],
    ['Rudder', -0.04, '0.0'], ['Time to Gun', 299.98, '5:00'], ['Time to Gun', -61, '-1:01'], ['Time to Gun', -0.2, '0:00'],
    ['Mark Time', 3599.7, '1:00:00'], ['GPS Time', 86_399.8, '00:00:00'], ['Lat', -33.999_999, '34°00.000\'S'],
    ['Lon', 2.65, '002°39.000\'E'], ['Below Line', 214.3, '214'], ['Mark Range', 2778, '1.50'],
    ['BSP', 10, '5.1', { speedUnit: 'm/s' }], ['BSP', 10, '18.5', { speedUnit: 'km/h' }], ['BSP', 10, '11.5', { speedUnit: 'mph' }],
    ['BSP', 6.35, '6.4'], ['BSP', 1.45, '1.5'], ['VMG', -1.005, '-1.01'], ['HDG', 10.5, '011'],
    ['Depth', 10, '32.8', { depthUnit: 'ft' }], ['Depth', 10, '5.5', { depthUnit: 'fm' }],
].map(([label, value, text, units]) => ({ label, value, text, units })))('$label $value shows as $text', ({ label, value, text, units }) => {
    expect(formatValue(CATALOGUE.find((channel) => channel.label === label), value, { ...UNITS, ...units })).toBe(text);
});

test.each([[-43, '43', 'port'], [150, '150', 'starboard'], [-179.8, '180', null], [0.2, '0', null]])('%d is %s %s', (angle, text, side) => {
    expect(formatSided(angle)).toEqual({ text, side });
});

test('range and bearing hold over a boat length, and across the date line', () => {
    expect(legBetween({ lat: 60, lon: 5 }, { lat: 59.9999, lon: 5 })).toEqual({ metres: expect.closeTo(11.11), bearing: 180 });
    expect(legBetween({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 })).toEqual({ metres: expect.closeTo(2222.4), bearing: 90 });
});
