import type { Endpoint } from './socket';

/** A connection attempt fails after this long. */
export const CONNECT_TIMEOUT_MS = 2000;

export interface TcpConnection {
    /** Resolves when the connection has ended, for any reason. */
    closed: Promise<void>;
    close(): void;
}

/** Receive-only TCP. */
export interface TcpService {
    /** `onData` gets the bytes as Latin-1 text. Rejects with a `SocketError`. */
    connect(endpoint: Endpoint, onData: (text: string) => void): Promise<TcpConnection>;
}
