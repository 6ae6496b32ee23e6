import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { fonts, Text, TIGHT_FONT_SCALE } from '@/components/Typography';
import { type LocaleKey, t } from '@/localisation';
import { type CommandRecord, isUndelivered, isWaiting } from '@/store/history/types';

interface Props {
    record: CommandRecord;
    /** The 1-based number of the alarm, set when it is not the alarm that the banner displays. */
    alarmNumber?: number;
}

const StatusText = styled(Text)<{ $isHighlighted: boolean }>`
    padding: ${({ $isHighlighted }) => ($isHighlighted ? '3px 8px' : '0')};
    border-radius: 4px;
    font-family: ${fonts.semiBold};
    font-size: 15px;
    color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.alarm : theme.onAlarm)};
    background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.onAlarm : theme.alarm)};
`;

function getStatusKey(record: CommandRecord): LocaleKey {
    if (isWaiting(record)) return 'mob-waiting';
    if (record.note === 'demo' || record.note === 'noTarget') return `mob-${record.note}`;
    return `mob-${record.state}`;
}

/** The delivery status of a MOB command, highlighted if it is undelivered. */
export default function MobStatus({ record, alarmNumber }: Props): ReactElement {
    const status = t(getStatusKey(record));
    return (
        <StatusText $isHighlighted={isUndelivered(record)} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
            {alarmNumber === undefined ? status : t('mob-numbered', { number: alarmNumber, status })}
        </StatusText>
    );
}
