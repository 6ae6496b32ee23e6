import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { fonts, Text, TIGHT_FONT_SCALE } from '@/components/Typography';
import { t } from '@/localisation';
import { isUndelivered, isWaiting } from '@/store/history/types';
import type { MobAlarm } from '@/store/mob/types';

interface Props {
    alarm: MobAlarm;
    /** The 1-based number of the alarm, set when it is not the alarm that the banner displays. */
    alarmNumber?: number;
}

export const MobText = styled(Text).attrs({
    maxFontSizeMultiplier: TIGHT_FONT_SCALE,
})<{ $isHighlighted?: boolean }>`
    padding: ${({ $isHighlighted }) => ($isHighlighted ? '2px 6px' : '0')};
    border-radius: 4px;
    font-family: ${fonts.semiBold};
    font-size: 15px;
    color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.alarm : theme.onAlarm)};
    background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.onAlarm : theme.alarm)};
`;

/** Whether Expedition may not have this MOB, although the source is Expedition. */
export function hasFailed({ record, deliveredState }: MobAlarm): boolean {
    return deliveredState === null && isUndelivered(record) && record.note !== 'nmea';
}

function describeDelivery({ record, deliveredState }: MobAlarm): string {
    const { state, note } = record;
    if (deliveredState) {
        const status = t(`mob-${deliveredState}`);
        if (isWaiting(record)) return t('mob-resend-waiting', { status });
        return isUndelivered(record) ? t('mob-resend-failed', { status }) : status;
    }
    if (isWaiting(record)) return t('mob-waiting');
    const wasNotSent = note === 'demo' || note === 'noTarget' || note === 'free' || note === 'nmea';
    return wasNotSent ? t(`mob-${note}`) : t(`mob-${state}`);
}

/** What was and was not sent for an alarm. */
export default function MobStatus({ alarm, alarmNumber }: Props): ReactElement {
    const status = describeDelivery(alarm);
    return (
        <MobText $isHighlighted={hasFailed(alarm)}>
            {alarmNumber ? t('mob-numbered', { number: alarmNumber, status }) : status}
        </MobText>
    );
}
