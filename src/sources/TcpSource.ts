import type {
    ClockService, Datagram, Endpoint, SocketError, TcpConnection, TcpService,
} from '@/services';
import ObservableValue from '@/utility/ObservableValue';
import sameFields from '@/utility/sameFields';
import { every, pause } from '@/utility/timers';
import type { DataSource, SourceStatus } from './types';

const RETRY_DELAY_MS = 1000;
const WATCHDOG_INTERVAL_MS = 500;

/** A half-open connection gives no error, so one that is silent for this long is replaced. */
const IDLE_TIMEOUT_MS = 10_000;

/** Reads from one TCP server, and reconnects until it is stopped. */
export default class TcpSource implements DataSource {
    readonly status = new ObservableValue<SourceStatus>({ state: 'opening' }, sameFields);

    private readonly tcp: TcpService;
    private readonly clock: ClockService;
    private readonly endpoint: Endpoint;
    private connection: TcpConnection | null = null;
    private isStopped = false;

    constructor(tcp: TcpService, clock: ClockService, { address, port }: Endpoint) {
        this.tcp = tcp;
        this.clock = clock;
        this.endpoint = { address, port };
    }

    async start(onPacket: (packet: Datagram) => void): Promise<void> {
        if (this.endpoint.address === '') return;
        while (!this.isStopped) {
            try {
                await this.readConnection(onPacket);
            } catch (error) {
                this.status.set({ state: 'failed', error: error as SocketError });
            }
            await pause(RETRY_DELAY_MS);
        }
    }

    stop(): void {
        this.isStopped = true;
        this.connection?.close();
    }

    /** Connects, and resolves when that connection has closed. */
    private async readConnection(onPacket: (packet: Datagram) => void): Promise<void> {
        const { address, port } = this.endpoint;
        let lastReceivedAt: number | null = null;
        const connection = await this.tcp.connect(this.endpoint, (text) => {
            const startsStream = lastReceivedAt === null;
            lastReceivedAt = this.clock.now();
            if (startsStream) this.status.set({ state: 'open' });
            onPacket({ address, port, text, at: lastReceivedAt, startsStream });
        });
        this.connection = connection;
        if (this.isStopped) connection.close();

        // A full gateway accepts and closes at once, so the status changes only after a delay.
        const connectedAt = this.clock.now();
        let hasTimedOut = false;
        const stopWatchdog = every(WATCHDOG_INTERVAL_MS, () => {
            this.status.set({ state: 'open' });
            hasTimedOut = this.clock.now() - (lastReceivedAt ?? connectedAt) >= IDLE_TIMEOUT_MS;
            if (hasTimedOut) connection.close();
        });
        await connection.closed;
        stopWatchdog();
        if (!hasTimedOut) this.status.set({ state: 'opening' });
    }
}
