import { BARO, BARO_TENDENCY, TOP_GUST, TWS } from '@/channels/ids';
import clamp from '@/utility/clamp';
import PressureLog, { TENDENCY_MS } from './PressureLog';
import { type Calculation, SLOW_INTERVAL_MS } from './types';

export function createBaroTendency(): Calculation {
    const log = new PressureLog();
    return {
        inputIds: [BARO],
        outputIds: [BARO_TENDENCY],
        minIntervalMs: SLOW_INTERVAL_MS,
        calculate([pressure], { now }) {
            log.addSample(pressure, now);
            const pastPressure = log.getPastPressure(now);
            return pastPressure === null ? null : [pressure - pastPressure];
        },
    };
}

function getMedianOfThree(first: number, second: number, third: number): number {
    return clamp(third, Math.min(first, second), Math.max(first, second));
}

/** The highest TWS of the last three hours. */
export function createTopGust(): Calculation {
    /** The samples that no later one has reached, and so in descending order of speed. */
    const peaks: { at: number; tws: number }[] = [];
    let previousTws: number | undefined;
    let earlierTws = 0;
    return {
        inputIds: [TWS],
        outputIds: [TOP_GUST],
        calculate([latestTws], { now }) {
            // The median of three samples ignores a single bad one.
            const tws = getMedianOfThree(earlierTws, previousTws ?? latestTws, latestTws);
            earlierTws = previousTws ?? 0;
            previousTws = latestTws;

            while (peaks.length > 0 && peaks[peaks.length - 1].tws <= tws) peaks.pop();
            peaks.push({ at: now, tws });
            while (now - peaks[0].at > TENDENCY_MS) peaks.shift();
            return [peaks[0].tws];
        },
    };
}
