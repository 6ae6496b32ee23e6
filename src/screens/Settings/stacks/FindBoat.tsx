import { StackActions, useNavigation } from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback } from 'react';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import Notice from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { Caption, Prose } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import usePortScan from '@/hooks/usePortScan';
import { type DiscoveredSource, discoverSources, USUAL_PORTS } from '@/sources/discovery';
import { t } from '@/localisation';
import LinkRow from '../components/LinkRow';
import LockNotice from '../components/LockNotice';
import Section from '../components/Section';
import useSettings from '../useSettings';

export default function FindBoat(): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked();
    const { sources: pool } = useRuntime().instruments;
    const [{ listenPort }, change] = useSettings();
    const { report, isScanning, start } = usePortScan(useCallback(() => discoverSources(pool, listenPort), [pool, listenPort]), true);
    const { sources = [], busyPorts = [] } = report ?? {};

    const handleChoose = ({ sourceType, port }: DiscoveredSource): void => ifUnlocked(() => {
        change({ sourceType, listenPort: port, demo: false });
        navigation.dispatch(StackActions.popToTop());
    });

    return (
        <ScrollScreen title={t('find-boat')}>
            <LockNotice />
            <Prose>{t('find-intro', { ports: USUAL_PORTS.join(', ') })}</Prose>
            {sources.length > 0 && (
                <Section title={t('find-heard')}>
                    {sources.map((source) => (
                        <LinkRow
                            key={`${source.sourceType}${source.port}`}
                            icon={Sailboat}
                            title={t('source-on-port', { source: t(`source-${source.sourceType}`), port: source.port })}
                            detail={t('find-detail', { count: source.channelCount, address: source.address })}
                            onPress={() => handleChoose(source)}
                        />
                    ))}
                </Section>
            )}
            {sources.length === 0 && !isScanning && (
                <Notice
                    icon={WifiOff}
                    message={t('find-nothing')}
                    actions={[{ title: t('setup-guide'), onPress: () => navigation.navigate('SetupGuide') }]}
                />
            )}
            {busyPorts.length > 0 && <Caption>{t('find-busy', { ports: busyPorts.join(', ') })}</Caption>}
            <Button title={t(isScanning ? 'listening' : 'find-again')} disabled={isScanning} onPress={start} />
        </ScrollScreen>
    );
}
