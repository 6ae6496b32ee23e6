import { useNavigation } from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useIfUnlocked } from '@/components/guards';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeSettings } from '@/store/settings';
import { selectInstrumentSettings } from '@/store/settings/selectors';
import type { Settings } from '@/store/settings/types';
import describeDiagnosis from '../../describeDiagnosis';
import useTryDemo from '../useTryDemo';
import Banner from './Banner';

/** Says why there are no values, and offers the remedy. */
export default function LinkBanner(): ReactElement | null {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked('display');
    const tryDemo = useTryDemo();
    const problem = useObservable(useRuntime().instruments.link.problem);
    const transport = useAppSelector((state) => selectInstrumentSettings(state).network.kind);
    if (!problem) return null;

    const applySettings = (changes: Partial<Settings>): void => {
        ifUnlocked(() => dispatch(changeSettings(changes)));
    };
    const openScreen = (route: 'Connection' | 'FindBoat'): void => {
        ifUnlocked(() => navigation.navigate(route));
    };

    if (problem.kind === 'boatHeard') {
        const { sourceType } = problem;
        const goLive = {
            title: t('go-live'),
            onPress: () => applySettings({ demo: false, sourceType, transport }),
        };
        return <Banner icon={Sailboat} message={t('banner-boat-heard')} actions={[goLive]} />;
    }

    const notice = describeDiagnosis(problem, applySettings);
    if (problem.kind === 'noData') {
        const actions = [
            { title: t('find-boat'), onPress: () => openScreen('FindBoat') },
            { title: t('try-demo'), onPress: () => ifUnlocked(tryDemo) },
        ];
        return <Banner {...notice} message={t('banner-no-data')} actions={actions} />;
    }
    // A new port must also be set at the source, so it is changed on the Connection screen.
    if (problem.kind === 'port' || !notice.actions) {
        const title = t(problem.kind === 'port' ? 'change-port' : 'connection');
        return <Banner {...notice} actions={[{ title, onPress: () => openScreen('Connection') }]} />;
    }
    return <Banner {...notice} />;
}
