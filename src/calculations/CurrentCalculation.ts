import { BSP, COG, COURSE, DRIFT, SET, SOG, TWS } from '@/channels/ids';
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

/** In less wind than this, in knots, a stopped boat moves with the water. */
const MIN_TWS_FOR_WINDAGE = 4;

// A boat has stalled when its BSP is below both of these.
const STALL_FRACTION_OF_TWS = 0.25;
const MAX_STALL_KNOTS = 2.5;

/** A stalled boat is blown sideways or astern, which the log and the compass do not measure. */
function isStalled(bsp: number, tws: number | null): boolean {
    if (tws === null || tws < MIN_TWS_FOR_WINDAGE) return false;
    return bsp < MAX_STALL_KNOTS && bsp < tws * STALL_FRACTION_OF_TWS;
}

/** Set and drift: the mean of the ground track less the water track. It holds through a turn or a stall. */
export default class CurrentCalculation implements Calculation {
    readonly inputIds = [COG, SOG, COURSE, BSP];
    readonly optionalInputIds = [TWS];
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

    calculate([cog, sog, course, bsp]: readonly number[], context: CalculationContext): Results | null {
        const { now, optionalInputs: [tws] } = context;
        const intervalMs = now - this.lastSampleAt;
        if (intervalMs > MAX_HOLD_MS) this.reset();

        const isTurning = this.turnDetector.detectTurn(course, now);
        if (!isTurning && !isStalled(bsp, tws)) {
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
