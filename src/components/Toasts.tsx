import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastPosition } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { color, type Tone } from './Colors';
import Icon from './Icon';
import { Fill, Row } from './Layout';
import { Label, TIGHT_FONT_SCALE } from './Typography';

const KINDS = {
    info: { glyph: Info, tone: 'accent' },
    success: { glyph: CircleCheck, tone: 'green' },
    error: { glyph: CircleAlert, tone: 'red' },
} as const;

export type ToastKind = keyof typeof KINDS;

// A toast never takes a touch meant for the button under it.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });

const Layer = styled.View`
    overflow: hidden;
`;

/** At the top it leaves the Back arrow in sight. */
const Lane = styled.View<{ $isTop: boolean }>`
    width: 100%;
    padding: 0 8px 0 ${({ $isTop }) => ($isTop ? 52 : 8)}px;
    align-items: center;
`;

const Bubble = styled(Row)<{ $tone: Tone }>`
    width: 100%;
    max-width: 480px;
    min-height: 46px;
    padding: 6px 12px;
    border-radius: 8px;
    border-width: 1px;
    border-color: ${({ theme, $tone }) => theme[$tone]};
    background-color: ${color('control')};
`;

function Message({ type, position, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
    const { glyph, tone } = KINDS[type as ToastKind];
    if (!text1) return null;
    return (
        <Lane $isTop={position === 'top'} style={styles.untouchable}>
            <Bubble $tone={tone} $gap={10} collapsable={false} role="status" aria-live="polite" aria-hidden={!isVisible}>
                <Icon glyph={glyph} tone={tone} />
                <Fill><Label maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{text1}</Label></Fill>
            </Bubble>
        </Lane>
    );
}

const config = { info: Message, success: Message, error: Message };

/** It stays for as long as it takes to read. */
export function showToast(kind: ToastKind, text: string, position: ToastPosition = 'bottom'): void {
    Toast.show({ type: kind, text1: text, position, visibilityTime: (kind === 'error' ? 3500 : 1800) + 35 * text.length });
}

export function hideToast(): void {
    Toast.hide();
}

export default function Toasts(): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Layer style={[StyleSheet.absoluteFill, styles.untouchable]}>
            <Toast config={config} swipeable={false} topOffset={top + 4} bottomOffset={bottom + 72} />
        </Layer>
    );
}
