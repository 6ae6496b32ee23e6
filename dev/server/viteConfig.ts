import { resolve } from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { LOOPBACK } from './udp';

export const PROJECT = resolve(__dirname, '../..');
export const ALIAS = { '@': resolve(PROJECT, 'src') };

/** Vite's preview server gzips each response on request, which would be counted in the measured launch time. */
const disableCompression: Plugin = {
    name: 'disable-compression',
    configurePreviewServer({ middlewares }) {
        middlewares.use((request, _response, next) => {
            delete request.headers['accept-encoding'];
            next();
        });
    },
};

export default function viteConfig(port: number, hasSimulatedBoat: boolean = false): InlineConfig {
    const address = { host: LOOPBACK, port, strictPort: true };
    return {
        configFile: false,
        root: resolve(PROJECT, 'dev'),
        cacheDir: resolve(PROJECT, 'node_modules/.vite'),
        plugins: [rnw({ babel: { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] } }), disableCompression],
        resolve: { alias: ALIAS },
        define: { HAS_SIMULATED_BOAT: hasSimulatedBoat },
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
