import { BUILT_IN_CHANNELS } from '@/channels/catalogue';
import { BSP, TWD, VMG } from '@/channels/ids';
import { COARSEST_TIER } from '@/history/tiers';
import { changeSettings, chooseSource } from '@/store/settings';
import allowErrors from '../../test/allowErrors';
import { exp } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

let app;
const status = () => app.instruments.link.status.get();
const problem = () => app.instruments.link.problem.get();

async function stream(text, seconds) {
    for (let step = 0; step < seconds * 10; step++) {
        app.receivePacket(text);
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
    app.receivePacket(exp('0,1,7'));
    expect(status()).toMatchObject({ health: 'live', onWifi: true });
});

test('after sleep the link is lost before any timer has run', () => {
    app.receivePacket(exp('0,1,7'));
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
    expect([problem(), [...app.socket.listeners.keys()]]).toEqual([{ kind: 'noData', port: 6000 }, [6000]]);
});

describe('changing the source', () => {
    beforeEach(async () => {
        await stream(exp('0,1,7'), 1);
        app.dispatch(chooseSource('nmea'));
        await wait(0);
    });

    test('moves to its port', () => {
        expect([...app.socket.listeners.keys()]).toEqual([10_110]);
    });

    test('clears the values and their history', () => {
        expect(app.instruments.readings.getChannelIds()).toEqual([]);
        expect(app.instruments.history.getBuckets(BSP, -Infinity)).toEqual([]);
    });
});

describe('Demo', () => {
    beforeEach(async () => {
        app.dispatch(changeSettings({ demo: true }));
        await wait(1);
    });

    test('updates at 2 Hz', async () => {
        const listener = jest.fn();
        app.instruments.readings.subscribe(BSP, listener);
        await wait(2000);
        expect(listener).toHaveBeenCalledTimes(4);
    });

    test('gives every channel a value', async () => {
        await wait(30_000);
        const emptyChannels = BUILT_IN_CHANNELS.filter(({ id }) => !app.instruments.readings.get(id));
        expect(emptyChannels).toEqual([]);
    });

    test('leaves VMG to the phone', () => {
        expect(app.instruments.readings.get(VMG).origin.kind).toBe('calculation');
    });

    test.each([TWD, VMG])('gives a new graph of channel %d a past of a day', (channelId) => {
        app.instruments.history.setRecordedChannels({ graphed: [channelId], damped: [] });
        const [oldest] = app.instruments.history.getBuckets(channelId, -Infinity, Infinity, COARSEST_TIER);
        expect(app.clock.now() - oldest.at).toBeGreaterThan(23.5 * 3_600_000);
    });

    test('reports real data without showing it', async () => {
        await stream(exp('0,1,99'), 2);
        expect(problem()).toEqual({ kind: 'boatHeard', sourceType: 'navigation' });
        expect(app.instruments.readings.get(BSP).value).toBeLessThan(15);
    });

    test('leaves no value, history or saved channel behind', async () => {
        app.dispatch(changeSettings({ demo: false }));
        await wait(1000);
        expect(app.instruments.readings.getChannelIds()).toEqual([]);
        expect(app.instruments.history.getBuckets(TWD, -Infinity)).toEqual([]);
        expect(app.state().channels.ids).toEqual([]);
    });
});

describe('an exception', () => {
    const throwError = () => {
        throw new Error('Injected failure');
    };

    beforeEach(allowErrors);

    test('from a packet is counted, and the next packet is read', async () => {
        const initialCount = status().exceptionCount;
        jest.spyOn(app.instruments.readings, 'set').mockImplementationOnce(throwError);
        await stream(exp('0,1,7'), 1);
        expect(status().exceptionCount).toBe(initialCount + 1);
        expect(app.instruments.readings.get(BSP).value).toBe(7);
    });

    test('from a tick does not stop the link status', async () => {
        app.instruments.ticks.subscribe(throwError);
        await stream(exp('0,1,7'), 1);
        await wait(11_000);
        expect(status().health).toBe('lost');
    });
});
