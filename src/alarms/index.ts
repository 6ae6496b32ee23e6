import type Instruments from '@/instruments';
import { SILENT_AFTER_MS } from '@/live/freshness';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import ObservableValue from '@/utility/ObservableValue';
import ChannelMonitor from './ChannelMonitor';
import DataLossMonitor from './DataLossMonitor';
import type { AlarmRule, RaisedAlarm } from './types';

type Monitor = ChannelMonitor | DataLossMonitor;

function haveSameItems(first: readonly RaisedAlarm[], second: readonly RaisedAlarm[]): boolean {
    return first.length === second.length && first.every((alarm, index) => alarm === second[index]);
}

function isSounding({ silencedAt }: RaisedAlarm): boolean {
    return silencedAt === null;
}

/** A lost link is the cause of every timeout that comes with it. */
function getUrgency(alarm: RaisedAlarm): number {
    return alarm.rule.kind === 'dataLost' ? 2 : Number(isSounding(alarm));
}

/** Evaluates the armed rules against the displayed readings. */
export default class Alarms {
    /** The most urgent comes first. It is updated on each tick. */
    readonly raised = new ObservableValue<readonly RaisedAlarm[]>([], haveSameItems);

    private readonly instruments: Instruments;
    private monitors = new Map<AlarmRule, Monitor>();
    private unsubscribe?: Unsubscribe;
    private lastTickAt = -Infinity;
    private listeningSince = -Infinity;

    constructor(instruments: Instruments) {
        this.instruments = instruments;
        instruments.ticks.subscribe(() => this.checkTimeouts());
        instruments.resets.subscribe(() => this.reset());
    }

    /** A rule that is unchanged keeps its state. */
    setRules(rules: readonly AlarmRule[]): void {
        this.unsubscribe?.();
        this.monitors = new Map(rules.map((rule) => [rule, this.monitors.get(rule) ?? this.createMonitor(rule)]));
        this.unsubscribe = combine([...this.monitors.values()].flatMap((monitor) => (
            monitor instanceof ChannelMonitor ? [monitor.subscribe()] : []
        )));
        this.publishAlarms();
    }

    /** Silences every raised alarm. */
    silence(): void {
        this.monitors.forEach((monitor) => monitor.silence(this.instruments.clock.now()));
        this.publishAlarms();
    }

    isSounding(): boolean {
        return this.raised.get().some(isSounding);
    }

    private createMonitor(rule: AlarmRule): Monitor {
        if (rule.channelId === null) return new DataLossMonitor(rule, this.instruments);
        return new ChannelMonitor(rule, rule.channelId, this.instruments);
    }

    private reset(): void {
        const rules = [...this.monitors.keys()];
        this.monitors.clear();
        this.setRules(rules);
    }

    private checkTimeouts(): void {
        const now = this.instruments.clock.now();
        const wasSuspended = now - this.lastTickAt > SILENT_AFTER_MS;
        if (wasSuspended) this.listeningSince = now;
        this.lastTickAt = now;

        this.monitors.forEach((monitor) => {
            monitor.checkTimeout(now, this.listeningSince);
            monitor.state.expireSilence(now);
        });
        this.publishAlarms();
    }

    private publishAlarms(): void {
        const alarms = [...this.monitors.values()].flatMap(({ state }) => state.raised ?? []);
        this.raised.set(alarms.sort((first, second) => getUrgency(second) - getUrgency(first)));
    }
}
