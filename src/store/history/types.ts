import * as v from 'valibot';
import { COMMAND_NOTES, COMMAND_STATES, COMMAND_TYPES } from '@/commands/types';
import { keepState, type SliceFormat } from '../persistence/format';

/** The number of sends kept, which keeps the stored text well under Android's 2 MB. */
export const MAX_HISTORY = 5000;
export const MAX_CAUSE_LENGTH = 100;

const SendSchema = v.object({
    /** In milliseconds since 1970. */
    sentAt: v.number(),
    state: v.picklist(COMMAND_STATES),
    note: v.nullable(v.picklist(COMMAND_NOTES)),
    cause: v.nullable(v.string()),
});

/** A command with the fields of its latest send. */
const CommandRecordSchema = v.object({
    id: v.string(),
    type: v.picklist(COMMAND_TYPES),
    argSec: v.nullable(v.number()),
    ...SendSchema.entries,
    /** Over all its sends and their retries. */
    attempts: v.number(),
    /** Newest first. */
    earlierSends: v.optional(v.array(SendSchema), []),
});

export type Send = v.InferOutput<typeof SendSchema>;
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
    // Version 2 adds `earlierSends` and more notes.
    migrations: [keepState],
};
