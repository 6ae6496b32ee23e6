export interface Entry {
    id: number;
    /** For a bearing, its value in degrees true. */
    value: number;
    /** A bearing's value in degrees magnetic. */
    magnetic: number;
}

/** The values in one line. Throughout the decoders NaN means "no value": it passes through sums and is left out here. */
export default class Batch {
    readonly verdict = 'data';
    readonly entries: Entry[] = [];
    /** The talker and sentence. */
    readonly origin: string;
    /** Lower is better, where several sentences carry the same channel. */
    readonly rank: number;
    /** Set where depth is below the transducer: the offset in metres, or whose last offset applies instead. */
    depthOffset: number | 'own' | 'any' | null = null;

    constructor(origin: string, rank: number) {
        this.origin = origin;
        this.rank = rank;
    }

    /** A bearing may come in either north, or both. */
    add(id: number, value: number, magnetic: number = NaN): void {
        // Only a finite number less itself is zero, and without a JIT that is cheaper than a call.
        if (value - value === 0 || magnetic - magnetic === 0) this.entries.push({ id, value, magnetic });
    }
}
