import type { CalculationOrigin } from '@/live/types';

/** Above the priority of every NMEA sentence. */
const FIRST_PRIORITY = 1000;

/** The origin of the calculation at `index` in a list that is in priority order. */
export default function createCalculationOrigin(index: number, inputIds: readonly number[]): CalculationOrigin {
    return { kind: 'calculation', id: `calculation/${index}`, priority: FIRST_PRIORITY + index, inputIds };
}
