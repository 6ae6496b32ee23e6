export const TENDENCY_MS = 3 * 60 * 60_000;

const SAMPLE_INTERVAL_MS = 30_000;

/** The pressure three hours ago is unknown if no sample is this close to that time. */
const MAX_SAMPLE_DISTANCE_MS = 30 * 60_000;

/** The barometric pressure of the last three hours. */
export default class PressureLog {
    private readonly samples: { at: number; pressure: number }[] = [];

    addSample(pressure: number, at: number): void {
        const { samples } = this;
        if (at - (samples.at(-1)?.at ?? -Infinity) >= SAMPLE_INTERVAL_MS) samples.push({ at, pressure });
        while (samples.length > 1 && samples[1].at <= at - TENDENCY_MS) samples.shift();
    }

    /** The pressure three hours before `now`, or null if it was not recorded. */
    getPastPressure(now: number): number | null {
        const pastTime = now - TENDENCY_MS;
        const [before, after] = this.samples;
        if (!after || before.at > pastTime) return null;
        if (Math.min(pastTime - before.at, after.at - pastTime) > MAX_SAMPLE_DISTANCE_MS) return null;

        const fraction = (pastTime - before.at) / (after.at - before.at);
        return before.pressure + (after.pressure - before.pressure) * fraction;
    }

    /** The earliest pressure of the last three hours: the lowest of three, in case one is a spike. */
    getEarliestPressure(now: number): number {
        const earliest = this.samples.slice(0, 3).filter(({ at }) => at >= now - TENDENCY_MS);
        return Math.min(...earliest.map(({ pressure }) => pressure));
    }
}
