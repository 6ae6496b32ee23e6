import { RADIANS_PER_DEGREE } from '@/channels/angles';
import * as id from '@/channels/ids';
import { signToLeeward } from './leeway';
import getVmg from './polar/getVmg';
import { type Calculation, MEDIUM_INTERVAL_MS } from './types';

export const VMG: Calculation = {
    inputIds: [id.BSP, id.TWA],
    outputIds: [id.VMG],
    calculate: ([bsp, twa]) => [getVmg({ twa, bsp })],
};

export const VMC: Calculation = {
    inputIds: [id.SOG, id.COG, id.MARK_BRG],
    outputIds: [id.VMC],
    calculate: ([sog, cog, bearing]) => [sog * Math.cos((cog - bearing) * RADIANS_PER_DEGREE)],
};

export const COURSE: Calculation = {
    inputIds: [id.HDG, id.LEEWAY, id.TWA],
    outputIds: [id.COURSE],
    calculate: ([heading, leeway, twa]) => [heading + signToLeeward(leeway, twa)],
};

/** Without wind data, leeway is taken as zero. */
export const COURSE_WITHOUT_LEEWAY: Calculation = {
    inputIds: [id.HDG],
    outputIds: [id.COURSE],
    calculate: ([heading]) => [heading],
};

/** The course mirrored about the wind direction. */
export const OPPOSITE_TRACK: Calculation = {
    inputIds: [id.COURSE, id.TWD],
    outputIds: [id.OPP_TRACK],
    minIntervalMs: MEDIUM_INTERVAL_MS,
    calculate: ([course, twd]) => [2 * twd - course],
};
