import { movePosition } from '@/channels/geo';
import { BELOW_LINE, PORT_END_LAT, TIME_TO_BURN, TIME_TO_GUN } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import {
    clearLineEnds, confirmDownwindStart, confirmLine, moveGun, setLineEnd, setTimer, swapLineEnds,
} from '@/store/start/actions';
import { SUBSCRIBED } from '../../dev/scenes';
import { nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import { createFixLines, PIN } from '../../test/start';

const HOUR_MS = 3_600_000;

let app;

const getValue = (channelId) => app.instruments.readings.get(channelId)?.value ?? null;
const getSecondsLeft = () => app.instruments.countdown.getSecondsLeft(app.clock.now());

function setLine() {
    app.dispatch(setLineEnd('port', PIN));
    app.dispatch(setLineEnd('starboard', movePosition(PIN, { x: 0, y: 200 })));
}

/** Restarts the process after `afterMs`, with a monotonic clock that has restarted too. */
async function reboot(afterMs) {
    await app.persistor.flush();
    await wait(0);
    const bootTimestamp = Date.now() + afterMs;
    jest.clearAllTimers();
    jest.setSystemTime(bootTimestamp);
    const bootAt = performance.now();
    const resetClock = ({ clock }) => Object.assign(clock, { now: () => performance.now() - bootAt });
    app = await runApp({ stored: app.stored, prepare: resetClock });
}

beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 5, 5, 10));
    await wait(50_000);
    app = await runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
});

describe('the phone\'s timer', () => {
    beforeEach(() => {
        app.dispatch(setTimer(300));
    });

    test('runs without any packets', async () => {
        await wait(20_000);
        expect(getValue(TIME_TO_GUN)).toBeCloseTo(280, 0);
    });

    test('counts on after the gun', async () => {
        await wait(310_000);
        expect(getSecondsLeft()).toBe(-10);
    });

    test('moves by a minute', () => {
        app.dispatch(moveGun(-60));
        expect(getSecondsLeft()).toBe(240);
    });

    test('counts through sleep', () => {
        app.clock.sleep(100_000);
        expect(getSecondsLeft()).toBe(200);
    });

    test('survives a reboot', async () => {
        await reboot(60_000);
        expect(getSecondsLeft()).toBeCloseTo(240, 0);
    });

    test('ignores a change of the phone\'s clock', async () => {
        jest.setSystemTime(Date.now() + HOUR_MS);
        await wait(1000);
        expect(getSecondsLeft()).toBe(299);
    });

    test('survives a reboot that follows a change of the clock', async () => {
        jest.setSystemTime(Date.now() - HOUR_MS);
        await wait(1000);
        await reboot(59_000);
        expect(getSecondsLeft()).toBeCloseTo(240, 0);
    });

    test('is gone the next day', async () => {
        await reboot(24 * HOUR_MS);
        expect(getSecondsLeft()).toBeNull();
    });

    test('returns to the same gun when a Kill is undone', async () => {
        const undoAction = app.dispatch(setTimer(null));
        await wait(5000);
        app.dispatch(undoAction);
        expect(getSecondsLeft()).toBe(295);
    });

    test('takes the burn with it when it is killed', () => {
        setLine();
        app.receivePacket(createFixLines({ x: -50, y: 100 }));
        app.dispatch(setTimer(null));
        expect(getValue(TIME_TO_BURN)).toBeNull();
    });
});

