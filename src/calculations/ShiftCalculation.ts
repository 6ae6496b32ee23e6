import { wrap180 } from '@/channels/angles';
import { SHIFT, TWA, TWD } from '@/channels/ids';
import { createVector, getDirection } from '@/channels/vector';
import { type Calculation, type CalculationContext, type Results, SLOW_INTERVAL_MS } from './types';
import VectorMean from './VectorMean';

const MEAN_DURATION_MS = 5 * 60_000;

/** TWD against its 5-minute mean: positive for a lift on the current tack, negative for a header. */
export default class ShiftCalculation implements Calculation {
    readonly inputIds = [TWD, TWA];
    readonly outputIds = [SHIFT];
    readonly minIntervalMs = SLOW_INTERVAL_MS;

    private meanTwd = new VectorMean(MEAN_DURATION_MS);

    calculate([twd, twa]: readonly number[], { now }: CalculationContext): Results {
        this.meanTwd.add(createVector(twd), now);
        const clockwiseShift = wrap180(twd - getDirection(this.meanTwd.get()));
        // A clockwise shift lifts starboard tack and heads port tack.
        return [twa < 0 ? -clockwiseShift : clockwiseShift];
    }

    reset(): void {
        this.meanTwd = new VectorMean(MEAN_DURATION_MS);
    }
}
