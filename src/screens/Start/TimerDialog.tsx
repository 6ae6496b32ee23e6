import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { PRESET_MINUTES } from '@/commands/parseTimer';
import AlarmBanner from '@/components/AlarmBanner';
import { RowButton } from '@/components/Button';
import Dialog from '@/components/Dialog';
import { Row } from '@/components/Layout';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import parseGunTime from '@/race/parseGunTime';
import { useAppSelector } from '@/store';
import { selectStartOwner } from '@/store/start/selectors';
import CustomTimer from '../Commands/components/CustomTimer';
import TimeEntryDialog, { type TimeEntry } from '../Commands/components/TimeEntryDialog';
import { describeCommand } from '../Commands/words';
import MinuteStepper from './components/MinuteStepper';
import useStartActions from './useStartActions';

const Key = styled(RowButton).attrs({ variant: 'command' })``;

export default function TimerDialog(): ReactElement {
    const navigation = useNavigation();
    const { clock } = useRuntime().services;
    const { startTimer, killTimer } = useStartActions();
    const isKeptByPhone = useAppSelector(selectStartOwner) !== null;
    const [step, setStep] = useState<'presets' | 'custom' | 'clockTime'>('presets');

    const handleSet = (seconds: number): void => {
        navigation.goBack();
        startTimer(seconds);
    };
    const handleKill = (): void => {
        navigation.goBack();
        killTimer();
    };
    const parseClockTime = (text: string): TimeEntry => {
        const entry = parseGunTime(text, clock.wall());
        return 'fault' in entry ? { error: t(`gun-time-${entry.fault}`) } : entry;
    };

    const entryProps = { onSet: handleSet, onClose: () => setStep('presets') };
    if (step === 'custom') return <CustomTimer {...entryProps} />;
    if (step === 'clockTime') {
        const texts = { title: t('gun-time'), label: t('gun-time-entry'), placeholder: t('gun-time-placeholder') };
        return <TimeEntryDialog {...entryProps} {...texts} parse={parseClockTime} />;
    }

    return (
        <Dialog title={t('timer-minutes')} onClose={navigation.goBack}>
            <AlarmBanner />
            <Row $gap={6}>
                {PRESET_MINUTES.map((minutes) => (
                    <Key
                        key={minutes}
                        title={String(minutes)}
                        aria-label={describeCommand({ type: 'timerSet', argSec: minutes * 60 })}
                        onPress={() => handleSet(minutes * 60)}
                    />
                ))}
            </Row>
            <Row $gap={6}>
                <Key title={t('custom')} onPress={() => setStep('custom')} />
                {isKeptByPhone && <Key title={t('gun-time')} onPress={() => setStep('clockTime')} />}
                <Key title={t('command-timerKill')} tone="red" onPress={handleKill} />
            </Row>
            {isKeptByPhone && <MinuteStepper />}
            <Row>
                <RowButton
                    variant="plain"
                    title={t('start-settings')}
                    onPress={() => navigation.dispatch(StackActions.replace('StartSettings'))}
                />
                <RowButton isMultiTouch title={t('done')} onPress={navigation.goBack} />
            </Row>
        </Dialog>
    );
}
