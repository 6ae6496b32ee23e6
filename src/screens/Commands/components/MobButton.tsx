import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { color } from '@/components/Colors';
import Icon from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Lettering } from '@/components/Lettering';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { CommandBlock } from '@/store/entitlement/selectors';
import { combine } from '@/utility/Emitter';
import { after } from '@/utility/timers';

const HOLD_MS = 1000;
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const Body = styled(Row)<{ $isShut: boolean }>`
    height: 11%;
    min-height: 64px;
    margin-top: 16px;
    justify-content: center;
    border-radius: 8px;
    overflow: hidden;
    background-color: ${color('alarm')};
    opacity: ${({ $isShut }) => ($isShut ? 0.45 : 1)};
`;

/**
 * Timed from touch to lift, wherever the finger slides meanwhile: a long-press gesture would give up after 10 dp, which
 * nobody can hold to on a moving deck.
 */
export default function MobButton({ block, onHold }: { block: CommandBlock | null; onHold(): void }): ReactElement {
    const { system } = useRuntime().services;
    const { alarmHeld } = useTheme();
    const [isHeld, setHeld] = useState(false);
    const progress = useSharedValue(0);
    const fill = useAnimatedStyle(() => ({ right: `${100 - 100 * progress.get()}%` }));
    const handleHeld = useEffectEvent(onHold);
    const handleLift = (): void => setHeld(false);

    useEffect(() => {
        if (!isHeld) return undefined;
        progress.set(withTiming(1, FILLING));
        return combine([after(HOLD_MS, () => handleHeld()), system.onForegroundChange(() => setHeld(false)), () => progress.set(0)]);
    }, [isHeld, progress, system]);

    return (
        <Body
            accessible
            role="button"
            aria-label={t('mob-hold')}
            aria-disabled={block === 'nmea'}
            accessibilityActions={[{ name: 'longpress', label: t('command-mob') }]}
            onAccessibilityAction={onHold}
            $isShut={block === 'nmea' || block === 'free'}
            onStartShouldSetResponder={() => block !== 'nmea'}
            onResponderTerminationRequest={() => false}
            onResponderGrant={() => setHeld(block !== 'free')}
            onResponderRelease={block === 'free' ? onHold : handleLift}
            onResponderTerminate={handleLift}
        >
            <Animated.View testID="mob-progress" style={[StyleSheet.absoluteFill, { backgroundColor: alarmHeld }, fill]} />
            {block === 'free' && <Icon glyph={Lock} tone="onAlarm" />}
            <Lettering $size={20} $tone="onAlarm">{t('mob-hold')}</Lettering>
        </Body>
    );
}
