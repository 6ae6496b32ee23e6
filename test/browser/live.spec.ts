import { layoutOf } from '../../dev/scenes';
import { exp, nmea } from '../lines';
import { COLOURS, expect, test } from './fixtures';

const FOUR = exp('0,1,7.42,5,14.26,6,359.6,13,47');

test('a fresh install without a network shows four dashes and a red status', async ({ app, page }) => {
    await app.launch({ query: 'wifi=off' });
    await expect(page.getByTestId(/^tile-/)).toHaveText(['TWSkn—', 'TWD°M—', 'HDG°M—', 'BSPkn—']);
    await expect(page.getByTestId('link-status')).toHaveText('Not on Wi-Fi');
    await expect(page.getByTestId('link-dot')).toHaveCSS('background-color', COLOURS.red);
    await expect(app.text('No data — check Wi-Fi and broadcast port, or try Demo')).toBeVisible();
});

test('Demo moves the four tiles, and offers to go live when a boat is heard', async ({ app, page, boat }) => {
    await app.launch();
    await app.press(page.getByTestId('link-status'));
    await app.flip('Demo');
    await app.back();
    await expect(page.getByTestId('link-status')).toContainText('DEMO');
    await Promise.all([0, 1, 2, 3].map(async (slot) => {
        await expect(app.figure(slot)).toHaveText(/\d/);
        await expect(app.figure(slot)).not.toHaveText(await app.figure(slot).textContent());
    }));

    boat.broadcast(FOUR);
    await app.tap('Go live');
    await expect(page.getByTestId('figure')).toHaveText(['14.3', '000', '047', '7.4']);
});

test('a bad checksum is dropped and counted once', async ({ app, page, boat }) => {
    await app.launch();
    boat.broadcast(exp('0,5,12'));
    await expect(app.figure(0)).toHaveText('12.0');
    await boat.say('#0,1,9.10,5,11.0*10\r\n');
    await app.press(page.getByTestId('link-status'));
    await expect(page.getByTestId('error-counter')).toHaveText('1');
    await app.back();
    await expect(app.figure(3)).toHaveText('—');
});

test('when the broadcast stops the tiles turn grey and the status red, until it resumes', async ({ app, page, boat }) => {
    const dot = page.getByTestId('link-dot');
    await app.launch();
    boat.broadcast(FOUR);
    await expect(dot).toHaveCSS('background-color', COLOURS.green);
    boat.fallSilent();
    await expect(dot).toHaveCSS('background-color', COLOURS.amber);
    await expect(dot).toHaveCSS('background-color', COLOURS.red, { timeout: 15_000 });
    await expect(app.figure(0)).toHaveCSS('color', COLOURS.grey);
    await expect(app.tile(0)).toContainText(/1\d s old/);
    boat.broadcast(FOUR);
    await expect(app.figure(0)).toHaveCSS('color', COLOURS.white);
});

/** Broadcasts `value` as TWS and User 0, and returns the bounding rectangle of the rendered text. */
async function measureFigureText(app, boat, value) {
    boat.broadcast(exp(`0,5,${value}`) + exp(`0,172,${value}`));
    await expect(app.figure(0)).toHaveText(value);
    return app.figure(0).evaluate((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        return range.getBoundingClientRect().toJSON();
    });
}

test('a figure keeps its font size from 9.9 to 10.0', async ({ app, boat }) => {
    await app.launch();
    const shortText = await measureFigureText(app, boat, '9.9');
    const longText = await measureFigureText(app, boat, '10.0');
    expect(longText.height).toBe(shortText.height);
});

test('a long figure shrinks to fit its tile', async ({ app, boat }) => {
    const tiles = [{ slot: 0, channelId: 172, decimals: 1 }];
    await app.launch({ subscribed: true, pages: layoutOf({ name: 'Load', tiles }) });
    const textBounds = await measureFigureText(app, boat, '-123456.7');
    const tileBounds = await app.tile(0).boundingBox();
    expect(textBounds.width).toBeLessThan(tileBounds.width - 16);
});

test('NMEA on the navigation port offers the switch, and then gives true wind', async ({ app, page, boat }) => {
    await app.launch();
    boat.broadcast(nmea('IIHDT,200.0,T') + nmea('IIVHW,,T,,M,6.0,N,,K') + nmea('IIMWV,30.0,R,16.0,N,A'));
    await app.tap('Switch to NMEA 0183');
    await expect(page.getByTestId(/^tile-/)).toHaveText(['TWSkn11.2', 'TWD°T246', 'HDG°T200', 'BSPkn6.0']);
});

test('a port in use suggests another, and a typed port is checked', async ({ app, page, boat }) => {
    await app.launch({ settings: { listenPort: boat.port } });
    boat.broadcast(FOUR);
    await expect(app.text(`Port ${boat.port} is in use`)).toContainText(`try port ${app.listenPort}`);
    await app.tap('Change port');
    await app.type('Listen port', '70000');
    await expect(app.text('Enter a whole number from 1 to 65535.')).toBeVisible();
    await app.control('textbox', 'Listen port').fill(` ${app.listenPort} `);
    await app.back();
    await expect(page.getByTestId('figure')).toHaveText(['14.3', '000', '047', '7.4']);
});

test('Test reports what arrives, and why lines are dropped', async ({ app, page, boat }) => {
    await app.launch();
    boat.broadcast(`${FOUR}#0,17,<b>4</b>\r\n`);
    await app.press(page.getByTestId('link-status'));
    await app.tap('Test');
    await expect(app.button('Test')).toBeEnabled();
    for (const fact of [/Packets[1-9]/, 'Senders127.0.0.1', 'BSP, TWS, TWD, HDG', 'with no checksum', '#0,17,<b>4</b>', 'Receive-only']) {
        await expect(page.getByTestId('test-report')).toContainText(fact);
    }
});

test('true wind that is estimated from SOG is marked GPS', async ({ app, boat }) => {
    await app.launch({ settings: { sourceType: 'nmea' } });
    boat.broadcast(nmea('GPVTG,100,T,,M,6,N,,K,A') + nmea('IIMWV,30,R,15,N,A'));
    await expect(app.tile(0)).toHaveText('TWSGPSkn10.3');
});
