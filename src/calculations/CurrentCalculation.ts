import { BSP, COG, COURSE, DRIFT, SET, SOG } from '@/channels/ids';
import { createVector, getDirection, getLength, subtractVectors } from '@/channels/vector';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type { Boat } from './boat';
import TurnDetector from './TurnDetector';
import { type Calculation, type CalculationContext, type Results, SLOW_INTERVAL_MS } from './types';
import VectorMean from './VectorMean';

const MEAN_DURATION_MS = 15_000;

/** Less steady sailing than this gives no result, because it may be the middle of a turn. */
const MIN_STEADY_MS = 4000;

/** The mean is discarded after this long without a sample, as in a circling pre-start. */
const MAX_HOLD_MS = 90_000;

/** Below this drift in knots, the direction is noise. */
const MIN_DRIFT_FOR_SET = 0.2;

/** Set and drift: the mean of the ground track less the water track. It holds through a turn. */
export default class CurrentCalculation implements Calculation {
    readonly inputIds = [COG, SOG, COURSE, BSP];
    readonly outputIds = [SET, DRIFT];
    readonly minIntervalMs = SLOW_INTERVAL_MS;

    private readonly turnDetector = new TurnDetector();
    private meanCurrent = new VectorMean(MEAN_DURATION_MS);
    /** The mean's timeline, which stops during turns and dropouts. */
    private steadyMs = 0;
    private lastSampleAt = -Infinity;

    isEnabled({ speedSource }: Boat): boolean {
        return speedSource === 'log';
    }

    calculate([cog, sog, course, bsp]: readonly number[], { now }: CalculationContext): Results | null {
        const intervalMs = now - this.lastSampleAt;
        if (intervalMs > MAX_HOLD_MS) this.reset();

        if (!this.turnDetector.detectTurn(course, now)) {
            if (intervalMs <= SILENT_AFTER_MS) this.steadyMs += intervalMs;
            this.lastSampleAt = now;
            const sample = subtractVectors(createVector(cog, sog), createVector(course, bsp));
            this.meanCurrent.add(sample, this.steadyMs);
        }
        if (this.steadyMs < MIN_STEADY_MS) return null;

        const current = this.meanCurrent.get();
        const drift = getLength(current);
        return [drift < MIN_DRIFT_FOR_SET ? null : getDirection(current), drift];
    }

    reset(): void {
        this.meanCurrent = new VectorMean(MEAN_DURATION_MS);
        this.steadyMs = 0;
    }
}
