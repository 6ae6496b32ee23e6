import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

test('a 5-minute graph with a 30 s EMA draws its line, trend and shading across the window', async ({ app, page }) => {
    await app.launch({ subscribed: true, settings: { demo: true } });
    await app.editPages();
    await app.choose('Graph');
    await app.tap('Done', 'Choose channels', 'Add channel');
    await app.pickChannel('TWD');
    await app.choose('EMA');
    await app.type('Trend period, s', '301');
    await expect(app.text('from 2 to 300')).toBeVisible();
    await app.type('Trend period, s', '30');
    await app.tap('Done');

    const graph = page.getByTestId('graph-0');
    await expect(graph).toContainText(/TWD°MEMA \d{3}\d{3}/);
    await expect(graph.getByTestId('time-tick')).toHaveText(['now', '1', '2', '3', '4', '5 min']);
    await expect(graph.getByTestId('value-tick')).toContainText(['000', '010']);
    const { width } = await graph.getByTestId('plot').boundingBox();
    for (const part of ['line', 'trend', 'above', 'below']) {
        expect((await graph.getByTestId(part).boundingBox()).width).toBeGreaterThan(width - 4);
    }
});

test('channels are added up to four, ordered and removed, and can stand side by side', async ({ app, page }) => {
    await app.launch({ subscribed: true, pages: layoutOf({ name: 'Wind', type: 'graph', series: [6, 5, 1] }) });
    await app.editPages();
    await app.tap('Add channel');
    await app.pickChannel('Heel');
    await expect(app.button('Add channel')).toHaveCount(0);
    await app.drag('Heel', -190);
    await app.tap('Remove TWS');
    await app.choose('Horizontal');
    await app.tap('Done');
    await expect(page.getByTestId(/^graph-/)).toHaveText([/^Heel.*No data/, /^TWD/, /^BSP/]);
    expect((await page.getByTestId('graph-2').boundingBox()).y).toBe((await page.getByTestId('graph-0').boundingBox()).y);
});

test('a gust is recorded while its page is out of sight', async ({ app, page, boat }) => {
    const tiles = [{ slot: 0, channelId: 3, decimals: 0 }];
    await app.launch({
        subscribed: true,
        pages: layoutOf({ name: 'Grid', tiles }, { name: 'Gusts', type: 'graph', windowMin: 30, series: [3] }),
    });
    boat.broadcast(exp('0,3,10'));
    await expect(app.figure(0)).toHaveText('10');
    await boat.say(exp('0,3,40') + exp('0,3,10'));
    await app.swipe('left');
    await expect(page.getByTestId('value-tick').last()).toHaveText('40');
});

test('four Vertical plots fall into two by two at 640×360, with the time axis under the lower two', async ({ app, page }) => {
    await page.setViewportSize({ width: 640, height: 360 });
    await app.launch({ subscribed: true, pages: layoutOf({ name: 'Wind', type: 'graph', series: [6, 5, 1, 4] }) });
    await expect(page.getByTestId(/^graph-/).filter({ hasText: '5 min' })).toHaveText([/^BSP/, /^TWA/]);
});

test('a wind angle\'s scale can use P and S', async ({ app, page, boat }) => {
    boat.broadcast(exp('0,4,-40'));
    await app.launch({ subscribed: true, pages: layoutOf({ name: 'Wind', type: 'graph', series: [4] }) });
    await app.editPages();
    await app.choose('0–180 P/S');
    await expect(page.getByTestId('value-tick')).toContainText(['P40']);
});
