import { exp, nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import Discovery from './Discovery';

const GATEWAY = { address: '127.0.0.1', port: 4000 };
const HEADING = nmea('IIHDT,10,T');

let app;
let discovery;

beforeEach(async () => {
    app = await runApp();
    app.tcp.servers.add('127.0.0.1:39150');
    app.socket.busyPorts.add(2000);
    const options = { listenPort: 5001, boatNumber: 0, lastServer: { address: '127.0.0.7', port: 4001 } };
    discovery = new Discovery(app.instruments.sources, app.wifi, options);
    await wait(100);
});

test('finds both formats on UDP', () => {
    app.socket.receive(5010, exp('0,1,7,5,12'));
    app.socket.receive(11_101, HEADING);
    expect(discovery.getReport().usable).toMatchObject([
        { config: { port: 5010 }, format: { sourceType: 'navigation' }, channelIds: [1, 5] },
        { config: { port: 11_101 }, format: { sourceType: 'nmea' }, channelIds: [13] },
    ]);
});

test('finds a TCP server on the gateway address', () => {
    app.tcp.receive(HEADING);
    expect(discovery.getReport().usable).toMatchObject([{ config: { kind: 'tcp', port: 39_150 } }]);
});

test('offers only UDP where a source sends the same on both', () => {
    app.tcp.receive(HEADING);
    app.socket.receive(10_110, HEADING, GATEWAY);
    expect(discovery.getReport().usable).toMatchObject([{ config: { kind: 'udp' } }]);
});

test('also offers TCP where it has channels that UDP lacks', () => {
    app.tcp.receive(HEADING + nmea('SDDPT,5,0'));
    app.socket.receive(10_110, HEADING, GATEWAY);
    expect(discovery.getReport().usable.map(({ config }) => config.kind)).toEqual(['udp', 'tcp']);
});

test('connects to the gateway and the last server only', () => {
    expect(new Set(app.tcp.attempts.map(({ address }) => address))).toEqual(new Set(['127.0.0.1', '127.0.0.7']));
});

test('diagnoses unusable traffic once for each port', () => {
    app.socket.receive(1456, '10:00:00.000 R 09FD0205 FF 58 02 AE 1E 02 FF FF\r\n');
    expect(discovery.getReport().unusable).toMatchObject([{ diagnosis: { cause: 'nmea2000' } }]);
});

test('reports the ports that are in use', () => {
    expect(discovery.getReport().busyPorts).toEqual([2000]);
});

test('closes what it opened, and leaves the display its port', async () => {
    discovery.stop();
    app.socket.busyPorts.clear();
    await wait(5000);
    expect([...app.socket.listeners.keys()]).toEqual([5001]);
    expect(app.tcp.connections.size).toBe(0);
});
