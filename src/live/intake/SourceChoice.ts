import { SILENT_AFTER_MS } from '../types';
import { mayHaveMoved, type Sender } from './Senders';

interface Source {
    sender: Sender;
    origin: string;
    rank: number;
    at: number;
}

/** Keeps each channel to one source, so that two compasses do not make a tile flicker. */
export default class SourceChoice {
    private readonly sources = new Map<number, Source>();

    /** Whether this line may set the channel: it is the source, is a better sentence, or the source fell silent. */
    claim(id: number, sender: Sender, origin: string, rank: number, at: number): boolean {
        const source = this.sources.get(id);
        if (source) {
            const isSource = source.origin === origin && (source.sender === sender || mayHaveMoved(source.sender, sender));
            if (isSource) {
                source.sender = sender;
                source.at = at;
                return true;
            }
            if (rank >= source.rank && at - source.at <= SILENT_AFTER_MS) return false;
        }
        this.sources.set(id, { sender, origin, rank, at });
        return true;
    }

    release(id: number): void {
        this.sources.delete(id);
    }

    /** Whether the instruments themselves have sent the channel since then. */
    isSent(id: number, since: number): boolean {
        const source = this.sources.get(id);
        return source !== undefined && source.at >= since;
    }
}
