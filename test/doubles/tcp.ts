import { DeviceEventEmitter, NativeModules } from 'react-native';

const CONNECT_DELAY_MS = 5;

const createInitialState = () => ({
    /** The connect options of each open socket, by id. */
    clients: new Map(),
    /** Java's message for a failed connect. */
    connectError: null,
});

const emit = (event, id, fields = {}) => DeviceEventEmitter.emit(event, { id, ...fields });
const emitToAll = (event, fields) => [...tcpModule.clients.keys()].forEach((id) => emit(event, id, fields));

/** The Java side of react-native-tcp-socket, with our patch. The library's JavaScript runs over it. */
export const tcpModule = {
    ...createInitialState(),
    receive: (text) => emitToAll('data', { data: btoa(text) }),
    /** The server closes its side. Java keeps the socket until JavaScript ends it. */
    receiveEnd: () => emitToAll('end'),
    /** A read fails. Java keeps the socket until JavaScript destroys it. */
    failRead: (error) => emitToAll('error', { error }),
};

function destroy(id) {
    setTimeout(() => {
        if (tcpModule.clients.delete(id)) emit('close', id, { hadError: false });
    });
}

NativeModules.TcpSockets = {
    connect(id, host, port, options) {
        tcpModule.clients.set(id, options);
        setTimeout(() => {
            if (tcpModule.connectError) emit('error', id, { error: tcpModule.connectError });
            else emit('connect', id, { connection: { remoteAddress: host, remotePort: port } });
        }, CONNECT_DELAY_MS);
    },
    destroy,
    end: destroy,
    addListener() {},
    removeListeners() {},
};

beforeEach(() => {
    Object.assign(tcpModule, createInitialState());
});
