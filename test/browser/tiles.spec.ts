import { BSP, DEPTH, TWS } from '@/channels/ids';
import { draftFromTemplate } from '@/store/pages/templates';
import { newTile } from '@/store/pages/tiles';
import { layoutOf } from '../../dev/scenes';
import { exp, nmea } from '../lines';
import { COLOURS, expect, test } from './fixtures';

function launchPage(app, page, settings = {}) {
    return app.launch({
        subscribed: true,
        pages: layoutOf({ name: 'Page', ...page }),
        settings: { isTargetOfferDeclined: true, ...settings },
    });
}

test('1.6 kn under target fills the slow side of the bar in red', async ({ app, page, boat }) => {
    boat.broadcast(exp('0,1,5.4,238,7'));
    await launchPage(app, { cols: 1, tiles: [newTile(0, BSP, { kind: 'target' })] });
    const fill = page.getByTestId('target-fill');
    await expect(fill).toHaveCSS('background-color', COLOURS.red);
    expect((await fill.boundingBox()).x).toBeLessThan(100);
});

test('a shift tile names a header', async ({ app, boat }) => {
    await launchPage(app, { tiles: [{ slot: 0, kind: 'shift' }] });
    boat.broadcast(exp('0,6,200,4,40'));
    await expect(app.tile(0)).toHaveText('ShiftSTEADY0°');
    let packetCount = 0;
    boat.broadcast(() => exp(`0,6,${190 - packetCount++ / 4},4,40`));
    await expect(app.tile(0)).toHaveText(/^ShiftHEADER\d+°$/);
});

test('a needle crosses the stern the short way, and no SVG is redrawn', async ({ app, page, boat }) => {
    const needle = page.getByTestId('dial-trueWind');
    boat.broadcast(exp('0,4,175'));
    await launchPage(app, { tiles: [{ slot: 0, kind: 'dial' }] });
    await expect(needle).toHaveAttribute('style', /rotate\(175deg\)/);
    const readDrawings = () =>
        app
            .tile(0)
            .locator('svg')
            .evaluateAll((drawings) => drawings.map(({ outerHTML }) => outerHTML));
    const expectedDrawings = await readDrawings();

    boat.broadcast(exp('0,4,-175'));
    await expect(needle).toHaveAttribute('style', /rotate\(185deg\)/);
    expect(await readDrawings()).toEqual(expectedDrawings);
});

test('every tile kind says GPS when the true wind is an estimate', async ({ app, page, boat }) => {
    const tiles = ['number', 'target', 'dial', 'graph', 'shift'].map((kind, slot) => newTile(slot, 4, { kind }));
    boat.broadcast(nmea('IIHDT,200.0,T') + nmea('GPVTG,200.0,T,,M,6.0,N,,K,A') + nmea('IIMWV,30.0,R,16.0,N,A'));
    await launchPage(app, { cols: 1, rows: 5, tiles }, { sourceType: 'nmea' });
    await expect(page.getByTestId(/^tile-/)).toHaveText(Array(5).fill(/GPS/));
});

test('a long sail name is shortened instead of becoming unreadable', async ({ app, boat }) => {
    boat.broadcast(exp('0,1,7') + exp('S,A,Masthead Code Zero, heavy'));
    await launchPage(app, { cols: 3, tiles: [newTile(0, 269)] });
    await expect(app.figure(0)).toHaveText('Masthead Cod…');
});

test('a graph tile plots the channel and window chosen for it', async ({ app }) => {
    await launchPage(app, { cols: 1 }, { demo: true });
    await app.press(app.tile(0));
    await app.choose('Graph');
    await app.pickChannel('Heel');
    await app.choose('30 min');
    await expect(app.tile(0)).toHaveText(/^Heel.*30 min/);
    await expect(app.tile(0).getByTestId('line')).toHaveAttribute('d', /^M/);
});

test('a tile is widened and swapped from its editor', async ({ app, page }) => {
    await launchPage(app, { tiles: [newTile(0, BSP), newTile(1, DEPTH), newTile(2, TWS)] });
    await app.press(app.tile(0));
    await app.tap('Arrange');
    await app.choose('2', 'Columns wide');
    await expect(page.getByTestId(/^tile-/)).toHaveText([/^BSP/, /^TWS/, 'Empty']);
    await app.choose('TWS', 'Position');
    await expect(app.tile(2)).toHaveText(/^BSP/);
});

test('a free user gets the upgrade prompt for another kind or size', async ({ app, page }) => {
    await app.launch();
    await app.press(app.tile(0));
    await app.choose('Dial, locked');
    await app.tap('Not now', 'Arrange', 'Not now', 'Done');
    await expect(page.getByTestId(/^tile-/)).toHaveText([/^TWS/, /^TWD/, /^HDG/, /^BSP/]);
});

test.describe('in landscape', () => {
    test.use({ viewport: { width: 915, height: 412 } });

    test('the toolbar is a side rail', async ({ app, page }) => {
        await app.launch();
        expect(await page.getByRole('toolbar').boundingBox()).toMatchObject({ y: 0, height: 412 });
    });

    for (const rearranges of [true, false]) {
        test(`Helm's tiles are ${rearranges ? 'rearranged' : 'kept in shape with the option off'}`, async ({ app }) => {
            await launchPage(app, { ...draftFromTemplate('helm', 'Helm'), rearranges });
            expect((await app.tile(2).boundingBox()).x > 0).toBe(rearranges);
        });
    }
});
