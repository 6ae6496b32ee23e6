import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import AlarmBanner from './AlarmBanner';
import Button from './Button';
import { color } from './Colors';
import { Fill, Row, Stack } from './Layout';
import { TIGHT_FONT_SCALE, Title } from './Typography';

interface HeaderProps {
    title: string;
    action?: ReactNode;
    onBack?(): void;
}

interface ScreenProps extends HeaderProps {
    /** For a screen on which MOB's banner must come first. */
    hasOwnAlarmBanner?: boolean;
}

interface ScrollScreenProps extends HeaderProps, Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'children'> {
    /** Stays below the scrolling content. */
    footer?: ReactNode;
}

const Ground = styled(Fill)`
    background-color: ${color('ground')};
`;

const Bar = styled(Row)<{ $hasBack: boolean }>`
    min-height: 52px;
    padding: 0 4px 0 ${({ $hasBack }) => ($hasBack ? 4 : 16)}px;
`;

const AboveKeyboard = styled.KeyboardAvoidingView`
    flex: 1;
`;

/** A column of a width that reads well on a tablet too. */
export const Content = styled(Stack).attrs({ $gap: 16 })`
    width: 100%;
    max-width: 640px;
    align-self: center;
    padding: 8px 16px 24px;
`;

/** Fills the window, and keeps its content clear of the system bars and cut-outs. */
export function SafeGround({ isRow, children }: PropsWithChildren<{ isRow?: boolean }>): ReactElement {
    const { top, right, bottom, left } = useSafeAreaInsets();
    const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
    const flexDirection = isRow ? 'row' : 'column';
    return <Ground style={{ ...padding, flexDirection }}>{children}</Ground>;
}

export function Header({ title, action, onBack }: HeaderProps): ReactElement {
    return (
        <Bar $gap={0} $hasBack={onBack !== undefined}>
            {onBack && (
                <Button isMultiTouch variant="plain" icon={ArrowLeft} aria-label={t('back')} onPress={onBack} />
            )}
            <Fill><Title numberOfLines={1} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{title}</Title></Fill>
            {action}
        </Bar>
    );
}

export default function Screen({
    children,
    hasOwnAlarmBanner,
    ...header
}: PropsWithChildren<ScreenProps>): ReactElement {
    const navigation = useNavigation();
    return (
        <AboveKeyboard behavior="padding">
            <SafeGround>
                <Header {...header} onBack={navigation.goBack} />
                {!hasOwnAlarmBanner && <AlarmBanner />}
                {children}
            </SafeGround>
        </AboveKeyboard>
    );
}

export function ScrollScreen({
    keyboardShouldPersistTaps,
    children,
    footer,
    ...header
}: ScrollScreenProps): ReactElement {
    return (
        <Screen {...header}>
            <ScrollView keyboardShouldPersistTaps={keyboardShouldPersistTaps}><Content>{children}</Content></ScrollView>
            {footer}
        </Screen>
    );
}
