import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactElement, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { color, type Tone } from './Colors';
import Icon from './Icon';
import { Row } from './Layout';
import { fonts, MAX_FONT_SCALE } from './Typography';

export interface InputProps extends TextInputProps {
    icon?: LucideIcon;
    isInvalid?: boolean;
}

/** A sheet only moves clear of the keyboard for its own kind of input. */
export const InSheetContext = createContext(false);

const Box = styled(Row)<{ $edge: Tone }>`
    padding-left: 12px;
    border-radius: 12px;
    border-width: 1px;
    border-color: ${({ theme, $edge }) => theme[$edge]};
    background-color: ${color('control')};
`;

const styles = StyleSheet.create({
    input: { flex: 1, minWidth: 0, minHeight: 48, paddingLeft: 0, paddingRight: 12, fontFamily: fonts.medium, fontSize: 16 },
});

export default function Input({ icon, isInvalid, style, onFocus, onBlur, ...props }: InputProps): ReactElement {
    const theme = useTheme();
    const Entry = useContext(InSheetContext) ? BottomSheetTextInput : TextInput;
    const [hasFocus, setFocus] = useState(false);
    const edge = hasFocus && !props.readOnly ? 'accent' : 'control';

    return (
        <Box $edge={isInvalid ? 'red' : edge}>
            {icon && <Icon glyph={icon} />}
            <Entry
                autoCorrect={false}
                autoComplete="off"
                disableFullscreenUI
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={theme.secondary}
                cursorColor={theme.accent}
                selectionColor={theme.pressed}
                selectionHandleColor={theme.accent}
                {...props}
                style={[styles.input, { color: props.readOnly ? theme.secondary : theme.text }, style]}
                onFocus={(event) => {
                    setFocus(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocus(false);
                    onBlur?.(event);
                }}
            />
        </Box>
    );
}
