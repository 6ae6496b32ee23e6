import { type RouteProp, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Radar from 'lucide-react-native/icons/radar';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import { List } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import { getConnectionKey } from '@/instruments';
import { t } from '@/localisation';
import { SOURCE_TYPES } from '@/protocols/types';
import { useAppDispatch, useAppSelector } from '@/store';
import { chooseSource } from '@/store/settings';
import { selectInstrumentSettings } from '@/store/settings/selectors';
import { TRANSPORTS } from '@/store/settings/types';
import type { Routes } from '../../types';
import ChoiceList from '../components/ChoiceList';
import CommandTarget from '../components/CommandTarget';
import ConnectionTest from '../components/ConnectionTest';
import { ErrorCounters, SocketNotice } from '../components/LinkHealth';
import LinkRow from '../components/LinkRow';
import LockNotice from '../components/LockNotice';
import Section from '../components/Section';
import { TcpFields, UdpFields } from '../components/SourceFields';
import useSettings from '../useSettings';

interface Props {
    route: RouteProp<Routes, 'Connection'>;
}

export default function Connection({ route }: Props): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const [{ sourceType, transport, demo }, change] = useSettings();
    const instrumentSettings = useAppSelector(selectInstrumentSettings);
    const target = sourceType === 'navigation' && <CommandTarget />;

    return (
        <ScrollScreen title={t('connection')}>
            <LockNotice />
            {route.params?.showsTarget && target}
            <Button icon={Radar} title={t('find-boat')} onPress={() => navigate('FindBoat')} />
            <ChoiceList
                title={t('source')}
                choices={SOURCE_TYPES}
                value={sourceType}
                describe={(type) => ({ title: t(`source-${type}`), detail: t(`source-${type}-detail`) })}
                onChange={(type) => ifUnlocked(() => dispatch(chooseSource(type)))}
            />
            {sourceType === 'nmea' && (
                <ChoiceList
                    title={t('transport')}
                    choices={TRANSPORTS}
                    value={transport}
                    describe={(kind) => (
                        { title: t(`transport-${kind}`), detail: t(`transport-${kind}-detail`) }
                    )}
                    onChange={(kind) => change({ transport: kind })}
                />
            )}
            {instrumentSettings.network.kind === 'tcp' ? <TcpFields /> : <UdpFields />}
            <SocketNotice />
            <List>
                <SwitchRow
                    title={t('demo')}
                    detail={t('demo-detail')}
                    value={demo}
                    onChange={(isOn) => change({ demo: isOn })}
                />
            </List>
            <ErrorCounters />
            <ConnectionTest key={getConnectionKey(instrumentSettings)} />
            {!route.params?.showsTarget && target}
            <Section title={t('help')}>
                <LinkRow icon={Waypoints} title={t('sources')} onPress={() => navigate('Sources')} />
                <LinkRow icon={BookOpen} title={t('setup-guide')} onPress={() => navigate('SetupGuide')} />
            </Section>
        </ScrollScreen>
    );
}
