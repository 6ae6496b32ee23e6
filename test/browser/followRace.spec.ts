import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

const BEFORE_GUN = exp('0,4,40,204,1200000000');
const AFTER_GUN = exp('0,4,40,204,-10000000');

test.beforeEach(async ({ app, boat }) => {
    const pages = layoutOf({ name: 'Line', phase: 'prestart' }, { name: 'Beat', phase: 'upwind' }, { name: 'Other' });
    boat.broadcast(BEFORE_GUN);
    await app.launch({ subscribed: true, pages, settings: { followRace: true, isTargetOfferDeclined: true } });
    await app.page.waitForTimeout(1000);
});

test('a gun during a swipe ends on the phase\'s page', async ({ app, boat, page }) => {
    await app.touch('touchStart', { x: 300, y: 300 });
    for (const x of [280, 240, 200, 140]) await app.touch('touchMove', { x, y: 300 });
    boat.broadcast(AFTER_GUN);
    await page.waitForTimeout(1200);
    await app.touch('touchEnd');
    await page.waitForTimeout(800);
    await expect(app.title()).toHaveText(/^Beat/);
});

test('a turn waits until the Tile Editor closes', async ({ app, boat, page }) => {
    await app.press(app.tile(0));
    await expect(app.sheet()).toBeVisible();
    boat.broadcast(AFTER_GUN);
    await page.waitForTimeout(1200);
    await expect(app.title()).toHaveText(/^Line/);
    await app.tap('Done');
    await expect(app.title()).toHaveText(/^Beat/);
});

test('closing the Page Editor before the start returns to the pre-start page', async ({ app }) => {
    await app.editPages();
    await app.tap('Add page', /^Blank/, 'Done');
    await expect(app.title()).toHaveText(/^Line/);
});
