import * as id from '@/channels/ids';
import { LATE_AFTER_MS } from '@/live/freshness';
import { MAX_FIX_AGE_MS } from '@/race/fix';
import type { StartResult } from '@/race/StartRecorder';
import type { LiveData, LiveQuery } from '../types';
import { readEnd, readLine } from './readLine';

export interface StartStage {
    isAfterGun: boolean;
    /** Whether the bow is on the course side before the gun. */
    isOver: boolean;
    result: StartResult | null;
}

/** Unlike a tile, the Start page shows no figure that is old or rests on an unusable line. */
function readStartValue({ readings }: LiveData, channelId: number, now: number): number | null {
    const reading = readings.getFresh(channelId, now, MAX_FIX_AGE_MS);
    if (!reading) return null;

    const hasBothEnds = readEnd(readings, 'port') && readEnd(readings, 'starboard');
    return hasBothEnds && !readLine(readings) ? null : reading.value;
}

/** `ageSec` is set while the timer is extrapolated through a dropout. */
export const TIMER_QUERY: LiveQuery<{ seconds: number; ageSec: number | null } | null> = {
    channelIds: [id.TIME_TO_GUN],
    read({ readings, countdown }, now) {
        const seconds = countdown.getWholeSecondsLeft(now);
        const ageMs = now - (readings.get(id.TIME_TO_GUN)?.at ?? now);
        if (seconds === null) return null;
        return { seconds, ageSec: ageMs > LATE_AFTER_MS ? Math.floor(ageMs / 1000) : null };
    },
};

export const STAGE_QUERY: LiveQuery<StartStage> = {
    channelIds: [id.TIME_TO_GUN, id.BELOW_LINE],
    read(live, now) {
        const secondsLeft = live.countdown.getSecondsLeft(now);
        const isBeforeGun = secondsLeft !== null && secondsLeft > 0;
        const isOnCourseSide = (readStartValue(live, id.BELOW_LINE, now) ?? 0) < 0;
        return {
            isAfterGun: secondsLeft !== null && !isBeforeGun,
            isOver: isBeforeGun && isOnCourseSide,
            result: live.startRecorder.getResult(now),
        };
    },
};

export const DISTANCE_QUERY: LiveQuery<{ belowMetres: number | null }> = {
    channelIds: [id.BELOW_LINE],
    intervalMs: 200,
    read: (live, now) => ({ belowMetres: readStartValue(live, id.BELOW_LINE, now) }),
};

export const BURN_QUERY: LiveQuery<{ seconds: number; isAtPresentSpeed: boolean } | null> = {
    channelIds: [id.TIME_TO_BURN],
    read(live, now) {
        const seconds = readStartValue(live, id.TIME_TO_BURN, now);
        const origin = live.readings.get(id.TIME_TO_BURN)?.origin;
        if (seconds === null || !origin) return null;
        return { seconds: Math.round(seconds), isAtPresentSpeed: origin.isAtPresentSpeed ?? false };
    },
};
