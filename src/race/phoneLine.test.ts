import { BELOW_LINE, PORT_END_LAT, TIME_TO_BURN } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import { clearLineEnds, confirmLine, setLineEnd } from '@/store/start/actions';
import { getValue, HOUR_MS, launchOnNmea, reboot, setLine } from '../../test/phoneStart';
import { wait } from '../../test/runApp';
import { createFixLines, PIN } from '../../test/start';

let app;

beforeEach(async () => {
    app = await launchOnNmea();
});

describe('the phone\'s line', () => {
    beforeEach(() => setLine(app));

    test('survives a reboot on the same day', async () => {
        app = await reboot(app, 5 * HOUR_MS);
        app.receivePacket(createFixLines({ x: -50, y: 100 }));
        expect(getValue(app, BELOW_LINE)).toBeCloseTo(50, 0);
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
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('is not used on a later day', async () => {
        app = await reboot(app, 24 * HOUR_MS);
        expect(getValue(app, PORT_END_LAT)).toBeNull();
    });

    test('is withdrawn if the app stays open overnight', async () => {
        app.clock.sleep(24 * HOUR_MS);
        await wait(500);
        expect(getValue(app, PORT_END_LAT)).toBeNull();
    });

    test('is used on a later day once it is confirmed', async () => {
        app = await reboot(app, 24 * HOUR_MS);
        app.dispatch(confirmLine());
        expect(getValue(app, PORT_END_LAT)).toBe(PIN.lat);
    });

    test('survives a change of connection', async () => {
        app.dispatch(changeSettings({ listenPort: 10111 }));
        await wait(1000);
        expect(getValue(app, PORT_END_LAT)).toBe(PIN.lat);
    });

    test('is not mixed with Expedition\'s data', async () => {
        app.dispatch(changeSettings({ sourceType: 'navigation' }));
        await wait(1000);
        expect(getValue(app, PORT_END_LAT)).toBeNull();
    });

    test('is untouched by a ping in Demo', async () => {
        app.dispatch(changeSettings({ demo: true }));
        app.dispatch(setLineEnd('port', { lat: 1, lon: 1 }));
        app.dispatch(changeSettings({ demo: false }));
        await wait(1000);
        expect(getValue(app, PORT_END_LAT)).toBe(PIN.lat);
    });
});

test('Demo has a line and a timer of its own', async () => {
    app.dispatch(changeSettings({ demo: true }));
    await wait(2000);
    expect(app.instruments.readings.get(TIME_TO_BURN).origin.kind).toBe('calculation');
});
