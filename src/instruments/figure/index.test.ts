import { getChannel } from '@/channels/catalogue';
import { BSP, HDG, LAT, TIME_TO_GUN, TWA, TWD } from '@/channels/ids';
import { exp } from '../../../test/lines';
import runApp, { wait } from '../../../test/runApp';
import createFigureQuery from '.';

let app;
const show = (id, options) =>
    createFigureQuery(getChannel(id), app.state().settings, options).read(app.instruments, app.clock.now());

async function sail(...bodies) {
    for (const body of bodies) {
        await wait(1000);
        app.receivePacket(exp(`0,${body}`));
    }
}

beforeEach(async () => {
    app = await runApp();
});

test('a value is stale after 10 s, and then shows its age', async () => {
    expect(show(BSP).text).toBe('—');
    await sail('1,7.26');
    await wait(10_000);
    expect(show(BSP)).toMatchObject({ text: '7.3', unit: 'kn', isStale: false, age: null });
    await wait(2000);
    expect(show(BSP)).toMatchObject({ text: '7.3', isStale: true, age: 12 });
});

test('setting the clock ages nothing', async () => {
    await sail('1,7');
    jest.setSystemTime(Date.now() + 3_600_000);
    expect(show(BSP).isStale).toBe(false);
});

test('damping takes a vector mean of angles, and leaves positions alone', async () => {
    await sail('1,1,13,90,48,10', '1,6,13,350,48,20', '1,8,13,14,48,30');
    expect([BSP, HDG, LAT].map((id) => show(id, { dampingSec: 2 }).text)).toEqual(['7.0', '002', '30°00.000\'N']);
});

test('BSP and TWA compare with their targets on either tack, but not with a stale one', async () => {
    await sail('1,7.84,238,8.06,4,-45,237,42');
    expect(show(BSP, { compared: true })).toMatchObject({ text: '7.8', target: '8.1', difference: '-0.3' });
    expect(show(TWA, { compared: true, sided: true })).toMatchObject({ text: '45', side: 'port', target: '42', difference: '+3' });
    await sail(...Array(11).fill('1,7.8'));
    expect(show(BSP, { compared: true }).comparison).toBeNull();
});

test.each([
    [45, 42, 'target', '7.0'], [-90, 42, 'polar', '9.0'], [100, 150, 'polar', '9.0'], [170, 150, 'target', '7.0'],
])('at TWA %d with a target of %d, BSP is compared with its %s speed', async (twa, targetTwa, comparison, target) => {
    await sail(`1,8,238,7,57,9,4,${twa},237,${targetTwa}`);
    expect(show(BSP, { compared: true })).toMatchObject({ comparison, target });
});

test('a reach has no target angle', async () => {
    await sail('4,90,237,42');
    expect(show(TWA, { compared: true }).comparison).toBeNull();
});

test('a number that does not fit loses decimal places', async () => {
    await sail('172,1234.567');
    expect(show(172, { decimals: 3, canFit: (text) => text.length <= 6 }).text).toBe('1234.6');
});

test.each([[40, 6, 'lift'], [-40, 6, 'header'], [40, 350, 'header'], [-40, 350, 'lift']])(
    'at TWA %d a shift from 358 to %d is a %s',
    async (twa, twd, comparison) => {
        await sail(...Array(100).fill(`6,358,4,${twa}`), `6,${twd},4,${twa}`);
        expect(show(TWD, { compared: true })).toMatchObject({ comparison, difference: '8°' });
    },
);

describe('the countdown', () => {
    const ticks = (seconds) => `204,${seconds * 1e7}`;

    test('runs between packets, and shows its age after 2 s without one', async () => {
        await sail(ticks(61), ticks(60));
        await wait(1000);
        expect(show(TIME_TO_GUN)).toMatchObject({ text: '0:59', age: null });
        await wait(2000);
        expect(show(TIME_TO_GUN)).toMatchObject({ text: '0:57', age: 3, isStale: false });
    });

    test('never steps back for a late packet, but follows a reset', async () => {
        await sail(ticks(61), ticks(60));
        await wait(1100);
        app.receivePacket(exp(`0,${ticks(59.25)}`));
        expect(show(TIME_TO_GUN).text).toBe('0:59');
        await sail(ticks(300));
        expect(show(TIME_TO_GUN).text).toBe('5:00');
    });

    test('stands still while the timer does', async () => {
        await sail(ticks(300), ticks(300), ticks(300));
        await wait(900);
        expect(show(TIME_TO_GUN).text).toBe('5:00');
    });
});
