import { type ReactElement, useEffect, useState } from 'react';
import { RowButton } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { showToast } from '@/components/Toasts';
import { Caption } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { PRODUCT_ID, StoreError, type SubscriptionTerms } from '@/services';
import { useAppSelector } from '@/store';
import { selectIsSubscribed } from '@/store/entitlement/selectors';

type StoreRequest = 'purchase' | 'restore' | 'manage';
type TermsState = SubscriptionTerms | 'waiting' | 'unknown';

function describeTerms(terms: TermsState, hasTrial: boolean): string {
    if (typeof terms === 'string') return t(`price-${terms}`);

    const { price, freeTrial } = terms;
    if (!hasTrial || !freeTrial) return t('price', { price });
    return t('price-trial', { price, period: t(`period-${freeTrial.unit}`, { count: freeTrial.count }) });
}

/** The price, Buy and Restore. What they grant reaches the store through the service's `onChange`. */
export default function Purchase(): ReactElement {
    const { entitlement } = useRuntime().services;
    const isSubscribed = useAppSelector(selectIsSubscribed);
    const [terms, setTerms] = useState<TermsState>('waiting');
    const [busyWith, setBusyWith] = useState<StoreRequest | null>(null);

    const hasTrial = typeof terms === 'object' && terms.freeTrial !== null && !isSubscribed;

    useEffect(() => {
        entitlement.getTerms(PRODUCT_ID).then(setTerms, () => setTerms('unknown'));
    }, [entitlement]);

    const sendRequest = async (request: StoreRequest): Promise<void> => {
        setBusyWith(request);
        try {
            const outcome = await entitlement[request](PRODUCT_ID);
            const isGranted = outcome === 'purchased' || outcome === 'restored';
            if (outcome && outcome !== 'cancelled') {
                showToast(isGranted ? 'success' : 'info', t(`store-${outcome}`), 'top');
            }
        } catch (error) {
            showToast('error', t(`store-${error instanceof StoreError ? error.fault : 'unreachable'}`), 'top');
        }
        setBusyWith(null);
    };

    const renderButton = (request: StoreRequest, title: string = t(request)): ReactElement => (
        <RowButton
            variant={request === 'purchase' ? 'filled' : 'normal'}
            title={busyWith === request ? t('store-waiting') : title}
            disabled={busyWith !== null}
            onPress={() => sendRequest(request)}
        />
    );

    return (
        <Stack $gap={12}>
            <Caption>{describeTerms(terms, hasTrial)}</Caption>
            <Row>
                {renderButton('restore')}
                {isSubscribed
                    ? renderButton('manage')
                    : renderButton('purchase', t(hasTrial ? 'start-trial' : 'purchase'))}
            </Row>
        </Stack>
    );
}
