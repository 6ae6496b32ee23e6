import { encodeLayout } from '@/store/sharing/codec';
import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';
import AppDriver from './AppDriver';

test('a tile is damped, shows its side and compares with its target', async ({ app, page, boat }) => {
    let count = 0;
    boat.broadcast(() => exp(`0,4,${count++ % 2 ? -25 : -65},237,42,204,0.002`));
    await app.launch({ subscribed: true });
    await app.press(app.tile(0));
    await app.pickChannel('Time to Gun');
    await expect(page.getByText(/Damping|Decimal places/)).toHaveCount(0);
    await app.pickChannel('TWA');
    await app.choose('0–180 P/S');
    await app.type('Damping, s', '30');
    await app.choose('Target');
    await expect(app.tile(0)).toHaveText('TWA°P45Targ 42+3HIGHLOW');
});

test('a locked display follows the race from the Start template to Helm', async ({ app, boat, page }) => {
    const timer = page.getByTestId('start-timer');
    await app.launch({ subscribed: true });
    await app.tap('Settings', 'Pages', 'Add page', /^Start/, 'Settings', 'Pages', 'Add page', /^Helm/, 'Settings');
    await app.flip('Follow the race');
    await app.back();
    await app.flip('Page lock');

    const gun = Date.now() + 100_000;
    boat.broadcast(() => exp(`0,4,40,204,${(gun - Date.now()) * 1e4}`));
    await expect(app.title()).toHaveText('Start');
    await expect(timer).toHaveText(/^1:3/);
    boat.fallSilent();
    await expect(timer).toContainText(/\d s old/);
    await expect(timer.getByTestId('figure')).not.toHaveText(await timer.getByTestId('figure').textContent());

    boat.broadcast(exp('0,4,40,1,7,204,-0.0001'));
    await expect(app.title()).toHaveText('Helm');
    await expect(app.figure(0)).toBeInViewport();
});

test('a shared layout is added on another phone, behind what it has', async ({ app, browser }) => {
    const pages = layoutOf({ name: 'Bow', tiles: [{ slot: 0, channelId: 172, decimals: 1 }] });
    await app.launch({
        subscribed: true,
        pages,
        channels: { ids: [172], entities: { 172: { id: 172, name: 'Tack Load', unit: 't' } } },
    });
    await app.tap('Settings', 'Share or import', 'Share my pages');
    const message = await app.control('textbox', 'What Android was given').inputValue();

    const crew = new AppDriver(await browser.newPage(), app.listenPort);
    const paste = (text) => crew.control('textbox', 'Paste a shared layout here').fill(text);
    await crew.launch();
    await crew.tap('Settings', 'Share or import');
    await paste(message.slice(0, -20));
    await expect(crew.text('damaged or cut short')).toBeVisible();
    await paste(`Ann wrote:\n${message.replace(/\w{40}/g, '$& \n')} Cheers!`);
    await expect(crew.page.getByTestId('import-preview')).toContainText('Bow2×2User 0Tack Load, t');
    await crew.tap('Add to my layout', 'Buy');
    await expect(crew.page.getByRole('alertdialog')).toHaveCount(0);
    await crew.tap('Add to my layout');
    await expect(crew.title()).toHaveAccessibleName('Bow, page 2 of 2');
    await expect(crew.tile(0)).toHaveText('Tack Loadt—');
    await crew.page.close();
});

test.describe('with a corrected layout pasted', () => {
    const getPasteBox = (app) => app.control('textbox', 'Paste a shared layout here');

    test.beforeEach(async ({ app }) => {
        await app.launch({ subscribed: true, pages: layoutOf({ name: 'Bow' }) });
        await app.tap('Settings', 'Share or import');
        await getPasteBox(app).fill(encodeLayout({ pages: [{ name: 'Bow', rows: 3 }], channels: [] }));
    });

    test('the page of the same name can be replaced', async ({ app, page }) => {
        await app.tap('Import and replace');
        await expect(app.title()).toHaveAccessibleName('Bow, page 1 of 1');
        await expect(page.getByTestId(/^tile-/)).toHaveCount(6);
    });

    test('keeping both gives the new page a distinct name', async ({ app }) => {
        await app.choose('Keep both');
        await app.tap('Add to my layout');
        await expect(app.title()).toHaveAccessibleName('Bow 2, page 2 of 2');
    });

    test('Clear empties the box', async ({ app }) => {
        await app.tap('Clear');
        await expect(getPasteBox(app)).toBeEmpty();
    });
});
