import { CATALOGUE } from '@/channels/catalogue';
import { METRES_PER_MILE, SECONDS_PER_DAY } from '@/channels/units';
import type Batch from '../Batch';

const TICKS_PER_SECOND = 1e7;

// Times are days up to version 12.8 and 100 ns ticks since. Nothing marks which, but their sizes are far apart.
const LEAST_DURATION_IN_TICKS = 1000;
const LEAST_DATE_IN_TICKS = 1e6;

/** Adds a value from the wire to the batch, in the unit that its channel is held in. */
export function fromWire(id: number, value: number, out: Batch): void {
    if (id >= CATALOGUE.length) return out.add(id, value);
    const { kind, sentIn } = CATALOGUE[id];
    switch (kind) {
        case 'bearing':
            return out.add(id, NaN, value);
        case 'duration':
            if (Math.abs(value) >= LEAST_DURATION_IN_TICKS) return out.add(id, value / TICKS_PER_SECOND);
            return out.add(id, sentIn === 'days' ? value * SECONDS_PER_DAY : value);
        case 'date':
            // Every epoch in use starts at midnight, so the time of day needs none of them.
            return out.add(id, (value >= LEAST_DATE_IN_TICKS ? value / TICKS_PER_SECOND : value * SECONDS_PER_DAY) % SECONDS_PER_DAY);
        default:
            return out.add(id, sentIn === 'nm' ? value * METRES_PER_MILE : value);
    }
}
