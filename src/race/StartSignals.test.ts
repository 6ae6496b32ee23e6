import { changeStartOptions } from '@/store/start';
import { setTimer } from '@/store/start/actions';
import { SUBSCRIBED } from '../../dev/scenes';
import { exp } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

let app;
let signalledSeconds;

async function launch(sourceType, saved = SUBSCRIBED) {
    app = await runApp({ saved: { ...saved, settings: { sourceType } } });
    signalledSeconds = [];
    app.sound.playTone.mockImplementation(() => {
        signalledSeconds.push(app.instruments.countdown.getSecondsLeft(app.clock.now()));
    });
}

async function streamLines(seconds, getBody) {
    for (let second = 0; second < seconds; second++) {
        app.receivePacket(exp(getBody(second)));
        await wait(1000);
    }
}

const streamTimer = (seconds, from) => streamLines(seconds, (second) => `0,204,${(from - second) * 1e7}`);

test('each mark sounds once, on time', async () => {
    await launch('nmea');
    app.dispatch(setTimer(125));
    await wait(200_000);
    expect(signalledSeconds).toEqual([120, 60, 30, 20, 10, 5, 4, 3, 2, 1, 0]);
});

test('marks that pass during sleep are skipped', async () => {
    await launch('nmea');
    app.dispatch(setTimer(35));
    app.clock.sleep(31_500);
    await wait(40_000);
    expect(signalledSeconds.map(Math.round)).toEqual([3, 2, 1, 0]);
});

test('a Sync back to the last minute does not repeat it', async () => {
    await launch('nmea');
    app.dispatch(setTimer(241));
    await wait(4000);
    app.dispatch(setTimer(240));
    await wait(4000);
    expect(signalledSeconds).toEqual([240]);
});

test('Expedition\'s timer is signalled through a dropout', async () => {
    await launch('navigation');
    await streamTimer(3, 14.5);
    await wait(20_000);
    expect(signalledSeconds).toEqual([10, 5, 4, 3, 2, 1, 0]);
});

test('a timer that Expedition stops sending is not signalled', async () => {
    await launch('navigation');
    await streamTimer(3, 18.5);
    await streamLines(20, () => '0,1,6');
    expect(signalledSeconds).toEqual([]);
});

test('with the sound off, the gun only vibrates', async () => {
    await launch('nmea');
    app.dispatch(changeStartOptions({ hasSound: false }));
    app.dispatch(setTimer(0.5));
    await wait(1000);
    expect({ tones: signalledSeconds, vibrations: app.haptics.vibrate.mock.calls }).toEqual({
        tones: [],
        vibrations: [[1200]],
    });
});

test('a free user gets no signals', async () => {
    await launch('navigation', {});
    await streamTimer(6, 5.5);
    expect(signalledSeconds).toEqual([]);
});

test('the real gun sounds after a Sync to zero is undone', async () => {
    await launch('nmea');
    app.dispatch(setTimer(8));
    app.dispatch(app.dispatch(setTimer(0)));
    await wait(10_000);
    expect(signalledSeconds).toEqual([0, 5, 4, 3, 2, 1, 0]);
});
