// Serves the app to a browser, with the UDP bridge and the simulated boat.
import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';
import startBoat from '../boat';
import replayLog from '../boat/replay';
import attachBridge from './bridge';
import { LOOPBACK } from './udp';
import viteConfig from './viteConfig';

async function main(): Promise<void> {
    const { values } = parseArgs({ options: { port: { type: 'string', default: '5173' }, production: { type: 'boolean' } } });
    const port = Number(values.port);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) throw new Error('--port takes a number from 1 to 65535');

    const boat = process.env.BOAT?.trim() || 'on';
    const speed = Number(process.env.BOAT_SPEED?.trim() || 1);
    if (!(speed > 0 && speed <= 1000)) throw new Error('BOAT_SPEED takes a number above 0, up to 1000');
    const replay = /^(on|off)$/i.test(boat) ? null : replayLog(boat, speed);

    const hasSimulatedBoat = boat.toLowerCase() === 'on';
    const config = viteConfig(port, hasSimulatedBoat);
    if (values.production) await build(config);
    const server = values.production ? await preview(config) : await (await createServer(config)).listen();
    if (server.httpServer) attachBridge(server.httpServer, process.env.BOAT_NETWORK?.trim().toLowerCase() === 'on');

    if (replay) await replay();
    else if (hasSimulatedBoat) await startBoat();
    server.printUrls();
    console.log(`\n  Start, Helm, Tactician and the other subscriber pages: http://${LOOPBACK}:${port}/?scene=race`);
    console.log('  Drag sideways, or click the title, to turn the page.');
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
