import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useMemo } from 'react';
import Notice from '@/components/Notice';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import useView from '@/hooks/useView';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';

const LOW_VOLUME = 0.4;

/** Everything that would keep an alarm from being heard. */
export default function AudibilityNotices(): ReactElement {
    const { services: { sound, background }, instruments, watchState } = useRuntime();
    const isDemo = useAppSelector((state) => state.settings.demo);
    const watch = useObservable(watchState);
    const { volume, hasNotifications } = useView(useMemo(() => ({
        read: () => ({ volume: sound.getAlarmVolume(), hasNotifications: background.areNotificationsAllowed() }),
        subscribe: instruments.ticks.subscribe,
    }), [sound, background, instruments]));

    const openSettings = { title: t('open-settings'), onPress: () => background.openAppSettings() };
    return (
        <>
            {isDemo && <Notice icon={TriangleAlert} tone="red" message={t('alarms-demo')} />}
            {watch !== 'normal' && <Notice icon={BellOff} tone="red" message={t(`watch-${watch}`)} />}
            {volume < LOW_VOLUME && (
                <Notice icon={VolumeX} tone="red" message={t(volume === 0 ? 'volume-off' : 'volume-low')} />
            )}
            {!hasNotifications && <Notice icon={BellOff} message={t('notifications-off')} actions={[openSettings]} />}
        </>
    );
}
