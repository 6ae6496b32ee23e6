import { MAX_CHANNELS } from '@/channels/catalogue';
import PacketDecoder from '@/protocols/PacketDecoder';
import type { DropCause, WireFormat } from '@/protocols/types';
import type { Datagram } from '@/services';
import diagnoseSource, { type Diagnosis } from './diagnosis';
import type SourcePool from './SourcePool';
import type { SourceSubscription } from './SourcePool';
import type { NetworkConfig, PortScan } from './types';

export interface ProbeReport {
    config: NetworkConfig;
    format: WireFormat;
    diagnosis: Diagnosis | null;
    packetCount: number;
    senders: string[];
    channelIds: number[];
    droppedCount: number;
    dropCounts: Partial<Record<DropCause, number>>;
    sampleLines: string[];
}

const MAX_SAMPLE_LINE_COUNT = 5;
const MAX_SAMPLE_LINE_LENGTH = 120;

function toPrintable(line: string): string {
    return line.slice(0, MAX_SAMPLE_LINE_LENGTH).replace(/[^\x20-\x7e]/g, '?');
}

/** Records what one source delivers in one format, without affecting the display. */
export default class SourceProbe implements PortScan<ProbeReport> {
    private readonly config: NetworkConfig;
    private readonly decoder: PacketDecoder;
    private readonly subscription: SourceSubscription;
    private readonly senders = new Set<string>();
    private readonly channelIds = new Set<number>();
    private sampleLines: string[] = [];

    constructor(pool: SourcePool, config: NetworkConfig, format: WireFormat) {
        this.config = config;
        this.decoder = new PacketDecoder(format);
        this.subscription = pool.subscribe(config, (packet) => this.handlePacket(packet));
    }

    getReport(): ProbeReport {
        const { config, decoder, sampleLines } = this;
        const { packetCount, droppedCount, dropCounts } = decoder.statistics;
        const status = this.subscription.source.status.get();
        return {
            config,
            format: decoder.format,
            diagnosis: diagnoseSource({ config, status, decoder, since: 0 }),
            packetCount,
            senders: [...this.senders],
            channelIds: [...this.channelIds].sort((a, b) => a - b),
            droppedCount,
            dropCounts: { ...dropCounts },
            sampleLines,
        };
    }

    stop(): void {
        this.subscription.close();
    }

    private handlePacket(packet: Datagram): void {
        const { lines, isFromBoat } = this.decoder.decodePacket(packet);
        if (!isFromBoat) return;

        this.senders.add(packet.address);
        for (const line of lines) {
            if (line.kind !== 'data' || this.channelIds.size >= MAX_CHANNELS) continue;
            line.values.forEach(({ channelId }) => this.channelIds.add(channelId));
        }
        if (this.sampleLines.length < MAX_SAMPLE_LINE_COUNT) {
            const rawLines = packet.text.split(/[\r\n]+/).filter(Boolean).map(toPrintable);
            this.sampleLines = [...this.sampleLines, ...rawLines].slice(0, MAX_SAMPLE_LINE_COUNT);
        }
    }
}
