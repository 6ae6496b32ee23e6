import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import ErrorBoundary from '@/components/ErrorBoundary';
import { useIfUnlocked } from '@/components/guards';
import { Fill } from '@/components/Layout';
import { SafeGround } from '@/components/Screen';
import { hideToast } from '@/components/Toasts';
import useBack from '@/hooks/useBack';
import { IsCoveredContext } from '@/hooks/useIsRendering';
import { useAppSelector } from '@/store';
import { after } from '@/utility/timers';
import MobBanner from '../Commands/components/MobBanner';
import { MODAL_ROUTES } from '../types';
import BoatChoiceBanner from './components/BoatChoiceBanner';
import LinkBanner from './components/LinkBanner';
import Pager from './components/Pager';
import StorageBanner from './components/StorageBanner';
import Toolbar from './components/Toolbar';
import TopBar from './components/TopBar';
import type { PageProps } from './types';

/** Under page lock the toolbar hides again by itself, in case it was spray that called it up. */
const TOOLBAR_MS = 8000;

export default function Display(): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked('display');
    const isFocused = useIsFocused();
    const isCovered = useNavigationState(({ routes }) => (
        routes.slice(1).some(({ name }) => !MODAL_ROUTES.includes(name))
    ));
    const pageLock = useAppSelector((state) => state.settings.pageLock);
    const [isToolbarRequested, setToolbarRequested] = useState(false);
    const hasToolbar = !pageLock || isToolbarRequested;

    const handleShowToolbar = useCallback(() => {
        // On Android the first finger of the tap also presses a tile, which shows the page lock hint.
        hideToast();
        setToolbarRequested(true);
    }, []);
    const twoFingerTap = useTapGesture({
        enabled: pageLock,
        minPointers: 2,
        maxDistance: 40,
        // Otherwise a one-finger tap just before would count as the first of a series, and spoil it.
        maxDelay: 1,
        runOnJS: true,
        onActivate: handleShowToolbar,
    });
    useBack(pageLock && isFocused, handleShowToolbar);

    useEffect(() => {
        if (!isToolbarRequested) return undefined;
        return after(pageLock ? TOOLBAR_MS : 0, () => setToolbarRequested(false));
    }, [isToolbarRequested, pageLock]);

    const handleEdit = useCallback<PageProps['onEdit']>((tile) => ifUnlocked(() => {
        if (tile) navigation.navigate('TileEditor', tile);
        else navigation.navigate('PageEditor');
    }), [ifUnlocked, navigation]);

    return (
        <IsCoveredContext value={isCovered}>
            <SafeGround>
                <GestureDetector gesture={twoFingerTap}>
                    <Fill collapsable={false}>
                        <TopBar onEditPage={handleEdit} />
                        <MobBanner />
                        <ErrorBoundary fallback={null}>
                            <StorageBanner />
                            <LinkBanner />
                            <BoatChoiceBanner />
                        </ErrorBoundary>
                        <ErrorBoundary><Pager onEdit={handleEdit} /></ErrorBoundary>
                    </Fill>
                </GestureDetector>
                {hasToolbar && <Toolbar />}
            </SafeGround>
        </IsCoveredContext>
    );
}
