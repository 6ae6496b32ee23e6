import { isUserChannel } from '@/channels/catalogue';
import type Instruments from '@/instruments';
import type { ReceivedMessage } from '@/live/types';
import { readMessage } from '@/protocols/expedition/messages';
import PacketDecoder from '@/protocols/PacketDecoder';
import type { Endpoint, SocketService } from '@/services';
import Emitter, { combine, type Unsubscribe } from '@/utility/Emitter';
import sameFields from '@/utility/sameFields';
import { after, every } from '@/utility/timers';
import AckTracker, { type AckRequest } from './AckTracker';
import clearTimerReadings from './clearTimerReadings';
import Delivery, { type DeliveryOptions } from './Delivery';
import { MARK_COMMANDS, MARK_STEPS } from './groups';
import isFromTarget from './isFromTarget';
import { MARK_QUERY } from './lines';
import MarkTracker from './MarkTracker';
import NameQueries from './NameQueries';
import StepDelivery from './StepDelivery';
import type { Command, CommandSettings, CommandType, Outcome } from './types';

const MARK_POLL_INTERVAL_MS = 3000;

/** Sends commands to Expedition, and queries its names and mark. The caller records outcomes. */
export default class Commander {
    readonly marks: MarkTracker;
    readonly channelNames = new Emitter<{ channelId: number; name: string }>();

    private readonly socket: SocketService;
    private readonly instruments: Instruments;
    private readonly acks: AckTracker;
    private readonly messages = new Emitter<ReceivedMessage>();
    private readonly deliveries = new Set<Delivery>();
    private readonly lastFailures = new Map<CommandType, Delivery>();
    private names = new NameQueries();
    private settings: CommandSettings = {
        target: null, ackEnabled: true, ackTimeoutMs: 0, demo: false, queriesEnabled: false,
    };

    constructor(socket: SocketService, instruments: Instruments) {
        this.socket = socket;
        this.instruments = instruments;
        this.acks = new AckTracker(socket, instruments.clock);
        this.marks = new MarkTracker(instruments.clock);
    }

    /** Expedition may answer among the data or to the command socket, so both are read. */
    start(): void {
        const decoder = new PacketDecoder({ sourceType: 'navigation' });
        this.socket.onReply((packet) => decoder.decodePacket(packet).lines.forEach((line) => {
            const message = line.kind === 'message' && readMessage(line.fields);
            if (message) this.handleMessage({ ...message, address: packet.address });
        }));
        this.instruments.messages.subscribe(this.handleMessage);
        this.instruments.ticks.subscribe(this.handleTick);
    }

    configure(settings: CommandSettings): void {
        const isNewTarget = !sameFields(settings.target, this.settings.target)
            || settings.demo !== this.settings.demo;
        this.settings = settings;
        if (!isNewTarget) return;
        this.interrupt();
        this.names = new NameQueries();
        this.marks.reset();
    }

    /** Sends at once. `onOutcome` is called for each attempt and for the end. */
    send(command: Command, onOutcome: (outcome: Outcome) => void): void {
        const { target, demo } = this.settings;
        if (demo) onOutcome({ state: 'sent', attempts: 1, note: 'demo', cause: null });
        else if (target) this.startDelivery(command, target, onOutcome);
        else onOutcome({ state: 'failed', attempts: 1, note: 'noTarget', cause: null });
    }

    /** Leaves every waiting command unacked, never to be retried. */
    interrupt(): void {
        this.deliveries.forEach((delivery) => delivery.interrupt());
    }

    /** Keeps the active mark up to date until the result is called. */
    watchMark(): Unsubscribe {
        const pollMark = (): void => this.sendBackgroundQuery(() => {
            this.marks.recordPoll(this.getReplyLifetimeMs());
            return MARK_QUERY;
        });
        pollMark();
        return every(MARK_POLL_INTERVAL_MS, pollMark);
    }

