import { exp } from '../lines';
import { expect, test } from './fixtures';

test('a page keeps its name when the field is deleted one character at a time', async ({ sailor }) => {
    await sailor.launch();
    await sailor.editPages();
    for (const text of ['Mai', 'Ma', 'M', '']) await sailor.control('textbox', 'Name').fill(text);
    await sailor.tap('Done');
    await expect(sailor.title()).toContainText('Main');
});

test('leaving a screen with an invalid value reports that it was not saved', async ({ sailor, page }) => {
    await sailor.launch();
    await sailor.tap('Settings', /^Connection/);
    await sailor.control('textbox', 'Target IP').fill('127.0.0.1:5000');
    await sailor.tap('Back');
    await expect(page.getByRole('status')).toContainText('“Target IP” was not changed. Enter four numbers');
});

test('taking the sender address replaces an unfinished target IP', async ({ sailor, boat }) => {
    boat.broadcast(exp('0,1,7'));
    await sailor.launch({ settings: { ackTimeoutMs: 100 } });
    await sailor.tap('Settings', /^Connection/);
    await sailor.control('textbox', 'Target IP').fill('127.0.0');
    await expect(sailor.text('Enter four numbers')).toBeVisible();
    await sailor.tap(/^Use 127\.0\.0\.1/);
    await expect(sailor.control('textbox', 'Target IP')).toHaveValue('127.0.0.1');
});
