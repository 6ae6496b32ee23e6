import type { CalculationOrigin, Reading } from '@/live/types';
import createCalculationOrigin from '../origin';
import RecentMedian from './RecentMedian';

interface Source {
    origin: CalculationOrigin;
    median: RecentMedian;
}

const MIN_SAMPLE_INTERVAL_MS = 500;
const MAX_SOURCE_COUNT = 8;

/**
 * The variation implied by bearings that are sent in both norths. The two fields may be sampled at
 * different times, so each source gives the median of its last minute.
 */
export default class ImpliedVariation {
    private readonly sources = new Map<string, Source>();

    /** Returns whether `reading` was used. */
    addSample({ channelId, variation, origin, at }: Reading): boolean {
        if (variation === null) return false;
        const source = this.sources.get(origin.id) ?? this.addSource(origin.id, channelId);
        if (!source || at - source.median.lastSampleAt < MIN_SAMPLE_INTERVAL_MS) return false;

        source.median.addSample(variation, at);
        return true;
    }

    /** The first source with a sample after `since`. A median of 0 means that it has no variation. */
    findSource(since: number): Source | undefined {
        return [...this.sources.values()].find(({ median }) => median.value !== 0 && median.lastSampleAt >= since);
    }

    private addSource(originId: string, channelId: number): Source | undefined {
        if (this.sources.size >= MAX_SOURCE_COUNT) return undefined;
        const source = { origin: createCalculationOrigin(0, { inputIds: [channelId] }), median: new RecentMedian() };
        this.sources.set(originId, source);
        return source;
    }
}
