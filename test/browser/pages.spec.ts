import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

const THREE = layoutOf(...['One', 'Two', 'Three'].map((name) => ({ name, tiles: [{ slot: 0, channelId: 1, decimals: 1 }] })));

test('a 3×5 page has 15 empty slots, and shows a user channel under the name it is given', async ({ app, page, boat }) => {
    await app.launch({ subscribed: true });
    boat.broadcast(exp('0,175,1.846'));
    await app.editPages();
    await app.tap('Add page', /^Blank/);
    await app.choose('3', 'Columns');
    await app.choose('5', 'Rows');
    await app.tap('Done');
    await expect(page.getByTestId(/^tile-/)).toHaveText(Array(15).fill('Empty'));

    await app.press(app.tile(14));
    await expect(app.control('radio', /^User 3,/)).toContainText('1.85');
    await app.choose(/^User 3,/);
    await app.type('Name', '  Jib   Tack ');
    await app.type('Unit', 't');
    await app.choose('3', 'Decimal places');
    await app.restart();
    await expect(app.tile(14)).toHaveText('Jib Tackt1.846');

    await app.press(app.tile(14));
    await app.tap('Clear', 'Done');
    await expect(app.tile(14)).toHaveText('Empty');
});

test('a swipe turns the page and opens no editor, and the app reopens there', async ({ app, page }) => {
    await app.launch({ subscribed: true, pages: THREE });
    await app.swipe('left');
    await app.swipe('left');
    await app.swipe('left');
    await expect(app.title()).toHaveText('Three');

    await page.mouse.move(30, 200);
    await page.mouse.down();
    await page.mouse.move(190, 200, { steps: 8 });
    await page.mouse.up();
    await expect(app.title()).toHaveText('Two');
    await expect(page.getByTestId(/^tile-/)).toHaveCount(4);
    await expect(app.sheet()).toHaveCount(0);
    await app.restart();
    await expect(app.title()).toHaveText('Two');
    await expect(app.tile(0)).toBeInViewport({ ratio: 1 });
});

test('pages are renamed, dragged into order, and deleted after a question', async ({ app }) => {
    const rows = app.sheet().getByRole('radio', { name: /2×2/ });
    await app.launch({ subscribed: true, pages: THREE });
    await app.editPages();
    await app.type('Name', 'Mast');
    await app.button('Delete page').scrollIntoViewIfNeeded();
    await app.drag('Mast', 70);
    await expect(rows).toHaveText([/Two/, /Mast/, /Three/]);
    await app.tap('Delete page', 'Cancel');
    await expect(rows).toHaveCount(3);
    await app.tap('Delete page');
    await app.tap('Delete');
    await app.tap('Delete page');
    await app.tap('Delete');
    await expect(rows).toHaveText([/Three/]);
    await expect(app.button('Delete page')).toBeDisabled();
});

test('data lock opens no editor, changes no unit, and says why', async ({ app }) => {
    await app.launch();
    await app.flip('Data lock');
    await app.press(app.tile(0));
    await expect(app.text('Data lock is on')).toBeVisible();
    await app.hold(app.title(), 800);
    await app.tap('Settings', 'Pages', /^Units/);
    await app.choose('True');
    await expect(app.control('radio', 'Magnetic')).toBeChecked();
    await expect(app.sheet()).toHaveCount(0);
});

for (const [way, callToolbar] of [['a two-finger tap', (app) => app.tapWithTwoFingers()], ['Back', (app) => app.back()]]) {
    test(`page lock holds the page in fullscreen until ${way}`, async ({ app, page }) => {
        await app.launch({ subscribed: true, pages: THREE, settings: { demo: true } });
        await app.flip('Page lock');
        await expect(app.text('Tap with two fingers')).toBeVisible();
        await expect(page.locator('html')).toHaveAttribute('data-fullscreen', 'true');
        await app.swipe('left');
        await app.press(app.tile(0));
        await expect(app.title()).toHaveText('One');
        await expect(app.text('DEMO')).toBeVisible();
        await expect(page.getByRole('toolbar').or(app.sheet())).toHaveCount(0);

        await callToolbar(app);
        await app.flip('Page lock');
        await app.swipe('left');
        await expect(app.title()).toHaveText('Two');
    });
}

test('units and north change the figures and their units together', async ({ app, page, boat }) => {
    await app.launch();
    boat.broadcast(exp('0,1,10,5,20,6,355,13,100,93,10'));
    await app.tap('Settings', /^Units/);
    await app.choose(/m\/s/);
    await app.choose('True');
    await app.tap('Back', 'Back');
    await expect(page.getByTestId(/^tile-/)).toHaveText(['TWSm/s10.3', 'TWD°T005', 'HDG°T110', 'BSPm/s5.1']);
});

test('keep screen on and the pinning guide reach the system', async ({ app, page }) => {
    await app.launch({ settings: { keepAwake: false } });
    await expect(page.locator('html')).toHaveAttribute('data-keep-awake', 'false');
    await app.tap('Settings');
    await app.flip('Keep screen on');
    await expect(page.locator('html')).toHaveAttribute('data-keep-awake', 'true');
    await app.tap('App pinning', 'Open security settings');
    await expect(app.control('textbox', 'What Android was given')).toHaveValue(/Security settings/);
});

test('a save that fails is told', async ({ app, page }) => {
    await app.launch();
    await page.evaluate(() => {
        window.Storage.prototype.setItem = () => {
            throw new Error('Full');
        };
    });
    await app.tap('Settings');
    await app.flip('Data lock');
    await expect(page.getByRole('status')).toContainText(/settings.* could not be saved/);
});
