import type { ReactElement } from 'react';
import Button from '@/components/Button';
import { ScrollScreen } from '@/components/Screen';
import { showToast } from '@/components/Toasts';
import { Prose } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import Steps from '../components/Steps';

export default function Pinning(): ReactElement {
    const { system } = useRuntime().services;
    const handleOpen = (): Promise<void> => system.openPinningSettings().catch(() => showToast('error', t('pinning-failed')));

    return (
        <ScrollScreen title={t('pinning')}>
            <Prose>{t('pinning-intro')}</Prose>
            <Steps text={t('pinning-steps')} />
            <Button variant="filled" title={t('pinning-open')} onPress={handleOpen} />
        </ScrollScreen>
    );
}
