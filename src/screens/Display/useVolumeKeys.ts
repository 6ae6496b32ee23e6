import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useRuntime from '@/hooks/useRuntime';
import { useAppSelector } from '@/store';
import { selectCurrentPage, selectVisiblePages } from '@/store/entitlement/selectors';
import { showPage } from '@/store/pages';

/** With the setting on, the volume keys turn pages while the display has the focus. */
export default function useVolumeKeys(): void {
    const { store, services: { system } } = useRuntime();
    const isFocused = useIsFocused();
    const isEnabled = useAppSelector((state) => (
        state.settings.volumeKeysTurnPages && selectVisiblePages(state).length > 1
    ));

    useEffect(() => {
        if (!isEnabled || !isFocused) return undefined;
        return system.captureVolumeKeys((key) => {
            const pages = selectVisiblePages(store.getState());
            const index = pages.indexOf(selectCurrentPage(store.getState()));
            const step = key === 'down' ? 1 : -1;
            store.dispatch(showPage(pages[(index + step + pages.length) % pages.length].id));
        });
    }, [isEnabled, isFocused, store, system]);
}
