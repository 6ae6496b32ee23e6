/** The sums of `count` two-dimensional samples taken at time `at`. */
export interface SampleSum {
    readonly at: number;
    readonly count: number;
    readonly x: number;
    readonly y: number;
}

/** Subtracting a value above this magnitude leaves a visible rounding error in a running sum. */
const MAX_EXACT_MAGNITUDE = 1e9;

/** The mean of the samples in the last `durationMs`, in constant time for each sample. */
export default class SlidingWindow {
    private readonly durationMs: number;
    private entries: SampleSum[] = [];
    /** The entries before this index have left the window. */
    private startIndex = 0;
    private total = { count: 0, x: 0, y: 0 };

    constructor(durationMs: number) {
        this.durationMs = durationMs;
    }

    /** Adds `entry`, which replaces the newest entry if both have the same `at`. */
    add(entry: SampleSum): void {
        const newest = this.entries[this.entries.length - 1];
        if (newest?.at === entry.at) {
            this.entries.pop();
            this.subtractFromTotal(newest);
        }
        this.entries.push(entry);
        this.addToTotal(entry);

        while (entry.at - this.entries[this.startIndex].at >= this.durationMs) {
            this.startIndex++;
            this.subtractFromTotal(this.entries[this.startIndex - 1]);
        }
        if (this.startIndex > this.entries.length / 2) this.recalculateTotal();
    }

    /** NaN while the window is empty. */
    getMean(): { x: number; y: number } {
        const { count, x, y } = this.total;
        return { x: x / count, y: y / count };
    }

    private addToTotal({ count, x, y }: SampleSum): void {
        this.total.count += count;
        this.total.x += x;
        this.total.y += y;
    }

    private subtractFromTotal({ count, x, y }: SampleSum): void {
        this.total.count -= count;
        this.total.x -= x;
        this.total.y -= y;
        if (Math.abs(x) > MAX_EXACT_MAGNITUDE) this.recalculateTotal();
    }

    /** Releases the expired entries, and removes the accumulated rounding error. */
    private recalculateTotal(): void {
        this.entries = this.entries.slice(this.startIndex);
        this.startIndex = 0;
        this.total = { count: 0, x: 0, y: 0 };
        for (const entry of this.entries) this.addToTotal(entry);
    }
}
