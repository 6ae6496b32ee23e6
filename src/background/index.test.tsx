import { setAlwaysRecording } from '@/store/alarms';
import { changeSettings } from '@/store/settings';
import { setTimer } from '@/store/start/actions';
import BackgroundWatch from '.';
import { SUBSCRIBED } from '../../dev/scenes';
import { armAlarm, streamShallowDepth } from '../../test/alarms';
import runApp, { wait } from '../../test/runApp';

let app;

const isRunning = () => app.background.isRunning.get();
const getNotificationText = () => app.background.notification.get()?.text;

async function setShallowAlarm(isArmed) {
    armAlarm(app, 'shallow', { isArmed });
    await wait(500);
}

beforeEach(async () => {
    app = await runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
    new BackgroundWatch(app).start();
});

test('the service is off by default', async () => {
    await streamShallowDepth(app);
    expect(isRunning()).toBe(false);
});

test('an armed alarm starts it, and the notification names the alarm', async () => {
    await setShallowAlarm(true);
    expect(getNotificationText()).toBe('Shallow');
});

test('the notification appears once its permission is granted', async () => {
    app.background.mode = 'refused';
    await setShallowAlarm(true);
    app.background.mode = 'allowed';
    await wait(500);
    expect(getNotificationText()).toBe('Shallow');
});

test('disarming the last alarm stops it', async () => {
    await setShallowAlarm(true);
    await setShallowAlarm(false);
    expect(isRunning()).toBe(false);
});

test.each([[59, true], [70, false]])('%d s into a one-minute countdown, running is %s', async (seconds, expected) => {
    app.dispatch(setTimer(60));
    await wait(seconds * 1000);
    expect(isRunning()).toBe(expected);
});

test('Demo\'s countdown does not start it', async () => {
    app.dispatch(changeSettings({ demo: true }));
    await wait(2000);
    expect(isRunning()).toBe(false);
});

test('the setting starts it', async () => {
    app.dispatch(setAlwaysRecording(true));
    await wait(500);
    expect(isRunning()).toBe(true);
});

test('it is not started from the background', async () => {
    app.system.foreground.emit(false);
    await setShallowAlarm(true);
    expect(isRunning()).toBe(false);
});

test('if it cannot start, the failure is reported and the alarm still sounds', async () => {
    app.background.mode = 'failing';
    await setShallowAlarm(true);
    await streamShallowDepth(app);
    expect({ state: app.watchState.get(), isSounding: app.alarms.isSounding() }).toEqual({
        state: 'failed',
        isSounding: true,
    });
});

test('after Stop, an app that is still open sounds its alarms', async () => {
    await setShallowAlarm(true);
    app.background.actions.emit('stop');
    await streamShallowDepth(app);
    expect(app.sound.playTone).toHaveBeenCalled();
});

describe('with an alarm raised while the screen is off', () => {
    beforeEach(async () => {
        await setShallowAlarm(true);
        app.system.foreground.emit(false);
        await streamShallowDepth(app);
    });

    test('the notification shows it', () => {
        expect(getNotificationText()).toBe('Shallow: 2.1 m, under 3.0 m');
    });

    test('Silence silences it', () => {
        app.background.actions.emit('silence');
        expect(app.alarms.isSounding()).toBe(false);
    });

    test('Stop stops the service', async () => {
        app.background.actions.emit('stop');
        await wait(60_000);
        expect(isRunning()).toBe(false);
    });

    test('opening the app after Stop starts it again', async () => {
        app.background.actions.emit('stop');
        app.system.foreground.emit(true);
        await wait(500);
        expect(isRunning()).toBe(true);
    });
});
