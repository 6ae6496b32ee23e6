import { BARO, BARO_TENDENCY, TOP_GUST, TWS } from '@/channels/ids';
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

/** The highest TWS of the last three hours. */
export function createTopGust(): Calculation {
    /** The samples that no later one has reached, and so in descending order of speed. */
    const peaks: { at: number; tws: number }[] = [];
    let recentSpeeds: number[] = [];
    return {
        inputIds: [TWS],
        outputIds: [TOP_GUST],
        calculate([latestTws], { now }) {
            // The median of three samples ignores a single bad one.
            recentSpeeds = [...recentSpeeds.slice(-2), latestTws];
            const tws = [...recentSpeeds].sort((a, b) => a - b)[Math.floor((recentSpeeds.length - 1) / 2)];

            while (peaks.length > 0 && peaks[peaks.length - 1].tws <= tws) peaks.pop();
            peaks.push({ at: now, tws });
            while (now - peaks[0].at > TENDENCY_MS) peaks.shift();
            return [peaks[0].tws];
        },
    };
}
