import { changeNorth } from '@/channels/angles';
import type { North } from '@/channels/types';
import type ChannelSources from '@/live/ChannelSources';
import type ChannelState from '@/live/ChannelState';
import { isFresh, SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { CalculationOrigin, Reading } from '@/live/types';
import type { Calculation } from './types';

/** `unusable`: an input is too old, circular, or from another north. */
export type InputStatus = 'usable' | 'empty' | 'invalidated' | 'unusable';

interface RequiredInput {
    state: Readonly<ChannelState>;
    sources: ChannelSources;
}

/** The inputs of one calculation. The public fields are valid only after `read` returns `usable`. */
export default class Inputs {
    readonly values: number[] = [];
    readonly optionalValues: (number | null)[] = [];
    /** The north of the bearings in `values`; null if there are none. */
    north: North | null = null;
    oldestAt = 0;
    longestIntervalMs = 0;
    hasEstimate = false;
    hasPresentSpeedTime = false;

    private readonly readings: Readings;
    private readonly required: RequiredInput[];
    private readonly optional: Readonly<ChannelState>[];
    private readonly outputIds: readonly number[];

    constructor(calculation: Calculation, readings: Readings, selector: SourceSelector) {
        const { inputIds, optionalInputIds = [], outputIds } = calculation;
        this.readings = readings;
        this.required = inputIds.map((id) => ({
            state: readings.getState(id),
            sources: selector.getChannelSources(id),
        }));
        this.optional = optionalInputIds.map((id) => readings.getState(id));
        this.outputIds = outputIds;
    }

    /** An empty input outranks any other fault, so that a result does not outlast it. */
    read(now: number): InputStatus {
        const status = this.readRequired(now);
        if (status === 'usable') this.readOptional(now);
        if (status === 'usable' || status === 'empty') return status;
        return this.required.some(({ state }) => !state.reading) ? 'empty' : status;
    }

    /** Stops at the first fault. */
    private readRequired(now: number): InputStatus {
        const { required, values } = this;
        let oldestAt = now;
        let longestIntervalMs = 0;
        this.north = null;
        this.hasEstimate = false;
        this.hasPresentSpeedTime = false;

        for (let index = 0; index < required.length; index++) {
            const { state: { reading }, sources } = required[index];
            if (reading === undefined) return 'empty';
            const { origin, at } = reading;
            const { kind } = origin;
            if (kind !== 'sensor' && kind !== 'phone' && !this.acceptResult(origin)) return 'unusable';
            if (reading.isInvalidated) return 'invalidated';
            if (!isFresh(reading, now, SILENT_AFTER_MS)) return 'unusable';
            const value = this.readValue(reading);
            if (value === null) return 'unusable';

            values[index] = value;
            // The phone's own line and timer are always up to date.
            if (kind === 'phone') continue;
            const intervalMs = sources.selected?.intervalMs ?? 0;
            if (at < oldestAt) oldestAt = at;
            if (intervalMs > longestIntervalMs) longestIntervalMs = intervalMs;
        }
        this.oldestAt = oldestAt;
        this.longestIntervalMs = longestIntervalMs;
        return 'usable';
    }

    private readOptional(now: number): void {
        for (let index = 0; index < this.optional.length; index++) {
            const { reading } = this.optional[index];
            const isUsable = reading && isFresh(reading, now, SILENT_AFTER_MS);
            this.optionalValues[index] = isUsable ? this.readValue(reading) : null;
        }
    }

    /** Records the flags of a calculated input. Returns false if it derives from an output, as TWA may from TWD. */
    private acceptResult({ kind, isAtPresentSpeed, inputIds }: CalculationOrigin): boolean {
        if (kind === 'estimate') this.hasEstimate = true;
        if (isAtPresentSpeed) this.hasPresentSpeedTime = true;
        for (const channelId of this.outputIds) {
            if (inputIds.includes(channelId)) return false;
        }
        return true;
    }

    /**
     * The value of `reading`, or null for a bearing that cannot be brought to `north`. Bearings
     * are true if the variation is known, so that the display north does not affect a calculation.
     */
    private readValue({ value, north }: Reading): number | null {
        if (north === null) return value;

        const variation = this.readings.getVariation();
        this.north ??= variation === null ? north : 'true';
        if (variation !== null) return changeNorth(value, north, 'true', variation);
        return north === this.north ? value : null;
    }
}
