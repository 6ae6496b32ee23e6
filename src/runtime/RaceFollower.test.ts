import { selectCurrentPage } from '@/store/entitlement/selectors';
import { changePage, showPage } from '@/store/pages';
import { changeSettings } from '@/store/settings';
import { layoutOf, SUBSCRIBED } from '../../dev/scenes';
import { exp } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

const pages = layoutOf({ name: 'other' }, ...['prestart', 'upwind', 'downwind'].map((phase) => ({ name: phase, phase })));

let app;
const showing = () => selectCurrentPage(app.state()).name;

async function sail(seconds, twa, gunIn) {
    for (let second = 0; second < seconds; second++) {
        app.receivePacket(exp(`0,4,${twa}${gunIn === undefined ? '' : `,204,${(gunIn - second) * 1e7}`}`));
        await wait(1000);
    }
    return showing();
}

beforeEach(async () => {
    app = await runApp({ saved: { ...SUBSCRIBED, pages, settings: { followRace: true, pageLock: true } } });
});

test('the page follows a start, a beat and a run', async () => {
    expect([await sail(20, 140, 30), await sail(9, 40, 10), await sail(2, 40, 1), await sail(12, 150, -60)])
        .toEqual(['prestart', 'prestart', 'upwind', 'downwind']);
});

test('a duck, a beam reach or a broach turns no page', async () => {
    expect([await sail(5, 40), await sail(9, -115), await sail(5, -40), await sail(60, 97)]).toEqual(Array(4).fill('upwind'));
    expect([await sail(12, 150), await sail(8, 60), await sail(5, -150), await sail(60, 83)]).toEqual(Array(4).fill('downwind'));
});

test('a dropout in the pre-start turns no page, even if TWA returns before the timer', async () => {
    await sail(3, 140, 240);
    await wait(11_000);
    expect(await sail(2, 140)).toBe('prestart');
});

test('a timer that is no longer sent ends the pre-start', async () => {
    await sail(3, 40, 200);
    expect(await sail(5, 40)).toBe('upwind');
});

test('reaching down the line at the gun keeps the pre-start page until the boat hardens up', async () => {
    expect(await sail(8, 92, 3)).toBe('prestart');
    expect(await sail(1, 45, -5)).toBe('upwind');
});

test('a downwind start turns to the downwind page', async () => {
    expect(await sail(15, 150, 3)).toBe('downwind');
});

test('a swipe holds until the next change', async () => {
    await sail(2, 40);
    app.dispatch(showPage(pages.pages.ids[0]));
    expect([await sail(30, -40), await sail(12, 150)]).toEqual(['other', 'downwind']);
});

test('nothing turns while it is off, and the page catches up when it is turned on', async () => {
    app.dispatch(changeSettings({ followRace: false }));
    expect(await sail(2, 40)).toBe('other');
    app.dispatch(changeSettings({ followRace: true }));
    expect(showing()).toBe('upwind');
});

test('a turn waits until the last hold is released', async () => {
    await sail(2, 40);
    const [releaseFirst, releaseSecond] = [app.raceFollower.holdTurns(), app.raceFollower.holdTurns()];
    await sail(3, 40, 200);
    releaseFirst();
    expect(showing()).toBe('upwind');
    releaseSecond();
    expect(showing()).toBe('prestart');
});

test('the Start page stays while the boat sails to the ends without a timer', async () => {
    const id = pages.pages.ids[1];
    app.dispatch(changePage({ id, changes: { type: 'start' } }));
    app.dispatch(showPage(id));
    await sail(2, 150);
    expect(await sail(15, 40)).toBe('prestart');
});
