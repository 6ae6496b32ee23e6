import type { Boat } from '@/calculations/boat';
import type { North } from '@/channels/types';
import type History from '@/history';
import type Readings from '@/live/Readings';
import type { SourceType, WireFormat } from '@/protocols/types';
import type Countdown from '@/race/Countdown';
import type PingObserver from '@/race/PingObserver';
import type StartRecorder from '@/race/StartRecorder';
import type { Diagnosis } from '@/sources/diagnosis';
import type { NetworkConfig } from '@/sources/types';

export interface InstrumentSettings {
    network: NetworkConfig;
    format: WireFormat;
    demo: boolean;
    north: North;
    boat: Boat;
    /** The Expedition sender to show if there are several. Empty for the first one received. */
    preferredAddress: string;
    /** The origin id of the preferred sensor, by channel id. */
    preferredSensors: Partial<Record<number, string>>;
}

export interface LiveData {
    readings: Readings;
    history: History;
    countdown: Countdown;
    startRecorder: StartRecorder;
    pingObserver: PingObserver;
    getBoat(): Boat;
}

/** Derives a view from live data. It is read when one of `channelIds` changes, and on each tick. */
export interface LiveQuery<View> {
    channelIds: readonly number[];
    /** Defers a change to the next multiple of this time, so that such views share their frames. */
    intervalMs?: number;
    read(live: LiveData, now: number): View;
}

/** A second Expedition sender that the display could switch to. */
export interface BoatChoice {
    selectedAddress: string;
    otherAddress: string;
}

/** `boatHeard`: the network has data while Demo is displayed. */
export type LinkProblem = Diagnosis | { kind: 'boatHeard'; sourceType: SourceType };
