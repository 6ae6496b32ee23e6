import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import Icon from '@/components/Icon';
import { Row } from '@/components/Layout';
import ListRow from '@/components/ListRow';
import { Label } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { CommandRecord } from '@/store/history/types';
import { describeCommand, describeOutcome, formatTimestamp } from '../words';

interface Props {
    record: CommandRecord;
    onPress(record: CommandRecord): void;
}

const STATES = {
    sent: { glyph: ArrowUpRight, tone: 'secondary' },
    acked: { glyph: Check, tone: 'green' },
    failed: { glyph: X, tone: 'red' },
    unacked: { glyph: Hourglass, tone: 'amber' },
} as const;

export default memo(function HistoryRow({ record, onPress }: Props): ReactElement {
    const { clock } = useRuntime().services;
    const { sentAt, state, attempts, note } = record;
    const { glyph, tone } = STATES[state];
    const time = formatTimestamp(sentAt, clock.wall());
    const facts = `${time} · ${t('attempts', { count: attempts })}`;

    return (
        <ListRow
            testID="history-row"
            title={describeCommand(record)}
            detail={note ? `${facts}\n${describeOutcome(record)}` : facts}
            accessibilityHint={t('history-hint')}
            onPress={() => onPress(record)}
        >
            <Row $gap={4}>
                <Icon glyph={glyph} tone={tone} size={16} />
                <Label $tone={tone}>{t(`state-${note === 'demo' ? note : state}`)}</Label>
            </Row>
        </ListRow>
    );
});
