import { draftFromTemplate } from '@/store/pages/templates';
import startSlice from '@/store/start';
import startBoat from '../../dev/boat';
import { layoutOf } from '../../dev/scenes';
import { nmea } from '../lines';
import { createFixLines, PIN } from '../start';
import { freePort } from '../udp';
import { expect, test } from './fixtures';

const START_PAGE = draftFromTemplate('start', 'Start');
const WIND = nmea('WIMWD,354,T,,M,12,N,,M') + nmea('IIVHW,,T,,M,6,N,,K');

const launchOnNmea = (app, { settings, ...saved } = {}) => app.launch({
    subscribed: true, pages: layoutOf(START_PAGE), settings: { sourceType: 'nmea', ...settings }, ...saved,
});

async function pingAt(app, boat, offset, button) {
    boat.broadcast(createFixLines(offset, { knots: 0 }) + WIND);
    await app.page.waitForTimeout(400);
    await app.tap(button);
    await expect(app.button(button)).toContainText('set just now');
}

async function setCustomTimer(app, text) {
    await app.tap('Timer', 'Custom');
    await app.type('Time to the gun', text);
}

test('a whole start on NMEA alone, with a restart in the middle', async ({ app, boat, page }) => {
    test.setTimeout(90_000);
    await launchOnNmea(app);
    await pingAt(app, boat, { x: 0, y: 0 }, 'Ping Port');
    await pingAt(app, boat, { x: 0, y: 200 }, 'Ping Stbd');
    await setCustomTimer(app, '0:20');

    boat.broadcast(createFixLines({ x: -300, y: 100 }) + WIND);
    await app.restart('billing=subscribed');
    await expect(page.getByTestId('start-distance')).toHaveText('Below linem300');
    await expect(page.getByTestId('start-burn')).toHaveText(/LATE1:\d\dat this speed/);
    await expect(page.getByTestId('start-bias')).toHaveText('PIN +2.1 lengths');

    boat.broadcast(createFixLines({ x: 7, y: 100 }) + WIND);
    await expect(page.getByTestId('start-distance')).toHaveText('OVERm7');

    boat.broadcast(createFixLines({ x: -4, y: 100 }) + WIND);
    await expect(page.getByTestId('start-result')).toHaveText('4 m below', { timeout: 25_000 });
    await expect(page.locator('html')).toHaveAttribute('data-tones', /high-120 high-1200$/);
    expect(boat.received).toEqual([]);
});

test('a whole start through the simulated Expedition', async ({ app, page }) => {
    test.setTimeout(90_000);
    const ports = { navigation: app.listenPort, nmea: await freePort(), commands: app.listenPort - 1 };
    const stopBoat = await startBoat(ports);
    try {
        const settings = { targetIp: '127.0.0.1', targetPort: ports.commands };
        await app.launch({ subscribed: true, pages: layoutOf(START_PAGE), settings });
        await expect(page.getByTestId('start-bias')).toBeVisible();
        await app.tap('Ping Port');
        await expect(app.button('Ping Port')).toContainText('set just now');
        await setCustomTimer(app, '0:25');
        await expect(page.getByTestId('start-timer')).toHaveText(/^0:0[4-6]$/, { timeout: 25_000 });
        await app.tap('Ping Stbd');
        await expect(page.getByTestId('start-result')).toHaveText(/^\d+ m (below|over),\s\d+% of target$/, {
            timeout: 10_000,
        });

        await app.tap('Timer', 'Kill Timer');
        await expect(page.getByTestId('start-timer')).toHaveText('No timer—');
    } finally {
        stopBoat();
    }
});

test('a mistaken ping is flagged, and can be undone', async ({ app, boat }) => {
    await launchOnNmea(app);
    await pingAt(app, boat, { x: 0, y: 0 }, 'Ping Port');
    await pingAt(app, boat, { x: 0, y: 10 }, 'Ping Stbd');
    await expect(app.text('The ends are under 20 m apart')).toBeVisible();
    await app.tap('Undo');
    await expect(app.button('Ping Stbd')).toContainText('not set');
});

test('a ping without a fix is refused', async ({ app }) => {
    await launchOnNmea(app);
    await app.tap('Ping Port');
    await expect(app.text('Not pinged: no GPS fix.')).toBeVisible();
});

test('data lock blocks a ping', async ({ app, boat }) => {
    boat.broadcast(createFixLines({ x: 0, y: 0 }));
    await launchOnNmea(app, { settings: { dataLock: true } });
    await app.page.waitForTimeout(400);
    await app.tap('Ping Port');
    await expect(app.text(/^Data lock is on/)).toBeVisible();
    await expect(app.button('Ping Port')).toContainText('not set');
});

test('swapped ends are questioned, and can be swapped back', async ({ app, boat, page }) => {
    await launchOnNmea(app);
    await pingAt(app, boat, { x: 0, y: 200 }, 'Ping Port');
    await pingAt(app, boat, { x: 0, y: 0 }, 'Ping Stbd');
    await expect(page.getByTestId('start-distance')).toBeHidden();
    await app.tap('Swap ends');
    await expect(page.getByTestId('start-bias')).toHaveText('PIN +2.1 lengths');
});

test('last week\'s line gives no figure until it is confirmed', async ({ app, boat, page }) => {
    const timestamp = Date.now() - 7 * 86_400_000;
    const port = { ...PIN, timestamp, confirmedTimestamp: timestamp };
    const start = startSlice.getInitialState();
    boat.broadcast(createFixLines({ x: -50, y: 50 }));
    await launchOnNmea(app, {
        start: { ...start, boat: { ...start.boat, port, starboard: { ...port, lon: PIN.lon + 0.003 } } },
    });
    await page.waitForTimeout(600);
    await expect(page.getByTestId('start-distance')).toContainText('—');
    await app.tap('Use it');
    await expect(page.getByTestId('start-distance')).toContainText('50');
});

test('Sync goes to the nearest minute', async ({ app, page }) => {
    await launchOnNmea(app);
    await setCustomTimer(app, '3:50');
    await app.tap('Sync');
    await expect(page.getByTestId('start-timer')).toHaveText(/^(4:00|3:5[5-9])$/);
});

test.describe('on a small phone in landscape', () => {
    test.use({ viewport: { width: 640, height: 360 } });

    test('the toast of a ping leaves MOB uncovered', async ({ app, boat, page }) => {
        await launchOnNmea(app);
        await pingAt(app, boat, { x: 0, y: 0 }, 'Ping Port');
        expect(await app.isCoveredByToast(page.getByTestId('mob-hold'))).toBe(false);
    });

    test('the length of the line is not truncated', async ({ app, page }) => {
        await launchOnNmea(app, { settings: { demo: true } });
        const length = page.getByText(/line \d+ m$/);
        await expect.poll(() => length.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    });
});

for (const width of [320, 360]) {
    test(`in Demo at ${width} dp, a toast's text stays clear of Undo`, async ({ app, page }) => {
        await page.setViewportSize({ width, height: 640 });
        await launchOnNmea(app, { settings: { demo: true } });
        await app.tap('Ping Stbd');
        const textRight = await page.getByText('Starboard end set.').evaluate((element) => (
            element.getBoundingClientRect().left + element.scrollWidth
        ));
        expect(textRight).toBeLessThanOrEqual((await app.button('Undo').boundingBox()).x);
    });
}
