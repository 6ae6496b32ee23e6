import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

const THREE = layoutOf(...['One', 'Two', 'Three'].map((name) => ({ name, tiles: [{ slot: 0, channelId: 1, decimals: 1 }] })));

test('a 3×5 page has 15 empty slots, and shows a user channel under the name it is given', async ({ sailor, page, boat }) => {
    await sailor.launch({ subscribed: true });
    boat.broadcast(exp('0,175,1.846'));
    await sailor.editPages();
    await sailor.tap('Add page', /^Blank/);
    await sailor.choose('3', 'Columns');
    await sailor.choose('5', 'Rows');
    await sailor.tap('Done');
    await expect(page.getByTestId(/^tile-/)).toHaveText(Array(15).fill('Empty'));

    await sailor.tile(14).tap();
    await expect(sailor.control('radio', /^User 3,/)).toContainText('1.85');
    await sailor.choose(/^User 3,/);
    await sailor.type('Name', '  Jib   Tack ');
    await sailor.type('Unit', 't');
    await sailor.choose('3', 'Decimal places');
    await sailor.restart();
    await expect(sailor.tile(14)).toHaveText('Jib Tackt1.846');

    await sailor.tile(14).tap();
    await sailor.tap('Clear', 'Done');
    await expect(sailor.tile(14)).toHaveText('Empty');
});

test('a swipe turns the page and opens no editor, and the app reopens there', async ({ sailor, page }) => {
    await sailor.launch({ subscribed: true, pages: THREE });
    await sailor.swipe('left');
    await sailor.swipe('left');
    await sailor.swipe('left');
    await expect(sailor.title()).toHaveText('Three');

    await page.mouse.move(30, 200);
    await page.mouse.down();
    await page.mouse.move(190, 200, { steps: 8 });
    await page.mouse.up();
    await expect(sailor.title()).toHaveText('Two');
    await expect(page.getByTestId(/^tile-/)).toHaveCount(4);
    await expect(sailor.sheet()).toHaveCount(0);
    await sailor.restart();
    await expect(sailor.title()).toHaveText('Two');
    await expect(sailor.tile(0)).toBeInViewport({ ratio: 1 });
});

test('pages are renamed, dragged into order, and deleted after a question', async ({ sailor }) => {
    const rows = sailor.sheet().getByRole('radio', { name: /2×2/ });
    await sailor.launch({ subscribed: true, pages: THREE });
    await sailor.editPages();
    await sailor.type('Name', 'Mast');
    await sailor.drag('Mast', 70);
    await expect(rows).toHaveText([/Two/, /Mast/, /Three/]);
    await sailor.tap('Delete page', 'Cancel');
    await expect(rows).toHaveCount(3);
    await sailor.tap('Delete page');
    await sailor.confirmPrompt('Delete');
    await sailor.tap('Delete page');
    await sailor.confirmPrompt('Delete');
    await expect(rows).toHaveText([/Three/]);
    await expect(sailor.button('Delete page')).toBeDisabled();
});

test('data lock opens no editor, changes no unit, and says why', async ({ sailor }) => {
    await sailor.launch();
    await sailor.flip('Data lock');
    await sailor.tile(0).tap();
    await expect(sailor.text('Data lock is on')).toBeVisible();
    await sailor.hold(sailor.title(), 800);
    await sailor.tap('Settings', 'Pages', /^Units/);
    await sailor.choose('True');
    await expect(sailor.control('radio', 'Magnetic')).toBeChecked();
    await expect(sailor.sheet()).toHaveCount(0);
});

for (const [way, callToolbar] of [['a two-finger tap', (sailor) => sailor.tapWithTwoFingers()], ['Back', (sailor) => sailor.back()]]) {
    test(`page lock holds the page in fullscreen until ${way}`, async ({ sailor, page }) => {
        await sailor.launch({ subscribed: true, pages: THREE, settings: { demo: true } });
        await sailor.flip('Page lock');
        await expect(sailor.text('Tap with two fingers')).toBeVisible();
        await expect(page.locator('html')).toHaveAttribute('data-fullscreen', 'true');
        await sailor.swipe('left');
        await sailor.tile(0).tap();
        await expect(sailor.title()).toHaveText('One');
        await expect(sailor.text('DEMO')).toBeVisible();
        await expect(page.getByRole('toolbar').or(sailor.sheet())).toHaveCount(0);

        await callToolbar(sailor);
        await sailor.flip('Page lock');
        await sailor.swipe('left');
        await expect(sailor.title()).toHaveText('Two');
    });
}

test('units and north change the figures and their units together', async ({ sailor, page, boat }) => {
    await sailor.launch();
    boat.broadcast(exp('0,1,10,5,20,6,355,13,100,93,10'));
    await sailor.tap('Settings', /^Units/);
    await sailor.choose(/m\/s/);
    await sailor.choose('True');
    await sailor.tap('Back', 'Back');
    await expect(page.getByTestId(/^tile-/)).toHaveText(['TWSm/s10.3', 'TWD°T005', 'HDG°T110', 'BSPm/s5.1']);
});

test('keep screen on and the pinning guide reach the system', async ({ sailor, page }) => {
    await sailor.launch({ settings: { keepAwake: false } });
    await expect(page.locator('html')).toHaveAttribute('data-keep-awake', 'false');
    await sailor.tap('Settings');
    await sailor.flip('Keep screen on');
    await expect(page.locator('html')).toHaveAttribute('data-keep-awake', 'true');
    await sailor.tap('App pinning', 'Open security settings');
    await expect(sailor.control('textbox', 'What Android was given')).toHaveValue(/Security settings/);
});

test('a save that fails is told', async ({ sailor, page }) => {
    await sailor.launch();
    await page.evaluate(() => {
        window.Storage.prototype.setItem = () => {
            throw new Error('Full');
        };
    });
    await sailor.tap('Settings');
    await sailor.flip('Data lock');
    await expect(page.getByRole('status')).toContainText(/settings.* could not be saved/);
});
