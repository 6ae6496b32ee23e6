import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket } from 'ws';
import { freePort, openPeer } from '../../test/udp';
import attachBridge from './bridge';
import * as tcp from './tcp';
import * as udp from './udp';

let server;
let host;
let tabs;

function connect(headers = { origin: `http://${host}` }) {
    const tab = new WebSocket(`ws://${host}/udp`, { headers });
    return once(tab, 'open').then(() => tabs.push(tab) && tab);
}

const next = async (tab) => JSON.parse((await once(tab, 'message'))[0]);

function ask(tab, request) {
    tab.send(JSON.stringify({ id: 1, ...request }));
    return next(tab);
}

beforeEach(async () => {
    jest.useRealTimers();
    tabs = [];
    server = createServer();
    attachBridge(server, false);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    host = `127.0.0.1:${server.address().port}`;
});

afterEach(async () => {
    tabs.forEach((tab) => tab.close());
    await once(server.close(), 'close');
});

test('two tabs share a port, and one goes on when the other closes', async () => {
    const [first, second, boat, port] = await Promise.all([connect(), connect(), openPeer(), freePort()]);
    await Promise.all([first, second].map((tab) => ask(tab, { type: 'listen', port })));
    first.close();
    await once(first, 'close');
    boat.send('caf\xe9', port);
    expect(await next(second)).toEqual({ type: 'datagram', id: 1, address: '127.0.0.1', port: boat.port, text: 'caf\xe9' });
    boat.close();
});

test.each([{}, { origin: 'http://127.0.0.1:1' }, { origin: 'http://other.test', host: 'other.test' }])('a page with %j is refused', async (headers) => {
    await expect(connect(headers)).rejects.toThrow('403');
});

test('nothing is sent beyond loopback', async () => {
    const send = jest.spyOn(udp, 'sendUdp').mockResolvedValue();
    const { error } = await ask(await connect(), { type: 'send', address: '192.0.2.1', port: 5000, text: 'x' });
    expect([error.message, send.mock.calls]).toEqual([expect.stringContaining('BOAT_NETWORK=on'), []]);
    send.mockRestore();
});

test('no TCP connection is made beyond loopback', async () => {
    const connectTcp = jest.spyOn(tcp, 'connectTcp').mockRejectedValue(new Error('Mock connect'));
    const { error } = await ask(await connect(), { type: 'connect', address: '192.0.2.1', port: 5000 });
    expect(error.message).toContain('BOAT_NETWORK=on');
    connectTcp.mockRestore();
});
