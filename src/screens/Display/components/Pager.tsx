import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useHoldPageTurns from '@/hooks/useHoldPageTurns';
import { IsSwipingContext } from '@/hooks/usePlot';
import useSize from '@/hooks/useSize';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectCurrentPage, selectVisiblePages } from '@/store/entitlement/selectors';
import { showPage } from '@/store/pages';
import StartPage from '../../Start';
import type { PageProps } from '../types';
import GraphPage from './GraphPage';
import GridPage from './GridPage';

const SETTLING = { duration: 160 };

/** A swipe turns the page once it would carry this far, counting a moment's coasting. */
const TURN_DISTANCE = 80;
const COAST_SEC = 0.12;

const PAGE_COMPONENTS = { grid: GridPage, graph: GraphPage, start: StartPage };

const styles = StyleSheet.create({
    window: { flex: 1, overflow: 'hidden' },
    placed: { position: 'absolute', top: 0, bottom: 0 },
});

/** The pages side by side. Only the current one exists, and its neighbours during a swipe. */
export default function Pager({ onEdit }: Pick<PageProps, 'onEdit'>): ReactElement {
    const dispatch = useAppDispatch();
    const pages = useAppSelector(selectVisiblePages);
    const index = pages.indexOf(useAppSelector(selectCurrentPage));
    const pageLock = useAppSelector((state) => state.settings.pageLock);
    const [size, handleLayout] = useSize();
    const [isMoving, setMoving] = useState(false);
    const isSwiping = useRef(false);
    const position = useSharedValue(index);
    const width = size?.width ?? 1;
    const lastIndex = pages.length - 1;
    useHoldPageTurns(isMoving);

    const handleTurn = (to: number): void => {
        if (to !== index) dispatch(showPage(pages[to].id));
    };

    const pan = usePanGesture({
        enabled: !pageLock,
        maxPointers: 1,
        activeOffsetX: [-12, 12],
        onActivate: () => {
            'worklet';
            scheduleOnRN(setMoving, true);
        },
        onUpdate: ({ translationX }) => {
            'worklet';
            position.set(clamp(index - translationX / width, 0, lastIndex));
        },
        onDeactivate: ({ translationX, velocityX, canceled }) => {
            'worklet';
            const carry = canceled ? 0 : translationX + velocityX * COAST_SEC;
            const isTurn = Math.abs(carry) > TURN_DISTANCE && carry * translationX > 0;
            const to = clamp(index - (isTurn ? Math.sign(carry) : 0), 0, lastIndex);
            scheduleOnRN(handleTurn, to);
            position.set(withTiming(to, SETTLING, (isFinished) => isFinished && scheduleOnRN(setMoving, false)));
        },
    });

    useLayoutEffect(() => {
        if (!isMoving) position.set(index);
        isSwiping.current = isMoving;
    }, [index, isMoving, position]);

    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

    return (
        <GestureDetector gesture={pan}>
            <View style={styles.window} collapsable={false} onLayout={handleLayout}>
                <Animated.View style={[styles.placed, { width: width * pages.length }, slide]}>
                    {size && pages.map((page, pageIndex) => {
                        const Page = PAGE_COMPONENTS[page.type];
                        return Math.abs(pageIndex - index) <= Number(isMoving) && (
                            <View key={page.id} style={[styles.placed, { left: pageIndex * width, width }]}>
                                <IsSwipingContext value={isSwiping}>
                                    <Page page={page} {...size} onEdit={onEdit} />
                                </IsSwipingContext>
                            </View>
                        );
                    })}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
