import type { Datagram } from '@/services';
import { createLineDecoder, OTHER_SOURCE } from '.';
import { MAX_LINE_LENGTH } from './Framer';
import LineStatistics from './LineStatistics';
import Sender from './Sender';
import type { DecodedLine, LineDecoder, SourceType } from './types';

const MAX_SENDER_COUNT = 32;

/** At the limit, a new sender replaces one that has been silent for this long. */
const SENDER_TIMEOUT_MS = 5000;

/** Decodes the packets of one format from any number of senders. */
export default class PacketDecoder {
    readonly sourceType: SourceType;
    readonly statistics = new LineStatistics();

    private readonly senders = new Map<string, Sender>();
    private readonly otherFormatDecoder: LineDecoder;

    constructor(sourceType: SourceType) {
        this.sourceType = sourceType;
        this.otherFormatDecoder = createLineDecoder(OTHER_SOURCE[sourceType]);
    }

    getSenderAddresses(): string[] {
        return [...this.senders.keys()];
    }

    /** The lines that `packet` completes. */
    decodePacket(packet: Datagram): DecodedLine[] {
        const lines = this.decodeLines(packet);
        for (const line of lines) this.statistics.countLine(line, packet);
        return lines;
    }

    private decodeLines(packet: Datagram): DecodedLine[] {
        const sender = this.senders.get(packet.address) ?? this.addSender(packet);
        if (!sender) return [{ kind: 'dropped', cause: 'overLimit' }];

        const { lines, hasLostLine } = sender.splitLines(packet);
        const decodedLines: DecodedLine[] = [];
        if (hasLostLine) decodedLines.push({ kind: 'dropped', cause: 'noChecksum' });
        for (const line of lines) {
            if (line.trim() !== '') decodedLines.push(this.decodeLine(line, sender.decoder));
        }
        return decodedLines;
    }

    private decodeLine(line: string, decoder: LineDecoder): DecodedLine {
        if (line.length > MAX_LINE_LENGTH) return { kind: 'dropped', cause: 'overLimit' };

        const decoded = decoder.decodeLine(line);
        if (decoded.kind !== 'dropped') return decoded;
        const isOtherFormat = this.otherFormatDecoder.decodeLine(line).kind !== 'dropped';
        return isOtherFormat ? { kind: 'dropped', cause: 'otherFormat' } : decoded;
    }

    private addSender({ address, at }: Datagram): Sender | null {
        if (this.senders.size >= MAX_SENDER_COUNT) {
            const silentEntry = [...this.senders].find(([, sender]) => (
                at - sender.lastReceivedAt > SENDER_TIMEOUT_MS
            ));
            if (!silentEntry) return null;
            this.senders.delete(silentEntry[0]);
        }
        const sender = new Sender(createLineDecoder(this.sourceType));
        this.senders.set(address, sender);
        return sender;
    }
}
