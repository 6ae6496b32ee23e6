import { COURSE, COURSE_WITHOUT_LEEWAY, OPPOSITE_TRACK, VMC, VMG } from './course';
import CurrentCalculation from './CurrentCalculation';
import { BSP_FROM_SOG } from './gpsSpeed';
import { COURSE_LAYLINES, createTargetLaylines } from './laylines';
import { LEEWAY_FROM_HEEL, LEEWAY_FROM_WIND_ANGLE } from './leeway';
import { createPolarSpeed, createTargets, PERCENTAGES, TARGET_VMG } from './performance';
import ShiftCalculation from './ShiftCalculation';
import createStartCalculations from './start';
import { TRUE_WIND, TRUE_WIND_FROM_SOG, TWA_FROM_TWD, TWD_FROM_COG, TWD_FROM_HDG } from './trueWind';
import type { Calculation } from './types';
import { createBaroTendency, createTopGust } from './weather';

/**
 * Every calculation, each after those that produce its inputs. Where two have the same output,
 * the earlier one has priority.
 */
export default function createCalculations(): Calculation[] {
    return [
        BSP_FROM_SOG,
        TRUE_WIND,
        TWA_FROM_TWD,
        TRUE_WIND_FROM_SOG,
        TWD_FROM_HDG,
        TWD_FROM_COG,
        VMG,
        VMC,
        LEEWAY_FROM_HEEL,
        LEEWAY_FROM_WIND_ANGLE,
        COURSE,
        COURSE_WITHOUT_LEEWAY,
        OPPOSITE_TRACK,
        new CurrentCalculation(),
        new ShiftCalculation(),
        createPolarSpeed(),
        createTargets(),
        TARGET_VMG,
        ...PERCENTAGES,
        createTargetLaylines(),
        COURSE_LAYLINES,
        ...createStartCalculations(),
        createBaroTendency(),
        createTopGust(),
    ];
}

/** `channelIds`, and every channel that they may be calculated from. */
export function getRequiredInputIds(channelIds: readonly number[]): Set<number> {
    const requiredIds = new Set(channelIds);
    for (const { inputIds, outputIds } of createCalculations().reverse()) {
        const isRequired = outputIds.some((channelId) => requiredIds.has(channelId));
        if (isRequired) inputIds.forEach((channelId) => requiredIds.add(channelId));
    }
    return requiredIds;
}
