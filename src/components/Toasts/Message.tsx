import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import useIsLandscape from '@/hooks/useIsLandscape';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import Button from '../Button';
import { color, type Tone } from '../Colors';
import Icon from '../Icon';
import { Row } from '../Layout';
import { Label, TIGHT_FONT_SCALE } from '../Typography';

const KINDS = {
    info: { glyph: Info, tone: 'accent' },
    success: { glyph: CircleCheck, tone: 'green' },
    error: { glyph: CircleAlert, tone: 'red' },
} as const;

export type ToastKind = keyof typeof KINDS;

type Props = ToastConfigParams<{ onUndo?(): void }>;

// A top toast covers only the title, and leaves these parts of the bar visible.
const BACK_BUTTON_WIDTH = 52;
const BAR_ACTION_WIDTH = 94;
const DEMO_BADGE_WIDTH = 66;
const SIDE_RAIL_WIDTH = 90;

/** A long word beside Undo. To keep this width, a toast extends over the Back button. */
const MIN_WIDTH_WITH_UNDO = 148;
const MIN_WIDTH_WITH_ICON = 210;

/** Only Undo takes touches. Every other touch reaches the control under the toast. */
export const touchStyles = StyleSheet.create({
    ignored: { pointerEvents: 'none' },
    childrenOnly: { pointerEvents: 'box-none' },
});

const Container = styled.View<{ $isTop: boolean }>`
    width: 100%;
    align-items: ${({ $isTop }) => ($isTop ? 'flex-start' : 'center')};
`;

const Bubble = styled(Row)<{ $tone: Tone }>`
    width: 100%;
    max-width: 480px;
    min-height: 44px;
    border-radius: 8px;
    border-width: 1px;
    border-color: ${({ theme, $tone }) => theme[$tone]};
    background-color: ${color('control')};
`;

const Content = styled(Row)`
    flex: 1;
    padding: 3px 10px;
`;

const MessageText = styled(Label)<{ $isSmall: boolean }>`
    flex: 1;
    font-size: ${({ $isSmall }) => ($isSmall ? 14 : 16)}px;
`;

const UndoButton = styled(Button)<{ $isNarrow: boolean }>`
    min-width: ${({ $isNarrow }) => ($isNarrow ? 68 : 96)}px;
    min-height: 56px;
`;

export default function Message(params: Props): ReactElement | null {
    const { type, position, text1, isVisible, hide, props: { onUndo } } = params;
    const isDemo = useAppSelector((state) => state.settings.demo);
    const isLandscape = useIsLandscape();
    const { width } = useWindowDimensions();
    if (!text1) return null;

    const { glyph, tone } = KINDS[type as ToastKind];
    const isTop = position === 'top';
    const actionsWidth = BAR_ACTION_WIDTH + (isDemo ? DEMO_BADGE_WIDTH : 0) + (isLandscape ? SIDE_RAIL_WIDTH : 0);
    const isNarrow = isTop && width - actionsWidth - BACK_BUTTON_WIDTH < MIN_WIDTH_WITH_ICON;
    const spareWidth = width - actionsWidth - (onUndo ? MIN_WIDTH_WITH_UNDO : 0);
    const padding = isTop
        ? { paddingLeft: Math.min(BACK_BUTTON_WIDTH, spareWidth), paddingRight: actionsWidth }
        : { paddingHorizontal: 8 };

    const handleUndo = (): void => {
        hide();
        onUndo?.();
    };

    return (
        <Container $isTop={isTop} style={[touchStyles.childrenOnly, padding]}>
            <Bubble testID="toast" $tone={tone} $gap={0} style={touchStyles.childrenOnly}>
                <Content
                    collapsable={false}
                    role="status"
                    aria-live="polite"
                    aria-hidden={!isVisible}
                    style={touchStyles.ignored}
                >
                    {!isNarrow && <Icon glyph={glyph} tone={tone} />}
                    <MessageText $isSmall={isTop} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                        {text1}
                    </MessageText>
                </Content>
                {onUndo && isVisible && (
                    <UndoButton $isNarrow={isNarrow} variant="plain" title={t('undo')} onPress={handleUndo} />
                )}
            </Bubble>
        </Container>
    );
}
