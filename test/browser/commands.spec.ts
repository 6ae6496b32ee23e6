import startBoat from '../../dev/boat';
import { ack, exp } from '../lines';
import { freePort } from '../udp';
import { expect, test } from './fixtures';

const MOB = 'MOB · hold 1 s';

const BUTTONS = {
    'Ping Port': '#L,P*13',
    'Ping Stbd': '#L,S*10',
    'Set Timer 1:00': '#G,1.00*57',
    'Set Timer 4:00': '#G,4.00*52',
    'Set Timer 5:00': '#G,5.00*53',
    'Set Timer 10:00': '#G,10.00*67',
    'Sync': '#G,SYNC*4F',
    'Kill Timer': '#G,-1.00*7A',
    'Ping Mark': '#M,PINGACTIVE*5E',
    'Next Mark': '#M,NEXT*45',
    'Prev Mark': '#M,PREV*53',
};

test('every button is in view on a small phone and sends its own bytes', async ({ app, page, boat }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    boat.answer = (text) => [ack(text)];
    await app.launch({ subscribed: true, settings: boat.target });
    await app.tap('Commands');
    for (const name of [...Object.keys(BUTTONS), 'Custom', MOB]) {
        await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
        expect((await app.button(name).boundingBox()).height).toBeGreaterThanOrEqual(60);
    }
    await app.tap(...Object.keys(BUTTONS), 'Custom');
    await app.type('Time to the gun', '0:05');
    await expect(app.text('The timer runs from 0:10 to 60:00.')).toBeVisible();
    await app.type('Time to the gun', ' 2:30 ');
    await expect.poll(boat.commands).toEqual([...Object.values(BUTTONS), '#G,2.50*51'].map((line) => `${line}\r\n`));
    await expect(page.getByRole('status')).toHaveText('Set Timer 2:30: Acknowledged');
});

