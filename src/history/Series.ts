import type { North } from '@/channels/types';
import { rotateVector } from '@/channels/vector';
import Chunk, { type Bucket } from './Chunk';
import type { Tier } from './tiers';

/** `value` is unwrapped, and `x` and `y` are its contribution to a bucket's sums. */
export interface Sample {
    at: number;
    north: North | null;
    value: number;
    x: number;
    y: number;
}

type OpenBucket = { -readonly [Key in keyof Bucket]: Bucket[Key] };

function rotateBucket(bucket: Bucket, degrees: number): Bucket {
    const { at, count, min, max } = bucket;
    const { x, y } = rotateVector(bucket, degrees);
    return { at, count, min: min + degrees, max: max + degrees, x, y };
}

/** One channel's buckets in one tier. Memory is allocated as samples arrive. */
export default class Series {
    readonly tier: Tier;
    retentionMs = 0;

    private readonly isCircular: boolean;
    private chunks: Chunk[] = [];
    /** The newest bucket. It moves to a chunk when the next one starts. */
    private openBucket: OpenBucket | null = null;
    private openNorth: North | null = null;
    private openUntil = -Infinity;

    constructor(tier: Tier, isCircular: boolean) {
        this.tier = tier;
        this.isCircular = isCircular;
    }

    addSample({ at, north, value, x, y }: Sample): void {
        const bucket = this.openBucket;
        if (bucket !== null && at < this.openUntil && north === this.openNorth) {
            bucket.count++;
            bucket.x += x;
            bucket.y += y;
            if (value < bucket.min) bucket.min = value;
            if (value > bucket.max) bucket.max = value;
            return;
        }

        const { bucketMs } = this.tier;
        if (bucket !== null) this.closeBucket(bucket);
        this.openBucket = { at, count: 1, min: value, max: value, x, y };
        this.openNorth = north;
        this.openUntil = (Math.floor(at / bucketMs) + 1) * bucketMs;
    }

    /** Bearings recorded in the other north are converted, or omitted if `variation` is null. */
    getBuckets(from: number, to: number, north: North | null, variation: number | null): Bucket[] {
        const convertBuckets = (buckets: Bucket[], recordedNorth: North | null): Bucket[] => {
            if (recordedNorth === north) return buckets;
            if (variation === null) return [];
            return buckets.map((bucket) => rotateBucket(bucket, north === 'true' ? variation : -variation));
        };
        const buckets = this.chunks
            .filter((chunk) => chunk.getLastTime() >= from)
            .flatMap((chunk) => convertBuckets(chunk.getBuckets(from, to), chunk.north));

        const { openBucket } = this;
        if (openBucket && openBucket.at >= from && openBucket.at <= to) {
            buckets.push(...convertBuckets([{ ...openBucket }], this.openNorth));
        }
        return buckets;
    }

    clear(): void {
        this.chunks = [];
        this.openBucket = null;
    }

    private closeBucket(bucket: Bucket): void {
        let chunk: Chunk | undefined = this.chunks[this.chunks.length - 1];
        if (chunk?.north !== this.openNorth || chunk.isFull()) {
            chunk = new Chunk(this.isCircular, this.openNorth);
            this.chunks = this.chunks.filter((other) => bucket.at - other.getLastTime() <= this.retentionMs);
            this.chunks.push(chunk);
        }
        chunk.addBucket(bucket);
    }
}
