import { TIME_TO_GUN, TWA } from '@/channels/ids';
import ObservableValue from '@/utility/ObservableValue';
import type { Unsubscribe } from '@/utility/Emitter';
import type Readings from '../Readings';
import { SILENT_AFTER_MS, STALE_AFTER_MS } from '../types';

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

    review(readings: Readings, now: number): void {
        if (this.isSuspended) return;
        const timer = readings.getSince(TIME_TO_GUN, now - STALE_AFTER_MS);
        if (timer && timer.value > 0) return this.enter('prestart');

        const phase = this.phase.get();
        const twa = readings.getSince(TWA, now - SILENT_AFTER_MS);
        if (!twa) return this.enter(phase);

        const pastBeam = Math.abs(twa.value) - BEAM;
        const sailing = pastBeam > 0 ? 'downwind' : 'upwind';
        if (phase === null || phase === 'prestart') return this.enter(sailing);
        if (sailing === phase || Math.abs(pastBeam) < MARGIN) return this.enter(phase);

        this.leavingSince ??= twa.arrivedAt;
        if (twa.arrivedAt - this.leavingSince >= DWELL_MS) this.enter(sailing);
    }

    enter(phase: Phase | null): void {
        this.leavingSince = null;
        this.phase.set(phase);
    }
}
