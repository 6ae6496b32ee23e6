import PressureLog, { TENDENCY_MS } from '@/calculations/PressureLog';
import VectorMean from '@/calculations/VectorMean';
import { wrap180 } from '@/channels/angles';
import { getChannel } from '@/channels/catalogue';
import { BARO } from '@/channels/ids';
import type { North } from '@/channels/types';
import { createVector, getDirection } from '@/channels/vector';
import { selectTier } from '@/history/tiers';
import type { LiveData } from '@/instruments/types';
import convertNorth from '@/live/convertNorth';
import type { Reading } from '@/live/types';
import { isSymmetric } from './rules';
import type { AlarmRule } from './types';

/** Converts each reading into the value that is compared with the limit. */
export type Measure = (reading: Reading) => number;

const WIND_MEAN_MS = 20_000;

/** The angle between the mean wind direction and its first complete mean. */
function createShiftMeasure(): Measure {
    let state: { north: North | null; since: number; mean: VectorMean; reference: number } | null = null;
    return ({ value, north, at }) => {
        if (!state || state.north !== north) {
            state = { north, since: at, mean: new VectorMean(WIND_MEAN_MS), reference: value };
        }
        state.mean.add(createVector(value), at);
        const direction = getDirection(state.mean.get());
        if (at - state.since < WIND_MEAN_MS) state.reference = direction;
        return Math.abs(wrap180(direction - state.reference));
    };
}

/** The fall in the last three hours, or in the time recorded so far. */
function createPressureFallMeasure({ history }: LiveData): Measure {
    const log = new PressureLog();
    for (const { x, count, at } of history.getBuckets(BARO, -Infinity, Infinity, selectTier(TENDENCY_MS))) {
        log.addSample(x / count, at);
    }
    return ({ value, at }) => {
        log.addSample(value, at);
        return (log.getPastPressure(at) ?? log.getEarliestPressure(at)) - value;
    };
}

export default function createMeasure({ kind, north }: AlarmRule, channelId: number, live: LiveData): Measure {
    if (kind === 'windShift') return createShiftMeasure();
    if (kind === 'pressureFall') return createPressureFallMeasure(live);
    if (north) return (reading) => convertNorth(reading, north, live.readings.getVariation()).value;
    return isSymmetric(getChannel(channelId)) ? ({ value }) => Math.abs(value) : ({ value }) => value;
}
