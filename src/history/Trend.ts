import { getDirection } from '@/channels/vector';
import SlidingWindow from '@/utility/SlidingWindow';
import type { Bucket } from './Chunk';
import ExponentialAverage from './ExponentialAverage';

export type TrendKind = 'ma' | 'ema';

export interface TrendOptions {
    kind: TrendKind;
    periodSec: number;
    isCircular: boolean;
}

/** After this many periods, an EMA no longer depends on where it started. */
const EMA_WARM_UP_PERIODS = 6;

/** A moving average of buckets. Angles are averaged as vectors. */
export default class Trend {
    /** The duration of earlier buckets that a value depends on. */
    readonly warmUpMs: number;

    private readonly average: SlidingWindow | ExponentialAverage;
    private readonly isCircular: boolean;

    constructor({ kind, periodSec, isCircular }: TrendOptions) {
        const periodMs = periodSec * 1000;
        const isEma = kind === 'ema';
        this.average = isEma ? new ExponentialAverage(periodMs) : new SlidingWindow(periodMs);
        this.warmUpMs = isEma ? periodMs * EMA_WARM_UP_PERIODS : periodMs;
        this.isCircular = isCircular;
    }

    /** Buckets must be added in order. The newest may be added again after it gains samples. */
    add(bucket: Bucket): void {
        this.average.add(bucket);
    }

    /** The average at the newest bucket; from -180 to 180 for angles. */
    getValue(): number {
        const mean = this.average.getMean();
        return this.isCircular ? getDirection(mean) : mean.x;
    }
}
