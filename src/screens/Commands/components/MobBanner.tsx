import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { RowButton } from '@/components/Button';
import { color } from '@/components/Colors';
import { useIfUnlocked } from '@/components/guards';
import { Row, Stack } from '@/components/Layout';
import { usePrompt } from '@/components/Prompt';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { isUndelivered } from '@/store/history/types';
import { dismissAlarm } from '@/store/mob';
import useCommands from '../useCommands';
import MobFacts from './MobFacts';
import MobStatus from './MobStatus';

/** Presses this close together are likely one casualty, and then the first was made nearest to them. */
const SAME_INCIDENT_MS = 2 * 60_000;

const Box = styled(Row)`
    flex-wrap: wrap;
    padding: 8px 12px;
    gap: 6px 16px;
    background-color: ${color('alarm')};
`;

const Details = styled(Stack)`
    flex: 3 1 300px;
`;

const Actions = styled(Row)`
    flex: 1 1 260px;
`;

/** Stays on the Display and Commands until every MOB press has been dismissed. */
export default function MobBanner(): ReactElement | null {
    const dispatch = useAppDispatch();
    const prompt = usePrompt();
    const ifUnlocked = useIfUnlocked(useRoute().name === 'Display' ? 'display' : 'elsewhere');
    const { resend } = useCommands();
    const alarms = useAppSelector((state) => state.mob.alarms);
    const [chosen, setChosen] = useState({ index: 0, total: 0 });
    if (alarms.length === 0) return null;

    const total = alarms.length;
    const newest = alarms[total - 1];
    const index = chosen.total === total
        ? chosen.index
        : alarms.findIndex((one) => one === newest || (one.position && one.demo === newest.demo && newest.at - one.at < SAME_INCIDENT_MS));
    const alarm = alarms[index];
    const hasHiddenFailure = isUndelivered(newest.record) && !isUndelivered(alarm.record);

    const handleDismiss = (): void => ifUnlocked(() => prompt({
        title: t('mob-dismiss-title'),
        message: t('mob-dismiss-message'),
        action: t('dismiss'),
        isDestructive: true,
        onConfirm() {
            setChosen({ index: 0, total: 0 });
            dispatch(dismissAlarm(alarm.record.id));
        },
    }));

    return (
        <Box testID="mob-banner" role="alert">
            <Details $gap={2}>
                <MobFacts alarm={alarm} />
                <MobStatus record={alarm.record} />
                {hasHiddenFailure && <MobStatus record={newest.record} alarmNumber={total} />}
            </Details>
            <Actions>
                {total > 1 && (
                    <RowButton
                        tone="text"
                        title={t('mob-place', { number: index + 1, total })}
                        onPress={() => setChosen({ index: (index + 1) % total, total })}
                    />
                )}
                <RowButton tone="text" title={t('resend')} onPress={() => resend(alarm.record)} />
                <RowButton tone="text" title={t('dismiss')} onPress={handleDismiss} />
            </Actions>
        </Box>
    );
}
