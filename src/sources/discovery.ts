import { OTHER_SOURCE } from '@/protocols';
import { type DropCause, SOURCE_TYPES, type SourceType } from '@/protocols/types';
import type SourcePool from './SourcePool';
import SourceProbe from './SourceProbe';

export const SCAN_DURATION_MS = 5000;
export const USUAL_PORTS: readonly number[] = [5001, 10110, 2000, 1456, 1457, 5000, 5010];

/** A scan in progress. */
export interface PortScan<Report> {
    getReport(): Report;
    stop(): void;
}

export interface TestReport {
    packetCount: number;
    senders: string[];
    channelIds: number[];
    droppedCount: number;
    dropCounts: Partial<Record<DropCause, number>>;
    sampleLines: string[];
    looksLike: SourceType | null;
}

export interface DiscoveredSource {
    port: number;
    sourceType: SourceType;
    address: string;
    channelCount: number;
}

export interface DiscoveryReport {
    sources: DiscoveredSource[];
    busyPorts: number[];
}

/** Reports what arrives on one port. */
export function testPort(pool: SourcePool, port: number, type: SourceType): PortScan<TestReport> {
    const probe = new SourceProbe(pool, { kind: 'udp', port }, type);
    const { statistics } = probe.decoder;
    return {
        stop: probe.subscription.close,
        getReport: () => ({
            packetCount: probe.packetCount,
            senders: probe.decoder.getSenderAddresses(),
            channelIds: [...probe.channelIds],
            droppedCount: statistics.droppedCount,
            dropCounts: { ...statistics.dropCounts },
            sampleLines: probe.sampleLines,
            looksLike: statistics.dropCounts.otherFormat && !statistics.lastDataAddress
                ? OTHER_SOURCE[type]
                : null,
        }),
    };
}

/** Listens for either format on the usual ports and `currentPort`. It sends nothing. */
export function discoverSources(pool: SourcePool, currentPort: number): PortScan<DiscoveryReport> {
    const ports = [...new Set([...USUAL_PORTS, currentPort])];
    const probes = ports.flatMap((port) => SOURCE_TYPES.map((sourceType) => (
        { port, sourceType, probe: new SourceProbe(pool, { kind: 'udp', port }, sourceType) }
    )));

    const getReport = (): DiscoveryReport => ({
        sources: probes.flatMap(({ port, sourceType, probe }) => {
            const address = probe.decoder.statistics.lastDataAddress;
            return address ? { port, sourceType, address, channelCount: probe.channelIds.size } : [];
        }),
        busyPorts: [...new Set(probes
            .filter(({ probe }) => probe.subscription.source.status.get().state === 'failed')
            .map(({ port }) => port))],
    });
    return { getReport, stop: () => probes.forEach(({ probe }) => probe.subscription.close()) };
}
