import LinkMonitor from '@/live/LinkMonitor';
import type { Datagram } from '@/services';
import type SourcePool from '@/sources/SourcePool';
import type { SourceSubscription } from '@/sources/SourcePool';
import type { SourceConfig } from '@/sources/types';
import type { Unsubscribe } from '@/utility/Emitter';
import type Pipeline from './Pipeline';

export interface ReceiverHost {
    pool: SourcePool;
    isWifiConnected(): boolean;
    /** Called for changes that must show before the next tick. */
    onLinkChange(): void;
}

/** Connects one source to a pipeline, and monitors that link. */
export default class Receiver<Config extends SourceConfig = SourceConfig> {
    readonly config: Config;
    readonly pipeline: Pipeline;
    readonly monitor = new LinkMonitor();
    readonly subscription: SourceSubscription;

    private readonly host: ReceiverHost;
    private readonly unsubscribeStatus: Unsubscribe;

    constructor(host: ReceiverHost, config: Config, pipeline: Pipeline) {
        this.host = host;
        this.config = config;
        this.pipeline = pipeline;
        this.subscription = host.pool.subscribe(config, (packet) => this.handlePacket(packet));
        this.unsubscribeStatus = this.subscription.source.status.subscribe(host.onLinkChange);
    }

    close(): void {
        this.unsubscribeStatus();
        this.subscription.close();
    }

    private handlePacket(packet: Datagram): void {
        const isFromSelectedBoat = this.pipeline.processPacket(packet);
        if (!isFromSelectedBoat) return;

        const hasResumed = this.monitor.getHealth(packet.at) !== 'live';
        this.monitor.countPacket(packet.at, this.host.isWifiConnected());
        if (hasResumed) this.host.onLinkChange();
    }
}
