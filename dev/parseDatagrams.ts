import * as v from 'valibot';
import type { Datagram } from '@/services';

export const DEFAULT_SENDER = { address: '127.0.0.1', port: 1 };

const SENDER_MESSAGE = '"from" must be address:port, such as 127.0.0.1:5000';

const SenderSchema = v.pipe(
    v.string(SENDER_MESSAGE),
    v.trim(),
    v.regex(/^[\d.]+(:\d+)?$/, SENDER_MESSAGE),
    v.transform((text) => {
        const [address, port = DEFAULT_SENDER.port] = text.split(':');
        return { address, port: Number(port) };
    }),
);

const TimedDatagramSchema = v.object({
    at: v.optional(v.number('"at" must be a time in milliseconds'), 0),
    from: v.optional(SenderSchema),
    text: v.string('"text" must be a string'),
}, 'it must be a string, or { at, from, text }');

function parseDatagram(entry: unknown, index: number): Datagram {
    const input = typeof entry === 'string' ? { text: entry } : entry;
    const result = v.safeParse(TimedDatagramSchema, input);
    if (!result.success) throw new Error(`datagram ${index + 1}: ${result.issues[0].message}`);

    const { at, from = DEFAULT_SENDER, text } = result.output;
    return { ...from, at, text };
}

/** Parses an array of strings and `{ at, from, text }` objects. Time never runs backwards. */
export default function parseDatagrams(entries: unknown): Datagram[] {
    if (!Array.isArray(entries)) {
        throw new Error('a .json file must be an array of strings, or of { at, from, text }');
    }
    const datagrams = entries.map(parseDatagram);
    for (let index = 1; index < datagrams.length; index++) {
        datagrams[index].at = Math.max(datagrams[index].at, datagrams[index - 1].at);
    }
    return datagrams;
}
