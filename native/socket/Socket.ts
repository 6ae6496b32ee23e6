import udp from 'react-native-udp';
import { type Datagram, type Endpoint, SocketError } from '@/services';
import clock from '../clock';
import toSocketError from '../toSocketError';
import withTimeout from '../withTimeout';

/** Android answers within milliseconds. This only keeps a lost callback from blocking the queue for good. */
const CALLBACK_TIMEOUT_MS = 2000;

/** Our patch adds `encoding`, because the library's Buffer costs as much as the whole pipeline. */
const OPTIONS = { type: 'udp4', encoding: 'latin1' };

/** The library's errors are plain objects, and their `key` is the same for every bind failure. */
interface UdpError {
    message: string | null;
}

/** The library takes these types from Node, which the app is not compiled against. */
interface UdpEvents {
    on(event: 'error', listener: (error: UdpError) => void): void;
    on(event: 'message', listener: (text: string, from: Endpoint & { ts: number }) => void): void;
}

const noAnswer = (): SocketError => new SocketError('failed', 'The socket did not answer');

let latestArrival = 0;

/**
 * Our patch stamps packets with the same Android clock as `clock.now`. Each socket has its own thread, and `now` may be
 * a millisecond behind, so the stamps are put in order here.
 */
function arrivalTime(stamp: number): number {
    latestArrival = Math.min(Math.max(latestArrival, stamp), clock.now());
    return latestArrival;
}

/** One react-native-udp socket behind promises. It is bound once, and must be closed even if that fails. */
export default class Socket {
    private readonly socket = udp.createSocket(OPTIONS) as ReturnType<typeof udp.createSocket> & UdpEvents;
    private muted = false;

    constructor(onDatagram: (datagram: Datagram) => void) {
        // A failed bind reaches its callback and then this event, which throws if nobody listens.
        this.socket.on('error', () => {});
        this.socket.on('message', (text, { address, port, ts }) => {
            if (!this.muted) {
                onDatagram({ text, address, port, at: arrivalTime(ts) });
            }
        });
    }

    /** Binds on every interface. Port 0 takes any free port. */
    bind(port: number): Promise<void> {
        return withTimeout(new Promise((resolve, reject) => {
            this.socket.bind(port, '0.0.0.0', (error?: UdpError) => (error ? reject(toSocketError(error)) : resolve()));
        }), CALLBACK_TIMEOUT_MS, noAnswer);
    }

    /** Never settles if the socket is closed before the packet has left. */
    send(text: string, { address, port }: Endpoint): Promise<void> {
        return new Promise((resolve, reject) => {
            const handleSent = (error?: UdpError): void => (error ? reject(toSocketError(error)) : resolve());
            this.socket.send(text, undefined, undefined, port, address, handleSent);
        });
    }

    /** Stops delivery at once, for a socket whose close has to wait its turn. */
    mute(): void {
        this.muted = true;
    }

    /** Drops the sends that have not left yet. Never rejects, since nothing more can be done with the socket. */
    close(): Promise<void> {
        return withTimeout(new Promise<void>((resolve, reject) => {
            this.socket.on('error', reject);
            this.socket.close(resolve);
        }), CALLBACK_TIMEOUT_MS, noAnswer).catch(() => {});
    }
}
