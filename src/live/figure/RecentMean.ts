import type History from '../history';
import type Series from '../history/Series';
import Trend from '../history/Trend';

/** A channel's mean over its last few seconds: the graphs' moving average, for a tile. */
export default class RecentMean {
    private readonly channelId: number;
    private readonly seconds: number;
    private series?: Series;
    private trend?: Trend;

    constructor(channelId: number, seconds: number) {
        this.channelId = channelId;
        this.seconds = seconds;
    }

    read(history: History): number | null {
        const series = history.get(this.channelId);
        if (series !== this.series) this.trend = series && new Trend(series, 'ma', this.seconds);
        this.series = series;
        return this.trend?.latest() ?? null;
    }
}
