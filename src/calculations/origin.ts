import type { CalculationOrigin } from '@/live/types';
import type { Calculation } from './types';

/** Above the priority of every NMEA sentence. */
const FIRST_PRIORITY = 1000;

/** The origin of the calculation at `index` in a list that is in priority order. */
export default function createCalculationOrigin(
    index: number,
    { inputIds, isEstimate, isAtPresentSpeed }: Pick<Calculation, 'inputIds' | 'isEstimate' | 'isAtPresentSpeed'>,
): CalculationOrigin {
    const kind = isEstimate ? 'estimate' : 'calculation';
    return { kind, id: `calculation/${index}`, priority: FIRST_PRIORITY + index, inputIds, isAtPresentSpeed };
}
