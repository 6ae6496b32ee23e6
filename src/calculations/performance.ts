import * as id from '@/channels/ids';
import DampedValue from './DampedValue';
import getVmg from './polar/getVmg';
import { getTargetKind } from './polar/types';
import { type Calculation, SLOW_INTERVAL_MS } from './types';

/** A percentage of less than this speed, in knots, is noise. */
const MIN_REFERENCE_SPEED = 0.5;

export function createPolarSpeed(): Calculation {
    const dampedTws = new DampedValue();
    const dampedTwa = new DampedValue();
    return {
        inputIds: [id.TWS, id.TWA],
        outputIds: [id.POLAR_BSP],
        minIntervalMs: SLOW_INTERVAL_MS,
        isEnabled: ({ polar }) => polar.curves.length > 0,
        calculate: ([tws, twa], { boat, now }) => [
            boat.polar.getSpeed(dampedTws.update(tws, now), dampedTwa.update(Math.abs(twa), now)),
        ],
    };
}

/** The target angle has the sign of the present tack, as TWA has. */
export function createTargets(): Calculation {
    const dampedTws = new DampedValue();
    const dampedTwa = new DampedValue();
    return {
        inputIds: [id.TWS, id.TWA],
        outputIds: [id.TARG_BSP, id.TARG_TWA],
        minIntervalMs: SLOW_INTERVAL_MS,
        isEnabled: ({ polar }) => polar.hasTargets(),
        calculate([tws, twa], { boat, now }) {
            const kind = getTargetKind(dampedTwa.update(Math.abs(twa), now));
            const target = boat.polar.getTarget(dampedTws.update(tws, now), kind);
            return target && [target.bsp, twa < 0 ? -target.twa : target.twa];
        },
    };
}

export const TARGET_VMG: Calculation = {
    inputIds: [id.TARG_BSP, id.TARG_TWA],
    outputIds: [id.TARG_VMG],
    calculate: ([bsp, twa]) => [getVmg({ twa, bsp })],
};

/** Senders disagree on the sign of a downwind VMG, so magnitudes are compared. */
function createPercentage(speedId: number, referenceId: number, outputId: number): Calculation {
    return {
        inputIds: [speedId, referenceId],
        outputIds: [outputId],
        minIntervalMs: SLOW_INTERVAL_MS,
        calculate([speed, referenceSpeed]) {
            if (Math.abs(referenceSpeed) < MIN_REFERENCE_SPEED) return null;
            return [100 * Math.abs(speed / referenceSpeed)];
        },
    };
}

export const PERCENTAGES: readonly Calculation[] = [
    createPercentage(id.BSP, id.POLAR_BSP, id.POLAR_PERCENT),
    createPercentage(id.BSP, id.TARG_BSP, id.TARG_BSP_PERCENT),
    createPercentage(id.VMG, id.TARG_VMG, id.VMG_PERCENT),
];
