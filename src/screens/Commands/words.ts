import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isValid } from 'date-fns/isValid';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { Command } from '@/commands/types';
import { t } from '@/localisation';
import { type CommandRecord, isWaiting } from '@/store/history/types';

/** A timer setting as mm:ss, in which an hour is 60:00. */
export function formatTimer(seconds: number): string {
    return `${secondsToMinutes(seconds)}:${format(new Date(2000, 0, 1, 0, 0, seconds % 60), 'ss')}`;
}

/** The time of `timestamp`, with its date unless that is the date of `now`. */
export function formatTimestamp(timestamp: number, now: number): string {
    if (!isValid(timestamp)) return t('time-unknown');
    return format(timestamp, isSameDay(timestamp, now) ? 'HH:mm:ss' : 'd MMM yyyy, HH:mm:ss');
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
