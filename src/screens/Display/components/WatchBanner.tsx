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

/** Reports that nothing would be watched with the screen off. */
export default function WatchBanner(): ReactElement | null {
    const { watchState } = useRuntime();
    const state = useObservable(watchState);
    if (state === 'normal') return null;
    if (state === 'failed') return <FailureBanner />;

    const resume = { title: t('watch-resume'), onPress: () => watchState.set('normal') };
    return <Banner icon={BellOff} message={t('watch-stopped')} actions={[resume]} />;
}
