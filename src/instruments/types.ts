import type { North } from '@/channels/types';
import type History from '@/history';
import type Readings from '@/live/Readings';
import type { SourceType } from '@/protocols/types';
import type Countdown from '@/race/Countdown';

export interface InstrumentSettings {
    sourceType: SourceType;
    listenPort: number;
    demo: boolean;
    north: North;
    /** The Expedition sender to show if there are several. Empty for the first one received. */
    preferredAddress: string;
}

export interface LiveData {
    readings: Readings;
    history: History;
    countdown: Countdown;
}

/** Derives a view from live data. It is read when one of `channelIds` changes, and on each tick. */
export interface LiveQuery<View> {
    channelIds: readonly number[];
    read(live: LiveData, now: number): View;
}

/** A second Expedition sender that the display could switch to. */
export interface BoatChoice {
    selectedAddress: string;
    otherAddress: string;
}
