import type ChannelSource from './ChannelSource';
import ChannelSources, { type SelectionContext } from './ChannelSources';
import LinkClock from './LinkClock';

/** The sources of every channel on one link. */
export default class SourceSelector implements SelectionContext {
    readonly clock = new LinkClock();
    preferredIds: SelectionContext['preferredIds'] = {};

    private readonly channels = new Map<number, ChannelSources>();

    /** The result is never replaced, so a calculation can hold it instead of looking it up. */
    getChannelSources(channelId: number): ChannelSources {
        return this.channels.get(channelId) ?? this.addChannel(channelId);
    }

    getSelected(channelId: number): ChannelSource | undefined {
        return this.getChannelSources(channelId).selected;
    }

    getSources(channelId: number): readonly ChannelSource[] {
        return this.getChannelSources(channelId).all;
    }

    /** Discards the sources of `channelIds`. */
    clear(channelIds: readonly number[] = [...this.channels.keys()]): void {
        channelIds.forEach((channelId) => this.getChannelSources(channelId).clear());
    }

    private addChannel(channelId: number): ChannelSources {
        const channel = new ChannelSources(this);
        this.channels.set(channelId, channel);
        return channel;
    }
}
