// What the browser's socket stand-in and the dev server say to each other over a WebSocket.
import * as v from 'valibot';
import type { SocketFault } from '@/services';

export const BRIDGE_PATH = '/udp';

const id = v.number();
const port = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535));
const address = v.pipe(v.string(), v.ipv4());

export const BridgeRequestSchema = v.variant('type', [
    v.object({ type: v.literal('listen'), id, port }),
    v.object({ type: v.literal('close'), id }),
    v.object({ type: v.literal('connect'), id, port, address }),
    v.object({ type: v.literal('send'), id, port, address, text: v.string() }),
]);

export type BridgeRequest = v.InferOutput<typeof BridgeRequestSchema>;

export type BridgeEvent =
    | { type: 'done'; id: number; error?: { fault: SocketFault; message: string } }
    | { type: 'closed'; id: number }
    /** `id` is that of the listen or connect request, or null for the command socket. */
    | { type: 'datagram'; id: number | null; address: string; port: number; text: string };
