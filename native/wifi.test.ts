import { radio } from '../test/doubles/networkInfo';
import wifi from './wifi';

it.each([[2437, true], [5180, true], [-1, false], [null, false]])('takes frequency %p as connected: %p', async (mhz, on) => {
    radio.frequency = mhz;
    expect(await wifi.isConnected()).toBe(on);
});

test.each([
    [2412, '127.0.0.1', '127.0.0.1'],
    [2412, '0.0.0.0', null],
    [-1, '127.0.0.1', null],
])('at %d MHz, a reported gateway of %s is %s', async (frequency, gateway, expected) => {
    Object.assign(radio, { frequency, gateway });
    expect(await wifi.getGatewayAddress()).toBe(expected);
});
