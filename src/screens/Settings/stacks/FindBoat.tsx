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
import useSurvey from '@/hooks/useSurvey';
import { type Finding, searchPorts, USUAL_PORTS } from '@/live/link/survey';
import { t } from '@/localisation';
import LinkRow from '../components/LinkRow';
import LockNotice from '../components/LockNotice';
import Section from '../components/Section';
import useSettings from '../useSettings';

export default function FindBoat(): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked();
    const { ports } = useRuntime().instruments;
    const [{ listenPort }, change] = useSettings();
    const { report, isListening, start } = useSurvey(useCallback(() => searchPorts(ports, listenPort), [ports, listenPort]), true);
    const { findings = [], busyPorts = [] } = report ?? {};

    const handleChoose = ({ sourceType, port }: Finding): void => ifUnlocked(() => {
        change({ sourceType, listenPort: port, demo: false });
        navigation.dispatch(StackActions.popToTop());
    });

    return (
        <ScrollScreen title={t('find-boat')}>
            <LockNotice />
            <Prose>{t('find-intro', { ports: USUAL_PORTS.join(', ') })}</Prose>
            {findings.length > 0 && (
                <Section title={t('find-heard')}>
                    {findings.map((finding) => (
                        <LinkRow
                            key={`${finding.sourceType}${finding.port}`}
                            icon={Sailboat}
                            title={t('source-on-port', { source: t(`source-${finding.sourceType}`), port: finding.port })}
                            detail={t('find-detail', { count: finding.channels, address: finding.address })}
                            onPress={() => handleChoose(finding)}
                        />
                    ))}
                </Section>
            )}
            {findings.length === 0 && !isListening && (
                <Notice
                    icon={WifiOff}
                    message={t('find-nothing')}
                    actions={[{ title: t('setup-guide'), onPress: () => navigation.navigate('SetupGuide') }]}
                />
            )}
            {busyPorts.length > 0 && <Caption>{t('find-busy', { ports: busyPorts.join(', ') })}</Caption>}
            <Button title={t(isListening ? 'listening' : 'find-again')} disabled={isListening} onPress={start} />
        </ScrollScreen>
    );
}
