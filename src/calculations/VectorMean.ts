import type { Vector } from '@/channels/vector';
import SlidingWindow from '@/utility/SlidingWindow';

/** At most one sample is kept for each interval, which bounds the memory at any packet rate. */
const SAMPLE_INTERVAL_MS = 200;

/** The mean of the vectors added in the last `durationMs`. */
export default class VectorMean {
    private readonly window: SlidingWindow;

    constructor(durationMs: number) {
        this.window = new SlidingWindow(durationMs);
    }

    add({ x, y }: Vector, at: number): void {
        const intervalStart = Math.floor(at / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
        this.window.add({ at: intervalStart, count: 1, x, y });
    }

    get(): Vector {
        return this.window.getMean();
    }
}
