import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RowButton } from '@/components/Button';
import { color } from '@/components/Colors';
import { useIfUnlocked } from '@/components/guards';
import { Row, Stack } from '@/components/Layout';
import { usePrompt } from '@/components/Prompt';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectCommandBlock } from '@/store/entitlement/selectors';
import { dismissAlarm, showAlarm } from '@/store/mob';
import { selectShownAlarm } from '@/store/mob/selectors';
import useCommands from '../Commands/useCommands';
import MobFacts from './MobFacts';
import MobStatus, { hasFailed } from './MobStatus';

const Box = styled(Row)`
    flex-wrap: wrap;
    padding: 6px 12px 8px;
    gap: 6px 16px;
    background-color: ${color('alarm')};
`;

const Details = styled(Stack)`
    flex: 6 1 290px;
`;

const Actions = styled(Row)`
    flex: 1 1 220px;
`;

const Action = styled(RowButton).attrs({ tone: 'text', isMultiTouch: true })``;

/** Stays on the Display and Commands until every MOB has been dismissed. */
export default function MobBanner(): ReactElement | null {
    const dispatch = useAppDispatch();
    const prompt = usePrompt();
    const ifUnlocked = useIfUnlocked(useRoute().name === 'Display' ? 'display' : 'elsewhere');
    const { resend } = useCommands();
    const block = useAppSelector((state) => selectCommandBlock(state, true));
    const alarms = useAppSelector((state) => state.mob.alarms);
    const alarm = useAppSelector(selectShownAlarm);
    if (!alarm) return null;

    const total = alarms.length;
    const index = alarms.indexOf(alarm);
    const newest = alarms[total - 1];
    const hasHiddenFailure = hasFailed(newest) && !hasFailed(alarm);
    const canResend = block !== 'free' && block !== 'nmea';

    const handleDismiss = (): void => ifUnlocked(() => prompt({
        title: t('mob-dismiss-title'),
        message: t('mob-dismiss-message'),
        action: t('dismiss'),
        isDestructive: true,
        onConfirm: () => dispatch(dismissAlarm(alarm.record.id)),
    }));

    return (
        <Box testID="mob-banner" role="alert">
            <Details $gap={2}>
                <MobFacts alarm={alarm} />
                <MobStatus alarm={alarm} />
                {hasHiddenFailure && <MobStatus alarm={newest} alarmNumber={total} />}
            </Details>
            <Actions>
                {total > 1 && (
                    <Action
                        title={t('mob-place', { number: index + 1, total })}
                        onPress={() => dispatch(showAlarm(alarms[(index + 1) % total].record.id))}
                    />
                )}
                {canResend && <Action title={t('resend')} onPress={() => resend(alarm.record)} />}
                <Action title={t('dismiss')} onPress={handleDismiss} />
            </Actions>
        </Box>
    );
}
