import { wrap180, wrap360 } from '@/channels/angles';
import isPossibleValue from '@/channels/bounds';
import { getChannel } from '@/channels/catalogue';
import type { Channel, North } from '@/channels/types';
import createReading, { type ReadingContext } from '@/live/createReading';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { CalculationOrigin } from '@/live/types';
import type { ChannelValue } from '@/protocols/DataLine';
import { type Boat, DEFAULT_BOAT } from './boat';
import createCalculationOrigin from './origin';
import readInputs, { type Inputs } from './readInputs';
import type { Calculation } from './types';

export interface CalculationHost {
    readings: Readings;
    selector: SourceSelector;
    onOutputChange(channelId: number): void;
}

/** The time in which a new link delivers its first sentences, any of which may replace a result. */
const FIRST_CYCLE_MS = 2000;

function createValue({ id: channelId, kind }: Channel, value: number, north: North | null): ChannelValue {
    if (kind === 'bearing') return { channelId, value: wrap360(value), north, variation: null };
    const wrapped = kind === 'windAngle' ? wrap180(value) : value;
    return { channelId, value: wrapped, north: null, variation: null };
}

/** One calculation, whose results compete with the boat's own values as a source of its channels. */
export default class CalculationSource {
    readonly calculation: Calculation;

    private readonly host: CalculationHost;
    private readonly origin: CalculationOrigin;
    private readonly outputs: Channel[];
    private boat = DEFAULT_BOAT;
    /** The north of the previous run's bearings. */
    private north: North | null = null;
    private hasResults = false;

    constructor(calculation: Calculation, index: number, host: CalculationHost) {
        this.calculation = calculation;
        this.host = host;
        this.origin = createCalculationOrigin(index, calculation.inputIds);
        this.outputs = calculation.outputIds.map(getChannel);
    }

    /** Removes the results that no longer apply, and returns whether the calculation is enabled. */
    setBoat(boat: Boat): boolean {
        const isEnabled = this.calculation.isEnabled?.(boat) ?? true;
        const hasInputs = this.calculation.inputIds.every((channelId) => this.host.readings.get(channelId));
        this.boat = boat;
        if (!isEnabled || !hasInputs) this.removeOutputs();
        return isEnabled;
    }

    /** Returns whether the calculation ran. */
    update(now: number): boolean {
        if (!this.isNeeded()) return false;

        const inputs = readInputs(this.calculation, this.host.readings, this.host.selector, now);
        if (inputs === 'invalidated') this.invalidateOutputs();
        if (inputs === 'empty') this.removeOutputs();
        if (typeof inputs === 'string') return false;

        this.updateOutputs(inputs, now);
        return true;
    }

    /** False while every output has a better source. */
    private isNeeded(): boolean {
        const { selector } = this.host;
        // On a new link, the log or compass may not have sent its first sentence yet.
        const isNewLink = selector.clock.activeMs < SILENT_AFTER_MS;
        if (this.calculation.isEstimate && isNewLink && this.boat.speedSource === 'log') return false;

        for (const channelId of this.calculation.outputIds) {
            const source = selector.getSelected(channelId);
            const isBetter = source && source.reading.origin.priority < this.origin.priority;
            if (!isBetter || source.isSlow() || !source.isActive()) return true;
        }
        return false;
    }

    private updateOutputs(inputs: Inputs, now: number): void {
        const { calculation, boat } = this;
        if (inputs.north !== this.north) calculation.reset?.();
        this.north = inputs.north;

        const results = calculation.calculate(inputs.values, { now, boat, optionalInputs: inputs.optionalValues });
        if (!results) return this.removeOutputs();

        const context = { origin: this.getOrigin(inputs), at: inputs.oldestAt, arrivedAt: now };
        this.hasResults = true;
        this.outputs.forEach((channel, index) => {
            const result = results[index];
            const value = result === null ? null : createValue(channel, result, inputs.north);
            if (value && isPossibleValue(channel.id, value.value)) {
                this.setOutput(value, context, inputs.longestIntervalMs);
            } else {
                this.removeOutput(channel.id);
            }
        });
    }

    private getOrigin({ hasEstimate, hasPresentSpeedTime }: Inputs): CalculationOrigin {
        let { origin } = this;
        if (this.calculation.isEstimate || hasEstimate) origin = { ...origin, kind: 'estimate' };
        if (this.calculation.isAtPresentSpeed || hasPresentSpeedTime) origin = { ...origin, isAtPresentSpeed: true };
        return origin;
    }

    private setOutput(value: ChannelValue, context: ReadingContext, intervalMs: number): void {
        const { readings, selector, onOutputChange } = this.host;
        const reading = createReading(value, context);
        if (!selector.selectSource(reading, intervalMs)) return;

        readings.set(reading, selector.clock.activeMs < FIRST_CYCLE_MS);
        onOutputChange(value.channelId);
    }

    private invalidateOutputs(): void {
        const { readings, selector, onOutputChange } = this.host;
        for (const channelId of this.calculation.outputIds) {
            if (!selector.markUnavailable(channelId, this.origin.id)) continue;
            readings.invalidate(channelId);
            onOutputChange(channelId);
        }
    }

    private removeOutputs(): void {
        if (this.hasResults) this.calculation.outputIds.forEach((channelId) => this.removeOutput(channelId));
        this.hasResults = false;
    }

    private removeOutput(channelId: number): void {
        const { readings, selector, onOutputChange } = this.host;
        if (!selector.markUnavailable(channelId, this.origin.id)) return;
        readings.remove(channelId);
        onOutputChange(channelId);
    }
}
