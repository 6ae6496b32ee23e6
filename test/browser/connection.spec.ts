import situationAt from '@/sources/demo/situation';
import { nmeaLines } from '../../dev/boat/wire';
import { serveTcp } from '../../dev/server/tcp';
import { exp, nmea } from '../lines';
import { freePort, openPeer } from '../udp';
import { expect, test } from './fixtures';

/** A TCP gateway that sends the simulated boat's NMEA in chunks that end in mid-line. */
async function startGateway(port) {
    const server = await serveTcp(port);
    let pendingText = '';
    const timer = setInterval(() => {
        pendingText += nmeaLines(situationAt(Date.now() / 1000, Date.now()));
        server.send(pendingText.slice(0, -20));
        pendingText = pendingText.slice(-20);
    }, 100);
    return {
        /** The existing connections stay open but get nothing more. */
        hang: () => server.clients.forEach((client) => client.cork()),
        getClientCount: () => server.clients.size,
        close() {
            clearInterval(timer);
            server.close();
        },
    };
}

// Find my boat uses fixed ports, so these must not run in parallel.
test.describe('Find my boat', () => {
    test.describe.configure({ mode: 'default' });

    test('a fresh install finds a TCP gateway, and survives its failures', async ({ app, page }) => {
        const status = page.getByTestId('link-status');
        let gateway = await startGateway(39_150);
        try {
            await app.launch();
            await app.tap('Find my boat', /^NMEA 0183, TCP 127\.0\.0\.1:39150/);
            await expect(page.getByTestId('figure')).toHaveText(Array(4).fill(/\d/));

            gateway.close();
            await expect(status).toHaveText('Refused');
            gateway = await startGateway(39_150);
            await expect(status).toHaveAccessibleName(/^Link live, \d/);

            gateway.hang();
            await expect(status).toHaveAccessibleName(/^Link late/);
            await expect(status).toHaveAccessibleName(/^Link live, \d/, { timeout: 20_000 });
        } finally {
            gateway.close();
        }
    });

    test('a new subscriber finds the boat and has a live Helm page in six taps', async ({ app, boat }) => {
        const other = await openPeer(1456);
        await app.launch({ subscribed: true });
        boat.broadcast(nmea('IIVHW,,T,88,M,6.25,N,,K'), 1457);
        await app.tap('Find my boat');
        await expect(app.text(/Skipped.*1456/)).toBeVisible();
        other.close();
        await app.tap(/^NMEA 0183, port 1457/, 'Settings', 'Pages', 'Add page', /^Helm/);
        await expect(app.title()).toHaveText('Helm');
        await expect(app.figure(0)).toHaveText('6.25');
    });
});

test('a pasted address:port connects, and Test shares its connection', async ({ app, page }) => {
    const port = await freePort();
    const gateway = await startGateway(port);
    try {
        await app.launch({ settings: { sourceType: 'nmea' } });
        await page.getByTestId('link-status').tap();
        await app.choose(/^TCP/);
        await app.type('Address', `127.0.0.1:${port}`);
        await app.tap('Test');
        await expect(page.getByTestId('test-report')).toContainText('BSP, AWA, AWS');
        expect(gateway.getClientCount()).toBe(1);
    } finally {
        gateway.close();
    }
});

test('data for boat 1 is shown after one tap', async ({ app, boat }) => {
    await app.launch();
    boat.broadcast(exp('1,5,12'));
    await expect(app.text('Data for boat 1')).toBeVisible();
    await app.tap('Show boat 1');
    await expect(app.figure(0)).toHaveText('12.0');
});

test.describe('Sources', () => {
    test.beforeEach(async ({ app, boat }) => {
        boat.broadcast(['HCHDM,100,M', 'IIHDM,105,M', 'WIMWV,40,T,12,N,A', 'SDDPT,7.7,0'].map(nmea).join(''));
        await app.launch({ settings: { sourceType: 'nmea' } });
        await app.tap('Settings', 'Sources');
    });

    test('names the origin of a calculated channel', async ({ page }) => {
        await expect(page.getByTestId('source-TWD')).toHaveText(/\d\/s · Calculated from TWA, HDG140/);
    });

    test('shows a free user no locked value', async ({ page }) => {
        await expect(page.getByTestId('source-Depth')).toHaveText(/SDDPT from 127\.0\.0\.1$/);
    });

    test('lets the second compass be preferred', async ({ app, page }) => {
        await app.choose(/^IIHDM/);
        await expect(page.getByTestId('source-TWD')).toHaveText(/145$/);
    });
});

test('the Tile Editor says why its channel is empty', async ({ app, boat }) => {
    boat.broadcast(nmea('WIMWV,40,T,12,N,A'));
    await app.launch({ settings: { sourceType: 'nmea' } });
    await expect(app.figure(0)).toHaveText('12.0');
    await app.tile(1).tap();
    await expect(app.text('Needs a heading.')).toBeVisible();
});
