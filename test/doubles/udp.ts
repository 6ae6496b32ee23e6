import { DeviceEventEmitter, NativeModules } from 'react-native';
import { device, phone } from './phone';

type Callback = (error?: { key: string; message: string | null } | null, result?: object | null) => void;

interface Client {
    port?: number;
    /** The network that the process was tied to at the bind. */
    network?: number | null;
    receiving?: boolean;
}

export const BOAT = { address: '127.0.0.2', port: 5000 };

const initial = () => ({
    clients: new Map<number, Client>(),
    sent: [] as { text: string; address: string; port: number; network?: number | null }[],
    /** Java's message for each port that cannot be bound. */
    bindErrors: new Map<number, string | null>(),
    sendError: null as string | null,
    /** In ms. Closing is the slowest, so a bind that does not wait overtakes it. */
    delays: { bind: 2, send: 1, close: 5 },
    binds: 0,
    /** Binds of a port that the app still held. They succeed, since the library always sets SO_REUSEADDR. */
    doubleBinds: 0,
});

/** The Java side of react-native-udp, with our patch's time stamps. The library's own JavaScript runs over it. */
export const udp = {
    ...initial(),
    openPorts: () => [...udp.clients.values()].map(({ port }) => port),
    /** A packet reaches the newest socket on a port (0 for the command socket), and JavaScript `lateMs` afterwards. */
    receive(port: number, text: string, lateMs = 0) {
        const [id, client] = [...udp.clients].reverse().find(([, other]) => other.port === port) ?? [];
        if (client?.receiving) {
            const ts = String(device.elapsedRealtime() - lateMs);
            DeviceEventEmitter.emit(`udp-${id}-data`, { ...BOAT, data: btoa(text), ts });
        }
    },
    /** An I/O error ends each receive loop, and is only logged. */
    breakReceivers() {
        udp.clients.forEach((client) => Object.assign(client, { receiving: false }));
    },
};

function withClient(id: number, delay: number, callback: Callback, job: (client: Client) => void) {
    setTimeout(() => {
        const client = udp.clients.get(id);
        return client ? job(client) : callback({ key: 'clientNotFound', message: `no client found with id ${id}` }, null);
    }, delay);
}

NativeModules.UdpSockets = {
    createSocket: (id: number) => udp.clients.set(id, {}),
    bind(id: number, port: number, address: string, _options: object, callback: Callback) {
        withClient(id, udp.delays.bind, callback, (client) => {
            const message = udp.bindErrors.get(port);
            if (message !== undefined) {
                callback({ key: 'socketAlreadyBoundError', message });
                return;
            }
            udp.binds++;
            udp.doubleBinds += Number(udp.openPorts().includes(port));
            Object.assign(client, { port, network: phone.processNetwork, receiving: true });
            callback(null, { address, port });
        });
    },
    send(id: number, base64: string, port: number, address: string, callback: Callback) {
        withClient(id, 0, callback, ({ network }) => setTimeout(() => {
            // A close drops queued sends without a callback.
            if (!udp.clients.has(id)) {
                return;
            }
            const networkGone = network !== null && network !== phone.wifi;
            const message = networkGone ? 'sendto failed: ENETUNREACH (Network is unreachable)' : udp.sendError;
            if (message) {
                callback({ key: 'sendError', message });
                return;
            }
            udp.sent.push({ text: atob(base64), address, port, network });
            callback();
        }, udp.delays.send));
    },
    close(id: number, callback: Callback) {
        withClient(id, udp.delays.close, callback, () => {
            callback();
            udp.clients.delete(id);
        });
    },
};

beforeEach(() => {
    Object.assign(udp, initial());
    // Outside a release, the library logs each bind and close.
    jest.spyOn(console, 'log').mockImplementation(() => {});
});
