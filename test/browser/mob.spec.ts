import { ack, exp, nmea } from '../lines';
import { expect, test } from './fixtures';

const MOB_BUTTON = 'MOB · hold 1 s';

const getBanner = (page) => page.getByTestId('mob-banner').last();

async function openCommands(app, boat, settings = {}) {
    boat.answer = (text) => [ack(text)];
    boat.broadcast(exp('0,48,50.5,49,-1.25'));
    await app.launch({ subscribed: true, settings: { ...boat.target, ...settings } });
    await app.tap('Commands');
}

test('MOB is sent while another finger rests on the screen', async ({ app, boat }) => {
    await openCommands(app, boat);
    const restingPoint = { x: 200, y: 25 };
    const { x, y } = await app.button(MOB_BUTTON).boundingBox();
    await app.touch('touchStart', restingPoint);
    await app.touch('touchStart', restingPoint, { x: x + 30, y: y + 30 });
    await expect.poll(boat.commands).toEqual(['#M,MOB*02\r\n']);
});

test('the banner reports a failed second MOB below the acknowledged first one', async ({ app, page, boat }) => {
    await openCommands(app, boat);
    await app.holdMob();
    await expect(getBanner(page)).toContainText('Expedition acknowledged');
    boat.answer = () => [];
    await app.holdMob();
    await expect(getBanner(page)).toContainText('MOB 2: NOT DELIVERED');
});

test('resending a Demo MOB after going live saves the real position', async ({ app, page, boat }) => {
    await openCommands(app, boat, { demo: true });
    await app.holdMob();
    await app.tap('Back', 'Go live');
    await expect(app.text('No data')).toBeHidden();
    await app.tap('Resend', 'Resend MOB');
    await expect(getBanner(page)).toContainText('50°30.000\'N 001°15.000\'W');
});

test('page lock blocks dismissing a MOB from the display', async ({ app, page, boat }) => {
    await openCommands(app, boat);
    await app.holdMob();
    await app.tap('Back');
    await app.flip('Page lock');
    await app.tap('Dismiss');
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
});

for (const [sourceType, packet, status] of [
    ['nmea', nmea('GPGLL,5030.000,N,00115.000,W,120000,A,A'), 'Saved here only'],
    ['navigation', exp('0,48,50.5,49,-1.25'), 'NOT SENT to Expedition'],
]) {
    test(`one hold saves MOB for a free user under both locks, with source ${sourceType}`, async ({ app, page, boat }) => {
        boat.broadcast(packet);
        await app.launch({ settings: { ...boat.target, sourceType, dataLock: true, pageLock: true } });
        await app.holdMob();
        await expect(getBanner(page)).toContainText('50°30.000\'N 001°15.000\'W');
        await expect(getBanner(page)).toContainText(status);
        expect(boat.received).toEqual([]);
    });
}

test.describe('when the fix stops', () => {
    test.beforeEach(async ({ app, boat }) => {
        boat.broadcast(exp('0,48,50.5,49,-1.25,1,6'));
        await app.launch();
        await expect(app.figure(3)).toHaveText('6.0');
        boat.fallSilent();
    });

    test('the range and bearing show their age', async ({ app, page }) => {
        await app.holdMob();
        await expect(getBanner(page)).toContainText(/range and bearing \d+ s old/);
    });

    test('a later hold says how far off its position may be', async ({ app, page }) => {
        await page.waitForTimeout(1500);
        await app.holdMob();
        await expect(getBanner(page)).toContainText(/Fix from \d+ s before: may be \d+ m off/);
    });
});

test('the chosen MOB stays chosen after Back', async ({ app, boat }) => {
    await openCommands(app, boat);
    await app.holdMob();
    await app.holdMob();
    await app.tap('1 of 2', 'Back');
    await expect(app.button('2 of 2')).toBeVisible();
});

test('the whole longitude shows at 320 dp, hours after the hold', async ({ app, page, boat }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openCommands(app, boat);
    await app.holdMob();
    await page.clock.setSystemTime(Date.now() + 11 * 3600_000);
    await app.restart();
    await app.tap('Commands');
    const position = getBanner(page).getByText('001°15.000\'W');
    await expect(position).toBeInViewport({ ratio: 1 });
    expect(await position.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('the mark row stays in view under the MOB banner and a notice at 360×640', async ({ app, page, boat }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openCommands(app, boat, { dataLock: true });
    await app.holdMob();
    await expect(app.button('Next Mark')).toBeInViewport({ ratio: 0.99 });
});
