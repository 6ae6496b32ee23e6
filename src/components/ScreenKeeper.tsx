import { useEffect } from 'react';
import useRuntime from '@/hooks/useRuntime';
import { useAppSelector } from '@/store';
import { selectSettings } from '@/store/settings/selectors';
import { barIcons } from './Colors';

/** The one owner of keep-awake and the system bars. Android may drop both while the app is away, so they are reapplied. */
export default function ScreenKeeper(): null {
    const { screen, system } = useRuntime().services;
    const { keepAwake, pageLock, palette } = useAppSelector(selectSettings);

    useEffect(() => {
        const apply = (): void => {
            screen.setKeepAwake(keepAwake);
            screen.setSystemBars({ hidden: pageLock, icons: barIcons[palette] });
        };
        apply();
        return system.onForegroundChange((inForeground) => inForeground && apply());
    }, [screen, system, keepAwake, pageLock, palette]);

    return null;
}
