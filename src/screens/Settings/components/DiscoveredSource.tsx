import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { Stack } from '@/components/Layout';
import Notice from '@/components/Notice';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import type { ProbeReport } from '@/sources/SourceProbe';
import type { Settings } from '@/store/settings/types';
import describeDiagnosis from '../../describeDiagnosis';
import describeConnection, { describeEndpoint } from '../describeConnection';
import useChannelSummary from '../useChannelSummary';
import LinkRow from './LinkRow';
import RawLines from './RawLines';

interface Props {
    report: ProbeReport;
    onChoose(changes: Partial<Settings>): void;
}

const MAX_LISTED_CHANNELS = 8;
const MAX_RAW_LINES = 2;

function getSettings({ config, format: { sourceType } }: ProbeReport): Partial<Settings> {
    if (config.kind === 'udp') return { sourceType, transport: 'udp', listenPort: config.port };
    return { sourceType, transport: 'tcp', tcpAddress: config.address, tcpPort: config.port };
}

export function UsableSource({ report, onChoose }: Props): ReactElement {
    const { config, format, channelIds, senders } = report;
    const channelSummary = useChannelSummary(channelIds, MAX_LISTED_CHANNELS);
    const origin = t('find-detail', { count: channelIds.length, address: senders.join(', ') });
    return (
        <LinkRow
            icon={Sailboat}
            title={describeConnection(config, format)}
            detail={`${origin}\n${channelSummary}`}
            onPress={() => onChoose(getSettings(report))}
        />
    );
}

export function UnusableSource({ report, onChoose }: Props): ReactElement | null {
    const { config, diagnosis, sampleLines } = report;
    const applyRemedy = (changes: Partial<Settings>): void => {
        onChoose({ ...getSettings(report), ...changes });
    };
    return diagnosis && (
        <Stack $gap={6}>
            <Caption>{t('find-unusable', { endpoint: describeEndpoint(config) })}</Caption>
            <Notice {...describeDiagnosis(diagnosis, applyRemedy)} />
            <RawLines lines={sampleLines.slice(0, MAX_RAW_LINES)} />
        </Stack>
    );
}
