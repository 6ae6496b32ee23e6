import type { ReceivedMessage } from '@/live/types';
import { frameLine } from '@/protocols/expedition/messages';
import type { ClockService, Endpoint, SocketService } from '@/services';

/** Whoever waits for an ACK. A command is one request, however often it is sent. */
export interface Request {
    onAck(): void;
}

interface Debt {
    request: Request;
    checksum: string;
    address: string;
    expiresAt: number;
}

/** Whether an answer from `address` is the target's. Any host of its network answers for a broadcast address. */
export function isFromTarget(address: string, target: string): boolean {
    const network = `.${target}`.replace(/(\.255)+$/, '');
    return `.${address}.`.startsWith(`${network}.`);
}

/**
 * Sends lines and matches ACKs to them. An ACK carries only a checksum, and checksums collide, so each ACK pays off
 * the oldest line that is owed one. A line stays owed after its request is settled, so that its ACK confirms no other.
 */
export default class Exchange {
    private readonly socket: SocketService;
    private readonly clock: ClockService;
    private debts: Debt[] = [];

    constructor(socket: SocketService, clock: ClockService) {
        this.socket = socket;
        this.clock = clock;
    }

    /** `owedForMs` is how long an ACK may still come for this line. */
    async send(body: string, to: Endpoint, request: Request, owedForMs: number): Promise<void> {
        const { line, checksum } = frameLine(body);
        const debt = { request, checksum, address: to.address, expiresAt: this.clock.now() + owedForMs };
        this.keep(() => true);
        this.debts.push(debt);
        try {
            await this.socket.send(line, to);
        } catch (error) {
            this.keep((other) => other !== debt);
            throw error;
        }
    }

    /** Gives up on a request, so that the ACK of its resend is not taken for a late one. */
    writeOff(request: Request): void {
        this.keep((debt) => debt.request !== request);
    }

    receive(message: ReceivedMessage): void {
        if (message.kind !== 'ack') return;
        this.keep(() => true);
        const paid = this.debts.find(({ checksum, address }) => checksum === message.checksum && isFromTarget(message.address, address));
        this.keep((debt) => debt !== paid);
        paid?.request.onAck();
    }

    private keep(isKept: (debt: Debt) => boolean): void {
        const now = this.clock.now();
        this.debts = this.debts.filter((debt) => debt.expiresAt >= now && isKept(debt));
    }
}
