import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Endpoint } from '@/services';

export const LOOPBACK = '127.0.0.1';

export async function bindUdp(port: number, address: string = LOOPBACK): Promise<Socket> {
    const socket = createSocket('udp4');
    try {
        await once(socket.bind(port, address), 'listening');
        return socket;
    } catch (error) {
        socket.close();
        throw error;
    }
}

export function sendUdp(socket: Socket, text: string, { address, port }: Endpoint): Promise<void> {
    return new Promise((resolve, reject) => {
        socket.send(Buffer.from(text, 'latin1'), port, address, (error) => (error ? reject(error) : resolve()));
    });
}
