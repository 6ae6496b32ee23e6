import { layoutOf } from '../../dev/scenes';
import { expect, test } from './fixtures';

const PAGES = layoutOf({ name: 'One' }, { name: 'Two' }, { name: 'Three', phase: 'downwind' });

test('the title picks any page in two taps', async ({ app }) => {
    await app.launch({ subscribed: true, pages: PAGES });
    await app.press(app.title());
    await app.choose(/^Three/);
    await expect(app.title()).toHaveText('Three');
    await expect(app.sheet()).toHaveCount(0);
});

test('the title sets Night in two taps', async ({ app }) => {
    await app.launch();
    await app.press(app.title());
    await app.choose('Night');
    await expect(app.figure(0)).toHaveCSS('color', 'rgb(240, 0, 0)');
});

test('the dimmer lasts until the next launch', async ({ app, page }) => {
    await app.launch();
    await app.press(app.title());
    await app.choose('10%');
    await expect(page.locator('html')).toHaveAttribute('data-brightness', '0.1');
    await app.restart();
    await expect(page.locator('html')).toHaveAttribute('data-brightness', 'system');
});

test('the volume keys turn pages under page lock, once the setting is on', async ({ app }) => {
    await app.launch({ subscribed: true, pages: PAGES });
    await app.pressVolumeKey('down');
    await app.tap('Settings');
    await app.flip('Volume keys turn pages');
    await app.back();
    await app.flip('Page lock');
    await app.pressVolumeKey('down');
    await expect(app.title()).toHaveText('Two');
});

test('the page list shows each race phase, and Downwind fits its button at 320 dp', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch({ subscribed: true, pages: PAGES });
    await app.editPages();
    await expect(app.control('radio', /^Three/)).toContainText('Downwind');
    expect((await app.control('radio', 'Downwind').getByText('Downwind').boundingBox()).height).toBeLessThan(24);
});

test('the page list scrolls while a row is dragged to its edge', async ({ app, page }) => {
    await app.launch({
        subscribed: true,
        pages: layoutOf(...Array.from({ length: 12 }, (_, index) => ({ name: `P${index}` }))),
    });
    await app.editPages();
    const { x, y } = await app.getCentre(app.control('slider', 'Reorder P0'));
    await app.touch('touchStart', { x, y });
    for (const pointerY of [y + 5, y + 20, page.viewportSize().height - 10]) {
        await app.touch('touchMove', { x, y: pointerY });
    }
    const getTop = async (name) => (await app.control('slider', `Reorder ${name}`).boundingBox()).y;
    await expect.poll(async () => await getTop('P0') - await getTop('P11')).toBeGreaterThan(50);
    await app.touch('touchEnd');
    await expect(app.control('slider', 'Reorder P0')).toHaveAttribute('aria-valuenow', '12');
});

test('the racing set is offered after a purchase, and added in one tap', async ({ app }) => {
    await app.launch();
    await app.tap('Settings', /^Subscription/, 'Buy', 'Add pages');
    await expect(app.title()).toHaveAccessibleName('Start, page 2 of 8');
    await expect(app.button('Add pages')).toBeHidden();
});

test('a second page from the same template gets a distinct name', async ({ app }) => {
    await app.launch({ subscribed: true, pages: layoutOf({ name: 'Helm' }) });
    await app.tap('Settings', 'Pages', 'Add page', /^Helm/);
    await expect(app.title()).toHaveText('Helm 2');
});
