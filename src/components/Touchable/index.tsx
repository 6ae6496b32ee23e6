import { type ReactElement, useRef, useState } from 'react';
import {
    type GestureResponderEvent, type PressableProps, type StyleProp, StyleSheet, type ViewStyle,
} from 'react-native';
import styled from 'styled-components/native';
import useBounceDetector, { type Press } from '@/hooks/useBounceDetector';
import useRuntime from '@/hooks/useRuntime';
import TapDetector from './TapDetector';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    style?: StyleProp<ViewStyle>;
    /** For keys and steppers: accepts a press right after a press on any repeatable control. */
    isRepeatable?: boolean;
    /** For controls used while racing: works while another touch rests on the screen. */
    isMultiTouch?: boolean;
    dimsWhenPressed?: boolean;
    onPress?(): void;
}

// Being a styled part itself is what lets other styled parts extend it on every platform.
const Base = styled.Pressable``;

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });

/** The base of every control. It dims while pressed, and ignores the bounce of a press. */
export default function Touchable({
    style, isRepeatable = false, isMultiTouch, dimsWhenPressed = true, onPress, ...props
}: TouchableProps): ReactElement {
    const { clock } = useRuntime().services;
    const detectBounce = useBounceDetector();
    const [isDimmed, setDimmed] = useState(false);
    const touchStartedAt = useRef<number | null>(null);

    const handleTouchStart = (): void => {
        touchStartedAt.current = clock.now();
        setDimmed(dimsWhenPressed);
    };
    const handleTouchEnd = (): void => setDimmed(false);

    const submitPress = (press: Omit<Press, 'startedAt'>): void => {
        const startedAt = touchStartedAt.current ?? clock.now();
        touchStartedAt.current = null;
        if (!detectBounce({ ...press, startedAt })) onPress?.();
    };

    // With `isMultiTouch`, TapDetector may have reported this same touch already.
    const handlePress = ({ nativeEvent }: GestureResponderEvent): void => submitPress({
        x: nativeEvent.pageX,
        y: nativeEvent.pageY,
        isRepeatable: isRepeatable && !isMultiTouch,
    });

    const stateStyles = [isDimmed && styles.pressed, props.disabled && styles.disabled];
    const pressable = (
        <Base
            role="button"
            {...props}
            onPress={handlePress}
            onPressIn={handleTouchStart}
            onPressOut={handleTouchEnd}
            style={StyleSheet.flatten([style, stateStyles])}
        />
    );
    if (!isMultiTouch) return pressable;

    return (
        <TapDetector
            isEnabled={!props.disabled}
            onTouchStart={handleTouchStart}
            onTouchEnd={handleTouchEnd}
            onTap={(x, y) => submitPress({ x, y, isRepeatable })}
        >
            {pressable}
        </TapDetector>
    );
}
