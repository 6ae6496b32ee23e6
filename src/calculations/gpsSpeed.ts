// With a fouled paddlewheel, the user can replace the log with GPS.
import * as id from '@/channels/ids';
import type Readings from '@/live/Readings';
import type { Calculation } from './types';

const LOG_DEPENDENT_IDS = [
    id.BSP, id.VMG, id.SET, id.DRIFT, id.LEEWAY, id.COURSE,
    id.POLAR_PERCENT, id.TARG_BSP_PERCENT, id.VMG_PERCENT,
];

const TRUE_WIND_IDS = [id.TWA, id.TWS, id.TWD];

export const BSP_FROM_SOG: Calculation = {
    inputIds: [id.SOG],
    outputIds: [id.BSP],
    isEstimate: true,
    isEnabled: ({ speedSource }) => speedSource === 'gps',
    calculate: ([sog]) => [sog],
};

/** Whether the instruments derive the channel from the log. True wind counts if it can be replaced. */
export function dependsOnLog(channelId: number, readings: Readings): boolean {
    const hasApparentWind = readings.get(id.AWA) !== undefined;
    return LOG_DEPENDENT_IDS.includes(channelId) || (hasApparentWind && TRUE_WIND_IDS.includes(channelId));
}
