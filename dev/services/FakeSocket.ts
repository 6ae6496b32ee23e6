import { type Datagram, type Endpoint, SocketError, type SocketService } from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import clock from './clock';

export const BOAT: Endpoint = { address: '127.0.0.2', port: 5000 };

type Listener = (datagram: Datagram) => void;

/** A socket with no network behind it. It stays silent unless `onSend` answers or throws. */
export default class FakeSocket implements SocketService {
    readonly sent: (Endpoint & { text: string })[] = [];
    readonly busyPorts = new Set<number>();
    readonly listeners = new Map<number, Listener[]>();
    onSend?: (text: string, to: Endpoint) => void;

    private readonly replies = new Emitter<Datagram>();

    onReply = this.replies.subscribe;

    /** As on Android, callers share a port, and only another app can make it busy. */
    async listen(port: number, onDatagram: Listener): Promise<Unsubscribe> {
        if (this.busyPorts.has(port)) throw new SocketError('inUse', 'EADDRINUSE');
        this.listeners.set(port, [...this.listeners.get(port) ?? [], onDatagram]);
        return () => {
            const others = this.listeners.get(port)?.filter((listener) => listener !== onDatagram) ?? [];
            if (others.length > 0) this.listeners.set(port, others);
            else this.listeners.delete(port);
        };
    }

    async send(text: string, to: Endpoint): Promise<void> {
        this.onSend?.(text, to);
        this.sent.push({ ...to, text });
    }

    /** A packet arrives on a listening port. */
    receive(port: number, text: string, from: Endpoint = BOAT, at: number = clock.now()): void {
        this.listeners.get(port)?.forEach((listener) => listener({ address: from.address, port: from.port, text, at }));
    }

    /** A packet arrives on the command socket. */
    reply(text: string, from: Endpoint = BOAT): void {
        this.replies.emit({ ...from, text, at: clock.now() });
    }
}
