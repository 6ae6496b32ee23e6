import situationAt from '@/sources/demo/situation';
import ExpeditionDecoder from '@/protocols/expedition';
import { frameLine } from '@/protocols/expedition/messages';
import { DEFAULT_PORTS } from '@/protocols/types';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import { every } from '@/utility/timers';
import { bindUdp, LOOPBACK, sendUdp } from '../server/udp';
import Navigator from './Navigator';
import serveNmea from './serveNmea';
import { expeditionLine, nmeaLines } from './wire';

/** As Expedition set to port 5000 with "Tx on port + 1". */
export const BOAT_PORTS = { ...DEFAULT_PORTS, commands: 5000 };

const STEP_MS = 100;

/** Sails the Demo boat on loopback: Expedition at 10 Hz and NMEA 0183 at 5 Hz, and obeys commands. */
export default async function startBoat(ports: typeof BOAT_PORTS = BOAT_PORTS): Promise<Unsubscribe> {
    const socket = await bindUdp(ports.commands).catch(() => {
        console.warn(`UDP port ${ports.commands} is taken, so the simulated boat takes no commands`);
        return bindUdp(0);
    });
    const tcpServer = await serveNmea(ports.nmea);
    const navigator = new Navigator();
    const decoder = new ExpeditionDecoder();
    const send = (text: string, port: number): Promise<void> => sendUdp(socket, text, { address: LOOPBACK, port });

    socket.on('message', (data) => data.toString('latin1').split(/[\r\n]+/).forEach((line) => {
        const decoded = decoder.decodeLine(line);
        if (decoded.kind !== 'request') return;
        const answers = navigator.obey(decoded.fields, Date.now() / 1000);
        if (!answers) return;
        const ack = `ACK,${frameLine(decoded.fields.join()).checksum}`;
        [ack, ...answers].forEach((body) => send(frameLine(body).line, ports.navigation));
    }));

    let steps = 0;
    return combine([() => socket.close(), () => tcpServer?.close(), every(STEP_MS, () => {
        const wall = Date.now();
        const now = situationAt(wall / 1000, wall, navigator.raceAt(wall / 1000));
        send(expeditionLine(now), ports.navigation);
        if (steps++ % 2 !== 0) return;
        const nmeaText = nmeaLines(now);
        send(nmeaText, ports.nmea);
        tcpServer?.send(nmeaText);
    })]);
}
