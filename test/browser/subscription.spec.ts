import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

test('each locked choice leads a free user to the upgrade prompt, and changes nothing', async ({ app, page }) => {
    const declined = async () => {
        await expect(page.getByRole('alertdialog', { name: /Upgrade/ })).toContainText('€29.99 a year');
        await app.tap('Not now');
    };
    await app.launch();
    await app.editPages();
    await app.tap('Add page').then(declined);
    await app.choose('Graph, locked').then(declined);
    await app.choose('3, locked', 'Rows').then(declined);
    await app.tap('Done');
    await app.press(app.tile(0));
    await app.pickChannel('Depth').then(declined);
    await app.pickChannel('BSP');
    await app.tap('Done');
    await expect(app.title()).toHaveAccessibleName('Main, page 1 of 1');
    await expect(page.getByTestId(/^tile-/)).toHaveText([/BSP/, /TWD/, /HDG/, /BSP/]);
});

test('after a reinstall, Restore opens the locked features again', async ({ app, page }) => {
    const status = page.getByTestId('subscription-status');
    await app.launch();
    await app.tap('Settings', /^Subscription/, 'Restore');
    await expect(app.text('No subscription found')).toBeVisible();
    await app.tap('Buy');
    await expect(status).toHaveText('Active');

    await page.waitForTimeout(400);
    await page.evaluate(() => localStorage.removeItem('luffline.entitlement'));
    await app.restart('billing=slow');
    await app.tap('Settings', /^Subscription/, 'Restore');
    await expect(app.text('Subscription restored')).toBeVisible();
    await expect(status).toHaveText('Active');
    await app.tap('Back', 'Pages', 'Add page', /^Navigator/);
    await expect(page.getByTestId(/^tile-/)).toHaveCount(9);
});

test('buying from the prompt returns to what was being done', async ({ app }) => {
    await app.launch();
    await app.editPages();
    await app.tap('Add page', 'Buy');
    await app.choose('3', 'Columns');
    await expect(app.tile(5)).toBeAttached();
});

for (const [billing, message] of [['offline', 'cannot be reached'], ['refusing', 'refused']]) {
    test(`a store that is ${billing} says so and keeps the subscription`, async ({ app, page }) => {
        await app.launch({ subscribed: true });
        await app.restart(`billing=${billing}`);
        await app.tap('Settings', /^Subscription/, 'Restore');
        await expect(page.getByRole('status')).toContainText(message);
        await expect(page.getByTestId('subscription-status')).toHaveText('Active');
    });
}

test('a lapse hides pages and blanks locked tiles, and renewing brings them back', async ({ app, page, boat }) => {
    const tiles = [1, 17].map((channelId, slot) => ({
        slot,
        channelId,
        decimals: 1,
        kind: slot === 0 ? 'target' : 'number',
    }));
    await app.launch({
        subscribed: true,
        pages: layoutOf({ name: 'Big', cols: 3, rows: 5, tiles }, { name: 'Second' }),
    });
    boat.broadcast(exp('0,1,7,17,12,238,7.5'));
    await app.restart('billing=lapsed');
    await expect(page.getByTestId(/^tile-/)).toHaveText(['BSPkn7.0', 'Depth', 'Empty', 'Empty']);
    await expect(app.title()).toHaveAccessibleName('Big, page 1 of 1');

    await app.tap('Settings', /^Subscription/, 'Buy', 'Back', 'Back');
    await expect(app.tile(1)).toHaveText('Depthm12.0');
    await expect(app.title()).toHaveAccessibleName('Big, page 1 of 2');
});

test('a lapse is explained until the banner is dismissed', async ({ app }) => {
    await app.launch({ subscribed: true });
    await app.restart('billing=lapsed');
    await expect(app.text('Your subscription has ended. Your pages are kept')).toBeVisible();
    await app.tap('Dismiss');
    await expect(app.text('Your subscription has ended')).toBeHidden();
});

test('the upgrade prompt names its feature, and promises an NMEA boat no commands', async ({ app, page }) => {
    await app.launch({ settings: { sourceType: 'nmea' } });
    await app.tap('Settings');
    await app.flip('Follow the race, locked');
    await expect(page.getByRole('alertdialog', { name: 'Upgrade for Follow the race' })).not.toContainText('commands');
});

test('a toast from the store does not cover Buy', async ({ app, page }) => {
    await page.setViewportSize({ width: 640, height: 360 });
    await app.launch({ query: 'billing=refusing' });
    await app.tap('Commands', 'Upgrade', 'Buy');
    expect(await app.isCoveredByToast(app.button('Buy'))).toBe(false);
});
