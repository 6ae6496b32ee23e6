import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type PropsWithChildren, type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '@/localisation';
import Icon from './Icon';

interface Props {
    items: { key: string; name: string; content: ReactNode }[];
    onMove(from: number, to: number): void;
}

interface RowProps extends Pick<Props, 'onMove'> {
    name: string;
    index: number;
    count: number;
    /** The row being dragged and where it is now, in rows. */
    drag: SharedValue<{ from: number; at: number } | null>;
}

const ROW_HEIGHT = 56;

const styles = StyleSheet.create({
    row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
    handle: { width: 48, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});

function SortableRow({ name, index, count, drag, onMove, children }: PropsWithChildren<RowProps>): ReactElement {
    const pan = usePanGesture({
        minDistance: 1,
        onUpdate: ({ translationY }) => {
            'worklet';
            drag.set({ from: index, at: clamp(index + translationY / ROW_HEIGHT, 0, count - 1) });
        },
        onDeactivate: ({ canceled }) => {
            'worklet';
            const to = Math.round(drag.get()?.at ?? index);
            if (canceled || to === index) drag.set(null);
            else scheduleOnRN(onMove, index, to);
        },
    });

    const shift = useAnimatedStyle(() => {
        const { from, at } = drag.get() ?? { from: index, at: index };
        const to = Math.round(at);
        const makesWay = Number(to <= index && index < from) - Number(from < index && index <= to);
        return { zIndex: Number(from === index), transform: [{ translateY: (from === index ? at - index : makesWay) * ROW_HEIGHT }] };
    });

    const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        onMove(index, clamp(index + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, count - 1));
    };

    return (
        <Animated.View style={[styles.row, shift]}>
            {children}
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

/** Rows that are put in order by their drag handles. */
export default function SortableList({ items, onMove }: Props): ReactElement {
    const drag = useSharedValue<{ from: number; at: number } | null>(null);
    const order = items.map(({ key }) => key).join();

    // A dropped row stays where it was let go until the new order has been drawn.
    useLayoutEffect(() => drag.set(null), [order, drag]);

    return (
        <View>
            {items.map(({ key, name, content }, index) => (
                <SortableRow key={key} name={name} index={index} count={items.length} drag={drag} onMove={onMove}>{content}</SortableRow>
            ))}
        </View>
    );
}
