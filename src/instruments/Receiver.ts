import { STALE_AFTER_MS } from '@/live/freshness';
import LinkMonitor from '@/live/LinkMonitor';
import type Readings from '@/live/Readings';
import type { LinkProblem } from '@/live/types';
import { OTHER_SOURCE } from '@/protocols';
import { DEFAULT_PORTS, type SourceType } from '@/protocols/types';
import type { Datagram } from '@/services';
import type SourcePool from '@/sources/SourcePool';
import type { SourceSubscription } from '@/sources/SourcePool';
import type { SourceConfig } from '@/sources/types';
import type { Unsubscribe } from '@/utility/Emitter';
import Pipeline from './Pipeline';

interface Options {
    pool: SourcePool;
    config: SourceConfig;
    sourceType: SourceType;
    readings: Readings;
    isWifiConnected(): boolean;
    /** Called for changes that must show before the next tick. */
    onLinkChange(): void;
}

/** Unused lines often arrive first, such as satellites before the fix. */
const UNUSABLE_DATA_TIMEOUT_MS = 1500;

/** Connects one source to a pipeline, and monitors that link. */
export default class Receiver {
    readonly pipeline: Pipeline;
    readonly monitor = new LinkMonitor();
    readonly subscription: SourceSubscription;

    private readonly options: Options;
    private readonly unsubscribeStatus: Unsubscribe;

    constructor(options: Options) {
        this.options = options;
        this.pipeline = new Pipeline(options.sourceType, options.readings);
        this.subscription = options.pool.subscribe(options.config, this.handlePacket);
        this.unsubscribeStatus = this.subscription.source.status.subscribe(options.onLinkChange);
    }

    close(): void {
        this.unsubscribeStatus();
        this.subscription.close();
    }

    findProblem(now: number): LinkProblem | null {
        const { config, sourceType } = this.options;
        const status = this.subscription.source.status.get();
        if (status.state === 'failed' && config.kind === 'udp') {
            const { port } = config;
            const { fault, message } = status.error;
            const hasNextPort = port >= 1024 && port < 65_535;
            const suggestedPort = hasNextPort ? port + 1 : DEFAULT_PORTS[sourceType];
            return { kind: 'port', port, fault, message, suggestedPort };
        }

        const { lastDataAt, lastOtherFormatAt } = this.pipeline.decoder.statistics;
        if (now - lastDataAt <= STALE_AFTER_MS) return null;
        if (now - lastOtherFormatAt <= STALE_AFTER_MS) {
            return { kind: 'unusable', looksLike: OTHER_SOURCE[sourceType] };
        }
        const isUnusable = this.monitor.getHealth(now) !== 'lost'
            && now - this.monitor.receivingSince >= UNUSABLE_DATA_TIMEOUT_MS;
        return isUnusable ? { kind: 'unusable', looksLike: null } : { kind: 'noData' };
    }

    private handlePacket = (packet: Datagram): void => {
        const { pipeline, monitor, options } = this;
        const previousHealth = monitor.getHealth(packet.at);
        if (!pipeline.processor.boatSelector.isOtherBoat(packet.address)) {
            monitor.countPacket(packet.at, options.isWifiConnected());
        }
        pipeline.processPacket(packet);
        if (monitor.getHealth(packet.at) !== previousHealth) options.onLinkChange();
    };
}
