import { exp } from '../lines';
import { expect, test } from './fixtures';

test('a page keeps its name when the field is deleted one character at a time', async ({ app }) => {
    await app.launch();
    await app.editPages();
    for (const text of ['Mai', 'Ma', 'M', '']) await app.control('textbox', 'Name').fill(text);
    await app.tap('Done');
    await expect(app.title()).toContainText('Main');
});

test('leaving a screen with an invalid value reports that it was not saved', async ({ app, page }) => {
    await app.launch();
    await app.tap('Settings', /^Connection/);
    await app.control('textbox', 'Target IP').fill('127.0.0.1:5000');
    await app.tap('Back');
    await expect(page.getByRole('status')).toContainText('“Target IP” was not changed. Enter four numbers');
});

test('taking the sender address replaces an unfinished target IP', async ({ app, boat }) => {
    boat.broadcast(exp('0,1,7'));
    await app.launch({ settings: { ackTimeoutMs: 100 } });
    await app.tap('Settings', /^Connection/);
    await app.control('textbox', 'Target IP').fill('127.0.0');
    await expect(app.text('Enter four numbers')).toBeVisible();
    await app.tap(/^Use 127\.0\.0\.1/);
    await expect(app.control('textbox', 'Target IP')).toHaveValue('127.0.0.1');
});
