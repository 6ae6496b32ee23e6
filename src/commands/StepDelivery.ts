import type { Mark } from '@/protocols/expedition/messages';
import sameFields from '@/utility/sameFields';
import { after } from '@/utility/timers';
import Delivery, { type DeliveryOptions } from './Delivery';
import { MARK_COMMANDS } from './groups';
import { MARK_QUERY } from './lines';
import type MarkTracker from './MarkTracker';
import type { Command } from './types';

/** After a missing ACK, the mark is queried this often, at half the ACK timeout. */
const MARK_QUERY_COUNT = 4;

/**
 * Next Mark or Prev Mark in flight. If only the ACK was lost, a retry would skip a mark. So where
 * Expedition answers mark queries, a step is retried only once the mark is seen to be unchanged.
 */
export default class StepDelivery extends Delivery {
    private readonly marks: MarkTracker;
    /** The mark before the press, or null if a change cannot be attributed to this command. */
    private initialMark: Mark | null;
    private isVerifying = false;

    constructor(options: DeliveryOptions, marks: MarkTracker) {
        super(options);
        this.marks = marks;
        this.initialMark = marks.getSettledMark();
        // An answer before the timeout prevents a blind retry.
        if (!marks.hasReplied) after(options.ackTimeoutMs / 2, () => this.queryMark());
    }

    override onAck(): void {
        this.settle('acked', this.attempts > 1 ? 'stepRetried' : null);
    }

    override onNewerCommand(command: Command): void {
        super.onNewerCommand(command);
        if (MARK_COMMANDS.includes(command.type)) this.initialMark = null;
    }

    onMark(mark: Mark): void {
        if (this.isSettled || !this.initialMark) return;
        if (!sameFields(mark, this.initialMark)) {
            this.onAck();
        } else if (this.isVerifying && this.attempts === 1 && !this.marks.isPollInFlight()) {
            this.retryCommand();
        }
    }

    protected override handleAckTimeout(): void {
        if (this.marks.hasReplied || this.hasAmbiguousAck) this.verifyMark(MARK_QUERY_COUNT);
        else if (this.attempts === 1) this.retryCommand();
        else this.settle('failed', 'checkMark');
    }

    private verifyMark(remainingQueries: number): void {
        if (remainingQueries === 0) {
            this.settle('unacked', 'checkMark');
            return;
        }
        const intervalMs = this.options.ackTimeoutMs / 2;
        this.isVerifying = true;
        this.startTimeout(intervalMs, () => this.verifyMark(remainingQueries - 1));
        this.queryMark();
    }

    /** A query that cannot be sent counts as unanswered. */
    private queryMark(): void {
        if (!this.isSettled) this.options.sendLine(MARK_QUERY, {}).catch(() => {});
    }
}
