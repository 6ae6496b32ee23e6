import { formatValue } from '@/channels/format';
import type { Channel, UnitChoices } from '@/channels/types';
import type ChannelSource from '@/live/ChannelSource';
import convertNorth from '@/live/convertNorth';
import { isFresh } from '@/live/freshness';
import type { Origin } from '@/live/types';
import type Instruments from '.';

export interface SourceView {
    origin: Origin;
    /** Readings a second, or null if unknown. */
    rate: number | null;
    text: string;
    isStale: boolean;
}

export interface ChannelSourcesView {
    origin: Origin | null;
    selected: SourceView | null;
    /** The sensors that send the channel now, and the preferred one even if it is silent. */
    sensors: SourceView[];
}

/** Where a channel's value comes from, and which sensors it could come from. */
export default function describeSources(
    instruments: Instruments,
    channel: Channel,
    units: UnitChoices,
    preferredId?: string,
): ChannelSourcesView {
    const { readings, clock } = instruments;
    const describeSource = (source: ChannelSource): SourceView => {
        const reading = convertNorth(source.reading, units.north, readings.getVariation());
        const isStale = !source.isAvailable || !isFresh(reading, clock.now());
        return {
            origin: reading.origin,
            rate: isStale && !source.isSlow() ? null : source.getRate(),
            text: formatValue(channel, reading.value, units),
            isStale,
        };
    };

    const sources = instruments.getChannelSources(channel.id);
    const origin = readings.get(channel.id)?.origin ?? null;
    const selected = sources.find(({ reading }) => reading.origin.id === origin?.id);
    const sensors = sources
        .filter(({ reading }) => reading.origin.kind === 'sensor')
        .filter((source) => source.isActive() || source.reading.origin.id === preferredId);
    return {
        origin,
        selected: selected ? describeSource(selected) : null,
        sensors: sensors.map(describeSource),
    };
}
