import { StackActions, useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback } from 'react';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import Notice from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { Caption, Prose } from '@/components/Typography';
import usePortScan from '@/hooks/usePortScan';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import Discovery from '@/sources/Discovery';
import { getSourceKey } from '@/sources/SourcePool';
import type { ProbeReport } from '@/sources/SourceProbe';
import { changeSettings } from '@/store/settings';
import type { Settings } from '@/store/settings/types';
import { UnusableSource, UsableSource } from '../components/DiscoveredSource';
import LockNotice from '../components/LockNotice';
import Section from '../components/Section';

function getReportKey({ config, format }: ProbeReport): string {
    return `${getSourceKey(config)}/${format.sourceType}`;
}

export default function FindBoat(): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked();
    const { instruments, services, store } = useRuntime();
    const { report, isScanning, start } = usePortScan(useCallback(() => {
        const { listenPort, tcpAddress, tcpPort, boatNumber } = store.getState().settings;
        const options = { listenPort, boatNumber, lastServer: { address: tcpAddress, port: tcpPort } };
        return new Discovery(instruments.sources, services.wifi, options);
    }, [instruments, services, store]), true);
    const { usable = [], unusable = [], busyPorts = [] } = report ?? {};

    const handleChoose = (changes: Partial<Settings>): void => ifUnlocked(() => {
        store.dispatch(changeSettings({ ...changes, demo: false }));
        navigation.dispatch(StackActions.popToTop());
    });
    const openGuide = { title: t('setup-guide'), onPress: () => navigation.navigate('SetupGuide') };

    return (
        <ScrollScreen title={t('find-boat')}>
            <LockNotice />
            <Prose>{t('find-intro')}</Prose>
            {usable.length > 0 && (
                <Section title={t('find-heard')}>
                    {usable.map((source) => (
                        <UsableSource key={getReportKey(source)} report={source} onChoose={handleChoose} />
                    ))}
                </Section>
            )}
            {unusable.map((source) => (
                <UnusableSource key={getReportKey(source)} report={source} onChoose={handleChoose} />
            ))}
            {usable.length + unusable.length === 0 && !isScanning && (
                <Notice icon={WifiOff} message={t('find-nothing')} actions={[openGuide]} />
            )}
            {busyPorts.length > 0 && <Caption>{t('find-busy', { ports: busyPorts.join(', ') })}</Caption>}
            <Button title={t(isScanning ? 'listening' : 'find-again')} disabled={isScanning} onPress={start} />
        </ScrollScreen>
    );
}
