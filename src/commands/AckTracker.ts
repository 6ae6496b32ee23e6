import type { ReceivedMessage } from '@/live/types';
import { frameLine } from '@/protocols/expedition/messages';
import type { ClockService, Endpoint, SocketService } from '@/services';
import isFromTarget from './isFromTarget';

/** The sender of one or more lines: a command and its retry are one request. */
export interface AckRequest {
    /** Expedition has certainly received one of the request's lines. */
    onAck?(): void;
    /** An ACK fits one of its lines, but could be for another request. */
    onAmbiguousAck?(): void;
}

interface OutgoingLine {
    body: string;
    target: Endpoint;
    request: AckRequest;
    /** How long an ACK for the line can still arrive. */
    lifetimeMs: number;
}

interface SentLine {
    request: AckRequest;
    checksum: string;
    address: string;
    expiresAt: number;
    /** Each ACK is counted on the oldest matching line, and expires with that line. */
    hasAck: boolean;
}

/**
 * Sends lines and matches ACKs to them. An ACK carries only a checksum, and checksums collide. A
 * request is therefore confirmed only by more ACKs than the other requests' lines can explain.
 */
export default class AckTracker {
    private readonly socket: SocketService;
    private readonly clock: ClockService;
    private lines: SentLine[] = [];

    constructor(socket: SocketService, clock: ClockService) {
        this.socket = socket;
        this.clock = clock;
    }

    async sendLine({ body, target, request, lifetimeMs }: OutgoingLine): Promise<void> {
        const { line, checksum } = frameLine(body);
        const expiresAt = this.clock.now() + lifetimeMs;
        const sentLine = { request, checksum, address: target.address, expiresAt, hasAck: false };
        this.removeExpiredLines();
        this.lines.push(sentLine);
        try {
            await this.socket.send(line, target);
        } catch (error) {
            this.lines = this.lines.filter((other) => other !== sentLine);
            throw error;
        }
    }

    cancelPendingAcks(request: AckRequest): void {
        this.lines = this.lines.filter((line) => line.request !== request);
    }

    handleMessage(message: ReceivedMessage): void {
        if (message.kind !== 'ack') return;
        this.removeExpiredLines();
        const matches = this.lines.filter(({ checksum, address }) => (
            checksum === message.checksum && isFromTarget(message.address, address)
        ));
        const oldestUnanswered = matches.find(({ hasAck }) => !hasAck);
        if (!oldestUnanswered) return;
        oldestUnanswered.hasAck = true;

        const ackCount = matches.filter(({ hasAck }) => hasAck).length;
        for (const request of new Set(matches.map((line) => line.request))) {
            const otherLineCount = matches.filter((line) => line.request !== request).length;
            if (ackCount > otherLineCount) request.onAck?.();
            else request.onAmbiguousAck?.();
        }
    }

    private removeExpiredLines(): void {
        const now = this.clock.now();
        this.lines = this.lines.filter(({ expiresAt }) => expiresAt > now);
    }
}
