import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled, { css, useTheme } from 'styled-components/native';
import { color } from '@/components/Colors';
import Icon from '@/components/Icon';
import { Lettering } from '@/components/Lettering';
import Touchable from '@/components/Touchable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { CommandBlock } from '@/store/entitlement/selectors';
import { combine } from '@/utility/Emitter';
import { after } from '@/utility/timers';

const HOLD_MS = 1000;
const PROGRESS_ANIMATION = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const buttonStyle = css`
    height: 11%;
    min-height: 64px;
    margin-top: 16px;
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 8px;
    border-radius: 8px;
    overflow: hidden;
    background-color: ${color('alarm')};
`;

const HoldTarget = styled.View`
    ${buttonStyle}
`;

const BlockedButton = styled(Touchable)`
    ${buttonStyle}
    opacity: 0.45;
`;

const label = <Lettering $size={20} $tone="onAlarm">{t('mob-hold')}</Lettering>;

/**
 * Calls `onTrigger` after a press of `HOLD_MS`. A pan gesture tracks the press, because a long-press gesture is cancelled by
 * movement or a second finger, and Android's responder system assigns every pointer to the view under the first one.
 */
function HoldButton({ onTrigger }: { onTrigger(): void }): ReactElement {
    const { system } = useRuntime().services;
    const { alarmHeld } = useTheme();
    const [isPressed, setPressed] = useState(false);
    const progress = useSharedValue(0);
    const progressStyle = useAnimatedStyle(() => ({ right: `${100 - 100 * progress.get()}%` }));

    const handleHoldComplete = useEffectEvent(onTrigger);
    const handlePressStart = (): void => setPressed(true);
    const handlePressEnd = (): void => setPressed(false);
    const pressGesture = usePanGesture({ testID: 'mob-press', runOnJS: true, onBegin: handlePressStart, onFinalize: handlePressEnd });

    useEffect(() => {
        if (!isPressed) return undefined;
        progress.set(withTiming(1, PROGRESS_ANIMATION));
        return combine([
            after(HOLD_MS, () => handleHoldComplete()),
            system.onForegroundChange(() => setPressed(false)),
            () => progress.set(0),
        ]);
    }, [isPressed, progress, system]);

    return (
        <GestureDetector gesture={pressGesture}>
            <HoldTarget
                accessible
                collapsable={false}
                role="button"
                aria-label={t('mob-hold')}
                accessibilityActions={[{ name: 'longpress', label: t('command-mob') }]}
                onAccessibilityAction={onTrigger}
            >
                <Animated.View testID="mob-progress" style={[StyleSheet.absoluteFill, { backgroundColor: alarmHeld }, progressStyle]} />
                {label}
            </HoldTarget>
        </GestureDetector>
    );
}

/** The MOB button. For a free user `onTrigger` is called on a tap, so that the upgrade prompt opens without a hold. */
export default function MobButton({ block, onTrigger }: { block: CommandBlock | null; onTrigger(): void }): ReactElement {
    if (block !== 'free' && block !== 'nmea') return <HoldButton onTrigger={onTrigger} />;
    return (
        <BlockedButton aria-label={t('mob-hold')} disabled={block === 'nmea'} onPress={onTrigger}>
            {block === 'free' && <Icon glyph={Lock} tone="onAlarm" />}
            {label}
        </BlockedButton>
    );
}
