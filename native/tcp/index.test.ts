import { phone, settle, wait } from '../../test/doubles/phone';
import { tcpModule } from '../../test/doubles/tcp';
import createTcpService from '.';

const GATEWAY = { address: '127.0.0.1', port: 10_110 };

test.each([
    ['failed to connect to /127.0.0.1 (port 10110): isConnected failed: ECONNREFUSED (Connection refused)', 'refused'],
    ['failed to connect to /127.0.0.1 (port 10110) after 2000ms', 'failed'],
])('%j rejects as %s, and leaves no socket', async (message, fault) => {
    tcpModule.connectError = message;
    await expect(settle(createTcpService().connect(GATEWAY, () => {}))).rejects.toMatchObject({ fault });
    expect(tcpModule.clients.size).toBe(0);
});

test('a connection that opens after the app is paused delivers nothing that waited through a freeze', async () => {
    const onData = jest.fn();
    const connecting = createTcpService().connect(GATEWAY, onData);
    phone.pause();
    await settle(connecting);
    phone.sleep(60_000);
    tcpModule.receive('old');
    expect(onData).not.toHaveBeenCalled();
});

describe('an open connection', () => {
    let connection;
    let onData;

    beforeEach(async () => {
        onData = jest.fn();
        connection = await settle(createTcpService().connect(GATEWAY, onData));
    });

    test('is tied to Wi-Fi', () => {
        expect([...tcpModule.clients.values()]).toMatchObject([{ interface: 'wifi' }]);
    });

    test('delivers each byte as one character', () => {
        tcpModule.receive('caf\xe9');
        expect(onData.mock.calls).toEqual([['caf\xe9']]);
    });

    test.each([
        ['the app closes it', () => connection.close()],
        ['the server closes it', () => tcpModule.receiveEnd()],
        ['it is reset', () => tcpModule.failRead('Connection reset')],
        ['the Wi-Fi network changes', () => Object.assign(phone, { wifi: 101 })],
        ['the app returns from the background', () => [phone.pause(), phone.resume()]],
    ])('releases its socket when %s', async (_, endConnection) => {
        endConnection();
        await settle(connection.closed, 600);
        expect(tcpModule.clients.size).toBe(0);
    });

    test('does not deliver what was buffered while the app was frozen', async () => {
        phone.pause();
        phone.sleep(60_000);
        tcpModule.receive('old');
        await wait();
        expect(onData).not.toHaveBeenCalled();
    });
});
