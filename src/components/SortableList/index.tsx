import {
    type ReactElement, type ReactNode, useContext, useEffect, useLayoutEffect, useState,
} from 'react';
import { View } from 'react-native';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { every } from '@/utility/timers';
import { DragScrollContext } from './DragScrollView';
import SortableRow, { type Drag, ROW_HEIGHT } from './SortableRow';

interface Props {
    items: { key: string; name: string; content: ReactNode }[];
    onMove(from: number, to: number): void;
}

const SCROLL_INTERVAL_MS = 16;

/** Rows that are put in order by their drag handles. */
export default function SortableList({ items, onMove }: Props): ReactElement {
    const scroller = useContext(DragScrollContext);
    const [isDragging, setDragging] = useState(false);
    const drag = useSharedValue<Drag | null>(null);
    const scrollOffset = scroller?.offset;
    const lastIndex = items.length - 1;
    const order = items.map(({ key }) => key).join();

    const dragPosition = useDerivedValue(() => {
        const current = drag.get();
        if (!current) return 0;
        const distance = current.pointerY + (scrollOffset?.get() ?? 0) - current.startY;
        return clamp(current.fromIndex + distance / ROW_HEIGHT, 0, lastIndex);
    });

    useEffect(() => {
        if (!isDragging || !scroller) return undefined;
        return every(SCROLL_INTERVAL_MS, () => {
            const [current, position] = [drag.get(), dragPosition.get()];
            if (!current) return;
            scroller.scrollAtEdge(current.pointerY, { up: position > 0, down: position < lastIndex });
        });
    }, [isDragging, scroller, drag, dragPosition, lastIndex]);

    // A dropped row stays where it was released until the new order has been drawn.
    useLayoutEffect(() => drag.set(null), [order, drag]);

    return (
        <View>
            {items.map(({ key, name, content }, index) => (
                <SortableRow
                    key={key}
                    name={name}
                    index={index}
                    count={items.length}
                    drag={drag}
                    dragPosition={dragPosition}
                    scrollOffset={scrollOffset}
                    onDraggingChange={setDragging}
                    onMove={onMove}
                >
                    {content}
                </SortableRow>
            ))}
        </View>
    );
}
