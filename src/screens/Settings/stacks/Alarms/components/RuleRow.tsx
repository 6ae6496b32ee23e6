import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useMemo } from 'react';
import type { AlarmRule } from '@/alarms/types';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import { Fill, Row } from '@/components/Layout';
import SwitchRow from '@/components/SwitchRow';
import useLive from '@/hooks/useLive';
import useRuntime from '@/hooks/useRuntime';
import type { LiveQuery } from '@/instruments/types';
import { t } from '@/localisation';
import useAlarmWords from '../useAlarmWords';
import useSaveRule from '../useSaveRule';

export default function RuleRow({ rule }: { rule: AlarmRule }): ReactElement {
    const { navigate } = useNavigation();
    const { instruments } = useRuntime();
    const ifUnlocked = useIfUnlocked();
    const saveRule = useSaveRule();
    const words = useAlarmWords(rule);
    const { channelId } = rule;

    const { hasData } = useLive(useMemo((): LiveQuery<{ hasData: boolean }> => ({
        channelIds: [],
        read: ({ readings }) => ({
            hasData: channelId === null ? Number.isFinite(instruments.getLastPacketTime()) : Boolean(readings.get(channelId)),
        }),
    }), [channelId, instruments]));

    const limit = words.describeLimit();
    return (
        <Row $gap={0}>
            <Fill>
                <SwitchRow
                    title={words.name}
                    detail={rule.isArmed && !hasData ? t('alarm-waiting', { limit }) : limit}
                    value={rule.isArmed}
                    onChange={(isArmed) => saveRule({ ...rule, isArmed })}
                />
            </Fill>
            <Button
                variant="plain"
                icon={Pencil}
                aria-label={t('alarm-edit', { name: words.name })}
                onPress={() => ifUnlocked(() => navigate('AlarmEditor', { rule }))}
            />
        </Row>
    );
}
