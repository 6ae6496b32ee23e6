import { BOUNCE_INTERVAL_MS } from '@/hooks/useBounceDetector';
import { layoutOf } from '../../dev/scenes';
import { expect, test } from './fixtures';

const TAP_GAPS_MS = [150, 275, 400];

const createTiles = (count) => Array.from({ length: count }, (_, slot) => (
    { slot, channelId: 1, decimals: 2, labelOverride: `Tile ${slot}`, dampingSec: 5 }
));
const GRID = { name: 'Grid', cols: 2, rows: 4, tiles: createTiles(8) };
const GRAPH = { name: 'Graph', type: 'graph', series: [6, 5, 1] };

/**
 * Runs in the page. Holds the app's clock between the two taps at no more than their nominal gap,
 * so that a loaded machine cannot stretch a double tap into two taps.
 */
function installClockLimit() {
    const getRealTime = performance.now.bind(performance);
    let limit = Infinity;
    performance.now = () => Math.min(getRealTime(), limit);
    window.limitClock = (ms) => {
        limit = getRealTime() + ms;
    };
}

/** Runs in the page: the stored state without its random ids and its times. */
function readStoredState() {
    const read = (slice) => JSON.parse(localStorage.getItem(`luffline.${slice}`))?.state;
    const layout = read('pages');
    const replaceId = (text, id, index) => text.replaceAll(id, `page-${index}`);
    return {
        settings: read('settings'),
        layout: layout && JSON.parse(layout.pages.ids.reduce(replaceId, JSON.stringify(layout))),
        commands: read('history')?.records.map(({ type, argSec, attempts }) => ({ type, argSec, attempts })),
        mobCount: read('mob')?.alarms.length,
        isSubscribed: read('entitlement')?.active,
    };
}

async function tapTwice(app, locator, gapMs) {
    await app.waitOutBounce(locator);
    await locator.tap({ trial: true });
    const { x, y } = await app.getCentre(locator);
    await app.page.evaluate((ms) => window.limitClock(ms), gapMs);
    await app.page.touchscreen.tap(x, y);
    await app.page.waitForTimeout(gapMs);
    await app.page.touchscreen.tap(x, y);
    await app.page.evaluate(() => window.limitClock(Infinity));
}

/** A step is a button's name, or a function that returns a locator. */
async function runSteps(app, saved, steps, tap) {
    await app.launch(saved);
    for (const [index, step] of steps.entries()) {
        const locator = typeof step === 'function' ? await step(app) : app.button(step);
        await tap(locator, TAP_GAPS_MS[index % TAP_GAPS_MS.length]);
    }
    await app.page.waitForTimeout(BOUNCE_INTERVAL_MS);
    const state = await app.page.evaluate(readStoredState);
    await app.page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
    return state;
}

const tile = (slot) => (app) => app.tile(slot);
const radio = (name) => (app) => app.control('radio', name);
const toggle = (name) => (app) => app.control('switch', name);
const subscriberWith = (...pages) => ({ subscribed: true, pages: layoutOf(...pages), settings: { demo: true } });

async function holdMobTwice(app) {
    await app.holdMob();
    await app.holdMob();
    return app.button('Resend');
}

const SCENARIOS = {
    'the Tile Editor': [subscriberWith(GRID), [
        tile(0), 'Done', tile(3), 'Done', tile(7), 'Clear', 'Undo', radio(/^AWA,/), radio('Dial'),
        'Arrange', radio('Tile 2'), 'Done', (app) => app.title(), radio(/^Grid/),
    ]],
    'a graph\'s channels': [subscriberWith(GRAPH), [
        (app) => app.title(), 'Edit pages', 'Done',
        (app) => app.page.getByTestId('graph-1'), 'Remove TWD', 'Add channel', radio(/^AWA,/), 'Add channel', 'Back', 'Done',
    ]],
    'the page list': [subscriberWith(GRID, GRAPH, { name: 'Third' }), [
        'Settings', 'Pages', 'Delete page', 'Cancel', 'Delete page', 'Delete', 'Add page', /^Blank/, 'Add page', /^Helm/,
    ]],
    'Commands': [subscriberWith(GRID), [
        'Commands', 'Custom', 'Cancel', 'Custom',
        (app) => app.tap('1', '5').then(() => app.button('Set timer')),
        'Next Mark', 'History', /^Next Mark/, 'Clear', 'Cancel', 'Back', 'Back',
    ]],
    'the MOB banner': [subscriberWith(GRID), [
        holdMobTwice, 'Resend MOB', 'Dismiss', 'Dismiss', 'Commands', 'History', 'Clear', 'Clear',
    ]],
    'the locks and locked choices': [{}, [
        'Try Demo', 'Settings', 'Pages', radio('Graph, locked'), 'Not now', radio('5, locked'), 'Not now', 'Done',
        toggle('Follow the race, locked'), 'Not now', 'Back', toggle('Data lock'), toggle('Page lock'),
    ]],
    'Settings': [{}, [
        (app) => app.page.getByTestId('link-status'), 'Back', 'Settings', /^Connection/, 'Find my boat', 'Back', 'Setup guide', 'Back',
        'Back', /^Units/, 'Back', /^Palette/, 'Back',
        'Share or import', 'Back', toggle('Keep screen on'), 'App pinning', 'Back', /^Subscription/, 'Back', 'About', 'Privacy policy',
    ]],
};

test.use({ viewport: { width: 360, height: 640 } });

for (const [name, [saved, steps]] of Object.entries(SCENARIOS)) {
    test(`double taps in ${name} store the same as single taps`, async ({ app, page }) => {
        test.slow();
        await page.addInitScript(installClockLimit);
        const expected = await runSteps(app, saved, steps, (locator) => app.press(locator));
        expect(await runSteps(app, saved, steps, (locator, gapMs) => tapTwice(app, locator, gapMs))).toEqual(expected);
    });
}
