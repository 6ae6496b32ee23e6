import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import useBack from '@/hooks/useBack';
import { t } from '@/localisation';
import { color } from './Colors';
import { Stack } from './Layout';
import Touchable from './Touchable';
import { Title } from './Typography';

interface Props {
    title: string;
    onClose(): void;
}

const Scrim = styled.View`
    align-items: center;
    justify-content: center;
    background-color: ${color('scrim')};
`;

const Card = styled.View`
    width: 92%;
    max-width: 440px;
    max-height: 96%;
    border-radius: 12px;
    border-width: 1px;
    border-color: ${color('hairline')};
    background-color: ${color('sheet')};
`;

const Body = styled(Stack)`
    padding: 20px;
`;

/** A question in the middle of the screen, in the app's own palette, which the system's alert cannot take. */
export default function Dialog({ title, onClose, children }: PropsWithChildren<Props>): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    useBack(true, onClose);

    // An edge-to-edge window is not resized for the keyboard, which would cover the dialog's buttons.
    useEffect(() => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
    }, []);

    return (
        <Scrim style={[StyleSheet.absoluteFill, { paddingTop: top, paddingBottom: bottom }]}>
            <Touchable style={StyleSheet.absoluteFill} aria-label={t('close')} onPress={onClose} />
            <Card role="alertdialog" aria-modal aria-label={title}>
                <ScrollView keyboardShouldPersistTaps="handled">
                    <Body $gap={12}>
                        <Title>{title}</Title>
                        {children}
                    </Body>
                </ScrollView>
            </Card>
        </Scrim>
    );
}
