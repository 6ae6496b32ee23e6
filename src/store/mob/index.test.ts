import runWithTarget from '../../../test/commands';
import { exp, nmea } from '../../../test/lines';
import runApp, { wait } from '../../../test/runApp';
import { clearHistory } from '../history';
import { changeSettings } from '../settings';
import { dismissAlarm } from '.';
import { raiseMob } from './actions';
import { getNearestFix } from './alarm';
import { selectShownAlarm } from './selectors';

let app;

const receiveFix = (lat) => app.receivePacket(exp(`0,48,${lat},49,-1.25,51,6`));
const holdMob = () => app.dispatch(raiseMob(() => {}));
const getAlarm = () => selectShownAlarm(app.state());
const resendMob = (record = getAlarm().record) => app.dispatch(raiseMob(() => {}, record));
const getFix = () => getNearestFix(getAlarm());

async function restartApp() {
    await wait(100);
    app = await runApp({ stored: app.stored });
}

beforeEach(async () => {
    app = await runWithTarget();
});

test('the position survives a resend, a cleared history and a restart', async () => {
    receiveFix(50.5);
    holdMob();
    await wait(4000);
    receiveFix(50.6);
    resendMob();
    app.dispatch(clearHistory());
    await restartApp();
    expect(getFix()).toMatchObject({ lat: 50.5, lon: -1.25 });
});

describe('after 11 s without data', () => {
    beforeEach(async () => {
        receiveFix(50.5);
        await wait(11_000);
        holdMob();
    });

    test('a hold saves the last fix with its age and speed', () => {
        expect(getFix()).toEqual({ lat: 50.5, lon: -1.25, offsetMs: -11_000, speedKnots: 6 });
    });

    test.each([[3000, 50.6], [12_000, 50.5]])('a fix %d ms after the hold gives latitude %d', async (delayMs, lat) => {
        await wait(delayMs);
        receiveFix(50.6);
        receiveFix(50.7);
        expect(getFix().lat).toBe(lat);
    });
});

describe('a hold before any fix', () => {
    beforeEach(() => holdMob());

    test('takes the first fix, also after a restart', async () => {
        await restartApp();
        await wait(20_000);
        receiveFix(50.6);
        expect(getFix()).toMatchObject({ lat: 50.6, offsetMs: expect.closeTo(20_000, -3) });
    });

    test('never takes the position of the Demo boat', async () => {
        app.dispatch(changeSettings({ demo: true }));
        await wait(2000);
        expect(getFix()).toBeNull();
    });

    test('does not take a fix from the next day', () => {
        app.clock.sleep(86_400_000);
        app.socket.receive(5001, exp('0,48,50.6,49,-1.25'), undefined, app.clock.now());
        expect(getFix()).toBeNull();
    });
});

test('it is saved without a target', () => {
    app.dispatch(changeSettings({ targetIp: '' }));
    receiveFix(50.5);
    holdMob();
    expect(getAlarm()).toMatchObject({ fixBefore: { lat: 50.5 }, record: { note: 'noTarget' } });
});

test.each([
    ['free', 'navigation', exp('0,48,50.5,49,-1.25')],
    ['nmea', 'nmea', nmea('GPGLL,5030.000,N,00115.000,W,120000,A,A')],
])('it is saved and not sent when the block is %s', async (note, sourceType, packet) => {
    app = await runApp({ saved: { settings: { sourceType, targetIp: '127.0.0.2' } } });
    app.receivePacket(packet);
    holdMob();
    await wait(5000);
    expect(getAlarm()).toMatchObject({ fixBefore: { lat: 50.5 }, record: { note } });
    expect(app.socket.sent).toEqual([]);
});

test.each([['failed', false], ['Demo', true]])('it stays acknowledged after a %s resend', async (_, demo) => {
    holdMob();
    app.receivePacket(exp('ACK,02'));
    app.dispatch(changeSettings({ demo }));
    resendMob();
    await wait(5000);
    expect(getAlarm().deliveredState).toBe('acked');
});

test('resending a dismissed MOB saves a new alarm at the current position', async () => {
    holdMob();
    await wait(5000);
    const { record } = getAlarm();
    app.dispatch(dismissAlarm(record.id));
    receiveFix(50.6);
    resendMob(record);
    expect(getFix().lat).toBe(50.6);
});

describe('of two holds', () => {
    beforeEach(() => {
        receiveFix(50.5);
        holdMob();
    });

    test('the first is shown if they are under two minutes apart', async () => {
        await wait(30_000);
        receiveFix(50.6);
        holdMob();
        expect(getFix().lat).toBe(50.5);
    });

    test.each([0, 170_000, 3_600_000])('the second is shown after three minutes, with the clock set back %d ms', async (ms) => {
        await wait(180_000);
        jest.setSystemTime(Date.now() - ms);
        receiveFix(50.6);
        holdMob();
        expect(getFix().lat).toBe(50.6);
    });
});
