import type { Socket } from 'node:dgram';
import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import * as v from 'valibot';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Endpoint, SocketFault } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';
import { BRIDGE_PATH, type BridgeEvent, type BridgeRequest, BridgeRequestSchema } from '../bridgeProtocol';
import { connectTcp } from './tcp';
import { bindUdp, LOOPBACK, sendUdp } from './udp';

type Receiver = (data: Buffer, from: Endpoint) => void;

const FAULTS: Partial<Record<string, SocketFault>> = {
    EADDRINUSE: 'inUse',
    EACCES: 'notPermitted',
    ECONNREFUSED: 'refused',
};

/** One real socket for each port, shared by every tab that listens to it. */
class SharedPorts {
    private readonly address: string;
    private readonly bound = new Map<number, { socket: Promise<Socket>; users: number }>();

    constructor(address: string) {
        this.address = address;
    }

    async listen(port: number, receiver: Receiver): Promise<Unsubscribe> {
        const entry = this.bound.get(port) ?? { socket: bindUdp(port, this.address), users: 0 };
        this.bound.set(port, entry);
        entry.users++;
        entry.socket.catch(() => this.bound.delete(port));

        const socket = (await entry.socket).on('message', receiver);
        return () => {
            socket.off('message', receiver);
            if (--entry.users > 0) return;
            this.bound.delete(port);
            socket.close();
        };
    }

    async open(receiver: Receiver): Promise<Socket> {
        const socket = await bindUdp(0, this.address);
        socket.setBroadcast(this.address !== LOOPBACK);
        return socket.on('message', receiver);
    }
}

function serveTab(tab: WebSocket, ports: SharedPorts, onBoatNetwork: boolean): void {
    const listeners = new Map<number, Promise<Unsubscribe>>();
    let commandSocket: Promise<Socket> | undefined;

    const tell = (event: BridgeEvent): void => tab.send(JSON.stringify(event));
    const forward = (id: number | null): Receiver => (data, { address, port }) => {
        tell({ type: 'datagram', id, address, port, text: data.toString('latin1') });
    };
    const close = (id: number): void => {
        listeners.get(id)?.then((stop) => stop(), () => {});
        listeners.delete(id);
    };

    async function openConnection(id: number, endpoint: Endpoint): Promise<Unsubscribe> {
        const socket = await connectTcp(endpoint);
        socket.on('data', (data) => forward(id)(data, endpoint));
        socket.on('close', () => {
            listeners.delete(id);
            tell({ type: 'closed', id });
        });
        return () => socket.destroy();
    }

    async function carryOut(request: BridgeRequest): Promise<unknown> {
        if (request.type === 'close') return close(request.id);
        if (request.type === 'listen') {
            listeners.set(request.id, ports.listen(request.port, forward(request.id)));
            return listeners.get(request.id);
        }
        if (!onBoatNetwork && !request.address.startsWith('127.')) {
            throw new Error('the dev server reaches loopback only; start it with BOAT_NETWORK=on');
        }
        if (request.type === 'connect') {
            const connecting = openConnection(request.id, request);
            listeners.set(request.id, connecting);
            connecting.catch(() => listeners.delete(request.id));
            return connecting;
        }
        commandSocket ??= ports.open(forward(null));
        return sendUdp(await commandSocket, request.text, request);
    }

    tab.on('message', (data) => {
        const request = v.safeParse(v.pipe(v.string(), v.parseJson(), BridgeRequestSchema), String(data));
        if (!request.success) return tab.close(1008, 'Not a bridge request');
        const { id } = request.output;
        carryOut(request.output).then(
            () => tell({ type: 'done', id }),
            ({ code, message }) => tell({ type: 'done', id, error: { fault: FAULTS[code] ?? 'failed', message } }),
        );
    });
    tab.on('error', () => tab.terminate());
    tab.on('close', () => {
        [...listeners.keys()].forEach(close);
        commandSocket?.then((socket) => socket.close(), () => {});
    });
}

/** The host is checked as well, since another site's name can be pointed at this machine. */
function isOwnPage({ headers: { host = '', origin } }: IncomingMessage): boolean {
    return origin === `http://${host}` && /^(127\.0\.0\.1|localhost)(:\d+)?$/.test(host);
}

/** Gives the pages of this server real UDP and TCP sockets. */
export default function attachBridge(server: EventEmitter, onBoatNetwork: boolean): void {
    const ports = new SharedPorts(onBoatNetwork ? '0.0.0.0' : LOOPBACK);
    const tabs = new WebSocketServer({ noServer: true });
    server.on('upgrade', (request: IncomingMessage, socket: Duplex, head: Buffer) => {
        if (request.url !== BRIDGE_PATH) return;
        if (isOwnPage(request)) tabs.handleUpgrade(request, socket, head, (tab) => serveTab(tab, ports, onBoatNetwork));
        else socket.on('error', () => {}).end('HTTP/1.1 403 Forbidden\r\n\r\n');
    });
}
