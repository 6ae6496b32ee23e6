import { type ReactElement, useEffect, useState } from 'react';
import { RowButton } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { showToast } from '@/components/Toasts';
import { Caption } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { PRODUCT_ID, StoreError } from '@/services';
import { useAppSelector } from '@/store';
import { selectIsSubscribed } from '@/store/entitlement/selectors';

type Errand = 'purchase' | 'restore' | 'manage';

/** The price, Buy and Restore. What they grant reaches the store through the service's `onChange`. */
export default function Purchase(): ReactElement {
    const { entitlement } = useRuntime().services;
    const isSubscribed = useAppSelector(selectIsSubscribed);
    const [terms, setTerms] = useState(t('price-waiting'));
    const [busyWith, setBusyWith] = useState<Errand | null>(null);

    useEffect(() => {
        entitlement.getPrice(PRODUCT_ID).then((price) => t('price', { price }), () => t('price-unknown')).then(setTerms);
    }, [entitlement]);

    const run = async (errand: Errand): Promise<void> => {
        setBusyWith(errand);
        try {
            const outcome = await entitlement[errand](PRODUCT_ID);
            const isGranted = outcome === 'purchased' || outcome === 'restored';
            if (outcome && outcome !== 'cancelled') showToast(isGranted ? 'success' : 'info', t(`store-${outcome}`), 'top');
        } catch (error) {
            showToast('error', t(`store-${error instanceof StoreError ? error.fault : 'unreachable'}`), 'top');
        }
        setBusyWith(null);
    };

    const button = (errand: Errand): ReactElement => (
        <RowButton
            variant={errand === 'purchase' ? 'filled' : 'normal'}
            title={t(busyWith === errand ? 'store-waiting' : errand)}
            disabled={busyWith !== null}
            onPress={() => run(errand)}
        />
    );

    return (
        <Stack $gap={12}>
            <Caption>{terms}</Caption>
            <Row>{button('restore')}{button(isSubscribed ? 'manage' : 'purchase')}</Row>
        </Stack>
    );
}
