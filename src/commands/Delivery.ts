import type { Mark } from '@/protocols/expedition/messages';
import type { ClockService, Endpoint } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';
import sameFields from '@/utility/sameFields';
import { after } from '@/utility/timers';
import type Exchange from './Exchange';
import type { Request } from './Exchange';
import { commandBody } from './lines';
import type { Command, CommandNote, CommandState, CommandType, Outcome } from './types';

export interface Route {
    exchange: Exchange;
    clock: ClockService;
    target: Endpoint;
    ackEnabled: boolean;
    ackTimeoutMs: number;
    askMark(): void;
}

/** These act on where the boat is, or on the time, at the moment they land. */
const TIME_CRITICAL: readonly CommandType[] = ['pingPort', 'pingStbd', 'markPing', 'timerSync', 'mob'];
const CHANGES_TIMER: readonly CommandType[] = ['timerSet', 'timerSync', 'timerKill'];
const STEPS_MARK: readonly CommandType[] = ['markNext', 'markPrev'];
export const CHANGES_MARK: readonly CommandType[] = [...STEPS_MARK, 'markPing', 'mob'];

/** For each command type, the later commands that cancel its retry, because the retry would undo them or act on another mark. */
const SUPERSEDED_BY: Record<CommandType, readonly CommandType[]> = {
    pingPort: ['pingPort'],
    pingStbd: ['pingStbd'],
    timerSet: CHANGES_TIMER,
    timerSync: CHANGES_TIMER,
    timerKill: CHANGES_TIMER,
    markPing: CHANGES_MARK,
    markNext: ['markPing', 'mob'],
    markPrev: ['markPing', 'mob'],
    mob: [],
};

/** A timer that fires this much too late means that the phone was asleep. */
const OVERSLEPT_MS = 1000;

/** One command on its way: sent, waited for, and retried once where that is safe. */
export default class Delivery implements Request {
    isSettled = false;

    private readonly command: Command;
    private readonly route: Route;
    private readonly onOutcome: (outcome: Outcome) => void;
    private readonly pressedAt: number;
    private attempts = 0;
    private stopWaiting?: Unsubscribe;
    private isSuperseded = false;
    private isAskingMark = false;
    /** The active mark before the press, or null if a change could not be put down to this command. */
    private markBefore: Mark | null;

    constructor(command: Command, route: Route, markBefore: Mark | null, onOutcome: (outcome: Outcome) => void) {
        this.command = command;
        this.route = route;
        this.markBefore = markBefore;
        this.onOutcome = onOutcome;
        this.pressedAt = route.clock.now();
    }

    async attempt(): Promise<void> {
        const { exchange, clock, target, ackEnabled, ackTimeoutMs } = this.route;
        const isRetry = ++this.attempts > 1;
        const body = commandBody(this.command, isRetry ? clock.now() - this.pressedAt : 0);
        this.isAskingMark = false;
        if (ackEnabled) this.wait(() => (isRetry ? this.settle('failed', 'noReply') : this.prepareRetry()));

        // The first attempt's ACK still counts during the wait for the second.
        const sending = exchange.send(body, target, this, ackTimeoutMs * (isRetry ? 1 : 3));
        if (ackEnabled && !this.isSettled) this.onOutcome({ state: 'unacked', attempts: this.attempts, note: null, cause: null });
        try {
            await sending;
            if (!ackEnabled) this.settle('sent');
        } catch (error) {
            this.settle('failed', 'sendError', (error as Error).message);
        }
    }

    onAck(): void {
        this.settle('acked', this.attempts > 1 && TIME_CRITICAL.includes(this.command.type) ? 'late' : null);
    }

    onMark(mark: Mark): void {
        if (this.isSettled || !STEPS_MARK.includes(this.command.type)) return;
        if (this.markBefore && !sameFields(mark, this.markBefore)) return this.onAck();
        if (!this.isAskingMark) return;
        if (this.markBefore) this.retryCommand();
        else this.settle('unacked', 'checkMark');
    }

    /** The sailor pressed something else while this one waited. */
    onNewerCommand({ type }: Command): void {
        if (CHANGES_MARK.includes(type)) this.markBefore = null;
        if (SUPERSEDED_BY[this.command.type].includes(type)) this.isSuperseded = true;
    }

    changesMark(): boolean {
        return CHANGES_MARK.includes(this.command.type);
    }

    interrupt(): void {
        if (this.route.ackEnabled) this.settle('unacked', 'interrupted');
    }

    private prepareRetry(): void {
        if (!STEPS_MARK.includes(this.command.type)) {
            this.retryCommand();
            return;
        }
        // If only the ACK was lost, a second Next would skip a mark.
        this.isAskingMark = true;
        this.wait(() => this.retryCommand());
        this.route.askMark();
    }

    private retryCommand(): void {
        if (this.isSuperseded) this.settle('unacked', 'superseded');
        else this.attempt();
    }

    private wait(onTimeout: () => void): void {
        const { clock, ackTimeoutMs } = this.route;
        const due = clock.now() + ackTimeoutMs;
        this.stopWaiting?.();
        this.stopWaiting = after(ackTimeoutMs, () => (clock.now() - due > OVERSLEPT_MS ? this.interrupt() : onTimeout()));
    }

    private settle(state: CommandState, note: CommandNote | null = null, cause: string | null = null): void {
        if (this.isSettled) return;
        this.isSettled = true;
        this.stopWaiting?.();
        if (state !== 'acked' || this.isAskingMark) this.route.exchange.writeOff(this);
        this.onOutcome({ state, attempts: this.attempts, note, cause });
    }
}
