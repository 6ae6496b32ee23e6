import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { canHaveAlarm, createRule } from '@/alarms/rules';
import { getChannel } from '@/channels/catalogue';
import Screen from '@/components/Screen';
import { showToast } from '@/components/Toasts';
import { t } from '@/localisation';
import ChannelPicker from '../../../modals/ChannelPicker';

/** The first step of a new alarm. */
export default function AlarmChannel(): ReactElement {
    const navigation = useNavigation();

    const handlePick = (channelId: number): void => {
        const channel = getChannel(channelId);
        if (canHaveAlarm(channel)) {
            navigation.dispatch(StackActions.replace('AlarmEditor', { rule: createRule(channel) }));
        } else {
            showToast('info', t('alarm-not-numeric'));
        }
    };

    return (
        <Screen title={t('alarm-add')}>
            <ChannelPicker chosenIds={[]} onPick={handlePick} />
        </Screen>
    );
}
