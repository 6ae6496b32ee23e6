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
import type { CommandRecord, Send } from '@/store/history/types';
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

function describeState({ state, note }: Send): string {
    return t(`state-${note === 'demo' ? note : state}`);
}

export default memo(function HistoryRow({ record, onPress }: Props): ReactElement {
    const { clock } = useRuntime().services;
    const { sentAt, state, attempts, note, earlierSends } = record;
    const { glyph, tone } = STATES[state];
    const now = clock.wall();
    const lines = [
        `${formatTimestamp(sentAt, now)} · ${t('attempts', { count: attempts })}`,
        ...(note ? [describeOutcome(record)] : []),
        ...earlierSends.map((send) => t('history-earlier', {
            time: formatTimestamp(send.sentAt, now), state: describeState(send),
        })),
    ];

    return (
        <ListRow
            testID="history-row"
            title={describeCommand(record)}
            detail={lines.join('\n')}
            accessibilityHint={t('history-hint')}
            onPress={() => onPress(record)}
        >
            <Row $gap={4}>
                <Icon glyph={glyph} tone={tone} size={16} />
                <Label $tone={tone}>{describeState(record)}</Label>
            </Row>
        </ListRow>
    );
});
