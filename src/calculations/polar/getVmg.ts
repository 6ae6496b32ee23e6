import { RADIANS_PER_DEGREE } from '@/channels/angles';
import type { PolarPoint } from './types';

/** The speed towards the wind, negative downwind. */
export default function getVmg({ twa, bsp }: PolarPoint): number {
    return bsp * Math.cos(twa * RADIANS_PER_DEGREE);
}
