import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import DemoBadge from '@/components/DemoBadge';
import ErrorBoundary from '@/components/ErrorBoundary';
import { Fill } from '@/components/Layout';
import Screen from '@/components/Screen';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectCommandBlock } from '@/store/entitlement/selectors';
import BlockNotice from './components/BlockNotice';
import CommandPad from './components/CommandPad';
import CustomTimer from './components/CustomTimer';
import MobBanner from './components/MobBanner';
import MobButton from './components/MobButton';
import StartPanel from './components/StartPanel';
import useCommands from './useCommands';

const Body = styled(Fill)<{ $isWide: boolean }>`
    width: 100%;
    max-width: ${({ $isWide }) => ($isWide ? 1200 : 640)}px;
    align-self: center;
    flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
    padding: 0 12px 12px;
    column-gap: 32px;
`;

const styles = StyleSheet.create({ filling: { flexGrow: 1, justifyContent: 'center', gap: 4 } });

export default function Commands(): ReactElement {
    const navigation = useNavigation();
    const { commander } = useRuntime();
    const { send, sendMob } = useCommands();
    const { width, height } = useWindowDimensions();
    const block = useAppSelector((state) => selectCommandBlock(state, false));
    const hasAlarm = useAppSelector((state) => state.mob.alarms.length > 0);
    const [isCustomOpen, setCustomOpen] = useState(false);
    const isWide = width > height;
    const isShut = block === 'free' || block === 'nmea';

    useEffect(() => commander.watchMark(), [commander]);

    const handleCustomTimer = (argSec: number): void => {
        setCustomOpen(false);
        send({ type: 'timerSet', argSec });
    };

    const hasNotice = block !== null && block !== 'noTarget';
    const state = (
        <>
            <MobBanner />
            <ErrorBoundary fallback={null}>
                {!isShut && (!hasAlarm || height > 760) && <StartPanel isSmall={(hasNotice || hasAlarm) && height < 760} />}
            </ErrorBoundary>
            {hasNotice && <BlockNotice block={block} />}
        </>
    );
    const historyButton = <Button variant="plain" title={t('history')} onPress={() => navigation.navigate('History')} />;
    const pad = <CommandPad block={block} onSend={send} onCustom={() => setCustomOpen(true)} />;

    // MOB stands outside whatever may scroll, so that it is always in reach and no scroll can take its hold.
    return (
        <>
            <Screen title={t('commands')} action={<><DemoBadge />{historyButton}</>}>
                <Body $isWide={isWide} aria-hidden={isCustomOpen}>
                    <Fill>
                        <ScrollView contentContainerStyle={styles.filling}>{state}{!isWide && pad}</ScrollView>
                        <MobButton block={block} onTrigger={() => sendMob()} />
                    </Fill>
                    {isWide && <Fill><ScrollView contentContainerStyle={styles.filling}>{pad}</ScrollView></Fill>}
                </Body>
            </Screen>
            {isCustomOpen && <CustomTimer onSet={handleCustomTimer} onClose={() => setCustomOpen(false)} />}
        </>
    );
}
