import { format } from 'date-fns/format';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { Command } from '@/commands/types';
import { t } from '@/localisation';
import { type CommandRecord, isWaiting } from '@/store/history/types';

/** A timer setting as mm:ss, in which an hour is 60:00. */
export function formatTimer(seconds: number): string {
    return `${secondsToMinutes(seconds)}:${format(new Date(2000, 0, 1, 0, 0, seconds), 'ss')}`;
}

export function describeCommand({ type, argSec }: Command): string {
    return t(`command-${type}`, { time: formatTimer(argSec ?? 0) });
}

/** What became of a command, in a sailor's words. */
export function describeOutcome(record: CommandRecord): string {
    const { state, note, cause } = record;
    if (isWaiting(record)) return t('outcome-waiting');
    return t(`outcome-${note ?? (state === 'acked' ? 'acked' : 'sent')}`, { cause: cause ?? '' });
}
