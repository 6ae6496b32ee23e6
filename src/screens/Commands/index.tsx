import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import AlarmBanner from '@/components/AlarmBanner';
import Button from '@/components/Button';
import DemoBadge from '@/components/DemoBadge';
import ErrorBoundary from '@/components/ErrorBoundary';
import { Fill } from '@/components/Layout';
import Screen from '@/components/Screen';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectCommandBlock } from '@/store/entitlement/selectors';
import MobBanner from '../Mob/MobBanner';
import MobButton from '../Mob/MobButton';
import BlockNotice from './components/BlockNotice';
import CommandPad from './components/CommandPad';
import CustomTimer from './components/CustomTimer';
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

/** Under this window height, a banner or notice takes space from the other parts. */
const COMPACT_HEIGHT = 760;
const WIDE_COMPACT_HEIGHT = 410;

// When the window is too short for both, the status area scrolls before the buttons do.
const styles = StyleSheet.create({
    statusArea: { flexGrow: 1, flexShrink: 1000, minHeight: 72 },
    alarmStatusArea: { minHeight: 200 },
    padArea: { flexGrow: 3, flexShrink: 1 },
    content: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingBottom: 4 },
});

export default function Commands(): ReactElement {
    const navigation = useNavigation();
    const { commander } = useRuntime();
    const { send } = useCommands();
    const { width, height } = useWindowDimensions();
    const block = useAppSelector((state) => selectCommandBlock(state, false));
    const hasAlarm = useAppSelector((state) => state.mob.alarms.length > 0);
    const [isCustomOpen, setCustomOpen] = useState(false);
    const isWide = width > height;

    useEffect(() => commander.watchMark(), [commander]);

    const handleCustomTimer = (argSec: number): void => {
        setCustomOpen(false);
        send({ type: 'timerSet', argSec });
    };

    const isCompact = height < COMPACT_HEIGHT && (hasAlarm || block !== null);
    const hasStartPanel = block !== 'free' && block !== 'nmea' && !(hasAlarm && isCompact);
    const statusStyle = [styles.statusArea, hasAlarm && !isWide && styles.alarmStatusArea];
    const historyButton = (
        <Button variant="plain" title={t('history')} onPress={() => navigation.navigate('History')} />
    );
    const pad = (
        <ScrollView style={styles.padArea} contentContainerStyle={styles.content}>
            <CommandPad
                block={block}
                isCompact={isWide ? height < WIDE_COMPACT_HEIGHT : isCompact}
                onSend={send}
                onCustom={() => setCustomOpen(true)}
            />
        </ScrollView>
    );

    // MOB is outside the scroll views, so that it is always in reach and no scroll cancels its hold.
    return (
        <>
            <Screen hasOwnAlarmBanner title={t('commands')} action={<><DemoBadge />{historyButton}</>}>
                <Body $isWide={isWide} aria-hidden={isCustomOpen}>
                    <Fill>
                        <ScrollView style={statusStyle} contentContainerStyle={styles.content}>
                            <MobBanner />
                            <ErrorBoundary fallback={null}>
                                <AlarmBanner />
                                {hasStartPanel && <StartPanel isSmall={isCompact} />}
                                {block && <BlockNotice block={block} />}
                            </ErrorBoundary>
                        </ScrollView>
                        {!isWide && pad}
                        <MobButton />
                    </Fill>
                    {isWide && <Fill>{pad}</Fill>}
                </Body>
            </Screen>
            {isCustomOpen && <CustomTimer onSet={handleCustomTimer} onClose={() => setCustomOpen(false)} />}
        </>
    );
}
