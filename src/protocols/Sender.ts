import type { Datagram } from '@/services';
import Framer, { type FramedText, startsNewLine } from './Framer';
import type { LineDecoder } from './types';

const MAX_PORT_COUNT = 8;

/** The framing and decoding state of one address. */
export default class Sender {
    readonly decoder: LineDecoder;
    lastReceivedAt = 0;

    /** Two programs on one host can interleave partial lines, so each port has a framer. */
    private readonly framers = new Map<number, Framer>();

    constructor(decoder: LineDecoder) {
        this.decoder = decoder;
    }

    splitLines({ port, text, at, startsStream }: Datagram): FramedText {
        if (startsStream) this.framers.clear();
        this.lastReceivedAt = at;
        const framer = this.framers.get(port) ?? this.addStream(port, text);
        return framer.splitLines(text, at);
    }

    /** A new port that starts in mid-line is the newest stream on a new socket. */
    private addStream(port: number, text: string): Framer {
        const newestFramer = [...this.framers.values()].at(-1);
        const framer = newestFramer && !startsNewLine(text) ? newestFramer : new Framer();
        const [oldestPort] = this.framers.keys();
        if (this.framers.size === MAX_PORT_COUNT) this.framers.delete(oldestPort);
        this.framers.set(port, framer);
        return framer;
    }
}
