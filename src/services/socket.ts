import type { Unsubscribe } from '@/utility/Emitter';

export interface Endpoint {
    /** An IPv4 literal. */
    address: string;
    port: number;
}

/** One UDP packet, or one read from a TCP connection, and its sender. */
export interface Datagram extends Endpoint {
    /** The bytes read as Latin-1, so that one character is one byte of the checksum. */
    text: string;
    /** When it arrived, on the timeline of `ClockService.now`. */
    at: number;
    /** Set on the first packet of a TCP connection, which continues no earlier line. */
    startsStream?: boolean;
}

export type SocketFault = 'inUse' | 'notPermitted' | 'refused' | 'failed';

export class SocketError extends Error {
    readonly fault: SocketFault;

    constructor(fault: SocketFault, message: string) {
        super(message);
        this.fault = fault;
    }
}

export interface SocketService {
    /** Binds a port and delivers its packets until the result is called. Rejects with a `SocketError`. */
    listen(port: number, onDatagram: (datagram: Datagram) => void): Promise<Unsubscribe>;
    /** Sends from the command socket. Resolves once the packet has left, and rejects with a `SocketError`. */
    send(text: string, to: Endpoint): Promise<void>;
    /** Delivers the packets that come back to the command socket. */
    onReply(listener: (datagram: Datagram) => void): Unsubscribe;
}