    /** Whether Expedition answers a harmless query at `target`. In Demo nothing is sent. */
    async probe(target: Endpoint): Promise<boolean> {
        if (this.settings.demo) return false;
        return new Promise((resolve) => {
            const finish = (isAnswered: boolean): void => {
                unsubscribe();
                resolve(isAnswered);
            };
            const handleAnswer = (): void => finish(true);
            const unsubscribe = combine([
                after(this.settings.ackTimeoutMs, () => finish(false)),
                this.messages.subscribe(({ kind, address }) => {
                    if (kind === 'activeMark' && isFromTarget(address, target.address)) finish(true);
                }),
            ]);
            const request = { onAck: handleAnswer, onAmbiguousAck: handleAnswer };
            this.sendLine(MARK_QUERY, target, request).catch(() => finish(false));
        });
    }

    /** A reply that misses the timeout is expected for as long again. */
    private getReplyLifetimeMs(): number {
        return 2 * this.settings.ackTimeoutMs;
    }

    private sendLine(body: string, target: Endpoint, request: AckRequest): Promise<void> {
        return this.acks.sendLine({ body, target, request, lifetimeMs: this.getReplyLifetimeMs() });
    }

    private startDelivery(
        command: Command,
        target: Endpoint,
        onOutcome: (outcome: Outcome) => void,
    ): void {
        const options: DeliveryOptions = {
            command,
            clock: this.instruments.clock,
            ackEnabled: this.settings.ackEnabled,
            ackTimeoutMs: this.settings.ackTimeoutMs,
            sendLine: (body, request) => this.sendLine(body, target, request),
            onOutcome: (outcome) => {
                if (delivery.isSettled) this.finishDelivery(delivery, outcome);
                onOutcome(outcome);
            },
        };
        const isStep = MARK_STEPS.includes(command.type);
        const delivery = isStep ? new StepDelivery(options, this.marks) : new Delivery(options);

        // The resend of a failed command has the same effect, so an ACK for either confirms it.
        const failure = this.lastFailures.get(command.type);
        if (failure && sameFields(failure.command, command)) this.acks.cancelPendingAcks(failure);

        if (MARK_COMMANDS.includes(command.type)) this.marks.beginChange();
        this.deliveries.forEach((other) => other.onNewerCommand(command));
        this.deliveries.add(delivery);
        delivery.sendAttempt();
    }

    private finishDelivery(delivery: Delivery, { state, note }: Outcome): void {
        const { type } = delivery.command;
        const isDelivered = state === 'acked' || state === 'sent';
        this.deliveries.delete(delivery);
        if (note === 'noReply') this.lastFailures.set(type, delivery);
        if (MARK_COMMANDS.includes(type)) this.marks.endChange(this.getReplyLifetimeMs());
        if (type === 'timerKill' && isDelivered) clearTimerReadings(this.instruments);
    }

    /** Nothing waits for a query, but its ACK is tracked, so that it cannot confirm a command. */
    private sendBackgroundQuery(createBody: () => string | null): void {
        const { target, demo, queriesEnabled } = this.settings;
        if (!target || demo || !queriesEnabled || this.deliveries.size > 0) return;
        const body = createBody();
        if (body) this.sendLine(body, target, {}).catch(() => {});
    }

    private handleTick = (): void => {
        this.marks.clearIfStale();
        this.sendBackgroundQuery(() => this.names.next(this.instruments.readings.getChannelIds()));
    };

    private handleMessage = (message: ReceivedMessage): void => {
        this.acks.handleMessage(message);
        this.messages.emit(message);

        const { target, demo } = this.settings;
        if (demo || !target || !isFromTarget(message.address, target.address)) return;
        if (message.kind === 'channelName' && isUserChannel(message.channelId)) {
            const { channelId, name } = message;
            if (this.instruments.readings.get(channelId)) this.names.onAnswer(channelId);
            this.channelNames.emit({ channelId, name });
        } else if (message.kind === 'activeMark') {
            this.marks.recordMark(message.mark);
            this.deliveries.forEach((delivery) => {
                if (delivery instanceof StepDelivery) delivery.onMark(message.mark);
            });
        }
    };
}
