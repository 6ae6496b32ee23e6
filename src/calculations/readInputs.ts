import { changeNorth } from '@/channels/angles';
import type { North } from '@/channels/types';
import { isFresh, SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { Reading } from '@/live/types';
import type { Calculation } from './types';

export interface Inputs {
    values: number[];
    /** The north of the bearings in `values`; null if there are none. */
    north: North | null;
    oldestAt: number;
    longestIntervalMs: number;
    hasEstimate: boolean;
}

/** TWA and TWD are each calculated from the other, so a result must not return as an input. */
function isCalculatedFrom({ origin }: Reading, channelIds: readonly number[]): boolean {
    return origin.kind !== 'sensor' && origin.inputIds.some((id) => channelIds.includes(id));
}

/**
 * Collects the inputs of `calculation`. Bearings are true if the variation is known, so that the
 * display north does not affect a calculation's state. Otherwise they must share one north.
 */
export default function readInputs(
    { inputIds, outputIds }: Calculation,
    readings: Readings,
    selector: SourceSelector,
    now: number,
): Inputs | 'missing' | 'invalidated' {
    const inputs: Inputs = {
        values: [], north: null, oldestAt: now, longestIntervalMs: 0, hasEstimate: false,
    };
    for (const channelId of inputIds) {
        const reading = readings.get(channelId);
        if (!reading || isCalculatedFrom(reading, outputIds)) return 'missing';
        if (reading.isInvalidated) return 'invalidated';
        if (!isFresh(reading, now, SILENT_AFTER_MS)) return 'missing';

        let { value } = reading;
        if (reading.north !== null) {
            const variation = readings.getVariation();
            inputs.north ??= variation === null ? reading.north : 'true';
            if (variation !== null) value = changeNorth(value, reading.north, 'true', variation);
            else if (reading.north !== inputs.north) return 'missing';
        }
        const intervalMs = selector.getSelected(channelId)?.intervalMs ?? 0;
        inputs.values.push(value);
        inputs.oldestAt = Math.min(inputs.oldestAt, reading.at);
        inputs.longestIntervalMs = Math.max(inputs.longestIntervalMs, intervalMs);
        inputs.hasEstimate ||= reading.origin.kind === 'estimate';
    }
    return inputs;
}
