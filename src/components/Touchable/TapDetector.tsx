import type { PropsWithChildren, ReactElement } from 'react';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

interface Props {
    isEnabled: boolean;
    onTouchStart(): void;
    onTouchEnd(): void;
    onTap(x: number, y: number): void;
}

/** A longer touch is released, so that a drop of water on the control does not block it. */
const MAX_TAP_DURATION_MS = 1500;
const MAX_TAP_DISTANCE_DP = 40;

/**
 * Detects taps on its child while other pointers are down. Android's responder system assigns
 * every pointer to the view under the first one, whereas gesture-handler hit-tests each pointer.
 */
export default function TapDetector(props: PropsWithChildren<Props>): ReactElement {
    const { isEnabled, onTouchStart, onTouchEnd, onTap, children } = props;
    const handleActivate = (event: { absoluteX: number; absoluteY: number }): void => {
        onTap(event.absoluteX, event.absoluteY);
    };
    const gesture = useTapGesture({
        enabled: isEnabled,
        maxDuration: MAX_TAP_DURATION_MS,
        maxDistance: MAX_TAP_DISTANCE_DP,
        runOnJS: true,
        onBegin: onTouchStart,
        onActivate: handleActivate,
        onFinalize: onTouchEnd,
    });
    return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
