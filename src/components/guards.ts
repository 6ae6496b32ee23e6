import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { t } from '@/localisation';
import { useAppSelector, useAppStore } from '@/store';
import type { Feature } from '@/store/entitlement/features';
import { selectHasFeature } from '@/store/entitlement/selectors';
import { showToast } from './Toasts';

type Guard = (action: () => void) => void;

export function useHasFeature(feature: Feature): boolean {
    return useAppSelector((state) => selectHasFeature(state, feature));
}

/** Returns a guard that runs `action` if the user has `feature`, or else opens the upgrade prompt. */
export function useFeatureGuard(): (feature: Feature, action: () => void) => void {
    const store = useAppStore();
    const navigation = useNavigation();
    return useCallback((feature, action) => {
        if (selectHasFeature(store.getState(), feature)) action();
        else navigation.navigate('Upgrade', { feature });
    }, [store, navigation]);
}

/** Runs the action unless a lock is in its way, and then says which. Page lock only guards the display itself. */
export function useIfUnlocked(place: 'display' | 'elsewhere' = 'elsewhere'): Guard {
    const store = useAppStore();
    return useCallback((action) => {
        const { dataLock, pageLock } = store.getState().settings;
        if (pageLock && place === 'display') showToast('info', t('page-lock-hint'));
        else if (dataLock) showToast('info', t('data-lock-hint'));
        else action();
    }, [store, place]);
}
