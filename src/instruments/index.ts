import { TIME_TO_GUN } from '@/channels/ids';
import type { ClockService, Datagram, Services, WifiService } from '@/services';
import ObservableValue from '@/utility/ObservableValue';
import Emitter, { combine, type Unsubscribe } from '@/utility/Emitter';
import { every } from '@/utility/timers';
import Demo from '@/live/demo';
import History from '@/live/history';
import Intake from '@/live/intake';
import LinkMonitor, { describePortError } from '@/live/link/LinkMonitor';
import Ports from '@/live/link/Ports';
import Countdown from '@/live/race/Countdown';
import PhaseTracker from '@/live/race/PhaseTracker';
import Readings from '@/live/Readings';
import type { HeardMessage, LiveSettings } from '@/live/types';

const TICK_MS = 500;
const COUNTDOWN_MS = 50;
const WIFI_POLL_MS = 2000;

/** Everything that the boat is saying now. None of it is saved, and none passes through the store. */
export default class Instruments {
    readonly clock: ClockService;
    readonly ports: Ports;
    readonly readings = new Readings();
    readonly history = new History(this.readings);
    readonly countdown = new Countdown(this.readings);
    readonly race = new PhaseTracker();
    readonly link = new LinkMonitor();
    readonly messages = new Emitter<HeardMessage>();
    /** Twice a second, for whatever changes with time alone. */
    readonly ticks = new Emitter();
    /** The address that data last came from. */
    readonly dataFrom = new ObservableValue<string | null>(null);

    private readonly wifi: WifiService;
    private settings: LiveSettings | null = null;
    private intake = new Intake('navigation');
    private stopListening?: Unsubscribe;
    private stopDemo?: Unsubscribe;

    constructor({ socket, wifi, clock }: Pick<Services, 'socket' | 'wifi' | 'clock'>) {
        this.clock = clock;
        this.wifi = wifi;
        this.ports = new Ports(socket);
    }

    /** Starts watching the link. The result stops that, the listener and Demo. */
    start(): Unsubscribe {
        this.pollWifi();
        return combine([every(TICK_MS, this.tick), every(WIFI_POLL_MS, this.pollWifi), () => {
            this.stopListening?.();
            this.stopDemo?.();
            this.settings = null;
        }]);
    }

    configure(settings: LiveSettings): void {
        const before = this.settings;
        const { sourceType, listenPort, demo, north } = settings;
        const isNewSource = sourceType !== before?.sourceType || demo !== before.demo;
        const isNewPort = listenPort !== before?.listenPort;
        this.settings = settings;

        if (north !== before?.north) this.readings.setNorth(north);
        if (!isNewSource && !isNewPort) return;

        // Another port may be another boat. During Demo real packets are still read, but into readings nobody sees.
        this.stopDemo?.();
        this.readings.clear();
        this.race.enter(null);
        this.link.reset();
        this.intake = new Intake(sourceType, demo ? new Readings() : this.readings, (message) => this.messages.emit(message));
        this.stopDemo = demo ? new Demo(this.readings, this.clock).start(this.history) : undefined;
        if (isNewPort) this.listen(listenPort);
        this.tick();
    }

    /** Calls back whenever a channel's figure may have changed, which for the countdown is also between packets. */
    watch(channelId: number, listener: () => void): Unsubscribe {
        const stop = this.readings.subscribe(channelId, listener);
        return channelId === TIME_TO_GUN ? combine([stop, every(COUNTDOWN_MS, listener)]) : stop;
    }

    /** Brings everything that depends on the time up to date. Call it on waking, too. */
    tick = (): void => {
        const now = this.clock.now();
        this.reviewLink(now);
        this.race.review(this.readings, now);
        this.ticks.emit();
    };

    private listen(port: number): void {
        this.stopListening?.();
        this.link.portProblem = null;
        this.stopListening = this.ports.listen(port, this.receive, (error) => {
            this.link.portProblem = error && describePortError(error, port, this.intake.sourceType);
            this.reviewLink(this.clock.now());
        });
    }

    private receive = (datagram: Datagram): void => {
        const isNews = this.link.countPacket(datagram.at);
        this.intake.receive(datagram);
        if (isNews) this.reviewLink(this.clock.now());
    };

    private reviewLink(now: number): void {
        this.link.review(now, this.intake, this.settings?.demo ?? false);
        this.dataFrom.set(this.intake.dataFrom);
    }

    private pollWifi = async (): Promise<void> => {
        // When the phone cannot say, the status does not blame the Wi-Fi.
        this.link.reportWifi(await this.wifi.isConnected().catch(() => true));
        this.reviewLink(this.clock.now());
    };
}
