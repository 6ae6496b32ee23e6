import type { Datagram } from '@/services';
import Framer, { type FramedText, startsNewLine } from './Framer';
import type { LineDecoder } from './types';

const MAX_PORT_COUNT = 8;

/** The framing and decoding state of one address. */
export default class Sender {
    readonly decoder: LineDecoder;
    lastReceivedAt = 0;

    /** Two programs on one host can interleave partial lines, so each port has a framer. */
    private streams: { port: number; framer: Framer }[] = [];

    constructor(decoder: LineDecoder) {
        this.decoder = decoder;
    }

    splitLines({ port, text, at, startsStream }: Datagram): FramedText {
        if (startsStream) this.streams = [];
        this.lastReceivedAt = at;
        const stream = this.streams.find((candidate) => candidate.port === port);
        const framer = stream?.framer ?? this.addStream(port, text);
        return framer.splitLines(text, at);
    }

    /** A new port that starts in mid-line is the newest stream on a new socket. */
    private addStream(port: number, text: string): Framer {
        const newestStream = this.streams.at(0);
        const framer = newestStream && !startsNewLine(text) ? newestStream.framer : new Framer();
        this.streams = [{ port, framer }, ...this.streams].slice(0, MAX_PORT_COUNT);
        return framer;
    }
}
