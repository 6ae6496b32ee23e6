import { type Datagram, type Endpoint, SocketError } from '@/services';
import Emitter from '@/utility/Emitter';
import clock from '../clock';
import Device from '../specs/NativeLufflineDevice';
import withTimeout from '../withTimeout';
import type Queue from './Queue';
import Socket from './Socket';

/** A ping that leaves later than this marks the wrong place. */
const SEND_TIMEOUT_MS = 1000;

const tooLate = (): SocketError => new SocketError('failed', 'The packet could not be sent in time');

/**
 * The command socket. Android prefers mobile data to a Wi-Fi without internet, so the socket is tied to Wi-Fi where it can
 * be. Such a socket dies with its network, and the first send after a change makes a new one.
 */
export default class Sender {
    readonly replies = new Emitter<Datagram>();

    private readonly queue: Queue;
    private current: { socket: Socket; routeId: string } | null = null;
    private pauses = 0;

    constructor(queue: Queue) {
        this.queue = queue;
    }

    async send(text: string, to: Endpoint): Promise<void> {
        const deadline = clock.now() + SEND_TIMEOUT_MS;
        const { pauses } = this;
        const socket = await withTimeout(this.queue.run(() => this.open()), SEND_TIMEOUT_MS, tooLate);

        // Timers stand still while the app is paused or asleep, so the timeout alone cannot hold a packet back.
        const timeLeft = deadline - clock.now();
        if (timeLeft <= 0 || pauses !== this.pauses) {
            throw tooLate();
        }

        try {
            await withTimeout(socket.send(text, to), timeLeft, tooLate);
        } catch (error) {
            this.queue.run(() => this.close(socket));
            throw error;
        }
    }

    /** Drops every send that has not left, whether it waits here or in the library. */
    pause(): void {
        this.pauses++;
        this.queue.run(() => this.close());
    }

    private async open(): Promise<Socket> {
        const routeId = Device.getRouteId();
        if (this.current?.routeId === routeId) {
            return this.current.socket;
        }
        await this.close();

        const socket = new Socket((datagram) => this.replies.emit(datagram));
        try {
            // Refused on a hotspot or under a VPN, which leaves an ordinary socket.
            Device.bindProcessToWifi();
            await socket.bind(0).finally(() => Device.unbindProcess());
        } catch (error) {
            await socket.close();
            throw error;
        }
        this.current = { socket, routeId };
        return socket;
    }

    /** Does nothing for a socket that has been replaced already. */
    private async close(socket = this.current?.socket): Promise<void> {
        if (socket && socket === this.current?.socket) {
            this.current = null;
            await socket.close();
        }
    }
}
