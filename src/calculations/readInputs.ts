import { changeNorth } from '@/channels/angles';
import type { North } from '@/channels/types';
import { isFresh, SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { Reading } from '@/live/types';
import type { Calculation } from './types';

export interface Inputs {
    values: number[];
    optionalValues: (number | null)[];
    /** The north of the bearings in `values`; null if there are none. */
    north: North | null;
    oldestAt: number;
    longestIntervalMs: number;
    hasEstimate: boolean;
    hasPresentSpeedTime: boolean;
}

/** `unusable`: an input is too old, circular, or from another north. */
export type InputFailure = 'empty' | 'invalidated' | 'unusable';

/** TWA and TWD are each calculated from the other, so a result must not return as an input. */
function isCalculatedFrom({ origin }: Reading, channelIds: readonly number[]): boolean {
    return 'inputIds' in origin && origin.inputIds.some((id) => channelIds.includes(id));
}

function isUsable(reading: Reading | undefined, now: number): reading is Reading {
    return reading !== undefined && isFresh(reading, now, SILENT_AFTER_MS);
}

/**
 * The value of `reading`, or null for a bearing that cannot be brought to `inputs.north`. Bearings
 * are true if the variation is known, so that the display north does not affect a calculation.
 */
function readValue({ value, north }: Reading, inputs: Inputs, readings: Readings): number | null {
    if (north === null) return value;

    const variation = readings.getVariation();
    inputs.north ??= variation === null ? north : 'true';
    if (variation !== null) return changeNorth(value, north, 'true', variation);
    return north === inputs.north ? value : null;
}

export default function readInputs(
    { inputIds, optionalInputIds = [], outputIds }: Calculation,
    readings: Readings,
    selector: SourceSelector,
    now: number,
): Inputs | InputFailure {
    const inputs: Inputs = {
        values: [],
        optionalValues: [],
        north: null,
        oldestAt: now,
        longestIntervalMs: 0,
        hasEstimate: false,
        hasPresentSpeedTime: false,
    };
    for (const channelId of inputIds) {
        const reading = readings.get(channelId);
        if (!reading) return 'empty';
        if (isCalculatedFrom(reading, outputIds)) return 'unusable';
        if (reading.isInvalidated) return 'invalidated';
        const value = isUsable(reading, now) ? readValue(reading, inputs, readings) : null;
        if (value === null) return 'unusable';

        const intervalMs = selector.getSelected(channelId)?.intervalMs ?? 0;
        inputs.values.push(value);
        inputs.oldestAt = Math.min(inputs.oldestAt, reading.at);
        inputs.longestIntervalMs = Math.max(inputs.longestIntervalMs, intervalMs);
        inputs.hasEstimate ||= reading.origin.kind === 'estimate';
        inputs.hasPresentSpeedTime ||= reading.origin.isAtPresentSpeed ?? false;
    }
    for (const channelId of optionalInputIds) {
        const reading = readings.get(channelId);
        inputs.optionalValues.push(isUsable(reading, now) ? readValue(reading, inputs, readings) : null);
    }
    return inputs;
}
