import { StackActions, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';
import { canHaveAlarm, createRule } from '@/alarms/rules';
import type { AlarmRule } from '@/alarms/types';
import { getChannel } from '@/channels/catalogue';
import { useFeatureGuard } from '@/components/guards';
import { List } from '@/components/ListRow';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectAlarmRules, selectArmedRules } from '@/store/alarms/selectors';
import LinkRow from '../../Settings/components/LinkRow';
import useAlarmWords from '../../Settings/stacks/Alarms/useAlarmWords';

function AlarmRow({ rule, onPress }: { rule: AlarmRule; onPress(): void }): ReactElement {
    const words = useAlarmWords(rule);
    const isArmed = useAppSelector(selectArmedRules).includes(rule);
    const detail = isArmed ? words.describeLimit() : t('off');
    return <LinkRow icon={Bell} title={t('alarm-title', { name: words.name })} detail={detail} onPress={onPress} />;
}

/** The alarms on a tile's channel, and a row that adds one. */
export default function AlarmRows({ channelId }: { channelId: number }): ReactElement | null {
    const navigation = useNavigation();
    const requireFeature = useFeatureGuard();
    const rules = useAppSelector(selectAlarmRules).filter((rule) => rule.channelId === channelId);
    const channel = getChannel(channelId);
    if (!canHaveAlarm(channel)) return null;

    const openEditor = (rule: AlarmRule): void => requireFeature('alarms', () => {
        navigation.dispatch(StackActions.replace('AlarmEditor', { rule }));
    });

    return (
        <List>
            {rules.map((rule) => <AlarmRow key={rule.id} rule={rule} onPress={() => openEditor(rule)} />)}
            <LinkRow icon={BellPlus} title={t('alarm-add')} onPress={() => openEditor(createRule(channel))} />
        </List>
    );
}
