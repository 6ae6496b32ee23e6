import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectIsSubscribed } from '@/store/entitlement/selectors';
import Benefits from '../Settings/components/Benefits';
import Purchase from '../Settings/components/Purchase';

/** The one prompt that every locked choice leads to. Once the purchase is made it gets out of the way. */
export default function Upgrade(): ReactElement {
    const { goBack } = useNavigation();
    const isSubscribed = useAppSelector(selectIsSubscribed);

    useEffect(() => {
        if (isSubscribed) goBack();
    }, [isSubscribed, goBack]);

    return (
        <Dialog title={t('upgrade-title')} onClose={goBack}>
            <Benefits />
            <Purchase />
            <Button variant="plain" tone="secondary" title={t('not-now')} onPress={goBack} />
        </Dialog>
    );
}
