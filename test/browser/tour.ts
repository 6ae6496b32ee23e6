import { expect } from '@playwright/test';
import { layoutOf, NUMBER_CHANNELS } from '../../dev/scenes';

const tiles = (...channels) => channels.map(([channelId, options], slot) => ({ slot, channelId, decimals: 1, ...options }));

const GRAPH = { type: 'graph', trend: 'ema', trendPeriodSec: 60 };

export const TOUR_PAGES = layoutOf(
    { name: 'Helm', cols: 1, rows: 3, tiles: tiles([1, { decimals: 2, compared: true }], [4, { sided: true, compared: true }], [6, { compared: true }]) },
    { name: 'Everything at once, crowded', cols: 3, rows: 5, tiles: tiles([1, { compared: true }], [48], [204], [116], [146], ...NUMBER_CHANNELS.slice(6).map((id) => [id])) },
    { name: 'Wind', ...GRAPH, series: [6, 5, 1, 4] },
    { name: 'Strips', ...GRAPH, orientation: 'horizontal', windowMin: 10, series: [6, 5, 1] },
);

/** Visits every screen of a subscriber who has TOUR_PAGES and Demo on, and calls `look` at each. */
export async function tourSubscribed(sailor, look) {
    await look('helm');
    await sailor.tile(0).tap();
    await sailor.control('textbox', 'Search channels').fill('wind');
    await look('tile-editor');
    await sailor.back();
    for (const name of ['grid', 'graphs', 'strips']) {
        await sailor.swipe('left');
        await look(name);
    }
    await sailor.editPages();
    await look('page-editor');
    await sailor.tap('Delete page');
    await look('prompt');
    await sailor.tap('Cancel', 'Add page');
    await look('templates');
    await sailor.tap('Done', 'Commands', 'Ping Port');
    await look('commands');
    await sailor.tap('Custom', '7', '7', 'Set timer');
    await look('custom-timer');
    await sailor.back();
    await sailor.hold(sailor.button('MOB · hold 1 s'), 1300);
    await expect(sailor.text('NOT DELIVERED')).toBeVisible();
    await look('mob');
    await sailor.tap('History');
    await look('history');
    await sailor.tap('Back', 'Back');
    await look('display-mob');
    await sailor.tap('Settings');
    await look('settings');
    for (const name of ['Units', 'Share or import', 'Palette', 'App pinning', 'Subscription']) {
        await sailor.tap(new RegExp(`^${name}`));
        await look(name);
        await sailor.back();
    }
    for (const [parent, ...children] of [['About', 'Privacy policy'], ['Connection', 'Find my boat', 'Setup guide']]) {
        await sailor.tap(new RegExp(`^${parent}`));
        await look(parent);
        for (const name of children) {
            await sailor.tap(name);
            await look(name);
            await sailor.back();
        }
        await sailor.back();
    }
}

/** Visits the empty and locked states that a free user meets on first launch. */
export async function tourFree(sailor, look) {
    await look('first-launch');
    await sailor.tile(0).tap();
    await look('tile-editor');
    await sailor.back();
    await sailor.editPages();
    await look('page-editor');
    await sailor.tap('Add page');
    await look('upgrade');
    await sailor.tap('Not now', 'Done', 'Commands');
    await look('commands');
    await sailor.tap('History');
    await look('history');
    await sailor.tap('Back', 'Back');
    await sailor.flip('Page lock');
    await look('page-lock');
}
