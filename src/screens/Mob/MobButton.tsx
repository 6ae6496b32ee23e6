import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
    Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { color } from '@/components/Colors';
import { Centred } from '@/components/Layout';
import { Lettering } from '@/components/Lettering';
import { showToast } from '@/components/Toasts';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { combine } from '@/utility/Emitter';
import { after } from '@/utility/timers';
import useCommands from '../Commands/useCommands';

const HOLD_MS = 1000;
const PROGRESS_ANIMATION = {
    duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never,
};

const styles = StyleSheet.create({
    compact: { width: 70, height: 48, paddingVertical: 6, paddingRight: 8 },
    full: { height: '11%', minHeight: 64, marginTop: 12 },
});

const FilledSurface = styled(Centred)`
    border-radius: 8px;
    overflow: hidden;
    background-color: ${color('alarm')};
`;

const OutlinedSurface = styled(FilledSurface)`
    border-width: 1.5px;
    border-color: ${color('red')};
    background-color: ${color('ground')};
`;

/**
 * Raises MOB after a press of `HOLD_MS`. A pan gesture tracks the press, because a long-press
 * gesture is cancelled by movement, and Android's responder system by another pointer.
 */
export default function MobButton({ isCompact }: { isCompact?: boolean }): ReactElement {
    const { system } = useRuntime().services;
    const { sendMob } = useCommands();
    const { alarmHeld } = useTheme();
    const [isPressed, setPressed] = useState(false);
    const isHoldComplete = useRef(false);
    const progress = useSharedValue(0);
    const progressStyle = useAnimatedStyle(() => ({ right: `${100 - 100 * progress.get()}%` }));

    const handleHoldComplete = useEffectEvent(() => {
        isHoldComplete.current = true;
        sendMob();
    });
    const handlePressStart = (): void => {
        isHoldComplete.current = false;
        setPressed(true);
    };
    const handlePressEnd = (): void => {
        setPressed(false);
        if (!isHoldComplete.current) showToast('info', t('mob-hold-hint'), 'top');
    };
    const pressGesture = usePanGesture({
        testID: 'mob-press', runOnJS: true, onBegin: handlePressStart, onFinalize: handlePressEnd,
    });

    useEffect(() => {
        if (!isPressed) return undefined;
        progress.set(withTiming(1, PROGRESS_ANIMATION));
        return combine([
            after(HOLD_MS, () => handleHoldComplete()),
            system.onForegroundChange(() => setPressed(false)),
            () => progress.set(0),
        ]);
    }, [isPressed, progress, system]);

    const Surface = isCompact ? OutlinedSurface : FilledSurface;
    return (
        <GestureDetector gesture={pressGesture}>
            <View
                accessible
                collapsable={false}
                testID="mob-hold"
                role="button"
                aria-label={t('mob-hold')}
                accessibilityActions={[{ name: 'longpress', label: t('command-mob') }]}
                onAccessibilityAction={() => sendMob()}
                style={isCompact ? styles.compact : styles.full}
            >
                <Surface>
                    <Animated.View
                        style={[StyleSheet.absoluteFill, { backgroundColor: alarmHeld }, progressStyle]}
                    />
                    {isCompact
                        ? <Lettering $size={15} $tone="red">{t('command-mob')}</Lettering>
                        : <Lettering $size={20} $tone="onAlarm">{t('mob-hold')}</Lettering>}
                </Surface>
            </View>
        </GestureDetector>
    );
}
