import type { Services } from '@/services';
import clock from './clock';
import FakeBackground from './FakeBackground';
import FakeSocket from './FakeSocket';
import FakeSystem from './FakeSystem';
import FakeTcp from './FakeTcp';
import LocalEntitlement from './LocalEntitlement';

/** Services without a browser or a phone. `stored` is the storage itself. */
export default function createFakeServices(
    stored: Partial<Record<string, string>>,
): Services & { socket: FakeSocket; tcp: FakeTcp } {
    return {
        socket: new FakeSocket(),
        tcp: new FakeTcp(),
        system: new FakeSystem(),
        background: new FakeBackground(),
        entitlement: new LocalEntitlement({ expiresAt: null }, 'offline'),
        wifi: { isConnected: async () => true, getGatewayAddress: async () => '127.0.0.1' },
        clock,
        files: { pickFile: async () => null },
        screen: { setKeepAwake() {}, setBrightness() {}, setSystemBars() {} },
        haptics: { vibrate() {} },
        sound: { playTone() {}, getAlarmVolume: () => 1 },
        storage: {
            getItem: async (key) => stored[key] ?? null,
            async setItem(key, text) {
                stored[key] = text;
            },
            async removeItem(key) {
                delete stored[key];
            },
        },
    };
}
