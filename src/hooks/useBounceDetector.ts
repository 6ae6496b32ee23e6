import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import useRuntime from './useRuntime';

const BOUNCE_INTERVAL_MS = 500;
const BOUNCE_RADIUS_DP = 24;

/** Shared by all controls: a press that closes a dialog or opens a screen can bounce onto the control that replaces it. */
let lastGlobalPress = { at: -Infinity, x: 0, y: 0 };

/**
 * Returns a function that records a press and reports whether it is a bounce: a press within `BOUNCE_INTERVAL_MS` of the
 * previous one, on the same control or at the same screen position.
 */
export default function useBounceDetector(): (event: GestureResponderEvent) => boolean {
    const { clock } = useRuntime().services;
    const lastOwnPressAt = useRef(-Infinity);

    return ({ nativeEvent: { pageX, pageY } }) => {
        const now = clock.now();
        const distance = Math.hypot(pageX - lastGlobalPress.x, pageY - lastGlobalPress.y);
        if (now - lastOwnPressAt.current < BOUNCE_INTERVAL_MS) return true;
        if (now - lastGlobalPress.at < BOUNCE_INTERVAL_MS && distance < BOUNCE_RADIUS_DP) return true;

        lastOwnPressAt.current = now;
        lastGlobalPress = { at: now, x: pageX, y: pageY };
        return false;
    };
}
