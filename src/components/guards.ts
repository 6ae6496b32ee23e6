import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { t } from '@/localisation';
import { useAppStore } from '@/store';
import { selectIsSubscribed } from '@/store/entitlement/selectors';
import { showToast } from './Toasts';

type Guard = (action: () => void) => void;

/** Runs the action for a subscriber, and shows anyone else the upgrade prompt. */
export function useIfSubscribed(): Guard {
    const store = useAppStore();
    const navigation = useNavigation();
    return useCallback((action) => {
        if (selectIsSubscribed(store.getState())) action();
        else navigation.navigate('Upgrade');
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
