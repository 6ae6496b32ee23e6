import type { Datagram } from '@/services';
import Emitter from '@/utility/Emitter';
import clock from '../clock';
import type Queue from './Queue';
import Socket from './Socket';

/** After an I/O error the library stops receiving and tells nobody, so a port that is silent this long is bound afresh. */
const SILENCE_MS = 5000;
const SILENCE_CHECK_MS = 1000;
/** A longer gap between packets in the background may mean that Android froze the app. */
const FREEZE_MS = 2000;

/** Keeps one port bound until it is stopped. */
export default class Listener {
    readonly datagrams = new Emitter<Datagram>();
    /** The outcome of the first bind. A later one that fails is tried again after the next silence. */
    readonly ready: Promise<void>;

    private readonly port: number;
    private readonly queue: Queue;
    private readonly watchdog = setInterval(() => this.checkSilence(), SILENCE_CHECK_MS);
    private socket: Socket | null = null;
    private silentSince = 0;
    private paused = false;
    private stopped = false;

    constructor(port: number, queue: Queue) {
        this.port = port;
        this.queue = queue;
        this.ready = this.replaceSocket();
    }

    pause(): void {
        this.paused = true;
    }

    /** Starts on a new socket, which leaves behind whatever piled up in the old one. */
    resume(): void {
        this.paused = false;
        this.replaceSocket();
    }

    stop(): void {
        this.stopped = true;
        clearInterval(this.watchdog);
        this.replaceSocket();
    }

    private checkSilence(): void {
        if (clock.now() - this.silentSince >= SILENCE_MS) {
            this.replaceSocket();
        }
    }

    private handleDatagram(datagram: Datagram): void {
        // A frozen app's packets wait in the kernel and are stamped only when it thaws, so their age is unknown.
        if (this.paused && datagram.at - this.silentSince > FREEZE_MS) {
            return;
        }
        this.silentSince = datagram.at;
        this.datagrams.emit(datagram);
    }

    private replaceSocket(): Promise<void> {
        this.socket?.mute();
        this.silentSince = clock.now();
        return this.queue.run(async () => {
            await this.socket?.close();
            this.socket = this.stopped ? null : new Socket((datagram) => this.handleDatagram(datagram));
            await this.socket?.bind(this.port);
        });
    }
}
