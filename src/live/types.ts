import type { ChannelValue } from '@/protocols/DataLine';
import type { Message } from '@/protocols/expedition/messages';
import type { TcpState } from '@/sources/diagnosis';

interface OriginBase {
    /** Identifies the source among those of one channel. */
    readonly id: string;
    /** Lower is better. Every sensor is better than every calculation. */
    readonly priority: number;
    /** Whether a calculated time assumes the present speed, for lack of a polar. */
    readonly isAtPresentSpeed?: boolean;
}

export interface SensorOrigin extends OriginBase {
    readonly kind: 'sensor';
    readonly address: string;
    /** The talker and sentence, such as "GPRMC". Empty for Expedition. */
    readonly sentence: string;
}

/** An `estimate` is a calculation in which GPS replaces a missing log or compass. */
export interface CalculationOrigin extends OriginBase {
    readonly kind: 'calculation' | 'estimate';
    readonly inputIds: readonly number[];
}

/** The line and the timer that the phone keeps. */
export interface PhoneOrigin extends OriginBase {
    readonly kind: 'phone';
}

export type Origin = SensorOrigin | CalculationOrigin | PhoneOrigin;

/** One value of one channel. Times are on the timeline of `ClockService.now`. */
export interface Reading extends ChannelValue {
    /** A sail's name; null for numbers. */
    readonly text: string | null;
    /** When it was measured. A calculated value is as old as its oldest input from the boat. */
    readonly at: number;
    /** When the packet that produced it arrived. */
    readonly arrivedAt: number;
    readonly origin: Origin;
    /** Whether its source has since reported no bottom or no fix. */
    readonly isInvalidated: boolean;
}

/** Green, amber and red. */
export type LinkHealth = 'live' | 'late' | 'lost';

export interface LinkStatus {
    health: LinkHealth;
    onWifi: boolean;
    packetsPerSecond: number;
    /** Why a TCP source delivers nothing; null otherwise. */
    tcpState: TcpState | null;
    /** The error counter. */
    droppedCount: number;
    /** The exceptions that the app has contained. */
    exceptionCount: number;
}

export type ReceivedMessage = Message & { address: string };
