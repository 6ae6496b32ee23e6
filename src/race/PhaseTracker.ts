import { TIME_TO_GUN, TWA } from '@/channels/ids';
import { SILENT_AFTER_MS } from '@/live/freshness';
import type Readings from '@/live/Readings';
import ObservableValue from '@/utility/ObservableValue';
import type { Unsubscribe } from '@/utility/Emitter';

export const PHASES = ['prestart', 'upwind', 'downwind'] as const;
export type Phase = typeof PHASES[number];

const BEAM = 90;

// The boat must be this far past the beam for this long. A tack, a gybe or a duck is over sooner.
const MARGIN = 10;
const DWELL_MS = 10_000;

/** Tells which part of the race the boat is in. Without data it keeps its last answer. */
export default class PhaseTracker {
    readonly phase = new ObservableValue<Phase | null>(null);

    private leavingSince: number | null = null;
    private isSuspended = false;

    /** Stops updating `phase` until the returned function is called. */
    suspendUpdates(): Unsubscribe {
        this.isSuspended = true;
        this.leavingSince = null;
        return () => {
            this.isSuspended = false;
        };
    }

    updatePhase(readings: Readings, now: number): void {
        if (this.isSuspended) return;
        const timer = readings.getFresh(TIME_TO_GUN, now);
        if (timer && timer.value > 0) return this.setPhase('prestart');

        const phase = this.phase.get();
        const twa = readings.getFresh(TWA, now, SILENT_AFTER_MS);
        if (!twa) return this.setPhase(phase);

        const pastBeam = Math.abs(twa.value) - BEAM;
        const sailing = pastBeam > 0 ? 'downwind' : 'upwind';
        if (phase === null || phase === 'prestart') return this.setPhase(sailing);
        if (sailing === phase || Math.abs(pastBeam) < MARGIN) return this.setPhase(phase);

        this.leavingSince ??= twa.arrivedAt;
        if (twa.arrivedAt - this.leavingSince >= DWELL_MS) this.setPhase(sailing);
    }

    setPhase(phase: Phase | null): void {
        this.leavingSince = null;
        this.phase.set(phase);
    }
}
