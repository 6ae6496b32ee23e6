import { TWA } from '@/channels/ids';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import ObservableValue from '@/utility/ObservableValue';

export const PHASES = ['prestart', 'upwind', 'downwind'] as const;
export type Phase = typeof PHASES[number];

const BEAM_DEGREES = 90;

// The boat must be this far past the beam for this long. A tack, a gybe or a duck is over sooner.
const MARGIN_DEGREES = 10;
const DWELL_MS = 10_000;

/** A boat that is still on a beam reach this long after the gun has left the pre-start anyway. */
const REACHING_START_SEC = 30;

/** Tells which part of the race the boat is in. Without data it keeps its last answer. */
export default class PhaseTracker {
    readonly phase = new ObservableValue<Phase | null>(null);

    private leavingSince: number | null = null;

    updatePhase(readings: Readings, secondsToGun: number | null, now: number): void {
        if (secondsToGun !== null && secondsToGun > 0) return this.setPhase('prestart');

        const phase = this.phase.get();
        const twa = readings.getFresh(TWA, now, SILENT_AFTER_MS);
        if (!twa) return this.setPhase(phase);

        const degreesPastBeam = Math.abs(twa.value) - BEAM_DEGREES;
        const sailedPhase = degreesPastBeam > 0 ? 'downwind' : 'upwind';
        const isLongAfterGun = secondsToGun === null || secondsToGun < -REACHING_START_SEC;
        if (phase === null || (phase === 'prestart' && isLongAfterGun)) return this.setPhase(sailedPhase);
        if (sailedPhase === phase || Math.abs(degreesPastBeam) < MARGIN_DEGREES) return this.setPhase(phase);
        // Boats reach down the line at the gun, so only a downwind start has to be confirmed.
        if (phase === 'prestart' && sailedPhase === 'upwind') return this.setPhase(sailedPhase);

        this.leavingSince ??= twa.arrivedAt;
        if (twa.arrivedAt - this.leavingSince >= DWELL_MS) this.setPhase(sailedPhase);
    }

    setPhase(phase: Phase | null): void {
        this.leavingSince = null;
        this.phase.set(phase);
    }
}
