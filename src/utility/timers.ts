import type { Unsubscribe } from './Emitter';
import { containErrors } from './errors';

declare const performance: { now(): number };

interface Timer {
    dueAt: number;
    run(): void;
}

/** A timer that is later than this has not been delayed by an ordinary frame. */
const OVERDUE_MS = 50;

const pendingTimers = new Set<Timer>();

export function every(ms: number, action: () => void): Unsubscribe {
    const timer = {
        dueAt: performance.now() + ms,
        run(): void {
            timer.dueAt = performance.now() + ms;
            containErrors(action);
        },
    };
    const handle = setInterval(timer.run, ms);
    pendingTimers.add(timer);
    return () => {
        clearInterval(handle);
        pendingTimers.delete(timer);
    };
}

export function after(ms: number, action: () => void): Unsubscribe {
    const cancel = every(ms, () => {
        cancel();
        action();
    });
    return cancel;
}

export function pause(ms: number): Promise<void> {
    return new Promise((resolve) => after(ms, resolve));
}

/** React Native fires timers from display frames, which some phones stop in the background. */
export function runOverdueTimers(): void {
    const deadline = performance.now() - OVERDUE_MS;
    for (const timer of pendingTimers) {
        if (timer.dueAt <= deadline) timer.run();
    }
}
