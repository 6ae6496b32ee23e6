import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import { Stack } from '@/components/Layout';
import { ScrollScreen } from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import { Caption } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { setAlwaysRecording } from '@/store/alarms';
import { selectAlarmRules } from '@/store/alarms/selectors';
import LockNotice from '../../components/LockNotice';
import Section from '../../components/Section';
import AudibilityNotices from './components/AudibilityNotices';
import EventRow from './components/EventRow';
import RuleRow from './components/RuleRow';
import SoundTest from './components/SoundTest';

export default function Alarms(): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const { background } = useRuntime().services;
    const rules = useAppSelector(selectAlarmRules);
    const { events, isAlwaysRecording } = useAppSelector((state) => state.alarms);

    const handleRecordingChange = (isOn: boolean): void => ifUnlocked(() => {
        dispatch(setAlwaysRecording(isOn));
        if (isOn) background.requestNotifications();
    });

    return (
        <ScrollScreen title={t('alarms')}>
            <LockNotice />
            <AudibilityNotices />
            <Section title={t('alarms-list')}>{rules.map((rule) => <RuleRow key={rule.id} rule={rule} />)}</Section>
            <Button icon={Plus} title={t('alarm-add')} onPress={() => ifUnlocked(() => navigate('AlarmChannel'))} />
            <SoundTest />
            <Section title={t('watch-section')}>
                <SwitchRow
                    title={t('watch-always')}
                    detail={t('watch-always-detail')}
                    value={isAlwaysRecording}
                    onChange={handleRecordingChange}
                />
            </Section>
            <Caption role="heading">{t('alarm-events')}</Caption>
            {events.length === 0 && <Caption>{t('alarm-events-none')}</Caption>}
            <Stack $gap={12} role="list" testID="alarm-events">
                {events.map((event) => <EventRow key={event.id} event={event} />)}
            </Stack>
        </ScrollScreen>
    );
}
