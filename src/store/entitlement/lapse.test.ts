import { BSP, DEPTH, FREE_CHANNELS, TWS } from '@/channels/ids';
import { layoutOf, SUBSCRIBED } from '../../../dev/scenes';
import runApp, { wait } from '../../../test/runApp';
import { assignChannel } from '../pages';
import { newTile } from '../pages/tiles';
import { selectTile } from '../pages/selectors';
import { selectCurrentPage, selectHasLapsed, selectTileOwnerId } from './selectors';

const gridOf = (...channelIds) => layoutOf({ name: 'Mine', tiles: channelIds.map((id, slot) => newTile(slot, id)) });
const getOwnerId = (app) => selectTileOwnerId(app.state(), selectCurrentPage(app.state()).id);
const getShownChannels = (app) =>
    [0, 1, 2, 3].flatMap((slot) => selectTile(app.state(), getOwnerId(app), slot)?.channelId ?? []);

async function lapseWith(pages) {
    const app = await runApp({ saved: { ...SUBSCRIBED, pages }, billing: 'lapsed' });
    await wait(100);
    return app;
}

test('a user who never subscribed has not lapsed', async () => {
    const app = await runApp({ billing: 'normal' });
    await wait(100);
    expect(selectHasLapsed(app.state())).toBe(false);
});

test('a lapse is remembered after a restart', async () => {
    const { stored } = await lapseWith(gridOf(BSP));
    expect(selectHasLapsed((await runApp({ stored })).state())).toBe(true);
});

test.each([
    ['a graph', layoutOf({ name: 'Wind', type: 'graph', series: [TWS] })],
    ['all locked', gridOf(DEPTH)],
])('the free four show when page 1 is %s', async (_, pages) => {
    expect(getShownChannels(await lapseWith(pages))).toEqual(FREE_CHANNELS);
});

describe('a channel chosen for a locked tile', () => {
    let app;

    beforeEach(async () => {
        app = await lapseWith(gridOf(BSP, DEPTH));
        app.dispatch(assignChannel({ pageId: getOwnerId(app), slot: 1, channelId: TWS }));
        await wait(100);
    });

    test('shows after a restart', async () => {
        expect(getShownChannels(await runApp({ stored: app.stored }))).toEqual([BSP, TWS]);
    });

    test('gives way to the kept tile on renewal', async () => {
        app.entitlement.purchase();
        await wait(1000);
        expect(getShownChannels(app)).toEqual([BSP, DEPTH]);
    });
});
