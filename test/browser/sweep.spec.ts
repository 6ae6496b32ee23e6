import { AWA, BSP, GPS_TIME, LON, TWA, TWD, TWS } from '@/channels/ids';
import { COLUMN_CHOICES, ROW_CHOICES } from '@/store/pages/options';
import { draftFromTemplate, RACING_SET } from '@/store/pages/templates';
import { newTile } from '@/store/pages/tiles';
import { ORIENTATIONS } from '@/store/pages/types';
import { layoutOf } from '../../dev/scenes';
import { exp } from '../lines';
import findLayoutFaults from './findLayoutFaults';
import { expect, test } from './fixtures';

const VIEWPORTS = [[320, 568], [360, 640], [412, 915], [800, 320], [915, 412], [1280, 800]];

const TIME_TO_PORT_END = 81;
const USER_CHANNEL = 172;
const LONGEST = { labelOverride: 'Windward mainsheet ram load', decimals: 3, sided: true };

const LONGEST_VALUES = exp('0,1,28.888,238,18.111,2,-178,4,-179,237,165,5,108.8,6,359,13,178,79,20,17,1088.8,18,-38')
    + exp('0,48,-59.99,49,-179.99,50,188,51,28.8,105,188.88,106,288,11,288,12,10.8,146,0.9,172,-123456.789')
    + exp('0,81,-0.06,34,0.06,37,0.06,204,-0.06,206,-0.06,207,-1.5');

const TILES = [
    newTile(0, TIME_TO_PORT_END),
    newTile(0, LON, LONGEST),
    newTile(0, USER_CHANNEL, LONGEST),
    newTile(0, GPS_TIME),
    newTile(0, TWD, { ...LONGEST, compared: true }),
    newTile(0, BSP, { ...LONGEST, kind: 'target' }),
    newTile(0, TWA, { kind: 'target', sided: true }),
    newTile(0, TWA, { ...LONGEST, kind: 'graph', trend: 'ema' }),
    newTile(0, LON, { kind: 'graph', trend: 'ma' }),
    { kind: 'dial' },
    { kind: 'shift' },
];

/** As many pages of one shape as it takes to show every tile. */
function createGridPages(cols, rows, rearranges = false) {
    const slotCount = cols * rows;
    return Array.from({ length: Math.ceil(TILES.length / slotCount) }, (_, index) => ({
        name: `${cols}×${rows} ${index}${rearranges ? ' rearranged' : ''}`,
        cols,
        rows,
        rearranges,
        tiles: TILES.slice(index * slotCount, (index + 1) * slotCount).map((tile, slot) => ({ ...tile, slot })),
    }));
}

const GRAPH_SERIES = [
    [TWD],
    [TWA, LON],
    [TWS, TIME_TO_PORT_END, USER_CHANNEL],
    [TWD, TWS, AWA, BSP],
    [TWD, LON, GPS_TIME, USER_CHANNEL],
];

const PAGES = [
    ...RACING_SET.map((name) => draftFromTemplate(name, name)),
    ...COLUMN_CHOICES.flatMap((cols) => ROW_CHOICES.flatMap((rows) => createGridPages(cols, rows))),
    ...createGridPages(3, 5, true),
    ...createGridPages(3, 2, true),
    ...ORIENTATIONS.flatMap((orientation) => GRAPH_SERIES.map((series) => (
        { name: `${orientation} ${series}`, type: 'graph', orientation, trend: 'ema', sided: true, series }
    ))),
];

for (const [width, height] of VIEWPORTS) {
    test(`every grid shape, tile kind, graph and template is readable at ${width}×${height}`, async ({ app, page, boat }) => {
        test.slow();
        await page.setViewportSize({ width, height });
        boat.broadcast(LONGEST_VALUES);
        const settings = { volumeKeysTurnPages: true, isTargetOfferDeclined: true };
        await app.launch({ subscribed: true, pages: layoutOf(...PAGES), settings });
        await expect(app.text(/28\.9/)).toBeVisible();
        // The MOB banner is the tallest.
        await app.holdMob();

        const faults = [];
        for (const { name } of PAGES) {
            await expect(app.title()).toContainText(name);
            faults.push(...(await page.evaluate(findLayoutFaults)).map((fault) => `${name}, ${fault}`));
            await app.pressVolumeKey('down');
        }
        expect(faults).toEqual([]);
    });
}
