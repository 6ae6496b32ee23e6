import { ack, exp } from '../lines';
import { expect, test } from './fixtures';

const MOB_BUTTON = 'MOB · hold 1 s';

const getBanner = (page) => page.getByTestId('mob-banner').last();
const holdMob = (sailor) => sailor.hold(sailor.button(MOB_BUTTON), 1400);

async function openCommands(sailor, boat, settings = {}) {
    boat.answer = (text) => [ack(text)];
    boat.broadcast(exp('0,48,50.5,49,-1.25'));
    await sailor.launch({ subscribed: true, settings: { ...boat.target, ...settings } });
    await sailor.tap('Commands');
}

test('MOB is sent while another finger rests on the screen', async ({ sailor, boat }) => {
    await openCommands(sailor, boat);
    const restingPoint = { x: 200, y: 25 };
    const { x, y } = await sailor.button(MOB_BUTTON).boundingBox();
    await sailor.touch('touchStart', restingPoint);
    await sailor.touch('touchStart', restingPoint, { x: x + 30, y: y + 30 });
    await expect.poll(boat.commands).toEqual(['#M,MOB*02\r\n']);
});

test('the banner reports a failed second MOB below the acknowledged first one', async ({ sailor, page, boat }) => {
    await openCommands(sailor, boat);
    await holdMob(sailor);
    await expect(getBanner(page)).toContainText('Expedition acknowledged');
    boat.answer = () => [];
    await holdMob(sailor);
    await expect(getBanner(page)).toContainText('MOB 2: NOT DELIVERED');
});

test('resending a Demo MOB after going live saves the real position', async ({ sailor, page, boat }) => {
    await openCommands(sailor, boat, { demo: true });
    await holdMob(sailor);
    await sailor.tap('Back', 'Go live');
    await expect(sailor.text('No data')).toBeHidden();
    await sailor.tap('Resend', 'Resend MOB');
    await expect(getBanner(page)).toContainText('50°30.000\'N 001°15.000\'W');
});

test('page lock blocks dismissing a MOB from the display', async ({ sailor, page, boat }) => {
    await openCommands(sailor, boat);
    await holdMob(sailor);
    await sailor.tap('Back');
    await sailor.flip('Page lock');
    await sailor.tap('Dismiss');
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
});

test('MOB shows a free user the upgrade prompt', async ({ sailor }) => {
    await sailor.launch();
    await sailor.tap('Commands', MOB_BUTTON);
    await expect(sailor.text('Upgrade to open this')).toBeVisible();
});
