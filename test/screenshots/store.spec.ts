// `npm run screenshots` writes the store listing's screenshots, which the README also embeds.
import { resolve } from 'node:path';
import { newTile } from '@/store/pages/tiles';
import { draftFromTemplate } from '@/store/pages/templates';
import { layoutOf, NUMBER_CHANNELS } from '../../dev/scenes';
import { expect, test } from '../browser/fixtures';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../fastlane/metadata/android/en-US/images');

/** The time from launch at which the Demo boat is sailing upwind. */
const UPWIND_TIME = '04:05';

const NUMBERS_PAGE = { name: 'Numbers', cols: 3, rows: 5, tiles: NUMBER_CHANNELS.map((id, slot) => newTile(slot, id)) };

function launchDemo(app, pageDraft, palette = 'dark') {
    return app.launch({ subscribed: true, pages: layoutOf(pageDraft), settings: { demo: true, palette } });
}

async function saveScreenshot(page) {
    const { project, title } = test.info();
    await expect(page.getByTestId('figure').filter({ visible: true }).first()).toHaveText(/\d/);
    await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, project.name, `${title}.png`) });
}

test('1-helm', async ({ app, page }) => {
    await page.clock.install();
    await launchDemo(app, draftFromTemplate('helm', 'Helm'));
    await page.clock.fastForward(UPWIND_TIME);
    await page.clock.runFor(4000);
    await saveScreenshot(page);
});

test('2-graphs', async ({ app, page }) => {
    await launchDemo(app, draftFromTemplate('wind', 'Wind'));
    await saveScreenshot(page);
});

test('3-commands', async ({ app, page }) => {
    await launchDemo(app, NUMBERS_PAGE);
    await app.tap('Commands');
    await expect(page.getByTestId('start-panel')).toBeVisible();
    await saveScreenshot(page);
});

test('4-sunlight', async ({ app, page }) => {
    await launchDemo(app, NUMBERS_PAGE, 'sunlight');
    await saveScreenshot(page);
});

test('5-night', async ({ app, page }) => {
    await launchDemo(app, draftFromTemplate('navigator', 'Navigator'), 'night');
    await saveScreenshot(page);
});
