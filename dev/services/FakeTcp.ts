import {
    CONNECT_TIMEOUT_MS, type Endpoint, SocketError, type TcpConnection, type TcpService,
} from '@/services';
import { pause } from '@/utility/timers';

interface FakeConnection extends TcpConnection {
    onData(text: string): void;
}

const LATENCY_MS = 10;

/** TCP with no network behind it. */
export default class FakeTcp implements TcpService {
    /** The listening servers, as `address:port`. Any other endpoint refuses. */
    readonly servers = new Set<string>();
    readonly attempts: Endpoint[] = [];
    readonly connections = new Set<FakeConnection>();
    maxConnectionCount = 0;
    isReachable = true;

    async connect(endpoint: Endpoint, onData: (text: string) => void): Promise<TcpConnection> {
        const { isReachable } = this;
        this.attempts.push(endpoint);
        await pause(isReachable ? LATENCY_MS : CONNECT_TIMEOUT_MS);
        if (!isReachable) throw new SocketError('failed', 'ETIMEDOUT');
        if (!this.servers.has(`${endpoint.address}:${endpoint.port}`)) {
            throw new SocketError('refused', 'ECONNREFUSED');
        }

        const connection: FakeConnection = { onData, closed: Promise.resolve(), close: () => {} };
        connection.closed = new Promise((resolve) => {
            connection.close = async () => {
                await pause(2 * LATENCY_MS);
                this.connections.delete(connection);
                resolve();
            };
        });
        this.connections.add(connection);
        this.maxConnectionCount = Math.max(this.maxConnectionCount, this.connections.size);
        return connection;
    }

    receive(text: string): void {
        this.connections.forEach((connection) => connection.onData(text));
    }

    resetConnections(): void {
        this.connections.forEach((connection) => connection.close());
    }
}
