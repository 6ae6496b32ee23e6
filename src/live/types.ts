import type { North } from '@/channels/types';
import type { Message } from '@/protocols/expedition/messages';
import type { SourceType } from '@/protocols/types';
import type { SocketFault } from '@/services';
import type History from './history';
import type Countdown from './race/Countdown';
import type Readings from './Readings';

/** A value older than this is shown grey, and a link this silent is lost. */
export const STALE_AFTER_MS = 10_000;

/** A source silent for longer gives way to another, is no input for a derived value, and breaks a graph's line. */
export const SILENT_AFTER_MS = 5000;

/** A link or a countdown this silent is shown as late. */
export const LATE_AFTER_MS = 2000;

/** Demo's updates a second. */
export const DEMO_RATE = 2;

export interface LiveSettings {
    sourceType: SourceType;
    listenPort: number;
    demo: boolean;
    north: North;
}

export interface LiveData {
    readings: Readings;
    history: History;
    countdown: Countdown;
}

/** Something to show that follows from some channels and the time. */
export interface Watch<View> {
    channelIds: readonly number[];
    read(live: LiveData, now: number): View;
}

export interface PortProblem {
    kind: 'port';
    port: number;
    fault: SocketFault;
    message: string;
    suggestedPort: number;
}

export type LinkProblem =
    | PortProblem
    | { kind: 'noData' }
    /** Packets arrive, but none can be used. */
    | { kind: 'unusable'; looksLike: SourceType | null }
    /** A real boat is heard during Demo. */
    | { kind: 'boatHeard'; sourceType: SourceType };

/** Green, amber and red. */
export type LinkHealth = 'live' | 'late' | 'lost';

export interface LinkStatus {
    health: LinkHealth;
    onWifi: boolean;
    packetsPerSecond: number;
    /** The error counter. */
    dropped: number;
}

/** A message, and the address it came from. */
export type HeardMessage = Message & { address: string };
