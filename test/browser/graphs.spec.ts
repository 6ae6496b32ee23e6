import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

test('a 5-minute graph with a 30 s EMA draws its line, trend and shading across the window', async ({ sailor, page }) => {
    await sailor.launch({ subscribed: true, settings: { demo: true } });
    await sailor.editPages();
    await sailor.choose('Graph');
    await sailor.tap('Done', 'Choose channels', 'Add channel');
    await sailor.pickChannel('TWD');
    await sailor.choose('EMA');
    await sailor.type('Trend period, s', '301');
    await expect(sailor.text('from 2 to 300')).toBeVisible();
    await sailor.type('Trend period, s', '30');
    await sailor.tap('Done');

    const graph = page.getByTestId('graph-0');
    await expect(graph).toContainText(/TWD°MEMA \d{3}\d{3}/);
    await expect(graph.getByTestId('time-tick')).toHaveText(['now', '1', '2', '3', '4', '5 min']);
    await expect(graph.getByTestId('value-tick')).toContainText(['000', '010']);
    const { width } = await graph.locator('svg').boundingBox();
    for (const part of ['line', 'trend', 'above', 'below']) {
        expect((await graph.getByTestId(part).boundingBox()).width).toBeGreaterThan(width - 4);
    }
});

test('channels are added up to four, ordered and removed, and can stand side by side', async ({ sailor, page }) => {
    await sailor.launch({ subscribed: true, pages: layoutOf({ name: 'Wind', type: 'graph', series: [6, 5, 1] }) });
    await sailor.editPages();
    await sailor.tap('Add channel');
    await sailor.pickChannel('Heel');
    await expect(sailor.button('Add channel')).toHaveCount(0);
    await sailor.drag('Heel', -190);
    await sailor.tap('Remove TWS');
    await sailor.choose('Horizontal');
    await sailor.tap('Done');
    await expect(page.getByTestId(/^graph-/)).toHaveText([/^Heel.*No data/, /^TWD/, /^BSP/]);
    expect((await page.getByTestId('graph-2').boundingBox()).y).toBe((await page.getByTestId('graph-0').boundingBox()).y);
});

test('a gust is recorded while its page is out of sight', async ({ sailor, page, boat }) => {
    const tiles = [{ slot: 0, channelId: 3, decimals: 0 }];
    await sailor.launch({ subscribed: true, pages: layoutOf({ name: 'Grid', tiles }, { name: 'Gusts', type: 'graph', windowMin: 30, series: [3] }) });
    boat.broadcast(exp('0,3,10'));
    await expect(sailor.figure(0)).toHaveText('10');
    await boat.say(exp('0,3,40') + exp('0,3,10'));
    await sailor.swipe('left');
    await expect(page.getByTestId('value-tick').last()).toHaveText('40');
});
