import { wrap180 } from '@/channels/angles';
import type { North } from '@/channels/types';
import { createVector, getDirection, getLength } from '@/channels/vector';
import Chunk, { type Bucket } from './Chunk';

/** Samples in the same interval share a bucket, so a faster source takes no more memory. */
export const BUCKET_MS = 100;

function rotateBucket(bucket: Bucket, degrees: number): Bucket {
    const { at, count, min, max } = bucket;
    const { x, y } = createVector(getDirection(bucket) + degrees, getLength(bucket));
    return { at, count, min: min + degrees, max: max + degrees, x, y };
}

/** One channel's recent samples. Memory is allocated as samples arrive. */
export default class Series {
    retentionMs = 0;

    private readonly isCircular: boolean;
    private chunks: Chunk[] = [];
    private lastValue: number | null = null;

    constructor(isCircular: boolean) {
        this.isCircular = isCircular;
    }

    addSample(at: number, sample: number, north: North | null): void {
        const previous = this.lastValue ?? sample;
        const value = this.isCircular ? previous + wrap180(sample - previous) : sample;
        this.lastValue = value;

        let chunk: Chunk | undefined = this.chunks[this.chunks.length - 1];
        const lastTime = chunk?.getLastTime() ?? -Infinity;
        const isNewInterval = Math.floor(at / BUCKET_MS) > Math.floor(lastTime / BUCKET_MS);
        if (isNewInterval || chunk.north !== north) {
            if (chunk?.north !== north || chunk.isFull()) chunk = this.addChunk(at, north);
            chunk.startBucket(at);
        }
        chunk.addToLastBucket(value);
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
        this.lastValue = null;
    }

    private addChunk(at: number, north: North | null): Chunk {
        const chunk = new Chunk(this.isCircular, north);
        this.chunks = this.chunks.filter((other) => at - other.getLastTime() <= this.retentionMs);
        this.chunks.push(chunk);
        return chunk;
    }
}
