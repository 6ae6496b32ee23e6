import type { North } from '@/channels/types';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type LinkClock from '@/live/LinkClock';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { CalculationOrigin } from '@/live/types';
import { type Boat, DEFAULT_BOAT } from './boat';
import Inputs from './Inputs';
import createCalculationOrigin from './origin';
import Output from './Output';
import type { Calculation } from './types';

/** One calculation, whose results compete with the boat's own values as a source of its channels. */
export default class CalculationSource {
    readonly calculation: Calculation;

    private readonly readings: Readings;
    private readonly clock: LinkClock;
    private readonly origin: CalculationOrigin;
    private readonly inputs: Inputs;
    private readonly outputs: Output[];
    private boat = DEFAULT_BOAT;
    /** The north of the previous run's bearings. */
    private north: North | null = null;
    private hasResults = false;

    constructor(calculation: Calculation, index: number, readings: Readings, selector: SourceSelector) {
        this.calculation = calculation;
        this.readings = readings;
        this.clock = selector.clock;
        this.origin = createCalculationOrigin(index, calculation);
        this.inputs = new Inputs(calculation, readings, selector);
        this.outputs = calculation.outputIds.map((id) => new Output(id, this.origin.id, readings, selector));
    }

    isEnabled(): boolean {
        return this.calculation.isEnabled?.(this.boat) ?? true;
    }

    /** Removes the results that no longer apply. */
    setBoat(boat: Boat): void {
        const hasInputs = this.calculation.inputIds.every((channelId) => this.readings.get(channelId));
        this.boat = boat;
        if (!this.isEnabled() || !hasInputs) this.removeOutputs();
    }

    /** Returns whether the calculation ran. */
    update(now: number): boolean {
        if (!this.isNeeded()) return false;

        const status = this.inputs.read(now);
        if (status === 'usable') this.updateOutputs(now);
        else if (status === 'empty') this.removeOutputs();
        else if (status === 'invalidated') this.outputs.forEach((output) => output.invalidate());
        return status === 'usable';
    }

    /** False while every output has a better source. */
    private isNeeded(): boolean {
        const { kind, priority } = this.origin;
        if (kind === 'estimate' && this.isAwaitingSensors()) return false;

        for (const output of this.outputs) {
            if (output.sources.canSelect(priority)) return true;
        }
        return false;
    }

    /** On a new link, the log or compass may not have sent its first sentence yet. */
    private isAwaitingSensors(): boolean {
        return this.clock.activeMs < SILENT_AFTER_MS && this.boat.speedSource === 'log';
    }

    private updateOutputs(now: number): void {
        const { calculation, boat, inputs, outputs } = this;
        if (inputs.north !== this.north) calculation.reset?.();
        this.north = inputs.north;

        const results = calculation.calculate(inputs.values, { now, boat, optionalInputs: inputs.optionalValues });
        if (!results) return this.removeOutputs();

        const context = { origin: this.getOrigin(), at: inputs.oldestAt, arrivedAt: now };
        this.hasResults = true;
        for (let index = 0; index < outputs.length; index++) outputs[index].setResult(results[index], inputs, context);
    }

    private getOrigin(): CalculationOrigin {
        let { origin } = this;
        if (this.inputs.hasEstimate) origin = { ...origin, kind: 'estimate' };
        if (this.inputs.hasPresentSpeedTime) origin = { ...origin, isAtPresentSpeed: true };
        return origin;
    }

    private removeOutputs(): void {
        if (this.hasResults) this.outputs.forEach((output) => output.remove());
        this.hasResults = false;
    }
}
