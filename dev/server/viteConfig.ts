import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { LOOPBACK } from './udp';

export const PROJECT = resolve(__dirname, '../..');
export const ALIAS = { '@': resolve(PROJECT, 'src') };

export default function viteConfig(port: number): InlineConfig {
    const address = { host: LOOPBACK, port, strictPort: true };
    return {
        configFile: false,
        root: resolve(PROJECT, 'dev'),
        cacheDir: resolve(PROJECT, 'node_modules/.vite'),
        plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
        resolve: { alias: ALIAS },
        server: address,
        preview: address,
        build: {
            outDir: resolve(PROJECT, `build/web-${port}`),
            emptyOutDir: true,
            chunkSizeWarningLimit: 4000,
            rolldownOptions: { checks: { pluginTimings: false } },
        },
    };
}
