import PacketDecoder from '@/protocols/PacketDecoder';
import type { SourceType } from '@/protocols/types';
import type { Datagram } from '@/services';
import type SourcePool from './SourcePool';
import type { SourceSubscription } from './SourcePool';
import type { SourceConfig } from './types';

const MAX_SAMPLE_LINE_COUNT = 5;
const MAX_SAMPLE_LINE_LENGTH = 120;

function toPrintable(line: string): string {
    return line.slice(0, MAX_SAMPLE_LINE_LENGTH).replace(/[^\x20-\x7e]/g, '?');
}

/** Records what one source delivers in one format, without affecting the display. */
export default class SourceProbe {
    readonly decoder: PacketDecoder;
    readonly subscription: SourceSubscription;
    readonly channelIds = new Set<number>();
    sampleLines: string[] = [];
    packetCount = 0;

    constructor(pool: SourcePool, config: SourceConfig, sourceType: SourceType) {
        this.decoder = new PacketDecoder(sourceType);
        this.subscription = pool.subscribe(config, (packet) => this.handlePacket(packet));
    }

    private handlePacket(packet: Datagram): void {
        this.packetCount++;
        for (const line of this.decoder.decodePacket(packet)) {
            if (line.kind !== 'data') continue;
            line.values.forEach(({ channelId }) => this.channelIds.add(channelId));
        }
        if (this.sampleLines.length < MAX_SAMPLE_LINE_COUNT) {
            const lines = packet.text.split(/[\r\n]+/).filter(Boolean).map(toPrintable);
            this.sampleLines = [...this.sampleLines, ...lines].slice(0, MAX_SAMPLE_LINE_COUNT);
        }
    }
}
