import { CATALOGUE } from '@/channels/catalogue';
import { BSP, TWD } from '@/channels/ids';
import { changeSettings, chooseSource } from '@/store/settings';
import { exp, nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import { searchPorts, testPort } from '@/live/link/survey';

let app;
const status = () => app.instruments.link.status.get();
const problem = () => app.instruments.link.problem.get();

async function stream(text, seconds) {
    for (let step = 0; step < seconds * 10; step++) {
        app.hear(text);
        await wait(100);
    }
}

beforeEach(async () => {
    app = await runApp();
});

test('the link goes green, amber and red as packets stop', async () => {
    await stream(exp('0,1,7'), 4);
    expect([status(), problem()]).toMatchObject([{ health: 'live', packetsPerSecond: 10 }, null]);
    await wait(2500);
    expect(status().health).toBe('late');
    await wait(8000);
    expect([status(), problem()]).toMatchObject([{ health: 'lost', packetsPerSecond: 0 }, { kind: 'noData' }]);
});

test('without Wi-Fi the port stays bound, and packets count as Wi-Fi', async () => {
    app.wifi.isConnected.mockResolvedValue(false);
    await wait(2000);
    expect(status()).toMatchObject({ health: 'lost', onWifi: false });
    app.hear(exp('0,1,7'));
    expect(status()).toMatchObject({ health: 'live', onWifi: true });
});

test('after sleep the link is lost before any timer has run', () => {
    app.hear(exp('0,1,7'));
    app.clock.sleep(600_000);
    app.system.foreground.emit(true);
    expect(status().health).toBe('lost');
});

test('a port in use suggests another, and is taken as soon as it is free', async () => {
    app.socket.busyPorts.add(6000);
    app.dispatch(changeSettings({ listenPort: 6000 }));
    await wait(0);
    expect(problem()).toMatchObject({ kind: 'port', fault: 'inUse', port: 6000, suggestedPort: 6001 });
    app.socket.busyPorts.clear();
    await wait(3000);
    expect([problem(), [...app.socket.listeners.keys()]]).toEqual([{ kind: 'noData' }, [6000]]);
});

test.each([[nmea('IIHDT,10,T'), 'nmea'], ['hello\n', null]])('packets of %j are unusable and look like %s', async (text, looksLike) => {
    await stream(text, 2);
    expect(problem()).toEqual({ kind: 'unusable', looksLike });
});

test('changing the source moves to its port, and clears values and history', async () => {
    await stream(exp('0,1,7'), 1);
    app.dispatch(chooseSource('nmea'));
    await wait(0);
    const { first, end } = app.instruments.history.get(BSP);
    expect([app.instruments.readings.channelIds(), end - first, [...app.socket.listeners.keys()]]).toEqual([[], 0, [10_110]]);
});

test('Demo fills every channel at 2 Hz, keeps real data out, and leaves nothing behind', async () => {
    app.dispatch(changeSettings({ demo: true }));
    const series = app.instruments.history.get(TWD);
    const updates = jest.fn();
    app.instruments.readings.subscribe(BSP, updates);
    await stream(exp('0,1,99'), 2);
    expect(updates).toHaveBeenCalledTimes(4);
    expect(app.instruments.readings.channelIds()).toHaveLength(CATALOGUE.length);
    expect(app.instruments.readings.get(BSP).value).toBeLessThan(15);
    expect(series.end - series.first).toBeGreaterThan(3600);
    expect(problem()).toEqual({ kind: 'boatHeard', sourceType: 'navigation' });

    app.dispatch(changeSettings({ demo: false }));
    await wait(1000);
    expect([app.instruments.readings.channelIds(), series.end - series.first, app.state().channels.ids]).toEqual([[], 0, []]);
});

test('Test shares the listener, and names why lines were dropped', () => {
    const survey = testPort(app.instruments.ports, 5001, 'navigation');
    app.hear(`${exp('0,1,7')}#0,5,12\r\n`);
    survey.stop();
    app.hear(exp('0,1,8'));
    expect(survey.report()).toMatchObject({ packets: 1, senders: ['127.0.0.2'], channelIds: [1], drops: { noChecksum: 1 } });
    expect(app.instruments.readings.get(BSP).value).toBe(8);
});

test('the search hears both formats, skips busy ports, sends nothing and frees what it took', async () => {
    app.socket.busyPorts.add(2000);
    const survey = searchPorts(app.instruments.ports, 5001);
    await wait(0);
    app.socket.receive(1457, nmea('IIHDT,10,T'));
    app.socket.receive(5010, exp('0,1,7,5,12'));
    app.socket.receive(5000, exp('M,QUERY'));
    survey.stop();
    expect(survey.report()).toMatchObject({
        findings: [{ port: 1457, sourceType: 'nmea', channels: 1 }, { port: 5010, sourceType: 'navigation', channels: 2 }],
        busyPorts: [2000],
    });
    app.socket.busyPorts.clear();
    await wait(5000);
    expect([app.socket.sent, [...app.socket.listeners.keys()]]).toEqual([[], [5001]]);
});
