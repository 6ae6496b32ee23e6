import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type TapGesture, useTapGesture } from 'react-native-gesture-handler';
import { hideToast } from '@/components/Toasts';
import useBack from '@/hooks/useBack';
import { useAppSelector } from '@/store';
import { after } from '@/utility/timers';

interface ToolbarRequest {
    isToolbarVisible: boolean;
    twoFingerTap: TapGesture;
}

/** Under page lock the toolbar hides again by itself, in case spray requested it. */
const TOOLBAR_TIMEOUT_MS = 8000;
const MAX_TAP_DURATION_MS = 2000;

/** Under page lock, shows the toolbar for a while after each two-finger tap or Back. */
export default function useToolbarRequest(): ToolbarRequest {
    const isFocused = useIsFocused();
    const pageLock = useAppSelector((state) => state.settings.pageLock);
    const [requestCount, setRequestCount] = useState(0);

    const handleRequest = (): void => {
        // On Android the first finger also presses a tile, which shows the page lock hint.
        hideToast();
        setRequestCount((count) => count + 1);
    };
    const twoFingerTap = useTapGesture({
        enabled: pageLock,
        minPointers: 2,
        maxDistance: 40,
        maxDuration: MAX_TAP_DURATION_MS,
        // Otherwise a one-finger tap just before would count as the first of a series.
        maxDelay: 1,
        runOnJS: true,
        onActivate: handleRequest,
    });
    useBack(pageLock && isFocused, handleRequest);

    useEffect(() => {
        if (requestCount === 0) return undefined;
        return after(pageLock ? TOOLBAR_TIMEOUT_MS : 0, () => setRequestCount(0));
    }, [requestCount, pageLock]);

    return { isToolbarVisible: !pageLock || requestCount > 0, twoFingerTap };
}
