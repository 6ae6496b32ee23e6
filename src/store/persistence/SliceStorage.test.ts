import { asStored, layoutOf } from '../../../dev/scenes';
import { exp } from '../../../test/lines';
import runApp, { wait } from '../../../test/runApp';
import formatOne from '../../../test/stored/format-1.json';
import formatTwo from '../../../test/stored/format-2.json';
import formatThree from '../../../test/stored/format-3.json';
import { changePage } from '../pages';
import { changeSettings } from '../settings';

const PAGES = 'luffline.pages';
const SAVED = asStored({ pages: layoutOf({ name: 'Mine' }), settings: { listenPort: 6001 } });

const firstPage = (app) => Object.values(app.state().pages.pages.entities)[0];

async function rename(app, name) {
    app.dispatch(changePage({ id: firstPage(app).id, changes: { name } }));
    await wait(100);
}

function openSample(sample) {
    return runApp({
        stored: Object.fromEntries(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)])),
    });
}

test('everything saved in format 1 opens whole', async () => {
    const app = await openSample(formatOne);
    const { 'luffline.mob': mob, ...unchanged } = JSON.parse(
        JSON.stringify(formatOne).replace('"compared":true', '"kind":"target"'),
    );
    const [{ position, ...alarm }] = mob.state.alarms;
    Object.entries(unchanged).forEach(([key, { state }]) => expect(app.state()[key.split('.')[1]]).toMatchObject(state));
    expect(app.state().mob.alarms).toMatchObject([{ ...alarm, fixBefore: position }]);
    expect(app.state().pages.tiles.entities['plain/0']).toMatchObject({ dampingSec: 0, sided: false, compared: false });
    expect(app.state().storageProblems).toEqual([]);
});

test.each([[2, formatTwo], [3, formatThree]])('everything saved in format %d opens whole', async (_, sample) => {
    const expected = Object.entries(sample).map(([key, { state }]) => [key.split('.')[1], state]);
    expect((await openSample(sample)).state()).toMatchObject(Object.fromEntries(expected));
});

test('a slow read is waited for', async () => {
    const stored = { ...SAVED };
    const slowly = (key) => new Promise((resolve) => setTimeout(() => resolve(stored[key] ?? null), 20_000));
    const app = await runApp({ stored, prepare: ({ storage }) => storage.getItem.mockImplementation(slowly) });
    await wait(1000);
    expect([firstPage(app).name, stored]).toEqual(['Mine', SAVED]);
});

test('a read that fails once is tried again', async () => {
    const app = await runApp({ stored: { ...SAVED }, prepare: ({ storage }) => storage.getItem.mockRejectedValueOnce(new Error('busy')) });
    expect([app.state().settings.listenPort, app.state().storageProblems]).toEqual([6001, []]);
});

test('a key that cannot be read is told and never written over, and the others work on', async () => {
    const stored = { ...SAVED };
    const failing = (key) => (key === PAGES ? Promise.reject(new Error('I/O')) : Promise.resolve(stored[key] ?? null));
    const app = await runApp({ stored, prepare: ({ storage }) => storage.getItem.mockImplementation(failing) });
    app.dispatch(changeSettings({ north: 'true' }));
    await rename(app, 'Other');
    expect(app.state().storageProblems).toEqual([{ part: 'pages', fault: 'unreadable' }]);

    const next = await runApp({ stored });
    expect([firstPage(next).name, next.state().settings]).toMatchObject(['Mine', { listenPort: 6001, north: 'true' }]);
});

test.each(['{"version":1,"sta', '', 'null', '{"version":1,"state":{}}', SAVED[PAGES].replace('"cols":2', '"cols":9')])(
    'damaged text is left in place and set aside (%#)',
    async (text) => {
        const app = await runApp({ stored: { ...SAVED, [PAGES]: text } });
        await wait(1000);
        expect(app.stored).toEqual({ ...SAVED, [PAGES]: text, [`${PAGES}.damaged`]: text });
        expect([app.state().storageProblems, app.state().settings.listenPort]).toEqual([[{ part: 'pages', fault: 'damaged' }], 6001]);
    },
);

test('damaged text is replaced by the last good copy', async () => {
    const app = await runApp();
    await rename(app, 'Latest');
    const next = await runApp({ stored: { ...app.stored, [PAGES]: '{"ver' } });
    expect([firstPage(next).name, next.state().storageProblems]).toEqual(['Latest', []]);
});

test('what a newer release saved is left alone', async () => {
    const newer = '{"version":99,"state":{}}';
    const app = await runApp({ stored: { [PAGES]: newer } });
    await rename(app, 'Other');
    expect([app.stored, app.state().storageProblems]).toEqual([{ [PAGES]: newer }, [{ part: 'pages', fault: 'newer' }]]);
});

test('a failed write is told, and tried again with the latest change', async () => {
    const app = await runApp();
    app.storage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await rename(app, 'One');
    await rename(app, 'Two');
    expect(app.state().storageProblems).toEqual([{ part: 'pages', fault: 'unsaved' }]);
    await wait(3000);
    expect([app.state().storageProblems, firstPage(await runApp({ stored: app.stored })).name]).toEqual([[], 'Two']);
});

test('a channel is saved at its first sighting, and its values never', async () => {
    const app = await runApp();
    app.receivePacket(exp('0,175,1.84'));
    await wait(1000);

    const next = await runApp({ stored: app.stored });
    expect([next.state().channels.ids, next.instruments.readings.getChannelIds()]).toEqual([[175], []]);
    next.receivePacket(exp('0,175,1.85'));
    await wait(1000);
    expect(next.storage.setItem).not.toHaveBeenCalled();
});

describe('the good copy opens', () => {
    const PAGES_COPY = `${PAGES}.copy`;

    test('when the main key is missing', async () => {
        const app = await runApp({ stored: { [PAGES_COPY]: SAVED[PAGES] } });
        expect(firstPage(app).name).toBe('Mine');
    });

    test('when the main key is unreadable', async () => {
        const readItem = async (key) => {
            if (key === PAGES) throw new Error('I/O');
            return key === PAGES_COPY ? SAVED[PAGES] : null;
        };
        const app = await runApp({
            prepare: ({ storage }) => storage.getItem.mockImplementation(readItem),
        });
        expect(firstPage(app).name).toBe('Mine');
    });

    test('when the main key is truncated and the disk is full', async () => {
        const app = await runApp({
            stored: { [PAGES]: SAVED[PAGES].slice(0, 40), [PAGES_COPY]: SAVED[PAGES] },
            prepare: ({ storage }) => storage.setItem.mockRejectedValue(new Error('disk full')),
        });
        expect(firstPage(app).name).toBe('Mine');
    });
});

test('an unreadable copy is not overwritten when the main key is missing', async () => {
    const readItem = async (key) => {
        if (key === `${PAGES}.copy`) throw new Error('I/O');
        return null;
    };
    const app = await runApp({
        prepare: ({ storage }) => storage.getItem.mockImplementation(readItem),
    });
    await rename(app, 'Other');
    expect(app.storage.setItem).not.toHaveBeenCalled();
});

test('a change is written on pause, without waiting for a timer', async () => {
    const app = await runApp();
    app.dispatch(changeSettings({ north: 'true' }));
    app.system.foreground.emit(false);
    expect(JSON.parse(app.stored['luffline.settings']).state.north).toBe('true');
});
