import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { CONNECT_TIMEOUT_MS, type Endpoint } from '@/services';
import { LOOPBACK } from './udp';

export interface TcpServer {
    clients: Set<Socket>;
    /** Writes `text` to every client. */
    send(text: string): void;
    close(): void;
}

export async function connectTcp({ address, port }: Endpoint): Promise<Socket> {
    // An error after the connection is made is followed by `close`.
    const socket = connect(port, address).on('error', () => {});
    try {
        await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
        return socket;
    } catch (error) {
        socket.destroy();
        throw error;
    }
}

/** A server on loopback that only sends, as a gateway does. */
export async function serveTcp(port: number): Promise<TcpServer> {
    const clients = new Set<Socket>();
    const server = createServer((client) => {
        clients.add(client);
        client.on('error', () => {}).on('close', () => clients.delete(client)).resume();
    });
    await once(server.listen(port, LOOPBACK), 'listening');

    return {
        clients,
        send: (text) => clients.forEach((client) => client.write(text, 'latin1')),
        close() {
            server.close();
            clients.forEach((client) => client.destroy());
        },
    };
}
