import { DEFAULT_PORTS } from '@/protocols/types';
import { every } from '@/utility/timers';
import { bindUdp, LOOPBACK, sendUdp } from '../server/udp';
import readLog from './readLog';
import serveNmea from './serveNmea';

const STEP_MS = 10;
const REST_MS = 1000;

/** Reads a log now. The result sends it to its format's usual port at its own pace times `speed`, over and over. */
export default function replayLog(file: string, speed: number): () => Promise<void> {
    const { sourceType, lines } = readLog(file);
    if (lines.length === 0) throw new Error(`${file} is empty`);
    const to = { address: LOOPBACK, port: DEFAULT_PORTS[sourceType] };

    return async () => {
        const socket = await bindUdp(0);
        const tcpServer = sourceType === 'nmea' ? await serveNmea(to.port) : null;
        let startedAt = performance.now();
        let next = 0;
        every(STEP_MS, () => {
            const due = (performance.now() - startedAt) * speed;
            for (; next < lines.length && lines[next].at <= due; next++) {
                tcpServer?.send(lines[next].text);
                sendUdp(socket, lines[next].text, to).catch((error: Error) => console.warn(`${file}: ${error.message}`));
            }
            if (next < lines.length) return;
            next = 0;
            startedAt = performance.now() + REST_MS / speed;
        });
        console.log(
            `Replaying ${file} as ${sourceType === 'nmea' ? 'NMEA 0183' : 'Expedition'} on ${tcpServer ? 'UDP and TCP' : 'UDP'} port ${to.port}`,
        );
    };
}
