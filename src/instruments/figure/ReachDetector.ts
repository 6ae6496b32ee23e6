import { TARG_TWA, TWA } from '@/channels/ids';
import type Readings from '@/live/Readings';

const DEFAULT_BEAT_ANGLE = 45;
const DEFAULT_RUN_ANGLE = 140;

// Degrees from the target angle towards the beam. The two differ so that noise causes no flicker.
const ENTRY_OFFSET = 22;
const EXIT_OFFSET = 15;

/** Decides whether the boat is reaching, as opposed to beating or running. */
export default class ReachDetector {
    private wasReaching = false;

    isReaching(readings: Readings, now: number): boolean {
        const twa = readings.getFresh(TWA, now);
        if (!twa) return false;

        const angle = Math.abs(twa.value);
        const defaultTarget = angle < 90 ? DEFAULT_BEAT_ANGLE : DEFAULT_RUN_ANGLE;
        const target = Math.abs(readings.getFresh(TARG_TWA, now)?.value ?? defaultTarget);
        const offset = target < 90 ? angle - target : target - angle;
        this.wasReaching = offset > (this.wasReaching ? EXIT_OFFSET : ENTRY_OFFSET);
        return this.wasReaching;
    }
}
