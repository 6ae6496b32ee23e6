import type { Datagram, Services, TcpService } from '@/services';
import Emitter from '@/utility/Emitter';
import DemoSource from './demo';
import ExclusiveTcpService from './ExclusiveTcpService';
import TcpSource from './TcpSource';
import type { DataSource, SourceConfig } from './types';
import UdpSource from './UdpSource';

export interface SourceSubscription {
    source: DataSource;
    close(): void;
}

interface Entry {
    source: DataSource;
    packets: Emitter<Datagram>;
    subscriptions: Set<SourceSubscription>;
}

export function getSourceKey(config: SourceConfig): string {
    if (config.kind === 'tcp') return `tcp/${config.address}:${config.port}`;
    return config.kind === 'udp' ? `udp/${config.port}` : config.kind;
}

/** Shares each source between the display, Test and Find my boat. A source runs while it is used. */
export default class SourcePool {
    private readonly services: Services;
    private readonly tcp: TcpService;
    private readonly entries = new Map<string, Entry>();

    constructor(services: Services) {
        this.services = services;
        this.tcp = new ExclusiveTcpService(services.tcp);
    }

    subscribe(config: SourceConfig, onPacket: (packet: Datagram) => void): SourceSubscription {
        const key = getSourceKey(config);
        const { source, packets, subscriptions } = this.entries.get(key) ?? this.open(key, config);
        const unsubscribe = packets.subscribe(onPacket);

        const subscription = {
            source,
            close: (): void => {
                unsubscribe();
                if (!subscriptions.delete(subscription) || subscriptions.size > 0) return;
                this.entries.delete(key);
                source.stop();
            },
        };
        subscriptions.add(subscription);
        return subscription;
    }

    private open(key: string, config: SourceConfig): Entry {
        const entry: Entry = {
            source: this.createSource(config),
            packets: new Emitter(),
            subscriptions: new Set(),
        };
        this.entries.set(key, entry);
        entry.source.start((packet) => entry.packets.emit(packet));
        return entry;
    }

    private createSource(config: SourceConfig): DataSource {
        switch (config.kind) {
            case 'udp':
                return new UdpSource(this.services.socket, config.port);
            case 'tcp':
                return new TcpSource(this.tcp, this.services.clock, config);
            case 'demo':
                return new DemoSource(this.services.clock);
        }
    }
}
