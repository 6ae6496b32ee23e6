import type { Reading } from '@/live/types';

// The depths from which a sounder may lose the bottom. Some report that, and others stop sending.
const REPORTED_LOSS_METRES = 20;
const UNREPORTED_LOSS_METRES = 50;

/** A depth that differs by this factor from the one before is usually a false echo. */
const JUMP_RATIO = 3;
const JUMP_CONFIRMATION_MS = 4000;
const JUMP_CONFIRMATION_COUNT = 3;

function isJump(fromMetres: number, toMetres: number): boolean {
    const shallowerMetres = Math.max(1, Math.min(fromMetres, toMetres));
    return Math.max(fromMetres, toMetres) > shallowerMetres * JUMP_RATIO;
}

/** Tells a sounder's false echoes and lost bottoms from real depths. */
export default class SounderFilter {
    private acceptedMetres: number | undefined;
    private jump: { since: number; sampleCount: number } | null = null;

    constructor(initialMetres?: number) {
        this.acceptedMetres = initialMetres;
    }

    acceptReading({ value, at }: Reading): boolean {
        if (isJump(this.acceptedMetres ?? value, value)) {
            this.jump ??= { since: at, sampleCount: 0 };
            this.jump.sampleCount++;
            const { since, sampleCount } = this.jump;
            if (at - since < JUMP_CONFIRMATION_MS || sampleCount < JUMP_CONFIRMATION_COUNT) return false;
        }
        this.jump = null;
        this.acceptedMetres = value;
        return true;
    }

    /** Whether the silence after `lastReading` is explained by deep water. */
    hasLostBottom(lastReading: Reading): boolean {
        const minMetres = lastReading.isInvalidated ? REPORTED_LOSS_METRES : UNREPORTED_LOSS_METRES;
        return (this.acceptedMetres ?? 0) >= minMetres;
    }
}
