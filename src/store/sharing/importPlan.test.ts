import { layoutOf, SUBSCRIBED } from '../../../dev/scenes';
import runApp from '../../../test/runApp';
import { noteChannels } from '../channels';
import { selectChannel } from '../channels/selectors';
import { setPages } from '../pages';
import { selectAllPages } from '../pages/selectors';
import { decodeLayout, encodeLayout } from './codec';
import { selectImportPlan, selectSharedLayout } from './selectors';

async function startPhone({ pages = [{ name: 'Start' }], channels = [] }) {
    const app = await runApp({ saved: { ...SUBSCRIBED, pages: layoutOf(...pages) } });
    app.dispatch(noteChannels(channels));
    return app;
}

async function planImport(senderLayout, crewLayout) {
    const [sender, crew] = [await startPhone(senderLayout), await startPhone(crewLayout)];
    const plan = selectImportPlan(crew.state(), decodeLayout(encodeLayout(selectSharedLayout(sender.state()))));
    crew.dispatch(noteChannels(plan.channels));
    return { crew, plan };
}

test('a page that is already there is neither added nor replaced', async () => {
    const { plan } = await planImport({ pages: [{ name: 'Start' }, { name: 'Bow' }] }, {});
    expect(plan).toMatchObject({ additions: [{ name: 'Bow' }], replacements: [] });
});

test('a corrected page can replace the page of the same name, in its position', async () => {
    const { crew, plan } = await planImport(
        { pages: [{ name: 'start', rows: 4 }] },
        { pages: [{ name: 'Start' }, { name: 'Helm' }] },
    );
    crew.dispatch(setPages(plan.replacements));
    expect(selectAllPages(crew.state())).toMatchObject([{ name: 'start', rows: 4 }, { name: 'Helm' }]);
});

test('an imported name that came from Expedition still follows a rename', async () => {
    const { crew } = await planImport({ channels: [{ id: 172, sentName: 'Ram' }] }, {});
    expect(selectChannel(crew.state(), 172).label).toBe('Ram');
    crew.dispatch(noteChannels([{ id: 172, sentName: 'Keel' }]));
    expect(selectChannel(crew.state(), 172).label).toBe('Keel');
});

test.each([
    [{ name: 'Mine' }, ''], [{ sentName: 'Keel' }, ''], [{ sentName: 'Ram' }, 't'], [{ heard: true }, 't'],
])('a channel known as %j has the unit %j after an import', async (own, unit) => {
    const shared = { channels: [{ id: 172, sentName: 'Ram', unit: 't' }] };
    const { crew } = await planImport(shared, { channels: [{ id: 172, ...own }] });
    expect(selectChannel(crew.state(), 172).unit).toBe(unit);
});
