import type { ClockService } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';
import { after } from '@/utility/timers';
import type { AckRequest } from './AckTracker';
import { LINE_PINGS, SUPERSEDED_BY, TIME_CRITICAL_COMMANDS } from './groups';
import { commandBody } from './lines';
import type { Command, CommandNote, CommandState, Outcome } from './types';

export interface DeliveryOptions {
    command: Command;
    clock: ClockService;
    ackEnabled: boolean;
    ackTimeoutMs: number;
    sendLine(body: string, request: AckRequest): Promise<void>;
    onOutcome(outcome: Outcome): void;
}

/** A timer that fires this much too late means that the phone was asleep. */
const MAX_TIMER_DELAY_MS = 1000;

/** One command in flight: sent, awaited, and retried once where that is safe. */
export default class Delivery implements AckRequest {
    readonly command: Command;
    isSettled = false;

    protected readonly options: DeliveryOptions;
    protected attempts = 0;
    protected hasAmbiguousAck = false;

    private readonly pressedAt: number;
    private cancelTimeout?: Unsubscribe;
    private isSuperseded = false;

    constructor(options: DeliveryOptions) {
        this.command = options.command;
        this.options = options;
        this.pressedAt = options.clock.now();
    }

    async sendAttempt(): Promise<void> {
        const { clock, ackEnabled, ackTimeoutMs, sendLine, onOutcome } = this.options;
        this.attempts++;
        const elapsedMs = this.attempts > 1 ? clock.now() - this.pressedAt : 0;
        if (ackEnabled) {
            this.startTimeout(ackTimeoutMs, () => this.handleAckTimeout());
            onOutcome({ state: 'unacked', attempts: this.attempts, note: null, cause: null });
        }
        try {
            await sendLine(commandBody(this.command, elapsedMs), this);
            if (!ackEnabled) this.settle('sent', null);
        } catch (error) {
            this.settle('failed', 'sendError', (error as Error).message);
        }
    }

    onAck(): void {
        const isLate = this.attempts > 1 && TIME_CRITICAL_COMMANDS.includes(this.command.type);
        this.settle('acked', isLate ? 'late' : null);
    }

    onAmbiguousAck(): void {
        this.hasAmbiguousAck = true;
    }

    onNewerCommand({ type }: Command): void {
        if (SUPERSEDED_BY[this.command.type].includes(type)) this.isSuperseded = true;
    }

    interrupt(): void {
        if (this.options.ackEnabled) this.settle('unacked', 'interrupted');
    }

    protected handleAckTimeout(): void {
        // One of two pings of the same end has arrived, and a retry would move that end.
        const isRetryHarmful = this.hasAmbiguousAck && LINE_PINGS.includes(this.command.type);
        if (this.attempts === 1 && !isRetryHarmful) this.retryCommand();
        else if (this.hasAmbiguousAck) this.settle('unacked', 'ambiguous');
        else this.settle('failed', 'noReply');
    }

    protected retryCommand(): void {
        if (this.isSuperseded) this.settle('unacked', 'superseded');
        else this.sendAttempt();
    }

    /** Replaces the current timeout. */
    protected startTimeout(delayMs: number, onTimeout: () => void): void {
        const { clock } = this.options;
        const dueAt = clock.now() + delayMs;
        this.cancelTimeout?.();
        this.cancelTimeout = after(delayMs, () => {
            if (clock.now() - dueAt > MAX_TIMER_DELAY_MS) this.interrupt();
            else onTimeout();
        });
    }

    protected settle(state: CommandState, note: CommandNote | null, cause?: string): void {
        if (this.isSettled) return;
        this.isSettled = true;
        this.cancelTimeout?.();
        this.options.onOutcome({ state, attempts: this.attempts, note, cause: cause ?? null });
    }
}
