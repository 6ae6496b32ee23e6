import type { North } from '@/channels/types';
import { rotateVector } from '@/channels/vector';
import Chunk, { type Bucket, type Sample } from './Chunk';
import type { Tier } from './tiers';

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
    private bucketEndAt = -Infinity;

    constructor(tier: Tier, isCircular: boolean) {
        this.tier = tier;
        this.isCircular = isCircular;
    }

    addSample(sample: Sample): void {
        const { at, north } = sample;
        let chunk: Chunk | undefined = this.chunks[this.chunks.length - 1];
        if (at >= this.bucketEndAt || chunk?.north !== north) {
            const { bucketMs } = this.tier;
            if (chunk?.north !== north || chunk.isFull()) chunk = this.addChunk(at, north);
            chunk.startBucket(at);
            this.bucketEndAt = (Math.floor(at / bucketMs) + 1) * bucketMs;
        }
        chunk.addToLastBucket(sample);
    }

    /** Bearings recorded in the other north are converted, or omitted if `variation` is null. */
    getBuckets(from: number, to: number, north: North | null, variation: number | null): Bucket[] {
        return this.chunks
            .filter((chunk) => chunk.getLastTime() >= from)
            .flatMap((chunk) => {
                if (chunk.north === north) return chunk.getBuckets(from, to);
                if (variation === null) return [];
                const degrees = north === 'true' ? variation : -variation;
                return chunk.getBuckets(from, to).map((bucket) => rotateBucket(bucket, degrees));
            });
    }

    clear(): void {
        this.chunks = [];
    }

    private addChunk(at: number, north: North | null): Chunk {
        const chunk = new Chunk(this.isCircular, north);
        this.chunks = this.chunks.filter((other) => at - other.getLastTime() <= this.retentionMs);
        this.chunks.push(chunk);
        return chunk;
    }
}
