import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import useBounceDetector from '@/hooks/useBounceDetector';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** Ignores bounced presses. Set it where a press cannot be undone. */
    debounced?: boolean;
}

// Being a styled part itself is what lets other styled parts extend it on every platform.
const Base = styled.Pressable``;

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });

/** The base of everything that can be tapped: a button that dims under the finger. */
export default function Touchable({ style, debounced, onPress, ...props }: TouchableProps): ReactElement {
    const [isPressed, setPressed] = useState(false);
    const detectBounce = useBounceDetector();

    const handlePress = (event: GestureResponderEvent): void => {
        const isBounce = detectBounce(event);
        if (!(debounced && isBounce)) onPress?.(event);
    };

    return (
        <Base
            role="button"
            {...props}
            onPress={handlePress}
            onPressIn={() => setPressed(true)}
            onPressOut={() => setPressed(false)}
            style={StyleSheet.flatten([style, isPressed && styles.pressed, props.disabled && styles.disabled])}
        />
    );
}
