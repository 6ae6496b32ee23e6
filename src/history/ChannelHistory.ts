import { wrap180 } from '@/channels/angles';
import type { North } from '@/channels/types';
import { createVector } from '@/channels/vector';
import { DAMPING_RETENTION_MS, type Retention, TREND_RETENTION_MS } from './RetentionPolicy';
import Series, { type Sample } from './Series';
import { FINEST_TIER, type Tier, TIERS } from './tiers';

/** One channel's samples, in each tier that its retention needs. */
export default class ChannelHistory {
    private readonly isCircular: boolean;
    private seriesList: Series[] = [];
    private lastValue: number | null = null;

    constructor(isCircular: boolean) {
        this.isCircular = isCircular;
    }

    setRetention(retention: Retention): void {
        const isForGraph = retention === 'graph';
        this.seriesList = (isForGraph ? TIERS : [FINEST_TIER]).map((tier) => {
            const series = this.getSeries(tier) ?? new Series(tier, this.isCircular);
            series.retentionMs = isForGraph ? tier.windowMs + TREND_RETENTION_MS : DAMPING_RETENTION_MS;
            return series;
        });
    }

    getSeries(tier: Tier): Series | undefined {
        return this.seriesList.find((series) => series.tier === tier);
    }

    addSample(at: number, value: number, north: North | null): void {
        const sample = this.isCircular ? this.unwrapAngle(at, value, north) : { at, north, value, x: value, y: 0 };
        for (const series of this.seriesList) series.addSample(sample);
    }

    clear(): void {
        this.seriesList.forEach((series) => series.clear());
        this.lastValue = null;
    }

    private unwrapAngle(at: number, degrees: number, north: North | null): Sample {
        const previous = this.lastValue ?? degrees;
        const { x, y } = createVector(degrees);
        this.lastValue = previous + wrap180(degrees - previous);
        return { at, north, value: this.lastValue, x, y };
    }
}
