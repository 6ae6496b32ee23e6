import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import { Stack } from '@/components/Layout';
import Notice from '@/components/Notice';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { DROP_CAUSES } from '@/protocols/types';
import type { ProbeReport } from '@/sources/SourceProbe';
import describeDiagnosis from '../../describeDiagnosis';
import useChannelSummary from '../useChannelSummary';
import useSettings from '../useSettings';
import Fact from './Fact';
import RawLines from './RawLines';

type Props = PropsWithChildren<{ report: ProbeReport; isComplete: boolean }>;

const MAX_LISTED_CHANNELS = 24;

const Card = styled(Stack)`
    padding: 12px;
    border-radius: 8px;
    background-color: ${color('sheet')};
`;

/** The remedy first, then the counts and `children`, and the raw lines last. */
export default function TestReport({ report, isComplete, children }: Props): ReactElement {
    const [, changeSettings] = useSettings();
    const { diagnosis, packetCount, senders, channelIds, dropCounts } = report;
    const channelSummary = useChannelSummary(channelIds, MAX_LISTED_CHANNELS);
    const isConclusive = isComplete || packetCount > 0 || diagnosis?.kind === 'port';

    return (
        <Card $gap={4} testID="test-report">
            {diagnosis && isConclusive && <Notice {...describeDiagnosis(diagnosis, changeSettings)} />}
            <Fact label={t('test-packets')} value={packetCount} testID="test-packets" />
            <Fact label={t('test-senders')} value={senders.join(', ') || t('none')} />
            <Fact label={t('test-channels')} value={channelIds.length} />
            {channelSummary !== '' && <Caption>{channelSummary}</Caption>}
            <Fact label={t('test-dropped')} value={report.droppedCount} />
            {DROP_CAUSES.filter((cause) => dropCounts[cause]).map((cause) => (
                <Caption key={cause} $tone="amber">
                    {t(`drop-${cause}`, { count: dropCounts[cause] ?? 0 })}
                </Caption>
            ))}
            {children}
            <RawLines lines={report.sampleLines} />
        </Card>
    );
}
