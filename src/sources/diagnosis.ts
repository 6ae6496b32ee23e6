import { OTHER_SOURCE } from '@/protocols';
import type PacketDecoder from '@/protocols/PacketDecoder';
import type { LineCategory } from '@/protocols/TrafficStatistics';
import { DEFAULT_PORTS, type SourceType } from '@/protocols/types';
import type { SocketError } from '@/services';
import type { NetworkConfig, SourceStatus } from './types';

export type TcpState = 'noAddress' | 'connecting' | 'refused' | 'unreachable' | 'silent';

/** The kinds of line that explain traffic without values, most telling first. */
const TRAFFIC_CAUSES = [
    'nmea2000', 'noFix', 'ais', 'unused', 'message', 'badChecksum', 'noChecksum', 'malformed',
] as const satisfies readonly LineCategory[];

interface PortDiagnosis {
    kind: 'port';
    fault: 'inUse' | 'notPermitted' | 'failed';
    message: string;
    port: number;
    suggestedPort: number;
}

/** Why a source gives no values. */
export type Diagnosis =
    | PortDiagnosis
    | { kind: 'tcp'; state: TcpState; address: string; port: number }
    | { kind: 'noData'; port: number }
    | { kind: 'otherFormat'; sourceType: SourceType }
    | { kind: 'otherBoat'; boatNumber: number }
    | { kind: 'traffic'; cause: typeof TRAFFIC_CAUSES[number] | 'unknownFormat' };

export interface Observation {
    config: NetworkConfig;
    status: SourceStatus;
    decoder: PacketDecoder;
    /** Packets that arrived before this time are disregarded. */
    since: number;
}

function diagnosePort(error: SocketError, port: number, sourceType: SourceType): PortDiagnosis {
    const hasNextPort = port >= 1024 && port < 65_535;
    return {
        kind: 'port',
        fault: error.fault === 'refused' ? 'failed' : error.fault,
        message: error.message,
        port,
        suggestedPort: hasNextPort ? port + 1 : DEFAULT_PORTS[sourceType],
    };
}

/** Null for a UDP source, and for a TCP source that is connected and delivering. */
export function getTcpState({ config, status, decoder, since }: Observation): TcpState | null {
    if (config.kind !== 'tcp') return null;
    if (config.address === '') return 'noAddress';
    if (status.state === 'failed') return status.error.fault === 'refused' ? 'refused' : 'unreachable';
    if (status.state === 'opening') return 'connecting';
    return decoder.statistics.lastPacketAt >= since ? null : 'silent';
}

/** The one diagnosis behind the banner, Test and Find my boat. Null if values are arriving. */
export default function diagnoseSource(observation: Observation): Diagnosis | null {
    const { config, status, decoder: { format, statistics }, since } = observation;
    const hasLine = (category: LineCategory): boolean => (
        (statistics.lastLineAt[category] ?? -Infinity) >= since
    );
    if (hasLine('data')) return null;

    const state = getTcpState(observation);
    if (config.kind === 'tcp' && state) return { ...config, state };
    if (status.state === 'failed') return diagnosePort(status.error, config.port, format.sourceType);
    if (statistics.lastPacketAt < since) return { kind: 'noData', port: config.port };

    if (hasLine('otherBoat')) {
        return { kind: 'otherBoat', boatNumber: statistics.lowestOtherBoatNumber };
    }
    // Only NMEA is read over TCP, so a TCP source cannot switch to the other format.
    if (hasLine('otherFormat') && config.kind === 'udp') {
        return { kind: 'otherFormat', sourceType: OTHER_SOURCE[format.sourceType] };
    }
    return { kind: 'traffic', cause: TRAFFIC_CAUSES.find(hasLine) ?? 'unknownFormat' };
}
