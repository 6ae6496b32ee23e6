import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { Boat } from './boat';
import CalculationSource from './CalculationSource';
import type { Calculation } from './types';

interface Entry {
    source: CalculationSource;
    minIntervalMs: number;
    /** Whether an input has changed since `lastRunAt`. */
    isOutdated: boolean;
    lastRunAt: number;
}

/** Runs the calculations whose inputs have changed, in order. */
export default class CalculationRunner {
    private readonly readings: Readings;
    private readonly entries: Entry[];
    /** The enabled entries, by the id of each of their inputs. */
    private dependents = new Map<number, Entry[]>();
    private nextRunAt = Infinity;

    constructor(calculations: Calculation[], readings: Readings, selector: SourceSelector) {
        const host = { readings, selector, onOutputChange: this.markDependents };
        this.readings = readings;
        this.entries = calculations.map((calculation, index) => ({
            source: new CalculationSource(calculation, index, host),
            minIntervalMs: calculation.minIntervalMs ?? 0,
            isOutdated: false,
            lastRunAt: -Infinity,
        }));
    }

    setBoat(boat: Boat): void {
        this.dependents = new Map();
        for (const entry of this.entries) {
            const isEnabled = entry.source.setBoat(boat);
            entry.isOutdated = false;
            for (const channelId of isEnabled ? entry.source.calculation.inputIds : []) {
                this.dependents.set(channelId, [...this.dependents.get(channelId) ?? [], entry]);
            }
        }
    }

    /**
     * Call it after a packet's values are set, and before they are committed. `isFlush` also runs
     * the calculations that are waiting for their `minIntervalMs`.
     */
    run(now: number, isFlush: boolean = false): void {
        for (const { channelId } of this.readings.getChangedStates()) this.markDependents(channelId);
        if (now < this.nextRunAt && !isFlush) return;

        let nextRunAt = Infinity;
        for (const entry of this.entries) {
            if (!entry.isOutdated) continue;
            const dueAt = entry.lastRunAt + entry.minIntervalMs;
            if (now < dueAt && !isFlush) {
                nextRunAt = Math.min(nextRunAt, dueAt);
                continue;
            }
            entry.isOutdated = false;
            if (entry.source.update(now)) entry.lastRunAt = now;
        }
        this.nextRunAt = nextRunAt;
    }

    private markDependents = (channelId: number): void => {
        const entries = this.dependents.get(channelId);
        if (!entries) return;
        for (const entry of entries) entry.isOutdated = true;
        this.nextRunAt = -Infinity;
    };
}
