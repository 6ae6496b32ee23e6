import { type RouteProp, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import Field from '@/components/Field';
import { numberRule } from '@/components/Field/rules';
import { useIfUnlocked } from '@/components/guards';
import { List } from '@/components/ListRow';
import Notice from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { SOURCE_TYPES } from '@/protocols/types';
import { useAppDispatch } from '@/store';
import { chooseSource } from '@/store/settings';
import { PORT_LIMITS } from '@/store/settings/types';
import type { Routes } from '../../types';
import ChoiceList from '../components/ChoiceList';
import CommandTarget from '../components/CommandTarget';
import ConnectionTest from '../components/ConnectionTest';
import Fact from '../components/Fact';
import LinkRow from '../components/LinkRow';
import LockNotice from '../components/LockNotice';
import Section from '../components/Section';
import useSettings from '../useSettings';

function ErrorCounter(): ReactElement {
    const { droppedCount, exceptionCount } = useObservable(useRuntime().instruments.link.status);
    const tone = droppedCount > 0 ? 'amber' : 'text';
    return (
        <>
            <Fact label={t('error-counter')} value={droppedCount} tone={tone} testID="error-counter" />
            {exceptionCount > 0 && <Fact label={t('app-errors')} value={exceptionCount} tone="amber" />}
        </>
    );
}

export default function Connection({ route }: { route: RouteProp<Routes, 'Connection'> }): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const [{ sourceType, listenPort, demo, dataLock }, change] = useSettings();
    const problem = useObservable(useRuntime().instruments.link.problem);
    const target = sourceType === 'navigation' && <CommandTarget />;

    return (
        <ScrollScreen title={t('connection')}>
            <LockNotice />
            {route.params?.showsTarget && target}
            <ChoiceList
                title={t('source')}
                choices={SOURCE_TYPES}
                value={sourceType}
                describe={(source) => ({ title: t(`source-${source}`), detail: t(`source-${source}-detail`) })}
                onChange={(source) => ifUnlocked(() => dispatch(chooseSource(source)))}
            />
            <Field
                label={t('listen-port')}
                value={listenPort}
                rule={numberRule(PORT_LIMITS)}
                readOnly={dataLock}
                onCommit={(port) => change({ listenPort: port })}
            />
            {problem?.kind === 'port' && (
                <Notice
                    icon={TriangleAlert}
                    tone="red"
                    message={t(`port-${problem.fault}`, { ...problem })}
                    actions={[{ title: t('use-port', { port: problem.suggestedPort }), onPress: () => change({ listenPort: problem.suggestedPort }) }]}
                />
            )}
            <List>
                <SwitchRow title={t('demo')} detail={t('demo-detail')} value={demo} onChange={(isOn) => change({ demo: isOn })} />
            </List>
            <ErrorCounter />
            <ConnectionTest key={`${sourceType}${listenPort}`} />
            {!route.params?.showsTarget && target}
            <Section title={t('help')}>
                <LinkRow icon={Radar} title={t('find-boat')} onPress={() => navigate('FindBoat')} />
                <LinkRow icon={BookOpen} title={t('setup-guide')} onPress={() => navigate('SetupGuide')} />
            </Section>
        </ScrollScreen>
    );
}
