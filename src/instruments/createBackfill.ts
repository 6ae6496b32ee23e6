import { getRequiredInputIds } from '@/calculations';
import { MAG_VAR } from '@/channels/ids';
import type { Backfill } from '@/history';
import type { Reading } from '@/live/types';
import type { DataSource } from '@/sources/types';
import Pipeline from './Pipeline';

/** Replays the past of `source` through a copy of `livePipeline`. Null if the source has no past. */
export default function createBackfill(source: DataSource, livePipeline: Pipeline): Backfill | null {
    const getPastPackets = source.getPastPackets?.bind(source);
    if (!getPastPackets) return null;

    return (channelIds, durationMs) => {
        const pipeline = new Pipeline(livePipeline.decoder.format);
        pipeline.setBoat(livePipeline.getBoat());
        const pastReadings: Reading[] = [];
        pipeline.readings.samples.subscribe((samples) => {
            pastReadings.push(...samples.filter(({ channelId }) => channelIds.includes(channelId)));
        });

        const packets = getPastPackets([...getRequiredInputIds(channelIds), MAG_VAR], durationMs);
        packets.forEach((packet) => pipeline.processPacket(packet));
        return pastReadings;
    };
}
