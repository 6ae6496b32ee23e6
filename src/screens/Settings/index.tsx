import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Share2 from 'lucide-react-native/icons/share-2';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Timer from 'lucide-react-native/icons/timer';
import Waypoints from 'lucide-react-native/icons/waypoints';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useFeatureGuard, useHasFeature, useIfUnlocked } from '@/components/guards';
import { ScrollScreen } from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectArmedRules } from '@/store/alarms/selectors';
import { changeSettings } from '@/store/settings';
import { selectInstrumentSettings, selectSettings } from '@/store/settings/selectors';
import LinkRow from './components/LinkRow';
import Section from './components/Section';
import describeConnection from './describeConnection';

export default function Settings(): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const requireFeature = useFeatureGuard();
    const settings = useAppSelector(selectSettings);
    const hasPages = useHasFeature('pages');
    const armedCount = useAppSelector(selectArmedRules).length;
    const canFollowRace = useHasFeature('followRace');
    const { network, format } = useAppSelector(selectInstrumentSettings);
    const source = describeConnection(network, format);
    const units = [settings.speedUnit, settings.depthUnit, t(`north-${settings.north}`)].join(' · ');

    const handleVolumeKeys = (volumeKeysTurnPages: boolean): void => {
        requireFeature('pages', () => dispatch(changeSettings({ volumeKeysTurnPages })));
    };

    return (
        <ScrollScreen title={t('settings')}>
            <Section title={t('section-boat')}>
                <LinkRow icon={Wifi} title={t('connection')} detail={settings.demo ? t('demo') : source} onPress={() => navigate('Connection')} />
                <LinkRow icon={Waypoints} title={t('sources')} onPress={() => navigate('Sources')} />
                <LinkRow
                    icon={Sailboat}
                    title={t('boat')}
                    detail={t('boat-detail')}
                    onPress={() => requireFeature('boat', () => navigate('Boat'))}
                />
                <LinkRow icon={Ruler} title={t('units')} detail={units} onPress={() => navigate('Units')} />
            </Section>
            <Section title={t('section-layout')}>
                <LinkRow icon={LayoutGrid} title={t('pages')} onPress={() => ifUnlocked(() => navigate('PageEditor'))} />
                <LinkRow icon={Share2} title={t('share-layout')} onPress={() => navigate('ShareLayout')} />
                <SwitchRow
                    icon={Route}
                    title={t('follow-race')}
                    detail={t('follow-race-detail')}
                    value={settings.followRace}
                    isLocked={!canFollowRace}
                    onChange={(followRace) => ifUnlocked(() => requireFeature('followRace', () => dispatch(changeSettings({ followRace }))))}
                />
            </Section>
            <Section title={t('section-deck')}>
                <LinkRow
                    icon={Bell}
                    title={t('alarms')}
                    detail={t('alarms-armed', { count: armedCount })}
                    onPress={() => requireFeature('alarms', () => navigate('Alarms'))}
                />
                <LinkRow
                    icon={Timer}
                    title={t('start-settings')}
                    onPress={() => requireFeature('start', () => navigate('StartSettings'))}
                />
                <LinkRow icon={SunMoon} title={t('palette')} detail={t(`palette-${settings.palette}`)} onPress={() => navigate('Palette')} />
                <SwitchRow
                    icon={Lightbulb}
                    title={t('keep-awake')}
                    value={settings.keepAwake}
                    onChange={(keepAwake) => dispatch(changeSettings({ keepAwake }))}
                />
                <SwitchRow
                    icon={Lock}
                    title={t('data-lock')}
                    detail={t('data-lock-detail')}
                    value={settings.dataLock}
                    onChange={(dataLock) => dispatch(changeSettings({ dataLock }))}
                />
                <SwitchRow
                    icon={Volume2}
                    title={t('volume-keys')}
                    detail={t('volume-keys-detail')}
                    value={settings.volumeKeysTurnPages}
                    isLocked={!hasPages}
                    onChange={handleVolumeKeys}
                />
                <LinkRow icon={Pin} title={t('pinning')} onPress={() => navigate('Pinning')} />
            </Section>
            <Section title={t('app-name')}>
                <LinkRow
                    icon={BadgeCheck}
                    title={t('subscription')}
                    detail={t(canFollowRace ? 'status-active' : 'status-free')}
                    onPress={() => navigate('Subscription')}
                />
                <LinkRow icon={Info} title={t('about')} onPress={() => navigate('About')} />
            </Section>
        </ScrollScreen>
    );
}
