import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import Banner from './Banner';

function FailureBanner(): ReactElement | null {
    const [isDismissed, setDismissed] = useState(false);
    const dismiss = { title: t('dismiss'), onPress: () => setDismissed(true) };
    return isDismissed ? null : <Banner icon={BellOff} message={t('watch-failed')} actions={[dismiss]} />;
}

/** Reports that the background service could not start. */
export default function WatchBanner(): ReactElement | null {
    return useObservable(useRuntime().watchState) === 'failed' ? <FailureBanner /> : null;
}