test('an unanswered timer is retried once and fails, and its row resends it after a restart', async ({ app, page, boat }) => {
    const row = page.getByTestId('history-row');
    await app.launch({ subscribed: true, settings: boat.target });
    await app.tap('Commands');
    await app.button('Set Timer 5:00').dblclick();
    await app.tap('History');
    await expect(row).toHaveText(/Set Timer 5:00\d\d:\d\d:\d\d · 2 attempts.*failed/s);
    expect(boat.commands()).toEqual(['#G,5.00*53\r\n', expect.stringMatching(/^#G,4\.9[678]\*/)]);

    boat.answer = (text) => [ack(text)];
    await app.restart();
    await app.tap('Commands', 'History');
    await app.press(row);
    await expect(row).toHaveText(/3 attempts\sEarlier: \d\d:\d\d:\d\d · failedacked/);
    expect(boat.commands()[2]).toBe('#G,5.00*53\r\n');
    await app.tap('Clear', 'Clear');
    await expect(app.text('No commands yet')).toBeVisible();
});

test('a failure stays on its button until that command succeeds', async ({ app, page, boat }) => {
    await app.launch({ subscribed: true, settings: boat.target });
    await app.tap('Commands', 'Ping Port');
    await expect(app.button('Ping Port')).toContainText('FAILED');

    boat.answer = (text) => [ack(text)];
    await app.tap('Set Timer 5:00');
    await expect(page.getByRole('status')).toContainText('Acknowledged');
    await expect(app.button('Ping Port')).toContainText('FAILED');
    await app.tap('Ping Port');
    await expect(app.button('Ping Port')).toHaveText('Ping Port');
});

test('the target is offered with the first data, so that the first ping is sent', async ({ app, boat }) => {
    boat.answer = (text) => [ack(text)];
    boat.broadcast(exp('0,1,7'));
    await app.launch({ subscribed: true });
    await app.tap('Use it');
    await expect(app.button('Use it')).toBeHidden();
    await app.tap('Commands', 'Ping Port');
    await expect.poll(boat.commands).toContain('#L,P*13\r\n');
});

test('a toast covers neither History nor the DEMO badge', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.launch({ subscribed: true, settings: { demo: true } });
    await app.tap('Commands', 'Sync');
    expect(await app.isCoveredByToast(app.text(/^DEMO$/))).toBe(false);
    expect(await app.isCoveredByToast(app.button('History'))).toBe(false);
});

test('with an NMEA source the screen is disabled and says why', async ({ app }) => {
    await app.launch({ subscribed: true, settings: { sourceType: 'nmea' } });
    await app.tap('Commands');
    await expect(app.text('Commands need the navigation software')).toBeVisible();
    for (const name of [...Object.keys(BUTTONS), 'Custom']) await expect(app.button(name)).toBeDisabled();
    await expect(app.button(MOB)).toBeEnabled();
});

test('under data lock only MOB goes, after a full hold by a sliding finger', async ({ app, page, boat }) => {
    const banner = page.getByTestId('mob-banner').last();
    boat.answer = (text) => [ack(text)];
    boat.broadcast(exp('0,48,50.5,49,-1.25'));
    await app.launch({ subscribed: true, settings: { ...boat.target, dataLock: true } });
    await app.tap('Commands', 'Ping Port', 'Custom', MOB);
    await page.waitForTimeout(1200);
    expect(boat.commands()).toEqual([]);

    await app.hold(app.button(MOB), 1500, { dx: 60, dy: -140 });
    await expect(banner).toContainText('Expedition acknowledged');
    expect(boat.commands()).toEqual(['#M,MOB*02\r\n']);
    await expect(page.locator('html')).toHaveAttribute('data-buzzes', '1');

    boat.broadcast(exp('0,48,50.501,49,-1.25'));
    boat.answer = () => [];
    await app.restart();
    await expect(banner).toContainText('111m179°M');
    await app.tap('Resend');
    await expect(app.text('Expedition will mark where the boat is now')).toBeVisible();
    await app.tap('Resend MOB');
    await expect(banner).toContainText('Expedition acknowledged. The resend was not confirmed.');
    await expect(banner).toContainText('50°30.000\'N 001°15.000\'W');
    await app.flip('Data lock');
    await app.tap('Dismiss', 'Dismiss');
    await expect(banner).toHaveCount(0);
});

test('Demo logs a command and sends nothing; a free user gets the upgrade prompt', async ({ app, page, boat }) => {
    await app.launch({ settings: { ...boat.target, demo: true } });
    await app.tap('Commands', 'Ping Port', 'Buy');
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
    await app.tap('Ping Port', 'History');
    await expect(page.getByTestId('history-row')).toContainText('nothing was sent');
    expect(boat.received).toEqual([]);
});

test('a whole start is sailed with the simulated boat', async ({ app, page }) => {
    const stop = await startBoat({ navigation: app.listenPort, commands: app.listenPort - 1, nmea: await freePort() });
    const timer = page.getByTestId('start-panel').getByTestId('figure').first();
    try {
        await app.launch({ subscribed: true });
        await app.tap('Commands', 'Ping Port', 'Set target', /^Use 127\.0\.0\.1/);
        await expect(app.control('textbox', 'Target port')).toHaveValue(String(app.listenPort - 1));
        await app.tap('Test');
        await expect(page.getByTestId('test-report')).toContainText('Two-way');

        await app.tap('Back', 'Custom', '9', ':', '4', '0', 'Set timer');
        await expect(timer).toHaveText(/^9:3\d$/);
        await app.tap('Sync');
        await expect(timer).toHaveText(/^9:5\d$/);
        await app.tap('Prev Mark');
        await expect(page.getByRole('status')).toHaveText('Prev Mark: Acknowledged');
        await app.tap('Next Mark');
        await expect(app.text('Mark · Leeward')).toBeVisible();
        await app.tap('Kill Timer');
        await expect(timer).toHaveText('—');

        await app.back();
        await app.press(app.tile(0));
        await app.pickChannel('Jib Tack');
        await expect(app.tile(0)).toHaveText(/^Jib Tack\d/);
    } finally {
        stop();
    }
});
