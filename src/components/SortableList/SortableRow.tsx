import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { PropsWithChildren, ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
    clamp, type DerivedValue, type SharedValue, useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '@/localisation';
import Icon from '../Icon';

export interface Drag {
    fromIndex: number;
    /** The pointer's position in the window now, and in the scrolled content at the start. */
    pointerY: number;
    startY: number;
}

interface Props {
    name: string;
    index: number;
    count: number;
    drag: SharedValue<Drag | null>;
    /** The dragged row's position, in rows. */
    dragPosition: DerivedValue<number>;
    scrollOffset: SharedValue<number> | undefined;
    onDraggingChange(isDragging: boolean): void;
    onMove(from: number, to: number): void;
}

export const ROW_HEIGHT = 56;

const styles = StyleSheet.create({
    row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
    handle: { width: 48, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});

/** How many rows the row at `index` is displaced by a drag. */
function getDisplacement(index: number, fromIndex: number, position: number): number {
    'worklet';
    const toIndex = Math.round(position);
    if (index === fromIndex) return position - index;
    if (toIndex <= index && index < fromIndex) return 1;
    return fromIndex < index && index <= toIndex ? -1 : 0;
}

export default function SortableRow(props: PropsWithChildren<Props>): ReactElement {
    const { name, index, count, drag, dragPosition, scrollOffset, onDraggingChange, onMove } = props;

    const pan = usePanGesture({
        minDistance: 1,
        onActivate: ({ absoluteY }) => {
            'worklet';
            const startY = absoluteY + (scrollOffset?.get() ?? 0);
            drag.set({ fromIndex: index, pointerY: absoluteY, startY });
            scheduleOnRN(onDraggingChange, true);
        },
        onUpdate: ({ absoluteY }) => {
            'worklet';
            drag.set((current) => current && { ...current, pointerY: absoluteY });
        },
        onDeactivate: ({ canceled }) => {
            'worklet';
            const toIndex = Math.round(dragPosition.get());
            scheduleOnRN(onDraggingChange, false);
            if (canceled || toIndex === index) drag.set(null);
            else scheduleOnRN(onMove, index, toIndex);
        },
    });

    const dragStyle = useAnimatedStyle(() => {
        const fromIndex = drag.get()?.fromIndex ?? -1;
        const rowCount = fromIndex < 0 ? 0 : getDisplacement(index, fromIndex, dragPosition.get());
        return {
            zIndex: fromIndex === index ? 1 : 0,
            transform: [{ translateY: rowCount * ROW_HEIGHT }],
        };
    });

    const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        onMove(index, clamp(index + step, 0, count - 1));
    };

    return (
        <Animated.View style={[styles.row, dragStyle]}>
            {props.children}
            {count > 1 && (
                <GestureDetector gesture={pan}>
                    <View
                        accessible
                        role="slider"
                        aria-label={t('reorder', { name })}
                        aria-valuenow={index + 1}
                        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                        onAccessibilityAction={handleAction}
                        style={styles.handle}
                    >
                        <Icon glyph={GripVertical} />
                    </View>
                </GestureDetector>
            )}
        </Animated.View>
    );
}
