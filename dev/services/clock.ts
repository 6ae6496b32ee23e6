import type { ClockService } from '@/services';

/** Follows Jest's fake timers too. */
const clock: ClockService = {
    now: () => performance.now(),
    wall: () => Date.now(),
};

export default clock;
