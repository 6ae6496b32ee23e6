import { t } from '@/localisation';
import type { WireFormat } from '@/protocols/types';
import type { NetworkConfig } from '@/sources/types';

export function describeEndpoint(config: NetworkConfig): string {
    if (config.kind === 'udp') return t('endpoint-udp', { port: config.port });
    return config.address ? t('endpoint-tcp', { ...config }) : t('transport-tcp');
}

export default function describeConnection(config: NetworkConfig, format: WireFormat): string {
    return `${t(`source-${format.sourceType}`)}, ${describeEndpoint(config)}`;
}
