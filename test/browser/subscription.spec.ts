import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

test('each locked choice leads a free user to the upgrade prompt, and changes nothing', async ({ sailor, page }) => {
    const declined = async () => {
        await expect(page.getByRole('alertdialog', { name: /Upgrade/ })).toContainText('€29.99 a year');
        await sailor.tap('Not now');
    };
    await sailor.launch();
    await sailor.editPages();
    await sailor.tap('Add page').then(declined);
    await sailor.choose('Graph, locked').then(declined);
    await sailor.choose('3, locked', 'Rows').then(declined);
    await sailor.tap('Done');
    await sailor.tile(0).tap();
    await sailor.pickChannel('Depth').then(declined);
    await sailor.pickChannel('BSP');
    await sailor.tap('Done');
    await expect(sailor.title()).toHaveAccessibleName('Main, page 1 of 1');
    await expect(page.getByTestId(/^tile-/)).toHaveText([/BSP/, /TWD/, /HDG/, /BSP/]);
});

test('after a reinstall, Restore opens the locked features again', async ({ sailor, page }) => {
    const status = page.getByTestId('subscription-status');
    await sailor.launch();
    await sailor.tap('Settings', /^Subscription/, 'Restore');
    await expect(sailor.text('No subscription found')).toBeVisible();
    await sailor.tap('Buy');
    await expect(status).toHaveText('Active');

    await page.waitForTimeout(400);
    await page.evaluate(() => localStorage.removeItem('luffline.entitlement'));
    await sailor.restart('billing=slow');
    await sailor.tap('Settings', /^Subscription/, 'Restore');
    await expect(sailor.text('Subscription restored')).toBeVisible();
    await expect(status).toHaveText('Active');
    await sailor.tap('Back', 'Pages', 'Add page', /^Navigator/);
    await expect(page.getByTestId(/^tile-/)).toHaveCount(10);
});

test('buying from the prompt returns to what was being done', async ({ sailor }) => {
    await sailor.launch();
    await sailor.editPages();
    await sailor.tap('Add page', 'Buy');
    await sailor.choose('3', 'Columns');
    await expect(sailor.tile(5)).toBeAttached();
});

for (const [billing, message] of [['offline', 'cannot be reached'], ['refusing', 'refused']]) {
    test(`a store that is ${billing} says so and keeps the subscription`, async ({ sailor, page }) => {
        await sailor.launch({ subscribed: true });
        await sailor.restart(`billing=${billing}`);
        await sailor.tap('Settings', /^Subscription/, 'Restore');
        await expect(page.getByRole('status')).toContainText(message);
        await expect(page.getByTestId('subscription-status')).toHaveText('Active');
    });
}

test('a lapse hides pages and blanks locked tiles, and renewing brings them back', async ({ sailor, page, boat }) => {
    const tiles = [1, 17].map((channelId, slot) => ({ slot, channelId, decimals: 1, compared: true }));
    await sailor.launch({ subscribed: true, pages: layoutOf({ name: 'Big', cols: 3, rows: 5, tiles }, { name: 'Second' }) });
    boat.broadcast(exp('0,1,7,17,12,238,7.5'));
    await sailor.restart('billing=lapsed');
    await expect(page.getByTestId(/^tile-/)).toHaveText(['BSPkn7.0', 'Depth', 'Empty', 'Empty']);
    await expect(sailor.title()).toHaveAccessibleName('Big, page 1 of 1');

    await sailor.tap('Settings', /^Subscription/, 'Buy', 'Back', 'Back');
    await expect(sailor.tile(1)).toHaveText('Depthm12.0');
    await expect(sailor.title()).toHaveAccessibleName('Big, page 1 of 2');
});
