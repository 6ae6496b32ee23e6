import type { ReactElement } from 'react';
import parseTimer, { MAX_TIMER_SEC, MIN_TIMER_SEC } from '@/commands/parseTimer';
import { t } from '@/localisation';
import { formatTimer } from '../words';
import TimeEntryDialog, { type TimeEntry } from './TimeEntryDialog';

interface Props {
    onSet(seconds: number): void;
    onClose(): void;
}

const LIMITS = { min: formatTimer(MIN_TIMER_SEC), max: formatTimer(MAX_TIMER_SEC) };

function parseEntry(text: string): TimeEntry {
    const entry = parseTimer(text);
    return 'fault' in entry ? { error: t(`timer-fault-${entry.fault}`, LIMITS) } : entry;
}

/** Takes the time to the gun as mm:ss. */
export default function CustomTimer(props: Props): ReactElement {
    return (
        <TimeEntryDialog
            {...props}
            title={t('custom-timer')}
            label={t('timer-entry')}
            placeholder={t('timer-placeholder', LIMITS)}
            parse={parseEntry}
        />
    );
}
