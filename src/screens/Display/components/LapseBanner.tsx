import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useIfUnlocked } from '@/components/guards';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectAlarmRules } from '@/store/alarms/selectors';
import { dismissLapseNotice } from '@/store/entitlement';
import { selectHasLapsed } from '@/store/entitlement/selectors';
import Banner from './Banner';

export default function LapseBanner(): ReactElement | null {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked('display');
    const hasLapsed = useAppSelector(selectHasLapsed);
    const isDismissed = useAppSelector((state) => state.entitlement.isLapseNoticeDismissed);
    const hadAlarms = useAppSelector(selectAlarmRules).some(({ isArmed }) => isArmed);
    if (!hasLapsed || isDismissed) return null;

    const handleRenew = (): void => ifUnlocked(() => navigation.navigate('Subscription'));
    return (
        <Banner
            icon={Lock}
            message={hadAlarms ? `${t('banner-lapsed')} ${t('banner-lapsed-alarms')}` : t('banner-lapsed')}
            actions={[
                { title: t('dismiss'), onPress: () => dispatch(dismissLapseNotice()) },
                { title: t('renew'), onPress: handleRenew },
            ]}
        />
    );
}
