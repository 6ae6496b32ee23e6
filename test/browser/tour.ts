import { expect } from '@playwright/test';
import { TILE_KINDS } from '@/store/pages/tiles';
import { layoutOf, NUMBER_CHANNELS } from '../../dev/scenes';

const tiles = (...channels) => channels.map(([channelId, options], slot) => ({ slot, channelId, decimals: 1, ...options }));

const GRAPH = { type: 'graph', trend: 'ema', trendPeriodSec: 60 };

export const TOUR_PAGES = layoutOf(
    { name: 'Helm', cols: 1, rows: 5, tiles: tiles(...TILE_KINDS.map((kind) => [4, { kind, sided: true }])) },
    { name: 'Everything at once, crowded', cols: 3, rows: 5, tiles: tiles([6, { compared: true }], [48], [204], [116], [146], ...NUMBER_CHANNELS.slice(6).map((id) => [id])) },
    { name: 'Wind', ...GRAPH, series: [6, 5, 1, 4] },
    { name: 'Strips', ...GRAPH, orientation: 'horizontal', windowMin: 10, series: [6, 5, 1] },
);

const SETTINGS_STACKS = [
    ['About', 'Privacy policy'], ['Connection', 'Find my boat', 'Setup guide'], ['Boat', 'Polar'], ['Alarms', 'Edit Shallow'],
];

/** Visits every screen of a subscriber who has TOUR_PAGES and Demo on, and calls `look` at each. */
export async function tourSubscribed(app, look) {
    await look('helm');
    await app.press(app.tile(0));
    await app.control('textbox', 'Search channels').fill('wind');
    await look('tile-editor');
    await app.tap('Arrange');
    await look('tile-placement');
    await app.tap('Done');
    await app.press(app.title());
    await look('page-picker');
    await app.back();
    for (const name of ['grid', 'graphs', 'strips']) {
        await app.swipe('left');
        await look(name);
    }
    await app.editPages();
    await look('page-editor');
    await app.tap('Delete page');
    await look('prompt');
    await app.tap('Cancel', 'Add page');
    await look('templates');
    await app.tap('Done', 'Commands', 'Ping Port');
    await look('commands');
    await app.tap('Custom', '7', '7', 'Set timer');
    await look('custom-timer');
    await app.back();
    await app.hold(app.button('MOB · hold 1 s'), 1300);
    await expect(app.text('NOT DELIVERED')).toBeVisible();
    await look('mob');
    await app.tap('History');
    await look('history');
    await app.tap('Back', 'Back');
    await look('display-mob');
    await app.tap('Settings');
    await look('settings');
    for (const name of ['Sources', 'Start options', 'Units', 'Share or import', 'Palette', 'App pinning', 'Subscription']) {
        await app.tap(new RegExp(`^${name}`));
        await look(name);
        await app.back();
    }
    for (const [parent, ...children] of SETTINGS_STACKS) {
        await app.tap(new RegExp(`^${parent}`));
        await look(parent);
        for (const name of children) {
            await app.tap(new RegExp(`^${name}`));
            await look(name);
            await app.back();
        }
        await app.back();
    }
}

/** Visits the empty and locked states that a free user meets on first launch. */
export async function tourFree(app, look) {
    await look('first-launch');
    await app.press(app.tile(0));
    await look('tile-editor');
    await app.back();
    await app.editPages();
    await look('page-editor');
    await app.tap('Add page');
    await look('upgrade');
    await app.tap('Not now', 'Done', 'Commands');
    await look('commands');
    await app.tap('History');
    await look('history');
    await app.tap('Back', 'Back');
    await app.flip('Page lock');
    await look('page-lock');
}
