import { layoutOf } from '../../dev/scenes';
import { expect, test } from './fixtures';

test('the toolbar and commands work while another finger rests on the screen', async ({ app, page, boat }) => {
    const restingPoint = { x: 200, y: 100 };
    await app.launch({ subscribed: true, settings: { ...boat.target, ackEnabled: false } });
    await app.touch('touchStart', restingPoint);
    for (const name of ['Commands', 'Ping Port']) {
        const point = { ...await app.getCentre(app.button(name)), id: 1 };
        await app.touch('touchStart', restingPoint, point);
        await app.touch('touchEnd', point);
    }
    await expect(page.getByRole('status')).toHaveText('Ping Port: Sent');
    await expect.poll(boat.commands).toEqual(['#L,P*13\r\n']);
});

test('a key accepts quick repeated taps, once each', async ({ app }) => {
    await app.launch({ subscribed: true, settings: { demo: true } });
    await app.tap('Commands', 'Custom', '1');
    await app.button('1').tap();
    await expect(app.control('textbox', 'Time to the gun')).toHaveValue('11');
});

test('under page lock a two-finger press of 0.7 s shows the toolbar', async ({ app, page }) => {
    await app.launch({ settings: { pageLock: true } });
    await app.tapWithTwoFingers(700);
    await expect(page.getByRole('toolbar')).toBeVisible();
});

test.describe('Undo', () => {
    const tiles = [{ slot: 0, channelId: 1, decimals: 2, labelOverride: 'Speed' }];
    const pages = layoutOf({ name: 'Mast', tiles }, { name: 'Wind', type: 'graph', series: [6, 5] });

    for (const [name, change] of [['replaced', (app) => app.pickChannel('Depth')], ['cleared', (app) => app.tap('Clear')]]) {
        test(`restores a ${name} tile`, async ({ app }) => {
            await app.launch({ subscribed: true, pages });
            await app.press(app.tile(0));
            await change(app);
            await app.tap('Undo');
            await expect(app.tile(0)).toContainText('Speed');
        });
    }

    test('restores a deleted page in its position', async ({ app }) => {
        await app.launch({ subscribed: true, pages });
        await app.editPages();
        await app.tap('Delete page', 'Delete', 'Undo', 'Done');
        await expect(app.title()).toHaveAccessibleName('Mast, page 1 of 2');
        await expect(app.tile(0)).toContainText('Speed');
    });

    test('restores a removed graph channel', async ({ app, page }) => {
        await app.launch({ subscribed: true, pages: { ...pages, currentPageId: pages.pages.ids[1] } });
        await app.editPages();
        await app.tap('Remove TWD', 'Undo');
        await expect(page.getByTestId(/^graph-/)).toHaveText([/^TWD/, /^TWS/]);
    });
});
