import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from './Colors';
import Icon from './Icon';
import Touchable, { type TouchableProps } from './Touchable';
import { Label, TIGHT_FONT_SCALE } from './Typography';

/** `filled` is the main action of a screen, `plain` has no ground of its own, and `command` is for a wet thumb. */
type Variant = 'normal' | 'filled' | 'plain' | 'command';

export interface ButtonProps extends TouchableProps {
    title?: string;
    /** A small second line. */
    detail?: string;
    detailTone?: Tone;
    icon?: LucideIcon;
    tone?: Tone;
    variant?: Variant;
}

const Body = styled(Touchable)<{ $ground: Tone | null; $height: number; $padding: number }>`
    min-width: 48px;
    min-height: ${({ $height }) => $height}px;
    padding: 0 ${({ $padding }) => $padding}px;
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 6px;
    border-radius: 8px;
    background-color: ${({ theme, $ground }) => ($ground ? theme[$ground] : 'transparent')};
`;

const Lines = styled.View`
    flex-shrink: 1;
`;

const Line = styled(Label).attrs({ maxFontSizeMultiplier: TIGHT_FONT_SCALE })<{ $size: number }>`
    font-size: ${({ $size }) => $size}px;
    text-align: center;
`;

export default function Button({
    title, detail, detailTone = 'secondary', icon, tone = 'accent', variant = 'normal', ...props
}: ButtonProps): ReactElement {
    const grounds = { normal: 'control', command: 'control', filled: tone, plain: null } as const;
    const ink = variant === 'filled' ? 'ground' : tone;
    const isCommand = variant === 'command';
    return (
        <Body
            $ground={grounds[variant]}
            $height={isCommand ? 60 : 48}
            $padding={isCommand ? 2 : 12}
            isMultiTouch={isCommand}
            {...props}
        >
            {icon && <Icon glyph={icon} tone={ink} size={title ? 16 : 24} />}
            {title !== undefined && (
                <Lines>
                    <Line $tone={ink} $size={isCommand ? 17 : 16}>{title}</Line>
                    {detail !== undefined && <Line $tone={detailTone} $size={13}>{detail}</Line>}
                </Lines>
            )}
        </Body>
    );
}

/** Shares a row equally with its neighbours. */
export const RowButton = styled(Button)`
    flex: 1;
    padding: 0 2px;
`;
