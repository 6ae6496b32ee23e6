import { SOG } from '@/channels/ids';
import type { DecodedLine, DecodedPacket, DropCause } from './types';

export type LineCategory = Exclude<DecodedLine['kind'], 'dropped'> | DropCause | 'noFix';

function categorizeLine(line: DecodedLine): LineCategory {
    if (line.kind === 'dropped') return line.cause;
    if (line.kind !== 'data' || line.values.length > 0) return line.kind;
    return line.unavailableIds.includes(SOG) ? 'noFix' : 'unused';
}

/** Counts packets and lines, for the error counter and for diagnosing a connection. */
export default class TrafficStatistics {
    readonly dropCounts: Partial<Record<DropCause, number>> = {};
    readonly lastLineAt: Partial<Record<LineCategory, number>> = {};
    /** Counts the boat's packets only. */
    packetCount = 0;
    lastPacketAt = -Infinity;
    lineCount = 0;
    droppedCount = 0;
    lowestOtherBoatNumber = Infinity;

    countPacket({ lines, isFromBoat }: DecodedPacket, at: number): void {
        for (const line of lines) {
            this.lastLineAt[categorizeLine(line)] = at;
            if (line.kind === 'dropped') this.countDrop(line.cause);
            if (line.kind === 'otherBoat') {
                this.lowestOtherBoatNumber = Math.min(this.lowestOtherBoatNumber, line.boatNumber);
            }
        }
        this.lineCount += lines.length;
        if (!isFromBoat) return;

        this.packetCount++;
        this.lastPacketAt = at;
    }

    countDrop(cause: DropCause): void {
        this.droppedCount++;
        this.dropCounts[cause] = (this.dropCounts[cause] ?? 0) + 1;
    }
}
