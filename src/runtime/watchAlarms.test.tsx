import BackgroundWatch from '@/background';
import { setAlwaysRecording } from '@/store/alarms';
import { setEntitlement } from '@/store/entitlement';
import { changeSettings } from '@/store/settings';
import { setTimer } from '@/store/start/actions';
import { SUBSCRIBED } from '../../dev/scenes';
import { armAlarm, streamShallowDepth } from '../../test/alarms';
import runApp, { wait } from '../../test/runApp';

let app;

beforeEach(async () => {
    app = await runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
    new BackgroundWatch(app).start();
});

describe('after the subscription has lapsed', () => {
    beforeEach(async () => {
        armAlarm(app, 'shallow');
        app.dispatch(setAlwaysRecording(true));
        await wait(500);
        app.dispatch(setEntitlement({ ...SUBSCRIBED.entitlement, active: false }));
    });

    test('an armed alarm does not sound', async () => {
        await streamShallowDepth(app);
        expect(app.sound.playTone).not.toHaveBeenCalled();
    });

    test('the background service stops', () => {
        expect(app.background.isRunning.get()).toBe(false);
    });
});

test('an alarm in Demo sounds, but is not logged', async () => {
    app.dispatch(changeSettings({ demo: true }));
    armAlarm(app, 'strongWind', { limit: 1 });
    await wait(10_000);
    expect(app.alarms.isSounding()).toBe(true);
    expect(app.state().alarms.events).toEqual([]);
});

describe('Stop in the notification, with the screen off,', () => {
    test('ends the tones of a raised alarm', async () => {
        armAlarm(app, 'shallow');
        await streamShallowDepth(app);
        expect(app.sound.playTone).toHaveBeenCalled();

        app.system.foreground.emit(false);
        app.background.actions.emit('stop');
        app.sound.playTone.mockClear();
        await streamShallowDepth(app);
        expect(app.sound.playTone).not.toHaveBeenCalled();
    });

    test('ends the signals of a countdown', async () => {
        app.dispatch(setTimer(40));
        await wait(15_000);
        expect(app.sound.playTone).toHaveBeenCalled();

        app.system.foreground.emit(false);
        app.background.actions.emit('stop');
        app.sound.playTone.mockClear();
        await wait(30_000);
        expect(app.sound.playTone).not.toHaveBeenCalled();
    });
});
