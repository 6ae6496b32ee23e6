import { layoutOf, SUBSCRIBED } from '../../../dev/scenes';
import runApp, { wait } from '../../../test/runApp';
import { selectCurrentPage, selectIsSubscribed, selectVisiblePages } from '../entitlement/selectors';
import pages, { assignChannel, changePage, changeTile, deletePage, movePage, showPage } from '.';
import { draftFromTemplate } from './templates';

const layout = layoutOf(...['wind', 'helm', 'navigator'].map((name) => draftFromTemplate(name, name)));
const [wind, helm, navigator] = layout.pages.ids;
const after = (...actions) => actions.reduce(pages.reducer, layout);

test('shrinking a grid or changing its type keeps its tiles and graphs', () => {
    const changed = after(
        changePage({ id: navigator, changes: { rows: 1, type: 'graph' } }),
        changePage({ id: wind, changes: { type: 'grid' } }),
    );
    expect([changed.tiles, changed.series]).toEqual([layout.tiles, layout.series]);
});

test('pages can be reordered and deleted, all but the last', () => {
    expect(after(movePage({ from: 0, to: 2 })).pages.ids).toEqual([helm, navigator, wind]);
    const left = after(...layout.pages.ids.map((id) => deletePage(id)));
    expect([left.pages.ids, left.currentPageId, left.tiles.ids.length, left.series.ids]).toEqual([
        [navigator],
        navigator,
        9,
        [],
    ]);
});

test('a label typed for one channel never names another', () => {
    const id = `${helm}/0`;
    const relabel = changeTile({ id, channelId: 1, changes: { labelOverride: 'Speed' } });
    expect(after(relabel, assignChannel({ pageId: helm, slot: 0, channelId: 17 }), relabel).tiles.entities[id])
        .toMatchObject({ channelId: 17, labelOverride: null, dampingSec: 0, compared: false });
});

test('a lapse shows page 1 as a 2×2 grid, and renewing brings everything back', async () => {
    const app = await runApp({ saved: { ...SUBSCRIBED, pages: after(showPage(helm)) }, billing: 'lapsed' });
    await wait(100);
    expect(selectVisiblePages(app.state())).toMatchObject([{ id: wind, type: 'grid', cols: 2, rows: 2 }]);
    expect(selectCurrentPage(app.state()).id).toBe(wind);

    app.entitlement.purchase();
    await wait(1000);
    expect(selectVisiblePages(app.state())).toEqual(layout.pages.ids.map((id) => layout.pages.entities[id]));
});

test.each(['offline', 'refusing', 'slow'])('a subscriber starts subscribed when the store is %s', async (billing) => {
    const app = await runApp({ saved: SUBSCRIBED, billing });
    await wait(1000);
    expect(selectIsSubscribed(app.state())).toBe(true);
});
