import ChannelSource from './ChannelSource';
import LinkClock from './LinkClock';
import type { Reading } from './types';

interface ChannelSources {
    selected: ChannelSource;
    byOriginId: Map<string, ChannelSource>;
}

/** Noise can invent talkers, so a channel with this many sources drops its inactive ones. */
const MAX_SOURCE_COUNT = 16;

function isBetter(candidate: ChannelSource, selected: ChannelSource, preferredId?: string): boolean {
    if (!selected.isActive() || candidate.reading.origin.id === preferredId) return true;
    if (selected.reading.origin.id === preferredId || candidate.yieldsTo(selected)) return false;
    return selected.yieldsTo(candidate)
        || candidate.reading.origin.priority < selected.reading.origin.priority;
}

/** Keeps each channel on one source, so that two compasses do not make a figure flicker. */
export default class SourceSelector {
    readonly clock = new LinkClock();
    /** The origin id of the sensor that the user prefers, by channel id. */
    preferredIds: Partial<Record<number, string>> = {};

    private readonly channels = new Map<number, ChannelSources>();

    getSelected(channelId: number): ChannelSource | undefined {
        return this.channels.get(channelId)?.selected;
    }

    getSources(channelId: number): ChannelSource[] {
        return [...this.channels.get(channelId)?.byOriginId.values() ?? []];
    }

    /**
     * Records `reading`, and returns whether its source is the selected one for its channel.
     * `intervalMs` overrides the source's measured interval.
     */
    selectSource(reading: Reading, intervalMs?: number): boolean {
        const channel = this.channels.get(reading.channelId) ?? this.addChannel(reading);
        const source = channel.byOriginId.get(reading.origin.id) ?? this.addSource(channel, reading);
        source.update(reading);
        if (intervalMs !== undefined) source.intervalMs = intervalMs;
        if (source === channel.selected) return true;

        const preferredId = this.preferredIds[reading.channelId];
        if (isBetter(source, channel.selected, preferredId)) channel.selected = source;
        return source === channel.selected;
    }

    /** Lets any other source take over, and returns whether this one was the selected source. */
    markUnavailable(channelId: number, originId: string): boolean {
        const channel = this.channels.get(channelId);
        const source = channel?.byOriginId.get(originId);
        if (!source) return false;
        source.isAvailable = false;
        return source === channel?.selected;
    }

    /** Discards the sources of `channelIds`. */
    clear(channelIds: readonly number[] = [...this.channels.keys()]): void {
        channelIds.forEach((channelId) => this.channels.delete(channelId));
    }

    private addChannel(reading: Reading): ChannelSources {
        const selected = new ChannelSource(reading, this.clock);
        const channel = { selected, byOriginId: new Map([[reading.origin.id, selected]]) };
        this.channels.set(reading.channelId, channel);
        return channel;
    }

    private addSource({ byOriginId }: ChannelSources, reading: Reading): ChannelSource {
        if (byOriginId.size >= MAX_SOURCE_COUNT) {
            byOriginId.forEach((source, originId) => {
                if (!source.isActive()) byOriginId.delete(originId);
            });
        }
        const source = new ChannelSource(reading, this.clock);
        byOriginId.set(reading.origin.id, source);
        return source;
    }
}
