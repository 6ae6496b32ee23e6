import { radio } from '../test/doubles/networkInfo';
import wifi from './wifi';

it.each([[2437, true], [5180, true], [-1, false], [null, false]])('takes frequency %p as connected: %p', async (mhz, on) => {
    radio.frequency = mhz;
    expect(await wifi.isConnected()).toBe(on);
});
