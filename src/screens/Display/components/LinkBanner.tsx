import { useNavigation } from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIfUnlocked } from '@/components/guards';
import type { NoticeProps } from '@/components/Notice';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import type { LinkProblem } from '@/live/types';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { changeSettings } from '@/store/settings';
import type { Settings } from '@/store/settings/types';
import Banner from './Banner';

type Action = NonNullable<NoticeProps['actions']>[number];

/** Says why there are no numbers, and offers the likely cure. */
export default function LinkBanner(): ReactElement | null {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked('display');
    const problem = useObservable(useRuntime().instruments.link.problem);

    const change = (title: string, changes: Partial<Settings>): Action => (
        { title, onPress: () => ifUnlocked(() => dispatch(changeSettings(changes))) }
    );
    const open = (title: string, route: 'Connection' | 'FindBoat'): Action => (
        { title, onPress: () => ifUnlocked(() => navigation.navigate(route)) }
    );

    function describe(link: LinkProblem): NoticeProps {
        switch (link.kind) {
            case 'noData':
                return {
                    icon: WifiOff,
                    message: t('banner-no-data'),
                    actions: [open(t('find-boat'), 'FindBoat'), change(t('try-demo'), { demo: true })],
                };
            case 'port':
                return {
                    icon: TriangleAlert,
                    tone: 'red',
                    message: t(`port-${link.fault}`, { ...link }),
                    actions: [open(t('change-port'), 'Connection')],
                };
            case 'boatHeard':
                return {
                    icon: Sailboat,
                    message: t('banner-boat-heard'),
                    actions: [change(t('go-live'), { demo: false, sourceType: link.sourceType })],
                };
            case 'unusable': {
                const sourceType = link.looksLike;
                if (!sourceType) return { icon: TriangleAlert, message: t('banner-unusable'), actions: [open(t('connection'), 'Connection')] };
                return {
                    icon: TriangleAlert,
                    message: t(`looks-like-${sourceType}`),
                    actions: [change(t('switch-source', { source: t(`source-${sourceType}-short`) }), { sourceType })],
                };
            }
        }
    }

    return problem && <Banner {...describe(problem)} />;
}
