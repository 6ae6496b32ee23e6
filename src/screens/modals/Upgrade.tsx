import { type RouteProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import AlarmBanner from '@/components/AlarmBanner';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import { Prose } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectIsSubscribed } from '@/store/entitlement/selectors';
import Benefits from '../Settings/components/Benefits';
import Purchase from '../Settings/components/Purchase';
import type { Routes } from '../types';

/** The one prompt that every locked choice leads to. Once the purchase is made it gets out of the way. */
export default function Upgrade({ route }: { route: RouteProp<Routes, 'Upgrade'> }): ReactElement {
    const { feature } = route.params;
    const { goBack } = useNavigation();
    const isSubscribed = useAppSelector(selectIsSubscribed);
    const isNmea = useAppSelector((state) => state.settings.sourceType === 'nmea');

    useEffect(() => {
        if (isSubscribed) goBack();
    }, [isSubscribed, goBack]);

    return (
        <Dialog title={t('upgrade-title', { feature: t(`feature-${feature}`) })} onClose={goBack}>
            <AlarmBanner />
            {feature === 'comparisons' && isNmea && <Prose>{t('upgrade-nmea-targets')}</Prose>}
            <Benefits />
            <Purchase />
            <Button variant="plain" tone="secondary" title={t('not-now')} onPress={goBack} />
        </Dialog>
    );
}
