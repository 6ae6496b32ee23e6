import type { Datagram } from '@/services';
import Emitter from '@/utility/Emitter';
import { every } from '@/utility/timers';
import clock from '../clock';
import FreezeDetector from '../FreezeDetector';
import type Queue from './Queue';
import Socket from './Socket';

/** After an I/O error the library stops receiving and tells nobody, so a port that is silent this long is bound afresh. */
const SILENCE_MS = 5000;
const SILENCE_CHECK_MS = 1000;

/** Keeps one port bound until it is stopped. */
export default class Listener {
    readonly datagrams = new Emitter<Datagram>();
    /** The outcome of the first bind. A later one that fails is tried again after the next silence. */
    readonly ready: Promise<void>;

    private readonly port: number;
    private readonly queue: Queue;
    private readonly stopWatchdog = every(SILENCE_CHECK_MS, () => this.checkSilence());
    private readonly freezeDetector = new FreezeDetector();
    private socket: Socket | null = null;
    private silentSince = 0;
    private stopped = false;

    constructor(port: number, queue: Queue) {
        this.port = port;
        this.queue = queue;
        this.ready = this.replaceSocket();
    }

    pause(): void {
        this.freezeDetector.start();
    }

    /** Starts on a new socket, which leaves behind whatever piled up in the old one. */
    resume(): void {
        this.freezeDetector.stop();
        this.replaceSocket();
    }

    stop(): void {
        this.stopped = true;
        this.stopWatchdog();
        this.replaceSocket();
    }

    private checkSilence(): void {
        if (clock.now() - this.silentSince >= SILENCE_MS) {
            this.replaceSocket();
        }
    }

    private handleDatagram(datagram: Datagram): void {
        if (this.freezeDetector.detectFreeze(datagram.at)) return;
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
