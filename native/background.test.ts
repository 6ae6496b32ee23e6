import { readFileSync } from 'node:fs';
import { phone, settle, wait } from '../test/doubles/phone';
import { udp } from '../test/doubles/udp';
import { NOTIFICATION, watch } from '../test/doubles/watch';
import background, { runWatchTask, WATCH_TASK_NAME } from './background';
import UdpService from './socket';

const startService = () => settle(background.start(NOTIFICATION), 6000);

beforeEach(() => {
    watch.runTask = runWatchTask;
});

test('the task name is the one that the service starts', () => {
    expect(readFileSync('android/app/src/main/java/com/luffline/WatchService.kt', 'utf8'))
        .toContain(`TASK_NAME = "${WATCH_TASK_NAME}"`);
});

test('start resolves once the task runs', async () => {
    await startService();
    expect(background.isRunning.get()).toBe(true);
});

test.each(['startService', 'startForeground'])('start rejects if %s fails', async (failingCall) => {
    watch.failingCall = failingCall;
    await expect(startService()).rejects.toThrow();
});

test('stop ends the task, which removes the notification', async () => {
    await startService();
    background.stop();
    await wait();
    expect(watch.notification).toBeNull();
});

test('a service that Android destroys is no longer running', async () => {
    await startService();
    watch.destroyService();
    expect(background.isRunning.get()).toBe(false);
});

test.each([['com.luffline.SILENCE', 'silence'], ['com.luffline.STOP', 'stop']])('%s is the %s action', (intent, expected) => {
    const listener = jest.fn();
    background.onAction(listener);
    watch.pressAction(intent);
    expect(listener).toHaveBeenCalledWith(expected);
});

describe('with the service running and the screen off', () => {
    let texts;

    beforeEach(async () => {
        texts = [];
        await settle(new UdpService().listen(5001, ({ text }) => texts.push(text)));
        await startService();
        phone.pause();
    });

    test('the multicast lock stays held', () => {
        expect(phone.multicastLock).toBe(true);
    });

    test('a packet after a dropout is delivered', async () => {
        await wait(60_000);
        udp.receive(5001, 'resumed');
        expect(texts).toEqual(['resumed']);
    });

    test('stopping the service releases the lock', () => {
        background.stop();
        expect(phone.multicastLock).toBe(false);
    });
});
