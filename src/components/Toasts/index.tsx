import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastPosition } from 'react-native-toast-message';
import Message, { type ToastKind, touchStyles } from './Message';

export type { ToastKind };

const UNDO_DURATION_MS = 8000;

const styles = StyleSheet.create({ layer: { overflow: 'hidden' } });

function renderMessage(props: ComponentProps<typeof Message>): ReactElement {
    return <Message {...props} />;
}

const config = { info: renderMessage, success: renderMessage, error: renderMessage };

/** Shows `text` for as long as it takes to read. Use `top` where the bottom has buttons. */
export function showToast(kind: ToastKind, text: string, position: ToastPosition = 'bottom'): void {
    const visibilityTime = (kind === 'error' ? 3500 : 1800) + 35 * text.length;
    Toast.show({ type: kind, text1: text, position, visibilityTime });
}

export function showUndoToast(text: string, onUndo: () => void, position: ToastPosition = 'bottom'): void {
    Toast.show({
        type: 'info',
        text1: text,
        position,
        visibilityTime: UNDO_DURATION_MS,
        props: { onUndo },
    });
}

export function hideToast(): void {
    Toast.hide();
}

export default function Toasts(): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <View style={[StyleSheet.absoluteFill, styles.layer, touchStyles.childrenOnly]}>
            <Toast config={config} swipeable={false} topOffset={top + 3} bottomOffset={bottom + 72} />
        </View>
    );
}
