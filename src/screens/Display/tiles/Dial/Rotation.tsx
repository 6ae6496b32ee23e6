import { memo, type PropsWithChildren, type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    type SharedValue, useAnimatedStyle, useSharedValue, withTiming,
} from 'react-native-reanimated';
import { wrap180 } from '@/channels/angles';

type ViewProps = PropsWithChildren<{ testID: string }>;

/** A smaller change is applied at once. Animating each packet would draw 60 frames a second. */
const MIN_ANIMATED_DEGREES = 8;
const ANIMATION = { duration: 200 };

const styles = StyleSheet.create({ layer: { position: 'absolute', alignSelf: 'center' } });

const RotatedView = memo(function AnimatedRotation(
    { angle, ...props }: ViewProps & { angle: SharedValue<number> },
): ReactElement {
    const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
    return <Animated.View {...props} style={[styles.layer, rotation]} />;
});

/** Rotates its children clockwise about their centre, the short way round. Memoize `children`. */
export default function Rotation({ degrees, ...props }: ViewProps & { degrees: number }): ReactElement {
    const unwrappedDegrees = useRef(degrees);
    const angle = useSharedValue(degrees);

    useLayoutEffect(() => {
        const change = wrap180(degrees - unwrappedDegrees.current);
        const target = unwrappedDegrees.current + change;
        unwrappedDegrees.current = target;
        angle.set(Math.abs(change) < MIN_ANIMATED_DEGREES ? target : withTiming(target, ANIMATION));
    }, [degrees, angle]);

    return <RotatedView {...props} angle={angle} />;
}
