import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/Screen';
import { Label, Prose } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectHasLapsed, selectHiddenPageCount, selectIsSubscribed } from '@/store/entitlement/selectors';
import RacingSetOffer from '../../RacingSetOffer';
import Benefits from '../components/Benefits';
import Fact from '../components/Fact';
import Purchase from '../components/Purchase';

export default function Subscription(): ReactElement {
    const navigation = useNavigation();
    const isSubscribed = useAppSelector(selectIsSubscribed);
    const hidden = useAppSelector(selectHiddenPageCount);
    const inactiveStatus = useAppSelector(selectHasLapsed) ? 'lapsed' : 'free';
    const status = isSubscribed ? 'active' : inactiveStatus;

    return (
        <ScrollScreen title={t('subscription')}>
            <Fact label={t('status')} value={t(`status-${status}`)} tone={isSubscribed ? 'accent' : 'text'} testID="subscription-status" />
            <Prose>{t(`status-${status}-detail`)}</Prose>
            {hidden > 0 && <Prose $tone="text">{t('pages-hidden', { count: hidden })}</Prose>}
            <RacingSetOffer onAdded={() => navigation.dispatch(StackActions.popToTop())} />
            <Label>{t('subscription-opens')}</Label>
            <Benefits />
            <Purchase />
        </ScrollScreen>
    );
}
