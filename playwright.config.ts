import { defineConfig } from '@playwright/test';
import launchOptions from './dev/chromium';

const port = Number(process.env.TEST_PORT ?? 5391);

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    forbidOnly: true,
    workers: 3,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        launchOptions: launchOptions(),
        viewport: { width: 412, height: 915 },
        hasTouch: true,
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
    },
    webServer: {
        command: `npm run preview -- --port ${port}`,
        url: `http://127.0.0.1:${port}`,
        env: { BOAT: 'off', BOAT_NETWORK: 'off' },
        timeout: 300_000,
    },
});
