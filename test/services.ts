import clock from '../dev/services/clock';
import FakeSocket from '../dev/services/FakeSocket';
import FakeSystem from '../dev/services/FakeSystem';
import FakeTcp from '../dev/services/FakeTcp';
import LocalEntitlement from '../dev/services/LocalEntitlement';

/** Stand-ins for every service. `stored` is the storage itself; `clock.sleep` passes time in which no timer runs. */
export default function createServices({ stored = {}, billing = 'offline' } = {}) {
    let slept = 0;
    return {
        socket: new FakeSocket(),
        tcp: new FakeTcp(),
        system: new FakeSystem(),
        entitlement: new LocalEntitlement({ expiresAt: null }, billing),
        wifi: { isConnected: jest.fn(async () => true), getGatewayAddress: async () => '127.0.0.1' },
        clock: { now: () => clock.now() + slept, wall: () => clock.wall() + slept, sleep: (ms) => (slept += ms) },
        screen: { setKeepAwake: jest.fn(), setBrightness: jest.fn(), setSystemBars: jest.fn() },
        files: { pickFile: jest.fn(async () => null) },
        haptics: { confirm: jest.fn() },
        storage: {
            getItem: jest.fn(async (key) => stored[key] ?? null),
            setItem: jest.fn(async (key, text) => Object.assign(stored, { [key]: text })),
            removeItem: jest.fn(async (key) => delete stored[key]),
        },
    };
}
