import type { Endpoint, TcpConnection, TcpService } from '@/services';

/** Gateways accept few clients, so each connection waits for the previous one to that endpoint. */
export default class ExclusiveTcpService implements TcpService {
    private readonly tcp: TcpService;
    private readonly lastClosed = new Map<string, Promise<void>>();

    constructor(tcp: TcpService) {
        this.tcp = tcp;
    }

    connect(endpoint: Endpoint, onData: (text: string) => void): Promise<TcpConnection> {
        const key = `${endpoint.address}:${endpoint.port}`;
        const previousClosed = this.lastClosed.get(key) ?? Promise.resolve();
        const connecting = previousClosed.then(() => this.tcp.connect(endpoint, onData));
        this.lastClosed.set(key, connecting.then(({ closed }) => closed, () => {}));
        return connecting;
    }
}
