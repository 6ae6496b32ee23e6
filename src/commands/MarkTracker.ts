import { STALE_AFTER_MS } from '@/live/freshness';
import type { Mark } from '@/protocols/expedition/messages';
import type { ClockService } from '@/services';
import ObservableValue from '@/utility/ObservableValue';
import sameFields from '@/utility/sameFields';

/** Expedition's active mark, and whether a delayed reply could have made it out of date. */
export default class MarkTracker {
    readonly activeMark = new ObservableValue<Mark | null>(null, sameFields);
    /** Whether the current target has ever reported its mark. */
    hasReplied = false;

    private readonly clock: ClockService;
    private receivedAt = -Infinity;
    private pendingChangeCount = 0;
    /** Until then, a reply can be older than the last command that changed the mark. */
    private changeExpiresAt = -Infinity;
    private pollExpiresAt = -Infinity;

    constructor(clock: ClockService) {
        this.clock = clock;
    }

    /** The active mark, if it certainly includes the effect of every command sent. */
    getSettledMark(): Mark | null {
        const isSettled = this.pendingChangeCount === 0 && this.receivedAt >= this.changeExpiresAt;
        return isSettled ? this.activeMark.get() : null;
    }

    /** Whether the reply to a background query can still arrive. */
    isPollInFlight(): boolean {
        return this.clock.now() < this.pollExpiresAt;
    }

    recordPoll(replyLifetimeMs: number): void {
        this.pollExpiresAt = this.clock.now() + replyLifetimeMs;
    }

    recordMark(mark: Mark): void {
        this.hasReplied = true;
        this.receivedAt = this.clock.now();
        this.activeMark.set(mark);
    }

    beginChange(): void {
        this.pendingChangeCount++;
    }

    endChange(replyLifetimeMs: number): void {
        this.pendingChangeCount--;
        this.changeExpiresAt = this.clock.now() + replyLifetimeMs;
    }

    clearIfStale(): void {
        if (this.clock.now() - this.receivedAt > STALE_AFTER_MS) this.activeMark.set(null);
    }

    reset(): void {
        this.hasReplied = false;
        this.activeMark.set(null);
    }
}
