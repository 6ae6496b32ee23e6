import type { Reading } from '@/live/types';

// The depths from which a sounder may lose the bottom. Some report that, and others stop sending.
const REPORTED_LOSS_METRES = 20;
const UNREPORTED_LOSS_METRES = 50;

/** A depth this many times shallower than the one before is usually an echo from bubbles or a fish. */
const JUMP_RATIO = 3;
const JUMP_CONFIRMATION_MS = 4000;

/** Tells a sounder's false echoes and lost bottoms from real depths. */
export default class SounderFilter {
    private acceptedMetres: number;
    private jumpedAt: number | null = null;

    constructor(initialMetres: number = 0) {
        this.acceptedMetres = initialMetres;
    }

    acceptReading({ value, at, isInvalidated }: Reading): boolean {
        const isJump = !isInvalidated && this.acceptedMetres > Math.max(value, 1) * JUMP_RATIO;
        this.jumpedAt = isJump ? this.jumpedAt ?? at : null;

        const isConfirmed = this.jumpedAt === null || at - this.jumpedAt >= JUMP_CONFIRMATION_MS;
        if (isInvalidated || !isConfirmed) return false;
        this.acceptedMetres = value;
        return true;
    }

    /** Whether the silence after `lastReading` is explained by deep water. */
    hasLostBottom(lastReading: Reading): boolean {
        return this.acceptedMetres >= (lastReading.isInvalidated ? REPORTED_LOSS_METRES : UNREPORTED_LOSS_METRES);
    }
}
