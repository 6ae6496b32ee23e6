import * as v from 'valibot';
import { COMMAND_NOTES, COMMAND_STATES, COMMAND_TYPES } from '@/commands/types';
import type { SliceFormat } from '../persistence/format';

/** The oldest commands beyond this are dropped, which keeps the stored text well under Android's 2 MB. */
export const MAX_HISTORY = 5000;
export const MAX_CAUSE_LENGTH = 100;

export const CommandRecordSchema = v.object({
    id: v.string(),
    type: v.picklist(COMMAND_TYPES),
    argSec: v.nullable(v.number()),
    /** When it was last sent or resent, in milliseconds since 1970. */
    sentAt: v.number(),
    state: v.picklist(COMMAND_STATES),
    /** Over all its sends and their retries. */
    attempts: v.number(),
    note: v.nullable(v.picklist(COMMAND_NOTES)),
    cause: v.nullable(v.string()),
});

export type CommandRecord = v.InferOutput<typeof CommandRecordSchema>;

export function isWaiting({ state, note }: CommandRecord): boolean {
    return state === 'unacked' && note === null;
}

/** Whether the command failed, was not sent, or stopped waiting without an ACK. */
export function isUndelivered({ state, note }: CommandRecord): boolean {
    return state !== 'acked' && note !== null;
}

/** A command that was waiting when the app closed waits no longer. */
export const StoredRecordSchema = v.pipe(
    CommandRecordSchema,
    v.transform((record): CommandRecord => (isWaiting(record) ? { ...record, note: 'interrupted' } : record)),
);

const HistorySchema = v.object({
    /** Newest first. A resend keeps its place, so that no row moves under the finger. */
    records: v.array(StoredRecordSchema),
});

export type CommandHistory = v.InferOutput<typeof HistorySchema>;

export const HISTORY_FORMAT: SliceFormat<CommandHistory> = {
    schema: HistorySchema,
    migrations: [],
};
