import { AWA, AWS, BSP, COG, HDG, SOG, TWA, TWD, TWS } from '@/channels/ids';
import { addHeadwind } from '@/channels/wind';
import type { Calculation, Results } from './types';

/** At or below this SOG in knots, COG does not approximate the heading. */
export const MIN_SOG_FOR_HEADING = 2;

function calculateTrueWind([awa, aws, boatSpeed]: readonly number[]): Results {
    const { angle, speed } = addHeadwind(awa, aws, -boatSpeed);
    return [angle, speed];
}

export const TRUE_WIND: Calculation = {
    inputIds: [AWA, AWS, BSP],
    outputIds: [TWA, TWS],
    calculate: calculateTrueWind,
};

export const TRUE_WIND_FROM_SOG: Calculation = {
    inputIds: [AWA, AWS, SOG],
    outputIds: [TWA, TWS],
    isEstimate: true,
    calculate: calculateTrueWind,
};

export const TWA_FROM_TWD: Calculation = {
    inputIds: [TWD, HDG],
    outputIds: [TWA],
    calculate: ([twd, heading]) => [twd - heading],
};

export const TWD_FROM_HDG: Calculation = {
    inputIds: [TWA, HDG],
    outputIds: [TWD],
    calculate: ([twa, heading]) => [heading + twa],
};

export const TWD_FROM_COG: Calculation = {
    inputIds: [TWA, COG, SOG],
    outputIds: [TWD],
    isEstimate: true,
    calculate: ([twa, cog, sog]) => [sog > MIN_SOG_FOR_HEADING ? cog + twa : null],
};
