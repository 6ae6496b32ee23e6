import { BSP, HEEL, LEEWAY, TWA } from '@/channels/ids';
import clamp from '@/utility/clamp';
import { type Calculation, MEDIUM_INTERVAL_MS } from './types';

const MAX_LEEWAY_DEGREES = 10;

// Without a heel sensor, leeway is constant upwind and falls linearly to zero on a broad reach.
const ASSUMED_LEEWAY_DEGREES = 4;
const FULL_LEEWAY_TWA = 60;
const ZERO_LEEWAY_TWA = 120;

/**
 * `degrees` with the sign of the leeward side, positive to starboard. Makers disagree on the signs
 * of heel and leeway, so only the wind decides the side.
 */
export function signToLeeward(degrees: number, twa: number): number {
    return twa < 0 ? Math.abs(degrees) : -Math.abs(degrees);
}

export const LEEWAY_FROM_HEEL: Calculation = {
    inputIds: [HEEL, BSP, TWA],
    outputIds: [LEEWAY],
    minIntervalMs: MEDIUM_INTERVAL_MS,
    calculate([heel, bsp, twa], { boat }) {
        const sideForce = boat.leewayCoefficient * Math.abs(heel);
        const degrees = sideForce === 0 ? 0 : sideForce / bsp ** 2;
        return [signToLeeward(Math.min(degrees, MAX_LEEWAY_DEGREES), twa)];
    },
};

export const LEEWAY_FROM_WIND_ANGLE: Calculation = {
    inputIds: [TWA],
    outputIds: [LEEWAY],
    minIntervalMs: MEDIUM_INTERVAL_MS,
    calculate([twa]) {
        const fraction = (ZERO_LEEWAY_TWA - Math.abs(twa)) / (ZERO_LEEWAY_TWA - FULL_LEEWAY_TWA);
        return [signToLeeward(ASSUMED_LEEWAY_DEGREES * clamp(fraction, 0, 1), twa)];
    },
};
