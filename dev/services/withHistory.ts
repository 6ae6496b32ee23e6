import { getChannel } from '@/channels/catalogue';
import { DEPTH, FREE_CHANNELS, MAG_VAR } from '@/channels/ids';
import type { Datagram, SocketService } from '@/services';
import situationAt from '@/sources/demo/situation';
import { expeditionLine } from '../boat/wire';
import clock from './clock';

const DURATION_MS = 30 * 60_000;
const CHANNELS = [...FREE_CHANNELS, DEPTH, MAG_VAR].map(getChannel);

function deliverPast(onDatagram: (datagram: Datagram) => void, intervalMs: number): void {
    const [now, wallNow] = [clock.now(), clock.wall()];
    for (let ageMs = DURATION_MS; ageMs > 0; ageMs -= intervalMs) {
        const wall = wallNow - ageMs;
        const text = expeditionLine(situationAt(wall / 1000, wall), CHANNELS);
        onDatagram({ address: '127.0.0.1', port: 1, text, at: now - ageMs });
    }
}

/** The same socket, whose first listener gets the simulated boat's last 30 minutes. */
export default function withHistory(socket: SocketService, intervalMs: number): SocketService {
    let isDelivered = false;
    return {
        send: (text, to) => socket.send(text, to),
        onReply: (listener) => socket.onReply(listener),
        async listen(port, onDatagram) {
            const stop = await socket.listen(port, onDatagram);
            if (!isDelivered) deliverPast(onDatagram, intervalMs);
            isDelivered = true;
            return stop;
        },
    };
}
