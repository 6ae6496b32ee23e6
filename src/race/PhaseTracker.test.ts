import { selectCurrentPage } from '@/store/entitlement/selectors';
import { showPage } from '@/store/pages';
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

test('losing the link turns no page, but a timer that is no longer sent ends the pre-start', async () => {
    await sail(3, 40, 200);
    await wait(30_000);
    expect(showing()).toBe('prestart');
    expect(await sail(1, 40)).toBe('upwind');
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

test('a phase change while updates are suspended switches the page only after they resume', async () => {
    await sail(2, 40);
    const resumeUpdates = app.instruments.race.suspendUpdates();
    expect(await sail(3, 40, 200)).toBe('upwind');
    resumeUpdates();
    expect(await sail(1, 40, 197)).toBe('prestart');
});
