import { TIME_TO_BURN, TIME_TO_GUN } from '@/channels/ids';
import { moveGun, setTimer } from '@/store/start/actions';
import { getValue, HOUR_MS, launchOnNmea, reboot, setLine } from '../../test/phoneStart';
import { wait } from '../../test/runApp';
import { createFixLines } from '../../test/start';

let app;

const getSecondsLeft = () => app.instruments.countdown.getSecondsLeft(app.clock.now());

beforeEach(async () => {
    app = await launchOnNmea();
});

describe('the phone\'s timer', () => {
    beforeEach(() => {
        app.dispatch(setTimer(300));
    });

    test('runs without any packets', async () => {
        await wait(20_000);
        expect(getValue(app, TIME_TO_GUN)).toBeCloseTo(280, 0);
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
        app = await reboot(app, 60_000);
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
        app = await reboot(app, 59_000);
        expect(getSecondsLeft()).toBeCloseTo(240, 0);
    });

    test('is gone the next day', async () => {
        app = await reboot(app, 24 * HOUR_MS);
        expect(getSecondsLeft()).toBeNull();
    });

    test('returns to the same gun when a Kill is undone', async () => {
        const undoAction = app.dispatch(setTimer(null));
        await wait(5000);
        app.dispatch(undoAction);
        expect(getSecondsLeft()).toBe(295);
    });

    test('takes the burn with it when it is killed', () => {
        setLine(app);
        app.receivePacket(createFixLines({ x: -50, y: 100 }));
        app.dispatch(setTimer(null));
        expect(getValue(app, TIME_TO_BURN)).toBeNull();
    });
});
