import type { Datagram, SocketError, SocketService } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';
import ObservableValue from '@/utility/ObservableValue';
import { after } from '@/utility/timers';
import type { DataSource, SourceStatus } from './types';

const RETRY_DELAY_MS = 3000;

/** Listens on one UDP port. */
export default class UdpSource implements DataSource {
    readonly status = new ObservableValue<SourceStatus>({ state: 'opening' });

    private readonly socket: SocketService;
    private readonly port: number;
    /** Closes the port, or cancels the pending retry. */
    private release?: Unsubscribe;
    private isStopped = false;

    constructor(socket: SocketService, port: number) {
        this.socket = socket;
        this.port = port;
    }

    async start(onPacket: (packet: Datagram) => void): Promise<void> {
        try {
            this.release = await this.socket.listen(this.port, onPacket);
            this.status.set({ state: 'open' });
        } catch (error) {
            this.release = after(RETRY_DELAY_MS, () => this.start(onPacket));
            this.status.set({ state: 'failed', error: error as SocketError });
        }
        if (this.isStopped) this.stop();
    }

    stop(): void {
        this.isStopped = true;
        this.release?.();
        this.release = undefined;
    }
}
