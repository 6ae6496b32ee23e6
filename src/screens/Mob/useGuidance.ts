import { useMemo } from 'react';
import { formatBearing, formatDuration, formatNumber } from '@/channels/format';
import { LAT, LON } from '@/channels/ids';
import { METRES_PER_MILE, NORTH_UNITS } from '@/channels/units';
import useLive from '@/hooks/useLive';
import useRuntime from '@/hooks/useRuntime';
import type { LiveQuery } from '@/instruments/types';
import { LATE_AFTER_MS } from '@/live/freshness';
import { getLastFix, getRangeAndBearing } from '@/race/fix';
import { useAppSelector } from '@/store';
import { getElapsedMs, getNearestFix } from '@/store/mob/alarm';
import type { MobAlarm } from '@/store/mob/types';

interface Guidance {
    elapsed: string;
    range?: string;
    rangeUnit?: string;
    bearing?: string;
    bearingUnit?: string;
    /** Set once the boat's own fix has stopped. */
    ageSec?: number;
}

export function formatRange(metres: number): { range: string; rangeUnit: string } {
    if (metres < METRES_PER_MILE) return { range: formatNumber(metres, 0), rangeUnit: 'm' };
    return { range: formatNumber(metres / METRES_PER_MILE, 1), rangeUnit: 'nm' };
}

/** The time since an alarm, and the range and bearing to it from the boat's last fix. */
export default function useGuidance(alarm: MobAlarm): Guidance {
    const { clock } = useRuntime().services;
    // The Demo boat's position says nothing about the real one's, nor the other way round.
    const isSameBoat = useAppSelector((state) => state.settings.demo === alarm.demo);

    return useLive(useMemo((): LiveQuery<Guidance> => ({
        channelIds: [LAT, LON],
        read({ readings }, now) {
            const elapsedMs = getElapsedMs(alarm, { at: clock.wall(), monotonicAt: now });
            const elapsed = formatDuration(Math.max(0, Math.floor(elapsedMs / 1000)));
            const casualty = getNearestFix(alarm);
            const boat = isSameBoat ? getLastFix(readings) : null;
            if (!casualty || !boat) return { elapsed };

            const { metres, bearing, north } = getRangeAndBearing(boat, casualty, readings);
            const isCurrent = readings.getFresh(LAT, now, LATE_AFTER_MS) !== undefined;
            return {
                elapsed,
                ...formatRange(metres),
                bearing: formatBearing(bearing),
                bearingUnit: NORTH_UNITS[north],
                ageSec: isCurrent ? undefined : Math.floor((now - boat.at) / 1000),
            };
        },
    }), [alarm, isSameBoat, clock]));
}
