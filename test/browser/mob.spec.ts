import { ack, exp } from '../lines';
import { expect, test } from './fixtures';

const MOB_BUTTON = 'MOB · hold 1 s';

const getBanner = (page) => page.getByTestId('mob-banner').last();
const holdMob = (app) => app.hold(app.button(MOB_BUTTON), 1400);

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
    await holdMob(app);
    await expect(getBanner(page)).toContainText('Expedition acknowledged');
    boat.answer = () => [];
    await holdMob(app);
    await expect(getBanner(page)).toContainText('MOB 2: NOT DELIVERED');
});

test('resending a Demo MOB after going live saves the real position', async ({ app, page, boat }) => {
    await openCommands(app, boat, { demo: true });
    await holdMob(app);
    await app.tap('Back', 'Go live');
    await expect(app.text('No data')).toBeHidden();
    await app.tap('Resend', 'Resend MOB');
    await expect(getBanner(page)).toContainText('50°30.000\'N 001°15.000\'W');
});

test('page lock blocks dismissing a MOB from the display', async ({ app, page, boat }) => {
    await openCommands(app, boat);
    await holdMob(app);
    await app.tap('Back');
    await app.flip('Page lock');
    await app.tap('Dismiss');
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
});

test('MOB shows a free user the upgrade prompt', async ({ app }) => {
    await app.launch();
    await app.tap('Commands', MOB_BUTTON);
    await expect(app.text('Upgrade to open this')).toBeVisible();
});
