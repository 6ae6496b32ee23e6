import { useId } from 'react';
import { after } from '@/utility/timers';
import useRuntime from './useRuntime';

export interface Press {
    x: number;
    y: number;
    /** When the touch began, on the timeline of `ClockService.now`. */
    startedAt: number;
    isRepeatable: boolean;
}

interface AcceptedPress extends Press {
    controlId: string;
    /** When its handler, and the render that it caused, had finished. */
    handledAt: number;
}

export const BOUNCE_INTERVAL_MS = 500;
export const BOUNCE_RADIUS_DP = 32;

/** One for each runtime, since a press can bounce onto the control that replaces its own. */
const lastPresses = new WeakMap<object, AcceptedPress>();

function isBounce(press: Press, controlId: string, previous: AcceptedPress): boolean {
    if (press.isRepeatable && previous.isRepeatable) return false;
    if (press.startedAt - previous.handledAt >= BOUNCE_INTERVAL_MS) return false;

    const distance = Math.hypot(press.x - previous.x, press.y - previous.y);
    return controlId === previous.controlId || distance < BOUNCE_RADIUS_DP;
}

/**
 * Returns a function that records a press and reports whether it is a bounce: a press soon after
 * the previous one, on the same control or at the same screen position.
 */
export default function useBounceDetector(): (press: Press) => boolean {
    const runtime = useRuntime();
    const controlId = useId();

    return (press) => {
        const previous = lastPresses.get(runtime);
        if (previous && isBounce(press, controlId, previous)) return true;

        // A slow render delays the next touch event, so the interval starts after the render.
        const accepted = { ...press, controlId, handledAt: Infinity };
        lastPresses.set(runtime, accepted);
        after(0, () => {
            accepted.handledAt = runtime.services.clock.now();
        });
        return false;
    };
}
