import type { North, Reading } from '@/channels/types';
import type { DropCause, SourceType } from '@/protocols/types';
import type { Endpoint, SocketFault } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';

/** A value older than this is shown grey. */
export const STALE_AFTER_MS = 10_000;

export interface LiveSettings {
    sourceType: SourceType;
    listenPort: number;
    demo: boolean;
    north: North;
}

/** The latest value of every channel. */
export interface Readings {
    /** Bearings come in the chosen north where the variation is known. Read the result at once: it may be reused. */
    get(channelId: number): Reading | undefined;
    /** Called for every new value of the channel, and when it is cleared or its north changes. */
    subscribe(channelId: number, listener: () => void): Unsubscribe;
    /** Called with channels that have a value for the first time since values were last cleared. */
    onSighting(listener: (channelIds: number[]) => void): Unsubscribe;
    /** Every channel that has a value. */
    channelIds(): number[];
    /** Degrees east, or null while unknown. */
    variation(): number | null;
    forget(channelId: number): void;
}

export type LinkProblem =
    | { kind: 'noData' }
    | { kind: 'port'; fault: SocketFault; message: string; suggestedPort: number }
    /** Packets arrive, but none can be used. */
    | { kind: 'unusable'; looksLike: SourceType | null }
    /** A real boat is heard during Demo. */
    | { kind: 'boatHeard'; sourceType: SourceType };

export interface LinkStatus {
    /** Green, amber and red. */
    health: 'live' | 'late' | 'lost';
    onWifi: boolean;
    packetsPerSecond: number;
    /** The error counter. */
    dropped: number;
    problem: LinkProblem | null;
}

/** A checked Expedition line that is not data: an ACK, a mark, a channel name. */
export interface Message {
    /** Without the `#` and the checksum: `['ACK', '53']`. */
    fields: string[];
    from: Endpoint;
}

export interface TestReport {
    packets: number;
    senders: string[];
    channelIds: number[];
    dropped: Partial<Record<DropCause, number>>;
    sampleLines: string[];
    looksLike: SourceType | null;
}

/** A source that the search for a boat heard. */
export interface Finding {
    port: number;
    sourceType: SourceType;
    address: string;
    channels: number;
}