describe('the phone\'s line', () => {
    beforeEach(setLine);

    test('survives a reboot on the same day', async () => {
        await reboot(5 * HOUR_MS);
        app.receivePacket(createFixLines({ x: -50, y: 100 }));
        expect(getValue(BELOW_LINE)).toBeCloseTo(50, 0);
    });

    test('gives a distance that is as new as each fix', async () => {
        const ages = [];
        for (let second = 0; second < 12; second++) {
            await wait(1000);
            app.receivePacket(createFixLines({ x: -50, y: 100 }));
            ages.push(app.clock.now() - app.instruments.readings.get(BELOW_LINE).at);
        }
        expect(Math.max(...ages)).toBe(0);
    });

    test('takes its distance with it when it is cleared during a dropout', async () => {
        app.receivePacket(createFixLines({ x: -50, y: 100 }));
        await wait(6000);
        app.dispatch(clearLineEnds(['port']));
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('is not used on a later day', async () => {
        await reboot(24 * HOUR_MS);
        expect(getValue(PORT_END_LAT)).toBeNull();
    });

    test('is withdrawn if the app stays open overnight', async () => {
        app.clock.sleep(24 * HOUR_MS);
        await wait(500);
        expect(getValue(PORT_END_LAT)).toBeNull();
    });

    test('is used on a later day once it is confirmed', async () => {
        await reboot(24 * HOUR_MS);
        app.dispatch(confirmLine());
        expect(getValue(PORT_END_LAT)).toBe(PIN.lat);
    });

    test('survives a change of connection', async () => {
        app.dispatch(changeSettings({ listenPort: 10111 }));
        await wait(1000);
        expect(getValue(PORT_END_LAT)).toBe(PIN.lat);
    });

    test('is not mixed with Expedition\'s data', async () => {
        app.dispatch(changeSettings({ sourceType: 'navigation' }));
        await wait(1000);
        expect(getValue(PORT_END_LAT)).toBeNull();
    });

    test('is untouched by a ping in Demo', async () => {
        app.dispatch(changeSettings({ demo: true }));
        app.dispatch(setLineEnd('port', { lat: 1, lon: 1 }));
        app.dispatch(changeSettings({ demo: false }));
        await wait(1000);
        expect(getValue(PORT_END_LAT)).toBe(PIN.lat);
    });
});

test('Demo has a line and a timer of its own', async () => {
    app.dispatch(changeSettings({ demo: true }));
    await wait(2000);
    expect(app.instruments.readings.get(TIME_TO_BURN).origin.kind).toBe('calculation');
});

describe('the result', () => {
    const getResult = () => app.instruments.startRecorder.getResult(app.clock.now());

    /** The gun is 5.5 s after the first fix, which is 20 m below the line. */
    async function approach(fixCount, firstFixDelayMs = 0) {
        setLine();
        app.dispatch(setTimer(5.5 + firstFixDelayMs / 1000));
        await wait(firstFixDelayMs);
        for (let second = 0; second < 8; second++) {
            if (second < fixCount) app.receivePacket(createFixLines({ x: -20 + 3 * second, y: 100 }));
            await wait(1000);
        }
    }

    test.each([0, 150, 400, 900])('is the distance at the gun, with fixes %i ms after the ends', async (delayMs) => {
        await approach(8, delayMs);
        expect(getResult().belowMetres).toBeCloseTo(3.5, 1);
    });

    test('ends 30 s after the gun', async () => {
        await approach(8);
        await wait(28_000);
        expect(getResult()).toBeNull();
    });

    test('is absent if the link dropped before the gun', async () => {
        await approach(3);
        expect(getResult()).toBeNull();
    });
});

describe('a line that faces downwind', () => {
    const SOUTHERLY = nmea('WIMWD,180,T,,M,12,N,,M');

    async function sendFixes(count, windLine) {
        for (let index = 0; index < count; index++) {
            app.receivePacket(createFixLines({ x: 50, y: 100 }) + windLine);
            await wait(1000);
        }
    }

    beforeEach(async () => {
        setLine();
        await sendFixes(2, SOUTHERLY);
    });

    test('gives tiles no distance', () => {
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('still gives none after the wind sensor fails', async () => {
        await sendFixes(30, '');
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('still gives none after a restart without wind', async () => {
        await reboot(60_000);
        await sendFixes(2, '');
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('still gives none after Demo, without wind', async () => {
        app.dispatch(changeSettings({ demo: true }));
        await wait(2000);
        app.dispatch(changeSettings({ demo: false }));
        await sendFixes(2, '');
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('gives none again when a swap is undone without wind', async () => {
        const undoAction = app.dispatch(swapLineEnds());
        await sendFixes(15, '');
        app.dispatch(undoAction);
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('gives none at the moment that an end is pinged again', () => {
        app.dispatch(setLineEnd('port', movePosition(PIN, { x: 1, y: 0 })));
        expect(getValue(BELOW_LINE)).toBeNull();
    });

    test('puts a boat to leeward below the line once the ends are swapped', () => {
        app.dispatch(swapLineEnds());
        expect(getValue(BELOW_LINE)).toBeCloseTo(50, 0);
    });

    test('puts a boat to leeward over the line once it is confirmed', () => {
        app.dispatch(confirmDownwindStart());
        expect(getValue(BELOW_LINE)).toBeCloseTo(-50, 0);
    });
});
