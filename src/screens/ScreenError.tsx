import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import { t } from '@/localisation';

/** Replaces a screen that threw while rendering. */
export default function ScreenError(): ReactElement {
    return (
        <Screen title={t('app-name')}>
            <EmptyState icon={TriangleAlert} message={t('error-screen')} />
        </Screen>
    );
}
