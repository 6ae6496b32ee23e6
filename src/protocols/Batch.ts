/**
 * What one line said. A single batch is reused for every line, so that decoding allocates little.
 * Throughout the decoders NaN means "no value": it passes through sums and is left out here.
 */
export default class Batch {
    readonly ids: number[] = [];
    /** For a bearing, its value in degrees true. */
    readonly values: number[] = [];
    /** A bearing's value in degrees magnetic. */
    readonly magnetic: number[] = [];
    size = 0;

    /** The talker and sentence. */
    origin = '';
    /** Lower is better, where several sentences carry the same channel. */
    rank = 0;
    /** The fields of a line that is a message. */
    fields: string[] = [];

    /** A bearing may come in either north, or both. */
    add(id: number, value: number, magnetic: number = NaN): void {
        // Only a finite number less itself is zero, and without a JIT that is much cheaper than a call.
        if (value - value !== 0 && magnetic - magnetic !== 0) return;
        const index = this.size++;
        this.ids[index] = id;
        this.values[index] = value;
        this.magnetic[index] = magnetic;
    }
}
