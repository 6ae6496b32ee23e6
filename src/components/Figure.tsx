import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from './Colors';
import { fonts } from './Typography';

interface Props {
    text: string;
    size: number;
    tone?: Tone;
    /** Inline content rendered before `text`, on the same baseline. */
    prefix?: ReactNode;
    style?: TextStyle;
}

/** Widths in ems. Digits are monospaced; punctuation is set in the proportional cut of the same face, to take less room. */
const DIGIT_WIDTH = 0.6;
const NARROW_WIDTHS: Partial<Record<string, number>> = { '.': 0.274, ':': 0.29, '°': 0.365, '\'': 0.231, '-': 0.363 };
const NARROW = /([.:°'-])/;

// Figures are redrawn ten times a second, so they use plain styles.
const styles = StyleSheet.create({
    figure: { fontFamily: fonts.figure, includeFontPadding: false },
    narrow: { fontFamily: fonts.punctuation },
});

const Punctuation = memo(function FigurePunctuation({ character }: { character: string }): ReactElement {
    return <Text style={styles.narrow}>{character}</Text>;
});

/** How wide a figure is, in multiples of its font size. */
export function figureWidth(text: string): number {
    let width = 0;
    for (let index = 0; index < text.length; index++) {
        width += NARROW_WIDTHS[text[index]] ?? DIGIT_WIDTH;
    }
    return width;
}

export default function Figure({ text, size, tone = 'text', prefix, style }: Props): ReactElement {
    const color = useTheme()[tone];
    return (
        <Text testID="figure" allowFontScaling={false} style={[styles.figure, { fontSize: size, lineHeight: size, color, ...style }]}>
            {prefix}
            {text.split(NARROW).map((part, index) => (index % 2 ? <Punctuation key={index} character={part} /> : part))}
        </Text>
    );
}
