import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from './Colors';
import { fonts } from './Typography';

interface Props {
    text: ReactNode;
    size: number;
    tone?: Tone;
    /** Inline content rendered before `text`, on the same baseline. */
    prefix?: ReactNode;
    style?: TextStyle;
    testID?: string;
}

/** Advance widths in ems. They must match the figure font, whose punctuation is narrowed (see LOOK.md). */
const DIGIT_WIDTH = 0.6;
const PUNCTUATION_WIDTHS: Partial<Record<string, number>> = { '.': 0.28, ':': 0.28, '°': 0.38, '\'': 0.24, '-': 0.36 };

// Figures are redrawn ten times a second, so they use plain styles.
const styles = StyleSheet.create({
    figure: { fontFamily: fonts.figure, includeFontPadding: false },
});

/** How wide a figure is, in multiples of its font size. */
export function figureWidth(text: string): number {
    let width = 0;
    for (let index = 0; index < text.length; index++) {
        width += PUNCTUATION_WIDTHS[text[index]] ?? DIGIT_WIDTH;
    }
    return width;
}

export default function Figure(props: Props): ReactElement {
    const { text, size, tone = 'text', prefix, style, testID = 'figure' } = props;
    const textStyle = { fontSize: size, lineHeight: size, color: useTheme()[tone], ...style };
    return (
        <Text testID={testID} allowFontScaling={false} style={[styles.figure, textStyle]}>
            {prefix}
            {text}
        </Text>
    );
}
