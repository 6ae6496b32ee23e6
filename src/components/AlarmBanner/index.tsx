import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { RaisedAlarm } from '@/alarms/types';
import useRaisedAlarms from '@/hooks/useRaisedAlarms';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import Button from '../Button';
import { color } from '../Colors';
import { Fill, Row } from '../Layout';
import { Label, TIGHT_FONT_SCALE } from '../Typography';
import AlarmWords from './AlarmWords';

const MAX_LINE_COUNT = 2;

const Strip = styled(Row)`
    min-height: 60px;
    padding: 6px 8px 6px 12px;
    background-color: ${color('alert')};
`;

const Line = styled(Label).attrs({ $tone: 'onAlert', maxFontSizeMultiplier: TIGHT_FONT_SCALE })<{ $size: number }>`
    font-size: ${({ $size }) => $size}px;
`;

function AlarmLine({ alarm, size }: { alarm: RaisedAlarm; size: number }): ReactElement {
    const text = useAppSelector((state) => new AlarmWords(state, alarm.rule).describeAlarm(alarm));
    return <Line $size={size}>{text}</Line>;
}

/** The raised alarms, on whichever screen is in front. No lock blocks Silence. */
export default function AlarmBanner(): ReactElement | null {
    const { alarms } = useRuntime();
    const raisedAlarms = useRaisedAlarms();
    const isFocused = useIsFocused();
    if (raisedAlarms.length === 0 || !isFocused) return null;

    const hiddenCount = raisedAlarms.length - MAX_LINE_COUNT;
    return (
        <Strip testID="alarm-banner" role="alert">
            <Fill>
                {raisedAlarms.slice(0, MAX_LINE_COUNT).map((alarm) => (
                    <AlarmLine key={alarm.rule.id} alarm={alarm} size={raisedAlarms.length > 1 ? 15 : 18} />
                ))}
                {hiddenCount > 0 && <Line $size={13}>{t('alarms-more', { count: hiddenCount })}</Line>}
            </Fill>
            {alarms.isSounding()
                ? <Button isMultiTouch tone="text" title={t('silence')} onPress={() => alarms.silence()} />
                : <Line $size={14}>{t('silenced')}</Line>}
        </Strip>
    );
}
