import type { Datagram } from '@/services';
import type { DecodedLine, DropCause } from './types';

/** Counts decoded lines, for the error counter and for diagnosing a connection. */
export default class LineStatistics {
    readonly dropCounts: Partial<Record<DropCause, number>> = {};
    lineCount = 0;
    droppedCount = 0;
    /** The time and sender of the last line that held a value. */
    lastDataAt = -Infinity;
    lastDataAddress: string | null = null;
    lastOtherFormatAt = -Infinity;

    countLine(line: DecodedLine, { at, address }: Datagram): void {
        this.lineCount++;
        if (line.kind === 'data' && line.values.length > 0) {
            this.lastDataAt = at;
            this.lastDataAddress = address;
        } else if (line.kind === 'dropped') {
            this.countDrop(line.cause);
            if (line.cause === 'otherFormat') this.lastOtherFormatAt = at;
        }
    }

    countDrop(cause: DropCause): void {
        this.droppedCount++;
        this.dropCounts[cause] = (this.dropCounts[cause] ?? 0) + 1;
    }
}
