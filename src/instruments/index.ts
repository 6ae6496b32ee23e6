import { type Boat, DEFAULT_BOAT } from '@/calculations/boat';
import { TENDENCY_MS } from '@/calculations/PressureLog';
import { BARO, TIME_TO_GUN, TWS } from '@/channels/ids';
import History from '@/history';
import type ChannelSource from '@/live/ChannelSource';
import Readings from '@/live/Readings';
import type { ReceivedMessage } from '@/live/types';
import Countdown from '@/race/Countdown';
import PhaseTracker from '@/race/PhaseTracker';
import type { PhoneStart } from '@/race/PhoneStartFeed';
import PingObserver from '@/race/PingObserver';
import StartRecorder from '@/race/StartRecorder';
import type { ClockService, Services, WifiService } from '@/services';
import SourcePool, { getSourceKey } from '@/sources/SourcePool';
import Emitter, { combine, type Unsubscribe } from '@/utility/Emitter';
import { containErrors } from '@/utility/errors';
import { every } from '@/utility/timers';
import createBackfill from './createBackfill';
import createDemoBoat from './createDemoBoat';
import Link, { type Receivers } from './Link';
import Pipeline from './Pipeline';
import Receiver from './Receiver';
import type { InstrumentSettings } from './types';

const TICK_INTERVAL_MS = 500;
const WIFI_POLL_INTERVAL_MS = 2000;

/** A change of this key may mean another boat, so it clears the readings and the history. */
export function getConnectionKey({ network, format, demo }: InstrumentSettings): string {
    return [getSourceKey(network), format.sourceType, format.boatNumber, demo].join();
}

/** The boat's live data. None of it is stored, and none passes through Redux. */
export default class Instruments {
    readonly clock: ClockService;
    readonly sources: SourcePool;
    readonly readings = new Readings();
    readonly history = new History(this.readings);
    readonly countdown = new Countdown(this.readings);
    readonly startRecorder = new StartRecorder(this.readings, this.countdown);
    readonly pingObserver = new PingObserver(this.readings);
    readonly race = new PhaseTracker();
    readonly link = new Link();
    readonly messages = new Emitter<ReceivedMessage>();
    /** The readings that follow may be from another boat. */
    readonly resets = new Emitter();
    /** Twice a second, for whatever changes with time alone. */
    readonly ticks = new Emitter();

    private readonly wifi: WifiService;
    private connectionKey = '';
    private receivers: Receivers | null = null;

    constructor(services: Services) {
        this.clock = services.clock;
        this.wifi = services.wifi;
        this.sources = new SourcePool(services);
        this.ticks.subscribe(() => this.receivers?.displayed.pipeline.flush(this.clock.now()));
        this.ticks.subscribe(this.updateLink);
        this.ticks.subscribe(this.updateRace);
    }

    start(): void {
        this.pollWifi();
        every(WIFI_POLL_INTERVAL_MS, this.pollWifi);
        every(TICK_INTERVAL_MS, () => this.ticks.emit());
    }

    configure(settings: InstrumentSettings): void {
        const connectionKey = getConnectionKey(settings);
        this.readings.setNorth(settings.north);
        if (!this.receivers || connectionKey !== this.connectionKey) {
            this.receivers = this.replaceReceivers(settings);
            this.connectionKey = connectionKey;
        }

        const { pipeline } = this.receivers.network;
        const { boatSelector, sourceSelector } = pipeline.processor;
        pipeline.setBoat(settings.boat);
        boatSelector.preferredAddress = settings.preferredAddress;
        sourceSelector.preferredIds = settings.preferredSensors;
        this.updateLink();
    }

    /** The boat that the displayed figures are calculated for. */
    getBoat(): Boat {
        return this.receivers?.displayed.pipeline.getBoat() ?? DEFAULT_BOAT;
    }

    setPhoneStart(start: PhoneStart): void {
        this.receivers?.displayed.pipeline.setPhoneStart(start, this.clock.now());
    }

    getLastPacketTime(): number {
        return this.receivers?.displayed.monitor.lastReceivedAt ?? -Infinity;
    }

    /** The time for which the displayed source has delivered packets. */
    getRecordedMs(): number {
        return this.receivers?.displayed.pipeline.processor.sourceSelector.clock.activeMs ?? 0;
    }

    getSelectedSource(channelId: number): ChannelSource | undefined {
        return this.receivers?.displayed.pipeline.processor.sourceSelector.getSelected(channelId);
    }

    /** Every sensor and calculation that has provided the channel. */
    getChannelSources(channelId: number): readonly ChannelSource[] {
        return this.receivers?.displayed.pipeline.processor.sourceSelector.getSources(channelId) ?? [];
    }

    /** Notifies when a channel's figure may have changed, which for the timer is between packets. */
    subscribeToChannel(channelId: number, listener: () => void): Unsubscribe {
        const unsubscribe = this.readings.subscribe(channelId, listener);
        if (channelId !== TIME_TO_GUN) return unsubscribe;
        return combine([unsubscribe, this.countdown.subscribeToSeconds(this.clock, listener)]);
    }

    private replaceReceivers(settings: InstrumentSettings): Receivers {
        // The new receivers subscribe first, so that a source in use by both stays open.
        const receivers = this.createReceivers(settings);
        this.receivers?.network.close();
        this.receivers?.displayed.close();

        const { pipeline, subscription } = receivers.displayed;
        const resetDerivedState = (): void => {
            this.race.setPhase(null);
            this.history.reset(createBackfill(subscription.source, pipeline));
            this.resets.emit();
        };
        this.readings.clear();
        // The three-hour channels need Demo's past.
        subscription.source
            .getPastPackets?.([BARO, TWS], TENDENCY_MS)
            .forEach((packet) => pipeline.processPacket(packet));
        resetDerivedState();
        pipeline.processor.boatChanged.subscribe(resetDerivedState);

        const { messages } = receivers.network.pipeline.processor;
        messages.subscribe((message) => this.messages.emit(message));
        return receivers;
    }

    /** During Demo the network is still decoded, into readings that are not displayed. */
    private createReceivers(settings: InstrumentSettings): Receivers {
        const host = {
            pool: this.sources,
            isWifiConnected: () => this.link.isWifiConnected,
            onLinkChange: this.updateLink,
        };
        const pipeline = new Pipeline(settings.format, settings.demo ? new Readings() : this.readings);
        const network = new Receiver(host, settings.network, pipeline);
        if (!settings.demo) return { network, displayed: network };

        const demoPipeline = new Pipeline({ sourceType: 'navigation' }, this.readings);
        demoPipeline.setBoat(createDemoBoat());
        return { network, displayed: new Receiver(host, { kind: 'demo' }, demoPipeline) };
    }

    private updateRace = (): void => {
        const now = this.clock.now();
        this.countdown.detectWithdrawal(this.getSelectedSource(TIME_TO_GUN)?.getAbsentMs() ?? 0);
        this.race.updatePhase(this.readings, this.countdown.getSecondsLeft(now), now);
    };

    private updateLink = (): void => {
        if (this.receivers) this.link.updateStatus(this.receivers, this.clock.now());
    };

    private pollWifi = async (): Promise<void> => {
        // If Android gives no answer, the status does not report a Wi-Fi fault.
        this.link.isWifiConnected = await this.wifi.isConnected().catch(() => true);
        containErrors(this.updateLink);
    };
}
