const WINDOW_MS = 60_000;

/** Older samples are kept up to this count, so that one sample cannot decide after a dropout. */
const MIN_SAMPLE_COUNT = 5;

/** The median of the samples of the last minute. */
export default class RecentMedian {
    value = NaN;
    lastSampleAt = -Infinity;

    private readonly samples: { at: number; value: number }[] = [];
    private readonly sortedValues: number[] = [];

    addSample(value: number, at: number): void {
        const { samples, sortedValues } = this;
        const nextIndex = sortedValues.findIndex((other) => other >= value);
        sortedValues.splice(nextIndex < 0 ? sortedValues.length : nextIndex, 0, value);
        samples.push({ at, value });

        while (samples.length > MIN_SAMPLE_COUNT && at - samples[0].at > WINDOW_MS) {
            sortedValues.splice(sortedValues.indexOf(samples[0].value), 1);
            samples.shift();
        }
        this.value = sortedValues[Math.floor(sortedValues.length / 2)];
        this.lastSampleAt = at;
    }
}
