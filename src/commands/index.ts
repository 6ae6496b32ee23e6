import { isUserChannel } from '@/channels/catalogue';
import { TIME_TO_BURN, TIME_TO_GUN } from '@/channels/ids';
import type Instruments from '@/instruments';
import { STALE_AFTER_MS } from '@/live/freshness';
import type { ReceivedMessage } from '@/live/types';
import { type Mark, readMessage } from '@/protocols/expedition/messages';
import PacketDecoder from '@/protocols/PacketDecoder';
import type { Endpoint, SocketService } from '@/services';
import ObservableValue from '@/utility/ObservableValue';
import Emitter, { combine, type Unsubscribe } from '@/utility/Emitter';
import sameFields from '@/utility/sameFields';
import { after, every } from '@/utility/timers';
import Delivery, { CHANGES_MARK } from './Delivery';
import Exchange, { isFromTarget } from './Exchange';
import { MARK_QUERY } from './lines';
import NameQueries from './NameQueries';
import type { Command, CommandSettings, Outcome } from './types';

const MARK_POLL_MS = 3000;

const TIMER_CHANNEL_IDS = [TIME_TO_GUN, TIME_TO_BURN];

/** The longest time after a Kill in which packets sent before it may still arrive. */
const IN_FLIGHT_MS = 1000;

/** Sends race commands to Expedition and asks it for names and marks. Whoever calls it records the outcomes. */
export default class Commander {
    readonly activeMark = new ObservableValue<Mark | null>(null, sameFields);
    readonly channelNames = new Emitter<{ channelId: number; name: string }>();

    private readonly socket: SocketService;
    private readonly instruments: Instruments;
    private readonly exchange: Exchange;
    private readonly messages = new Emitter<ReceivedMessage>();
    private settings: CommandSettings = { target: null, ackEnabled: true, ackTimeoutMs: 0, demo: false, queriesEnabled: false };
    private deliveries: Delivery[] = [];
    private names = new NameQueries();
    private markHeardAt = -Infinity;
    /** False from sending a command that changes the mark until Expedition names the mark again. */
    private isMarkCurrent = false;

    constructor(socket: SocketService, instruments: Instruments) {
        this.socket = socket;
        this.instruments = instruments;
        this.exchange = new Exchange(socket, instruments.clock);
    }

    /** Expedition may answer among the data or straight back to the command socket, so both are read. */
    start(): void {
        const decoder = new PacketDecoder({ sourceType: 'navigation' });
        this.socket.onReply((packet) => decoder.decodePacket(packet).lines.forEach((line) => {
            const message = line.kind === 'message' && readMessage(line.fields);
            if (message) this.receive({ ...message, address: packet.address });
        }));
        this.instruments.messages.subscribe(this.receive);
        this.instruments.ticks.subscribe(this.tick);
    }

    configure(settings: CommandSettings): void {
        const isNewTarget = !sameFields(settings.target, this.settings.target) || settings.demo !== this.settings.demo;
        this.settings = settings;
        if (!isNewTarget) return;
        this.interrupt();
        this.names = new NameQueries();
        this.activeMark.set(null);
    }

    /** Sends at once. `onOutcome` is called for each attempt and for the end. */
    send(command: Command, onOutcome: (outcome: Outcome) => void): void {
        const { target, demo, ackEnabled, ackTimeoutMs } = this.settings;
        if (demo) return onOutcome({ state: 'sent', attempts: 1, note: 'demo', cause: null });
        if (!target) return onOutcome({ state: 'failed', attempts: 1, note: 'noTarget', cause: null });

        const markBefore = this.isMarkCurrent && !this.deliveries.some((other) => other.changesMark()) ? this.activeMark.get() : null;
        this.deliveries.forEach((other) => other.onNewerCommand(command));
        if (CHANGES_MARK.includes(command.type)) this.isMarkCurrent = false;

        const { exchange, instruments: { clock } } = this;
        const route = { exchange, clock, target, ackEnabled, ackTimeoutMs, askMark: () => this.ask(MARK_QUERY, target) };
        const delivery = new Delivery(command, route, markBefore, (outcome) => {
            this.deliveries = this.deliveries.filter(({ isSettled }) => !isSettled);
            if (command.type === 'timerKill' && (outcome.state === 'acked' || outcome.state === 'sent')) this.clearTimerReadings();
            onOutcome(outcome);
        });
        this.deliveries.push(delivery);
        delivery.attempt();
    }

    /** Leaves every waiting command unacked, never to be retried. */
    interrupt = (): void => {
        this.deliveries.forEach((delivery) => delivery.interrupt());
    };

    /** Keeps `activeMark` up to date until the result is called. */
    watchMark(): Unsubscribe {
        const poll = (): void => this.askInBackground(() => MARK_QUERY);
        poll();
        return every(MARK_POLL_MS, poll);
    }

    /** Whether Expedition answers a harmless question there. */
    probe(to: Endpoint): Promise<boolean> {
        return new Promise((resolve) => {
            const finish = (isAnswered: boolean): void => {
                stop();
                resolve(isAnswered);
            };
            const stop = combine([
                after(this.settings.ackTimeoutMs, () => finish(false)),
                this.messages.subscribe(({ kind, address }) => kind === 'activeMark' && isFromTarget(address, to.address) && finish(true)),
                () => this.exchange.writeOff(request),
            ]);
            const request = { onAck: () => finish(true) };
            this.exchange.send(MARK_QUERY, to, request, this.settings.ackTimeoutMs).catch(() => finish(false));
        });
    }

    /** Expedition stops sending a killed timer, so its readings are removed now, and again if only in-flight packets restored them. */
    private clearTimerReadings(): void {
        const { readings, clock } = this.instruments;
        readings.clear(TIMER_CHANNEL_IDS);
        after(2 * IN_FLIGHT_MS, () => {
            const isRestarted = readings.getFresh(TIME_TO_GUN, clock.now(), IN_FLIGHT_MS);
            if (!isRestarted) readings.clear(TIMER_CHANNEL_IDS);
        });
    }

    /** Nobody waits for a query, but its ACK is expected, so that it cannot confirm a command. */
    private ask(body: string, target: Endpoint): void {
        this.exchange.send(body, target, { onAck: () => {} }, 2 * this.settings.ackTimeoutMs).catch(() => {});
    }

    private askInBackground(choose: () => string | null): void {
        const { target, demo, queriesEnabled } = this.settings;
        if (!target || demo || !queriesEnabled || this.deliveries.length > 0) return;
        const body = choose();
        if (body) this.ask(body, target);
    }

    private tick = (): void => {
        if (this.instruments.clock.now() - this.markHeardAt > STALE_AFTER_MS) this.activeMark.set(null);
        this.askInBackground(() => this.names.next(this.instruments.readings.getChannelIds()));
    };

    private receive = (message: ReceivedMessage): void => {
        this.exchange.receive(message);
        this.messages.emit(message);

        const { target, demo } = this.settings;
        if (demo || !target || !isFromTarget(message.address, target.address)) return;
        if (message.kind === 'channelName' && isUserChannel(message.channelId)) {
            if (this.instruments.readings.get(message.channelId)) this.names.onAnswer(message.channelId);
            this.channelNames.emit({ channelId: message.channelId, name: message.name });
        } else if (message.kind === 'activeMark') {
            this.markHeardAt = this.instruments.clock.now();
            this.isMarkCurrent = true;
            this.activeMark.set(message.mark);
            this.deliveries.forEach((delivery) => delivery.onMark(message.mark));
        }
    };
}
