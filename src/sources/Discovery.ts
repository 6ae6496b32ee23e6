import { SOURCE_TYPES, type WireFormat } from '@/protocols/types';
import type { Endpoint, WifiService } from '@/services';
import type SourcePool from './SourcePool';
import SourceProbe, { type ProbeReport } from './SourceProbe';
import type { NetworkConfig, PortScan } from './types';

// The default ports of Expedition set-ups and of common gateways; see docs/connecting.md.
const UDP_PORTS = [5001, 10110, 2000, 1456, 1457, 5000, 5010, 11101, 60001, 60002, 60003];
const TCP_PORTS = [10110, 1456, 39150, 2000, 60001, 60002, 60003, 11102];

export interface DiscoveryOptions {
    listenPort: number;
    /** The TCP server that was used last. Its address is empty if there was none. */
    lastServer: Endpoint;
    boatNumber: number;
}

export interface DiscoveryReport {
    /** The sources that give values, UDP first. */
    usable: ProbeReport[];
    /** The sources that send something else. */
    unusable: ProbeReport[];
    busyPorts: number[];
}

/** Whether a UDP source at the same address has all the channels of the TCP source `report`. */
function isAvailableOnUdp({ config, channelIds }: ProbeReport, reports: ProbeReport[]): boolean {
    return config.kind === 'tcp' && reports.some((other) => (
        other.config.kind === 'udp'
        && other.senders.includes(config.address)
        && channelIds.every((channelId) => other.channelIds.includes(channelId))
    ));
}

/** Each UDP port has a probe for both formats, of which only one is reported. */
function isUnusable({ diagnosis, format }: ProbeReport): boolean {
    if (diagnosis?.kind === 'traffic') return format.sourceType === 'nmea';
    return diagnosis?.kind === 'otherBoat';
}

/** Listens on the usual UDP ports, and tries TCP on the router and the last server only. */
export default class Discovery implements PortScan<DiscoveryReport> {
    private readonly pool: SourcePool;
    private readonly probes: SourceProbe[] = [];
    private isStopped = false;

    constructor(pool: SourcePool, wifi: WifiService, options: DiscoveryOptions) {
        const { listenPort, lastServer, boatNumber } = options;
        this.pool = pool;

        for (const port of new Set([...UDP_PORTS, listenPort])) {
            for (const sourceType of SOURCE_TYPES) {
                this.addProbe({ kind: 'udp', port }, { sourceType, boatNumber });
            }
        }
        if (lastServer.address) this.addHost(lastServer.address, [lastServer.port, ...TCP_PORTS]);
        wifi.getGatewayAddress().catch(() => null).then((address) => {
            if (address && address !== lastServer.address) this.addHost(address, TCP_PORTS);
        });
    }

    getReport(): DiscoveryReport {
        const reports = this.probes.map((probe) => probe.getReport());
        const usable = reports.filter(({ diagnosis }) => diagnosis === null);
        const busy = reports.filter(({ diagnosis }) => diagnosis?.kind === 'port');
        return {
            usable: usable.filter((report) => !isAvailableOnUdp(report, usable)),
            unusable: reports.filter(isUnusable),
            busyPorts: [...new Set(busy.map(({ config }) => config.port))],
        };
    }

    stop(): void {
        this.isStopped = true;
        this.probes.forEach((probe) => probe.stop());
    }

    private addHost(address: string, ports: number[]): void {
        for (const port of new Set(ports)) {
            this.addProbe({ kind: 'tcp', address, port }, { sourceType: 'nmea' });
        }
    }

    private addProbe(config: NetworkConfig, format: WireFormat): void {
        if (!this.isStopped) this.probes.push(new SourceProbe(this.pool, config, format));
    }
}
