import type { Datagram } from '@/services';
import { createLineDecoder, OTHER_SOURCE } from '.';
import { MAX_LINE_LENGTH } from './Framer';
import { isRawNmea2000 } from './nmea/unusedLines';
import Sender from './Sender';
import TrafficStatistics from './TrafficStatistics';
import type { DecodedLine, DecodedPacket, LineDecoder, WireFormat } from './types';

const MAX_SENDER_COUNT = 32;

/** At the limit, a new sender replaces one that has been silent for this long. */
const SENDER_TIMEOUT_MS = 5000;

/** Decodes the packets of one format from any number of senders. */
export default class PacketDecoder {
    readonly format: WireFormat;
    readonly statistics = new TrafficStatistics();

    private readonly senders = new Map<string, Sender>();
    private readonly otherFormatDecoder: LineDecoder;

    constructor(format: WireFormat) {
        this.format = format;
        this.otherFormatDecoder = createLineDecoder({ sourceType: OTHER_SOURCE[format.sourceType] });
    }

    decodePacket(packet: Datagram): DecodedPacket {
        const lines = this.decodeLines(packet);
        const isFromBoat = lines.length === 0 || lines.some((line) => line.kind !== 'request');
        const decoded = { lines, isFromBoat };
        this.statistics.countPacket(decoded, packet.at);
        return decoded;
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
        if (isRawNmea2000(line)) return { kind: 'nmea2000' };

        const other = this.otherFormatDecoder.decodeLine(line);
        if (other.kind === 'request') return other;
        return other.kind === 'dropped' ? decoded : { kind: 'dropped', cause: 'otherFormat' };
    }

    private addSender({ address, at }: Datagram): Sender | null {
        if (this.senders.size >= MAX_SENDER_COUNT) {
            const silentEntry = [...this.senders].find(([, sender]) => (
                at - sender.lastReceivedAt > SENDER_TIMEOUT_MS
            ));
            if (!silentEntry) return null;
            this.senders.delete(silentEntry[0]);
        }
        const sender = new Sender(createLineDecoder(this.format));
        this.senders.set(address, sender);
        return sender;
    }
}
