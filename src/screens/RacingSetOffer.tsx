import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ComponentType, ReactElement } from 'react';
import { useIfUnlocked } from '@/components/guards';
import Notice, { type NoticeProps } from '@/components/Notice';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { declineRacingSet } from '@/store/entitlement';
import { selectIsRacingSetOffered } from '@/store/entitlement/selectors';
import { RACING_SET } from '@/store/pages/templates';
import useAddTemplates from './useAddTemplates';

interface Props {
    container?: ComponentType<NoticeProps>;
    onAdded?(): void;
}

/** Offers the racing pages to a new subscriber. */
export default function RacingSetOffer(props: Props): ReactElement | null {
    const { container: Container = Notice, onAdded } = props;
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const addTemplates = useAddTemplates();
    const isOffered = useAppSelector(selectIsRacingSetOffered);
    if (!isOffered) return null;

    const handleAdd = (): void => ifUnlocked(() => {
        if (addTemplates(RACING_SET)) onAdded?.();
    });
    return (
        <Container
            icon={Sailboat}
            tone="accent"
            message={t('racing-set-offer')}
            actions={[
                { title: t('not-now'), onPress: () => dispatch(declineRacingSet()) },
                { title: t('racing-set-accept'), onPress: handleAdd },
            ]}
        />
    );
}
