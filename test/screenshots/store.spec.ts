// `npm run screenshots` writes the store listing's screenshots, which the README also embeds.
import { resolve } from 'node:path';
import { DEFAULT_PORTS } from '@/protocols/types';
import { RACE_SEC } from '@/sources/demo/boat';
import situationAt from '@/sources/demo/situation';
import { expeditionLine } from '../../dev/boat/wire';
import { test } from '../browser/fixtures';
import { exp } from '../lines';
import addCaption from './addCaption';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../fastlane/metadata/android/en-US/images');

/** `raceSec` is the time in the simulated boat's race, whose gun is at 300 s. */
const SCREENSHOTS = [
    { name: '1-start', page: 'Start', raceSec: 264, caption: 'Hit the line at the gun', detail: 'Burn, distance and the favoured end' },
    { name: '2-dial', page: 'Tactician', raceSec: 440, caption: 'See the shift and the layline', detail: 'From your own polar, with no laptop' },
    { name: '3-targets', page: 'Helm', raceSec: 505, caption: 'Slow or fast, from two metres', detail: 'Built to read Expedition and NMEA 0183' },
    { name: '4-sunlight', page: 'Wind graphs', palette: 'Sunlight', raceSec: 560, caption: 'Call the wind in full sun', detail: 'Graphs from one minute to 24 hours' },
    { name: '5-night', page: 'Navigator', palette: 'Night', hasGust: true, raceSec: 950, caption: 'Stand the night watch', detail: 'Alarms for depth, wind and barometer' },
];

for (const { name, page: pageName, palette = 'Dark', hasGust, raceSec, ...texts } of SCREENSHOTS) {
    test(name, async ({ app, boat, page }, { project }) => {
        const offsetMs = raceSec * 1000 - Date.now() % (RACE_SEC * 1000);
        const getWallTime = () => Date.now() + offsetMs;
        await page.clock.setSystemTime(getWallTime());
        await app.launch({ query: 'scene=race' });
        boat.broadcast(() => (
            expeditionLine(situationAt(getWallTime() / 1000, getWallTime())) + (hasGust ? exp('0,5,27.4') : '')
        ), DEFAULT_PORTS.navigation);

        if (hasGust) {
            await app.tap('Settings', /^Alarms/);
            await app.flip('Strong wind');
            await app.tap('Back', 'Back');
        }
        await app.press(app.title());
        await app.choose(palette);
        await app.choose(new RegExp(`^${pageName}`));
        await app.flip('Page lock');
        await page.waitForTimeout(8000);

        const captionedPage = await addCaption(page, texts);
        await captionedPage.screenshot({ path: resolve(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
}
