import { wrap180, wrap360 } from '@/channels/angles';
import isPossibleValue from '@/channels/bounds';
import { getChannel } from '@/channels/catalogue';
import type { North } from '@/channels/types';
import createReading from '@/live/createReading';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { CalculationOrigin } from '@/live/types';
import type { ChannelValue } from '@/protocols/DataLine';
import { type Boat, DEFAULT_BOAT } from './boat';
import createCalculationOrigin from './origin';
import readInputs, { type Inputs } from './readInputs';
import type { Calculation } from './types';

interface Entry {
    calculation: Calculation;
    origin: CalculationOrigin;
    /** The north of the previous run's bearings. */
    north: North | null;
}

/** The time in which a new link delivers its first sentences, any of which may replace a result. */
const FIRST_CYCLE_MS = 2000;

function createValue(channelId: number, value: number, north: North | null): ChannelValue {
    const { kind } = getChannel(channelId);
    if (kind === 'bearing') return { channelId, value: wrap360(value), north, variation: null };
    const wrapped = kind === 'windAngle' ? wrap180(value) : value;
    return { channelId, value: wrapped, north: null, variation: null };
}

/** Runs the calculations whose inputs have changed. Each result competes as a source. */
export default class CalculationRunner {
    private readonly readings: Readings;
    private readonly selector: SourceSelector;
    private readonly entries: Entry[];
    private enabledEntries: Entry[] = [];
    private boat = DEFAULT_BOAT;

    constructor(calculations: Calculation[], readings: Readings, selector: SourceSelector) {
        this.readings = readings;
        this.selector = selector;
        this.entries = calculations.map((calculation, index) => ({
            calculation,
            origin: createCalculationOrigin(index, calculation.inputIds),
            north: null,
        }));
    }

    /** Enables the calculations that apply to `boat`, and removes the results of the others. */
    setBoat(boat: Boat): void {
        this.boat = boat;
        this.enabledEntries = [];
        for (const entry of this.entries) {
            const { calculation } = entry;
            const isEnabled = calculation.isEnabled?.(boat) ?? true;
            const hasInputs = calculation.inputIds.every((channelId) => this.readings.get(channelId));
            if (isEnabled) this.enabledEntries.push(entry);
            if (!isEnabled || !hasInputs) this.removeOutputs(entry);
        }
    }

    /** Call it after a packet's values are set, and before they are committed. */
    run(now: number): void {
        const changedIds = this.readings.getChangedIds();
        if (changedIds.size === 0) return;

        const hasChanged = (channelId: number): boolean => changedIds.has(channelId);
        for (const entry of this.enabledEntries) {
            const { calculation } = entry;
            if (!calculation.inputIds.some(hasChanged) || !this.isNeeded(calculation)) continue;

            const inputs = readInputs(calculation, this.readings, this.selector, now);
            if (inputs === 'invalidated') this.invalidateOutputs(entry);
            else if (inputs === 'empty') this.removeOutputs(entry);
            else if (inputs !== 'unusable') this.updateOutputs(entry, inputs, now);
        }
    }

    private isNeeded({ outputIds, isEstimate }: Calculation): boolean {
        // On a new link, the log or compass may not have sent its first sentence yet.
        const isNewLink = this.selector.clock.activeMs < SILENT_AFTER_MS;
        if (isEstimate && isNewLink && this.boat.speedSource === 'log') return false;
        return outputIds.some((channelId) => {
            const source = this.selector.getSelected(channelId);
            return source?.reading.origin.kind !== 'sensor' || source.isSlow() || !source.isActive();
        });
    }

    private invalidateOutputs({ calculation, origin }: Entry): void {
        for (const channelId of calculation.outputIds) {
            const wasSelected = this.selector.markUnavailable(channelId, origin.id);
            if (wasSelected) this.readings.invalidate(channelId);
        }
    }

    private removeOutputs({ calculation, origin }: Entry): void {
        calculation.outputIds.forEach((channelId) => this.removeOutput(channelId, origin));
    }

    private removeOutput(channelId: number, origin: CalculationOrigin): void {
        const wasSelected = this.selector.markUnavailable(channelId, origin.id);
        if (wasSelected) this.readings.remove(channelId);
    }

    private updateOutputs(entry: Entry, inputs: Inputs, now: number): void {
        const { readings, selector, boat } = this;
        const { calculation } = entry;
        if (inputs.north !== entry.north) calculation.reset?.();
        entry.north = inputs.north;

        const results = calculation.calculate(inputs.values, { now, boat, optionalInputs: inputs.optionalValues });
        const isEstimate = calculation.isEstimate || inputs.hasEstimate;
        const origin = isEstimate ? { ...entry.origin, kind: 'estimate' as const } : entry.origin;
        const context = { origin, at: inputs.oldestAt, arrivedAt: now };
        const isProvisional = selector.clock.activeMs < FIRST_CYCLE_MS;

        calculation.outputIds.forEach((channelId, index) => {
            const result = results && results[index];
            const value = result === null ? null : createValue(channelId, result, inputs.north);
            if (value && isPossibleValue(channelId, value.value)) {
                const reading = createReading(value, context);
                const isSelected = selector.selectSource(reading, inputs.longestIntervalMs);
                if (isSelected) readings.set(reading, isProvisional);
            } else {
                this.removeOutput(channelId, origin);
            }
        });
    }
}
