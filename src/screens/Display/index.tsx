import { useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import AlarmBanner from '@/components/AlarmBanner';
import ErrorBoundary from '@/components/ErrorBoundary';
import { useIfUnlocked } from '@/components/guards';
import { Fill } from '@/components/Layout';
import { SafeGround } from '@/components/Screen';
import useIsLandscape from '@/hooks/useIsLandscape';
import { IsCoveredContext } from '@/hooks/useIsRendering';
import MobBanner from '../Mob/MobBanner';
import RacingSetOffer from '../RacingSetOffer';
import ResultBanner from '../Start/ResultBanner';
import { MODAL_ROUTES } from '../types';
import Banner from './components/Banner';
import BoatChoiceBanner from './components/BoatChoiceBanner';
import LapseBanner from './components/LapseBanner';
import LinkBanner from './components/LinkBanner';
import Pager from './components/Pager';
import StorageBanner from './components/StorageBanner';
import TargetBanner from './components/TargetBanner';
import Toolbar from './components/Toolbar';
import TopBar from './components/TopBar';
import WatchBanner from './components/WatchBanner';
import type { PageProps } from './types';
import useToolbarRequest from './useToolbarRequest';
import useVolumeKeys from './useVolumeKeys';

export default function Display(): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked('display');
    const isCovered = useNavigationState(({ routes }) => (
        routes.slice(1).some(({ name }) => !MODAL_ROUTES.includes(name))
    ));
    const { isToolbarVisible, twoFingerTap } = useToolbarRequest();
    const isLandscape = useIsLandscape();
    useVolumeKeys();

    const handleEdit = useCallback<PageProps['onEdit']>((tile) => ifUnlocked(() => {
        if (tile) navigation.navigate('TileEditor', tile);
        else navigation.navigate('PageEditor');
    }), [ifUnlocked, navigation]);

    return (
        <IsCoveredContext value={isCovered}>
            <SafeGround isRow={isLandscape}>
                <GestureDetector gesture={twoFingerTap}>
                    <Fill collapsable={false}>
                        <TopBar onEditPage={handleEdit} />
                        <MobBanner />
                        <ErrorBoundary fallback={null}><AlarmBanner /></ErrorBoundary>
                        <ErrorBoundary fallback={null}>
                            <StorageBanner />
                            <WatchBanner />
                            <LinkBanner />
                            <ResultBanner />
                            <BoatChoiceBanner />
                            <TargetBanner />
                            <LapseBanner />
                            <RacingSetOffer container={Banner} />
                        </ErrorBoundary>
                        <ErrorBoundary><Pager onEdit={handleEdit} /></ErrorBoundary>
                    </Fill>
                </GestureDetector>
                {isToolbarVisible && <Toolbar />}
            </SafeGround>
        </IsCoveredContext>
    );
}
