import type { Datagram, Endpoint, SocketError } from '@/services';
import type { Observable } from '@/utility/ObservableValue';

export type SourceStatus =
    | { state: 'opening' | 'open' }
    /** The source keeps retrying until it is stopped. */
    | { state: 'failed'; error: SocketError };

/** Something that delivers packets of text. An instance is started at most once. */
export interface DataSource {
    readonly status: Observable<SourceStatus>;
    start(onPacket: (packet: Datagram) => void): void;
    stop(): void;
    /** The packets with `channelIds` from the last `durationMs`, if the source can replay them. */
    getPastPackets?(channelIds: readonly number[], durationMs: number): Datagram[];
}

export type NetworkConfig = { kind: 'udp'; port: number } | ({ kind: 'tcp' } & Endpoint);

export type SourceConfig = NetworkConfig | { kind: 'demo' };

/** A scan in progress. */
export interface PortScan<Report> {
    getReport(): Report;
    stop(): void;
}
