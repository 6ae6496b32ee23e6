import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

// Project names are fastlane's directory names.
export default defineConfig({
    ...baseConfig,
    testDir: '.',
    // The scene listens on the default port.
    workers: 1,
    projects: [
        { name: 'phoneScreenshots', use: { viewport: { width: 360, height: 640 }, deviceScaleFactor: 3 } },
        { name: 'tenInchScreenshots', use: { viewport: { width: 1280, height: 720 }, deviceScaleFactor: 1.5 } },
    ],
});
