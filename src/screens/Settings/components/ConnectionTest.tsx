import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useCallback, useState } from 'react';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import { color } from '@/components/Colors';
import { Stack } from '@/components/Layout';
import Notice from '@/components/Notice';
import { Caption, fonts } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import usePortScan from '@/hooks/usePortScan';
import { testPort } from '@/sources/discovery';
import { t } from '@/localisation';
import { DROP_CAUSES } from '@/protocols/types';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import { selectCommandSettings } from '@/store/settings/selectors';
import useSettings from '../useSettings';
import Fact from './Fact';

const LISTED_CHANNELS = 24;

const Report = styled(Stack)`
    padding: 12px;
    border-radius: 8px;
    background-color: ${color('sheet')};
`;

const RawLine = styled(Caption)`
    font-family: ${fonts.figure};
    font-size: 12px;
    line-height: 16px;
`;

/** Listens for five seconds and says what came, and whether Expedition answers. */
export default function ConnectionTest(): ReactElement {
    const { instruments, commander } = useRuntime();
    const [{ listenPort, sourceType }, change] = useSettings();
    const { target, demo } = useAppSelector(selectCommandSettings);
    const [direction, setDirection] = useState<'asking' | 'twoWay' | 'silent' | 'noTarget' | 'demo'>('asking');
    const { report, isScanning, start } = usePortScan(useCallback(
        () => testPort(instruments.sources, listenPort, sourceType),
        [instruments, listenPort, sourceType],
    ));
    const labels = useAppSelector((state) => (
        report?.channelIds.slice(0, LISTED_CHANNELS).map((id) => selectChannel(state, id).label).join(', ')
    ));

    const handleTest = async (): Promise<void> => {
        start();
        if (demo || !target) return setDirection(demo ? 'demo' : 'noTarget');
        setDirection('asking');
        return setDirection(await commander.probe(target) ? 'twoWay' : 'silent');
    };

    const looksLike = report?.looksLike;
    return (
        <>
            <Button variant="filled" title={t(isScanning ? 'listening' : 'test')} disabled={isScanning} onPress={handleTest} />
            {report && (
                <Report $gap={4} testID="test-report">
                    <Fact label={t('test-packets')} value={report.packetCount} testID="test-packets" />
                    {report.packetCount === 0 && !isScanning && <Caption $tone="amber">{t('test-nothing', { port: listenPort })}</Caption>}
                    <Fact label={t('test-senders')} value={report.senders.join(', ') || t('none')} />
                    <Fact label={t('test-channels')} value={report.channelIds.length} />
                    {labels ? <Caption>{labels}{report.channelIds.length > LISTED_CHANNELS && ', …'}</Caption> : null}
                    <Fact label={t('test-dropped')} value={report.droppedCount} />
                    {DROP_CAUSES.filter((cause) => report.dropCounts[cause]).map((cause) => (
                        <Caption key={cause} $tone="amber">{t(`drop-${cause}`, { count: report.dropCounts[cause] ?? 0 })}</Caption>
                    ))}
                    {sourceType === 'navigation' && <Fact label={t('test-link')} value={t(`direction-${direction}`)} />}
                    {direction === 'silent' && <Caption $tone="amber">{t('direction-silent-advice')}</Caption>}
                    {report.sampleLines.map((line, index) => <RawLine key={index} numberOfLines={2}>{line}</RawLine>)}
                </Report>
            )}
            {looksLike && (
                <Notice
                    icon={TriangleAlert}
                    message={t(`looks-like-${looksLike}`)}
                    actions={[{
                        title: t('switch-source', { source: t(`source-${looksLike}-short`) }),
                        onPress: () => change({ sourceType: looksLike }),
                    }]}
                />
            )}
        </>
    );
}
