import boatSlice from '@/store/boat';
import { decodeLayout, encodeLayout } from '@/store/sharing/codec';
import { nmea } from '../lines';
import { getPolarPath, readCurves } from '../polars';
import { expect, test } from './fixtures';

const STORED_BOAT = {
    ...boatSlice.getInitialState(),
    importedPolar: { name: 'old.txt', curves: readCurves('expedition.txt') },
};

async function openBoat(app, saved = {}) {
    await app.launch({ subscribed: true, settings: { sourceType: 'nmea' }, ...saved });
    await app.tap('Settings', /^Boat/);
}

test('a picked file is previewed, stored, and gives the percentage now', async ({ app, boat, page }) => {
    boat.broadcast(nmea('IIMWV,90,T,12,N,A') + nmea('IIVHW,,T,,M,7,N,,K'));
    await openBoat(app);
    await app.tap(/^Polar/, 'Import');
    page.once('filechooser', (chooser) => chooser.setFiles(getPolarPath('orc-certificate.txt')));
    await app.tap('Choose a file');
    await expect(app.text('6 to 14 kn of wind, 38° to 160°')).toBeVisible();

    await app.tap('Use this polar');
    await app.restart('billing=subscribed');
    await app.tap('Settings', /^Boat/, /^Polar orc-certificate\.txt/);
    await expect(page.getByTestId('polar-now')).toHaveText('Now, 12 kn89%');
});

test('refused text names its line, and the old polar stays', async ({ app }) => {
    await openBoat(app, { boat: STORED_BOAT });
    await app.tap(/^Polar/, 'Import');
    await app.control('textbox', 'Or paste the table here').fill('TWA 6 10 14\n40 4 6 7\n90 6 7.o 8');
    await expect(app.text('Line 3: “7.o” is not a number.')).toBeVisible();
    await app.back();
    await expect(app.text('old.txt')).toBeVisible();
});

test('a removed polar comes back with Undo', async ({ app }) => {
    await openBoat(app, { boat: STORED_BOAT });
    await app.tap(/^Polar/, 'Remove the polar', 'Undo');
    await expect(app.text('old.txt')).toBeVisible();
});

test('typed targets accept commas and units', async ({ app, page }) => {
    await openBoat(app);
    await app.tap(/^Polar/, 'Type targets');
    await app.type('True wind speed (kn)', ' 8 kt');
    await app.type('Upwind angle (°)', '41°');
    await app.type('Upwind speed (kn)', '5,9');
    await app.tap('Save this wind', 'Back');
    await expect(page.getByTestId('target-table')).toContainText('8 kn41° · 5.90—');
});

test('leaving with a half-typed target asks first', async ({ app }) => {
    await openBoat(app);
    await app.tap(/^Polar/, 'Type targets');
    await app.type('True wind speed (kn)', '8');
    await app.tap('Back', 'Cancel');
    await expect(app.control('textbox', 'True wind speed (kn)')).toHaveValue('8');
});

test('a length typed in feet is kept through a restart', async ({ app }) => {
    await openBoat(app, { settings: { depthUnit: 'ft' } });
    await app.type('Length (ft)', '40,5');
    await app.restart('billing=subscribed');
    await app.tap('Settings', /^Boat/);
    await expect(app.control('textbox', 'Length (ft)')).toHaveValue('40.5');
});

for (const [choice, button, expectedName] of [['Keep mine', 'Add to my layout', 'old.txt'], ['Use theirs', 'Import and replace', 'new.txt']]) {
    test(`"${choice}" in a shared layout's preview leaves ${expectedName}`, async ({ app }) => {
        const boat = { ...STORED_BOAT, importedPolar: { name: 'new.txt', curves: readCurves('orc-diagonal.csv') } };
        await app.launch({ subscribed: true, boat: STORED_BOAT });
        await app.tap('Settings', 'Share or import');
        await app
            .control('textbox', 'Paste a shared layout here')
            .fill(encodeLayout({ pages: [{ name: 'Bow' }], channels: [], boat }));
        await app.choose(choice);
        await app.tap(button, 'Settings', /^Boat/);
        await expect(app.text(expectedName)).toBeVisible();
    });
}

test('the polar is shared when the sender includes it', async ({ app }) => {
    await app.launch({ subscribed: true, boat: STORED_BOAT });
    await app.tap('Settings', 'Share or import');
    await app.flip('Include the polar and boat settings');
    await app.tap('Share my pages');
    expect(decodeLayout(await app.control('textbox', 'What Android was given').inputValue()).boat).toEqual(STORED_BOAT);
});
