import { type ReactElement, useState } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

// Being a styled part itself is what lets other styled parts extend it on every platform.
const Base = styled.Pressable``;

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });

/** The base of everything that can be tapped: a button that dims under the finger. */
export default function Touchable({ style, ...props }: TouchableProps): ReactElement {
    const [isPressed, setPressed] = useState(false);
    return (
        <Base
            role="button"
            {...props}
            onPressIn={() => setPressed(true)}
            onPressOut={() => setPressed(false)}
            style={StyleSheet.flatten([style, isPressed && styles.pressed, props.disabled && styles.disabled])}
        />
    );
}
