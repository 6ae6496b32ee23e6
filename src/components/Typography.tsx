import { PixelRatio, type TextProps } from 'react-native';
import styled from 'styled-components/native';
import type { Tone } from './Colors';

/** Each face is a family of its own and no weight is ever set, or Android falls back to the system font. */
export const fonts = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    figure: 'ChivoMono-Bold',
};

/** How far the system's font size may enlarge running text, and text in a bar or button that cannot grow with it. */
export const MAX_FONT_SCALE = 1.5;
export const TIGHT_FONT_SCALE = 1.15;

/** Android applies the full system font scale to line height, so `height` is reduced to respect `maxFontSizeMultiplier`. */
function capLineHeight(height: number): (props: TextProps) => number {
    return ({ maxFontSizeMultiplier }) => height * Math.min(1, (maxFontSizeMultiplier ?? MAX_FONT_SCALE) / PixelRatio.getFontScale());
}

export const Text = styled.Text.attrs<{ $tone?: Tone }>(({ maxFontSizeMultiplier = MAX_FONT_SCALE }) => ({ maxFontSizeMultiplier }))`
    font-family: ${fonts.regular};
    font-size: 16px;
    color: ${({ theme, $tone = 'text' }) => theme[$tone]};
`;

export const Label = styled(Text)`
    font-family: ${fonts.medium};
`;

export const Title = styled(Text).attrs({ role: 'heading' })`
    font-family: ${fonts.semiBold};
    font-size: 20px;
`;

export const Caption = styled(Text)`
    font-size: 14px;
    line-height: ${capLineHeight(20)}px;
    color: ${({ theme, $tone = 'secondary' }) => theme[$tone]};
`;

export const Prose = styled(Caption)`
    font-size: 16px;
    line-height: ${capLineHeight(24)}px;
`;
