import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, Label } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import type { AlarmEvent } from '@/store/alarms/types';
import { formatTimestamp } from '../../../../Commands/words';
import useAlarmWords from '../useAlarmWords';

export default function EventRow({ event }: { event: AlarmEvent }): ReactElement {
    const { clock } = useRuntime().services;
    const words = useAlarmWords(event.rule);
    return (
        <View role="listitem">
            <Label>{words.describeAlarm({ cause: event.cause, value: event.worstValue })}</Label>
            <Caption>{formatTimestamp(event.timestamp, clock.wall())}</Caption>
        </View>
    );
}
