import type { Reading } from '@/live/types';

interface SourceSamples {
    channelId: number;
    samples: { at: number; degrees: number }[];
    median: number;
}

const WINDOW_MS = 60_000;
const MIN_SAMPLE_INTERVAL_MS = 500;

/** Older samples are kept up to this count, so that one sample cannot decide after a dropout. */
const MIN_SAMPLE_COUNT = 5;
const MAX_SOURCE_COUNT = 8;

function getMedian(values: number[]): number {
    return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/**
 * The variation implied by bearings that are sent in both norths. The two fields may be sampled at
 * different times, so each source gives the median of its last minute.
 */
export default class ImpliedVariation {
    private readonly sources = new Map<string, SourceSamples>();

    addSample({ channelId, variation, origin, at }: Reading): void {
        if (variation === null) return;
        const previousSamples = this.sources.get(origin.id)?.samples;
        if (!previousSamples && this.sources.size >= MAX_SOURCE_COUNT) return;
        if (previousSamples && at - previousSamples[0].at < MIN_SAMPLE_INTERVAL_MS) return;

        const samples = [{ at, degrees: variation }, ...previousSamples ?? []]
            .filter((sample, index) => index < MIN_SAMPLE_COUNT || at - sample.at <= WINDOW_MS);
        const median = getMedian(samples.map(({ degrees }) => degrees));
        this.sources.set(origin.id, { channelId, samples, median });
    }

    /** The first source with a sample after `since`. A median of 0 means that it has no variation. */
    findSource(since: number): SourceSamples | undefined {
        for (const source of this.sources.values()) {
            if (source.median !== 0 && source.samples[0].at >= since) return source;
        }
        return undefined;
    }
}
