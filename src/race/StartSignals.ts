import type { ClockService } from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import { after } from '@/utility/timers';
import type Countdown from './Countdown';

const MINUTE_MARKS = Array.from({ length: 60 }, (_, index) => (60 - index) * 60);

/** Seconds to the gun, in descending order. */
const MARKS = [...MINUTE_MARKS, 30, 20, 10, 5, 4, 3, 2, 1, 0];

/** A signal that would be later than this is skipped. */
const MAX_DELAY_MS = 250;

/** A Sync moves the timer back to a mark by up to 30 s, which must not repeat its signal. */
const REPEAT_INTERVAL_MS = 35_000;

/** A mark that is this far ahead again belongs to a new countdown, and not to a delayed packet. */
const NEW_COUNTDOWN_MS = 3000;

/** Emits the seconds to the gun at each mark of the countdown. */
export default class StartSignals {
    readonly marks = new Emitter<number>();

    private readonly countdown: Countdown;
    private readonly clock: ClockService;
    private readonly emittedAt = new Map<number, number>();
    private cancelTimeout?: Unsubscribe;

    constructor(countdown: Countdown, clock: ClockService) {
        this.countdown = countdown;
        this.clock = clock;
        countdown.gunAt.subscribe(this.update);
    }

    /** Call it on every tick too, because a timeout does not count the time in deep sleep. */
    update = (): void => {
        this.cancelTimeout?.();
        const gunAt = this.countdown.gunAt.get();
        if (gunAt === null) return;

        const now = this.clock.now();
        const getMsUntil = (mark: number): number => gunAt - mark * 1000 - now;
        for (const mark of this.emittedAt.keys()) {
            if (getMsUntil(mark) > NEW_COUNTDOWN_MS) this.emittedAt.delete(mark);
        }

        const dueMark = MARKS.findLast((mark) => getMsUntil(mark) <= 0);
        const nextMark = MARKS.find((mark) => getMsUntil(mark) > 0);
        if (dueMark !== undefined && -getMsUntil(dueMark) <= MAX_DELAY_MS) this.emitOnce(dueMark, now);
        if (nextMark !== undefined) this.cancelTimeout = after(Math.ceil(getMsUntil(nextMark)), this.update);
    };

    private emitOnce(mark: number, now: number): void {
        if (now - (this.emittedAt.get(mark) ?? -Infinity) < REPEAT_INTERVAL_MS) return;
        this.emittedAt.set(mark, now);
        this.marks.emit(mark);
    }
}
