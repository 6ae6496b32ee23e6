/** Differences up to this are rounding in the sent value. */
const TOLERANCE_MS = 250;

/** Any packet may be delayed by this much. */
const JITTER_MS = 500;

/** The longest delay assumed for a packet that follows lost ones. */
const MAX_DELAY_MS = 2000;

/** A later gun time is accepted once every packet for this long has implied one. */
const CONFIRMATION_MS = 2500;

/**
 * Estimates the gun time from timer packets. A delayed packet implies a later gun, as does a Sync,
 * but only a delayed packet continues the sequence of values.
 */
export default class GunTimeFilter {
    gunAt = Infinity;

    private lastRemainingMs: number | null = null;
    /** The decrease in the timer between two consecutive packets. */
    private usualStepMs = 0;
    private unconfirmed: { since: number; gunAt: number } | null = null;

    addSample(remainingMs: number, at: number): void {
        const impliedGunAt = at + remainingMs;
        const delayMs = impliedGunAt - this.gunAt;
        const stepMs = (this.lastRemainingMs ?? remainingMs) - remainingMs;
        this.lastRemainingMs = remainingMs;

        if (Math.abs(delayMs) <= TOLERANCE_MS) {
            this.updateUsualStep(stepMs);
            this.setGunTime(Math.min(this.gunAt, impliedGunAt));
        } else if (delayMs > 0 && this.mayBeDelayed(stepMs, delayMs)) {
            this.awaitConfirmation(impliedGunAt, at);
        } else {
            this.setGunTime(impliedGunAt);
        }
    }

    /** A lost packet doubles a step, so the usual step is the smallest one. */
    private updateUsualStep(stepMs: number): void {
        if (stepMs <= 0) return;
        this.usualStepMs = this.usualStepMs === 0 ? stepMs : Math.min(this.usualStepMs, stepMs);
    }

    private mayBeDelayed(stepMs: number, delayMs: number): boolean {
        const isNextInSequence = Math.abs(stepMs - this.usualStepMs) <= TOLERANCE_MS;
        const followsLostPackets = stepMs > this.usualStepMs;
        return isNextInSequence || delayMs <= (followsLostPackets ? MAX_DELAY_MS : JITTER_MS);
    }

    private awaitConfirmation(impliedGunAt: number, at: number): void {
        this.unconfirmed ??= { since: at, gunAt: impliedGunAt };
        this.unconfirmed.gunAt = Math.min(this.unconfirmed.gunAt, impliedGunAt);
        if (at - this.unconfirmed.since >= CONFIRMATION_MS) this.setGunTime(this.unconfirmed.gunAt);
    }

    private setGunTime(gunAt: number): void {
        this.gunAt = gunAt;
        this.unconfirmed = null;
    }
}
