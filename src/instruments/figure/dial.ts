import { wrap180 } from '@/channels/angles';
import { AWA, HDG, MARK_BRG, OPP_TRACK, SET, TARG_TWA, TWA, TWS } from '@/channels/ids';
import RecentMean from '@/history/RecentMean';
import type { Reading } from '@/live/types';
import type { LiveQuery } from '../types';
import { SLOW_INTERVAL_MS } from '.';

/** Whole degrees clockwise, or null without a fresh value. */
type DialAngle = number | null;

/** The angles that are measured from the bow. */
interface BowAngles {
    north: DialAngle;
    trueWind: DialAngle;
    apparentWind: DialAngle;
    target: DialAngle;
    /** Whether GPS replaces a missing log in the true wind. */
    isEstimate: boolean;
}

/** The angles that are measured from the north of the compass card. */
interface CardBearings {
    otherTack: DialAngle;
    mark: DialAngle;
    current: DialAngle;
}

export const DIAL_DAMPED_IDS: readonly number[] = [TWA, AWA, TWS];

function roundAngle(degrees: number): number {
    return Math.round(wrap180(degrees));
}

/** The target angle is sent with or without a sign, and is drawn on the current tack. */
function getTargetAngle(target: Reading | undefined, trueWind: DialAngle): DialAngle {
    if (!target || trueWind === null) return null;
    return roundAngle(trueWind < 0 ? -Math.abs(target.value) : Math.abs(target.value));
}

export function createBowAnglesQuery(dampingSec: number): LiveQuery<BowAngles> {
    const meanTwa = new RecentMean(dampingSec);
    const meanAwa = new RecentMean(dampingSec);

    return {
        channelIds: [HDG, TWA, AWA],
        intervalMs: SLOW_INTERVAL_MS,
        read({ readings, history }, now) {
            const heading = readings.getFresh(HDG, now);
            const twa = readings.getFresh(TWA, now);
            const awa = readings.getFresh(AWA, now);
            const trueWind = twa ? roundAngle(meanTwa.getValue(history, twa)) : null;
            return {
                north: heading ? roundAngle(-heading.value) : null,
                trueWind,
                apparentWind: awa ? roundAngle(meanAwa.getValue(history, awa)) : null,
                target: getTargetAngle(readings.getFresh(TARG_TWA, now), trueWind),
                isEstimate: twa?.origin.kind === 'estimate',
            };
        },
    };
}

/** These bearings change slowly and turn with the card, so they are read on the tick only. */
export const CARD_BEARINGS_QUERY: LiveQuery<CardBearings> = {
    channelIds: [],
    read({ readings }, now) {
        const heading = readings.getFresh(HDG, now);
        // Without the variation, a true bearing cannot be drawn on a magnetic card.
        const readBearing = (channelId: number): DialAngle => {
            const bearing = readings.getFresh(channelId, now);
            return bearing && bearing.north === heading?.north ? Math.round(bearing.value) : null;
        };
        return {
            otherTack: readBearing(OPP_TRACK),
            mark: readBearing(MARK_BRG),
            current: readBearing(SET),
        };
    },
};
