import {
    type Datagram, type Endpoint, SocketError, type SocketService, type TcpConnection, type TcpService,
} from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import { BRIDGE_PATH, type BridgeEvent, type BridgeRequest } from '../bridgeProtocol';
import clock from './clock';

/** UDP and TCP for a browser: the dev server holds the real sockets. */
export default class BridgeSocket implements SocketService, TcpService {
    private readonly server = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
    private readonly ready: Promise<unknown>;
    private readonly replies = new Emitter<Datagram>();
    private readonly listeners = new Map<number, (datagram: Datagram) => void>();
    private readonly waiting = new Map<number, (error?: SocketError) => void>();
    private readonly closeListeners = new Map<number, () => void>();
    private nextId = 0;

    onReply = this.replies.subscribe;

    constructor() {
        this.server.onmessage = ({ data }) => this.receive(JSON.parse(data));
        this.ready = new Promise((resolve) => {
            this.server.addEventListener('open', resolve);
            this.server.addEventListener('close', resolve);
        });
    }

    listen(port: number, onDatagram: (datagram: Datagram) => void): Promise<Unsubscribe> {
        return this.openSocket({ type: 'listen', id: this.nextId++, port }, onDatagram);
    }

    async connect({ address, port }: Endpoint, onData: (text: string) => void): Promise<TcpConnection> {
        const id = this.nextId++;
        const close = await this.openSocket({ type: 'connect', id, address, port }, ({ text }) => onData(text));
        return { close, closed: new Promise((resolve) => this.closeListeners.set(id, resolve)) };
    }

    send(text: string, { address, port }: Endpoint): Promise<void> {
        return this.ask({ type: 'send', id: this.nextId++, address, port, text });
    }

    private async openSocket(
        request: BridgeRequest,
        onDatagram: (datagram: Datagram) => void,
    ): Promise<Unsubscribe> {
        const { id } = request;
        await this.ask(request);
        this.listeners.set(id, onDatagram);
        return () => {
            this.listeners.delete(id);
            this.ask({ type: 'close', id }).catch(() => {});
        };
    }

    private async ask(request: BridgeRequest): Promise<void> {
        await this.ready;
        if (this.server.readyState !== WebSocket.OPEN) throw new SocketError('failed', 'the dev server has stopped');
        this.server.send(JSON.stringify(request));
        const error = await new Promise<SocketError | undefined>((resolve) => this.waiting.set(request.id, resolve));
        this.waiting.delete(request.id);
        if (error) throw error;
    }

    private receive(event: BridgeEvent): void {
        if (event.type === 'done') {
            this.waiting.get(event.id)?.(event.error && new SocketError(event.error.fault, event.error.message));
            return;
        }
        if (event.type === 'closed') {
            this.closeListeners.get(event.id)?.();
            this.closeListeners.delete(event.id);
            this.listeners.delete(event.id);
            return;
        }
        const datagram = { address: event.address, port: event.port, text: event.text, at: clock.now() };
        if (event.id === null) this.replies.emit(datagram);
        else this.listeners.get(event.id)?.(datagram);
    }
}
