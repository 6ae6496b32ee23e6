import {
    type ComponentRef, createContext, type PropsWithChildren, type ReactElement, useMemo, useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

interface DragScroller {
    offset: SharedValue<number>;
    /** Scrolls one step if `pointerY`, in window coordinates, is near an allowed edge. */
    scrollAtEdge(pointerY: number, allowed: { up: boolean; down: boolean }): void;
}

const EDGE_HEIGHT = 64;
const SCROLL_STEP = 10;

const styles = StyleSheet.create({ viewport: { flex: 1 } });

export const DragScrollContext = createContext<DragScroller | null>(null);

/** A scroll view that a `SortableList` inside it scrolls while a row is dragged to its edge. */
export default function DragScrollView({ children }: PropsWithChildren): ReactElement {
    const viewport = useRef<ComponentRef<typeof View>>(null);
    const scrollView = useRef<ScrollView>(null);
    const offset = useSharedValue(0);

    const scroller = useMemo((): DragScroller => ({
        offset,
        scrollAtEdge(pointerY, allowed) {
            const scrollBy = (distance: number): void => {
                scrollView.current?.scrollTo({ y: offset.get() + distance, animated: false });
            };
            viewport.current?.measureInWindow((_left, top, _width, height) => {
                if (allowed.up && pointerY < top + EDGE_HEIGHT) scrollBy(-SCROLL_STEP);
                if (allowed.down && pointerY > top + height - EDGE_HEIGHT) scrollBy(SCROLL_STEP);
            });
        },
    }), [offset]);

    return (
        <View ref={viewport} collapsable={false} style={styles.viewport}>
            <ScrollView
                ref={scrollView}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={1}
                onScroll={({ nativeEvent }) => offset.set(nativeEvent.contentOffset.y)}
            >
                <DragScrollContext value={scroller}>{children}</DragScrollContext>
            </ScrollView>
        </View>
    );
}
