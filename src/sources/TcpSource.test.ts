import { HDG } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import { nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import SourceProbe from './SourceProbe';

const SERVER = '127.0.0.1:10110';
const HEADING = nmea('IIHDT,63,T');

let app;
const getHeading = () => app.instruments.readings.get(HDG)?.value;
const getTcpState = () => app.instruments.link.status.get().tcpState;

beforeEach(async () => {
    app = await runApp({
        saved: { settings: { sourceType: 'nmea', transport: 'tcp', tcpAddress: '127.0.0.1' } },
        prepare: ({ tcp }) => tcp.servers.add(SERVER),
    });
    await wait(100);
});

test('a line may be cut anywhere', () => {
    [...HEADING].forEach((character) => app.tcp.receive(character));
    expect(getHeading()).toBe(63);
});

test('half a line is not joined across a reconnect', async () => {
    app.tcp.receive(HEADING.slice(0, 8));
    app.tcp.resetConnections();
    await wait(1500);
    app.tcp.receive(HEADING.slice(8));
    expect(getHeading()).toBeUndefined();
});

describe.each([
    ['refused', (tcp) => tcp.servers.clear()],
    ['unreachable', (tcp) => Object.assign(tcp, { isReachable: false })],
])('while the server is %s', (expectedState, stopServer) => {
    beforeEach(async () => {
        stopServer(app.tcp);
        app.tcp.resetConnections();
        await wait(20_000);
    });

    test('the status says so', () => {
        expect(getTcpState()).toBe(expectedState);
    });

    test('it reconnects within 3 s of the server\'s return', async () => {
        app.tcp.isReachable = true;
        app.tcp.servers.add(SERVER);
        await wait(3000);
        app.tcp.receive(HEADING);
        expect(getHeading()).toBe(63);
    });
});

test('the status is connecting after a reset', async () => {
    app.tcp.receive(HEADING);
    app.tcp.resetConnections();
    await wait(100);
    expect(getTcpState()).toBe('connecting');
});

test('a half-open connection is replaced after 10 s of silence', async () => {
    app.tcp.receive(HEADING);
    await wait(9900);
    expect(app.tcp.attempts).toHaveLength(1);
    await wait(2000);
    expect(app.tcp.attempts).toHaveLength(2);
});

test('a server that sends nothing stays silent through reconnects', async () => {
    await wait(1000);
    const states = new Set([getTcpState()]);
    app.instruments.link.status.subscribe(() => states.add(getTcpState()));
    await wait(40_000);
    expect([...states]).toEqual(['silent']);
});

test('there is never a second connection', async () => {
    const config = { kind: 'tcp', address: '127.0.0.1', port: 10_110 };
    const probe = new SourceProbe(app.instruments.sources, config, { sourceType: 'nmea' });
    await wait(100);
    probe.stop();
    for (const changes of [{ demo: true }, { demo: false }, { transport: 'udp' }, { transport: 'tcp' }]) {
        app.dispatch(changeSettings(changes));
        await wait(1);
    }
    await wait(30_000);
    expect(app.tcp.maxConnectionCount).toBe(1);
});

test('nothing is attempted without an address', async () => {
    app.dispatch(changeSettings({ tcpAddress: '' }));
    await wait(5000);
    expect(getTcpState()).toBe('noAddress');
    expect(app.tcp.attempts).toHaveLength(1);
});
