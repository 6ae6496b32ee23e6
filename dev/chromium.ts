import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

function findChromium(): string {
    const folders = (process.env.PATH ?? '').split(delimiter);
    const found = process.env.CHROMIUM || ['chromium', 'chromium-browser', 'google-chrome']
        .flatMap((name) => folders.map((folder) => join(folder, name)))
        .find((file) => existsSync(file));
    if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its full path.');
    return found;
}

/** How the tests, benchmarks and screenshots start the browser: able to reach this machine and nothing else. */
export default function launchOptions(): LaunchOptions {
    return {
        executablePath: findChromium(),
        args: [
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
            '--no-proxy-server',
            '--disable-gpu',
            '--disable-quic',
            '--disable-sync',
        ],
    };
}
