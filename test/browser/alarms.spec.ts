import { DEPTH } from '@/channels/ids';
import { newTile } from '@/store/pages/tiles';
import { layoutOf, SCENES } from '../../dev/scenes';
import { exp } from '../lines';
import { expect, test } from './fixtures';

const launch = (app, { settings, ...saved }) => app.launch({
    subscribed: true,
    pages: layoutOf({ name: 'Depth', tiles: [newTile(0, DEPTH)] }),
    settings: { isTargetOfferDeclined: true, ...settings },
    ...saved,
});

const ARMED = { alarms: SCENES.alarms().alarms };

test('an alarm is raised, marks its tile and is silenced under both locks', async ({ app, boat, page }) => {
    const banner = page.getByTestId('alarm-banner');
    boat.broadcast(exp('0,17,2.1'));
    await launch(app, { ...ARMED, settings: { dataLock: true, pageLock: true } });
    await expect(banner).toContainText('Shallow: 2.1 m, under 3.0 m');
    await expect(app.tile(0).getByTestId('alarm-outline')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('data-tones', /high-400 low-400/);

    await app.tap('Silence');
    await expect(banner).toContainText('Silenced');
    boat.broadcast(exp('0,17,9'));
    await expect(banner).toBeHidden();
});

test('an alarm shows once, on whichever screen is in front', async ({ app, boat, page }) => {
    boat.broadcast(exp('0,17,2.1'));
    await launch(app, ARMED);
    for (const buttons of [['Commands'], ['Back', 'Settings'], [/^Pages/]]) {
        await app.tap(...buttons);
        await page.getByTestId('alarm-banner').getByRole('button').tap({ trial: true });
    }
    await expect(app.sheet().getByTestId('alarm-banner')).toBeVisible();
});

test('MOB\'s banner comes before the alarm\'s', async ({ app, boat, page }) => {
    boat.broadcast(exp('0,17,2.1'));
    await launch(app, ARMED);
    await app.holdMob();
    await expect(page.getByTestId(/^(mob|alarm)-banner$/)).toContainText(['MOB', 'Shallow']);
});

test('an alarm is set from its tile, in the sailor\'s units', async ({ app, boat, page }) => {
    boat.broadcast(exp('0,17,5'));
    await launch(app, { settings: { depthUnit: 'ft' } });
    await app.press(app.tile(0));
    await app.tap('Add an alarm');
    await app.type('Limit (ft)', '20,5 ft');
    await app.tap('Save and turn on');
    await expect(page.getByTestId('alarm-banner')).toContainText('Depth: 16.4 ft, under 20.5 ft', { timeout: 8000 });
});

test('Try Demo asks first during a watch', async ({ app, boat }) => {
    boat.broadcast(exp('0,17,12'));
    await launch(app, ARMED);
    await expect(app.figure(0)).toHaveText('12.0');
    await app.page.waitForTimeout(300);
    boat.fallSilent();
    await app.tap('Try Demo');
    await expect(app.text('Switch to Demo?')).toBeVisible();
});

test('a lapse says that the alarms are off', async ({ app }) => {
    await launch(app, ARMED);
    await app.restart('billing=lapsed');
    await expect(app.text('Your alarms are off.')).toBeVisible();
});

for (const [query, message] of [
    ['volume=off', 'Alarms will not be heard'],
    ['background=refused', 'Notifications are off'],
    ['background=failing', 'would not let Luffline run in the background'],
]) {
    test(`with ${query}, the Alarms screen says so`, async ({ app }) => {
        await launch(app, { ...ARMED, query });
        await app.tap('Settings', /^Alarms/);
        await expect(app.text(message)).toBeVisible();
    });
}
