import { useEffect } from 'react';
import useRuntime from '@/hooks/useRuntime';
import { useAppSelector } from '@/store';
import { selectSettings } from '@/store/settings/selectors';
import { barIcons } from './Colors';

/** The one owner of the window's settings. A new Activity lacks them, so they are reapplied. */
export default function ScreenKeeper(): null {
    const { screen, system } = useRuntime().services;
    const { keepAwake, pageLock, palette } = useAppSelector(selectSettings);
    const brightness = useAppSelector((state) => state.dimmer.brightness);

    useEffect(() => {
        const apply = (): void => {
            screen.setKeepAwake(keepAwake);
            screen.setBrightness(brightness);
            screen.setSystemBars({ hidden: pageLock, icons: barIcons[palette] });
        };
        apply();
        return system.onForegroundChange((inForeground) => inForeground && apply());
    }, [screen, system, keepAwake, brightness, pageLock, palette]);

    return null;
}
