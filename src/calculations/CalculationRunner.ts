import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type { Boat } from './boat';
import CalculationSource from './CalculationSource';
import type { Calculation } from './types';

interface Entry {
    source: CalculationSource;
    minIntervalMs: number;
    /** Whether an input has changed since its previous run. */
    isOutdated: boolean;
    /** The earliest time of its next run. */
    dueAt: number;
}

/** Runs the calculations whose inputs have changed, in order. It replaces any earlier runner of its readings. */
export default class CalculationRunner {
    private readonly readings: Readings;
    private readonly entries: Entry[];
    /** The earliest `dueAt` of an outdated entry. */
    private nextRunAt = Infinity;

    constructor(calculations: Calculation[], readings: Readings, selector: SourceSelector) {
        this.readings = readings;
        this.entries = calculations.map((calculation, index) => ({
            source: new CalculationSource(calculation, index, readings, selector),
            minIntervalMs: calculation.minIntervalMs ?? 0,
            isOutdated: false,
            dueAt: -Infinity,
        }));
    }

    setBoat(boat: Boat): void {
        const { entries, readings } = this;
        entries.forEach(({ source }) => source.setBoat(boat));
        for (const entry of entries) entry.isOutdated = false;

        const enabledEntries = entries.filter(({ source }) => source.isEnabled());
        for (const channelId of new Set(entries.flatMap(({ source }) => source.calculation.inputIds))) {
            readings.getState(channelId).dependents = enabledEntries.filter(({ source }) => (
                source.calculation.inputIds.includes(channelId)
            ));
        }
    }

    /**
     * Call it after a packet's values are set, and before they are committed. `isFlush` also runs
     * the calculations that are waiting for their `minIntervalMs`.
     */
    run(now: number, isFlush: boolean = false): void {
        if (now < this.nextRunAt && !isFlush && !this.readings.hasChanges()) return;

        let nextRunAt = Infinity;
        for (const entry of this.entries) {
            if (!entry.isOutdated) continue;
            if (now >= entry.dueAt || isFlush) {
                entry.isOutdated = false;
                if (entry.source.update(now)) entry.dueAt = now + entry.minIntervalMs;
            } else if (entry.dueAt < nextRunAt) {
                nextRunAt = entry.dueAt;
            }
        }
        this.nextRunAt = nextRunAt;
    }
}
