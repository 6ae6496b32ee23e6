import { nanoid } from '@reduxjs/toolkit';
import type { Command } from '@/commands/types';
import type { AppThunk } from '../types';
import { recordOutcome, recordSend } from '.';
import { type CommandRecord, MAX_CAUSE_LENGTH, type Send } from './types';

/** The record of a command that has not been sent yet. */
export function createRecord({ type, argSec }: Command, sentAt: number): CommandRecord {
    const outcome = { state: 'unacked', attempts: 0, note: null, cause: null } as const;
    return { id: nanoid(10), type, argSec, sentAt, ...outcome, earlierSends: [] };
}

function getSends(record: CommandRecord): Send[] {
    const { earlierSends, attempts, sentAt, state, note, cause } = record;
    return attempts === 0 ? earlierSends : [{ sentAt, state, note, cause }, ...earlierSends];
}

/** Sends a command and records each outcome. Given a record, it adds a send to that record. */
export function sendCommand(
    command: Command | CommandRecord,
    onChange: (record: CommandRecord) => void,
): AppThunk {
    return (dispatch, _, { commander, services }) => {
        const sentAt = services.clock.wall();
        const previous = 'id' in command ? command : createRecord(command, sentAt);
        const earlierSends = getSends(previous);
        let isFirstOutcome = true;

        commander.send({ type: command.type, argSec: command.argSec }, (outcome) => {
            const record = {
                ...previous,
                ...outcome,
                sentAt,
                earlierSends,
                attempts: previous.attempts + outcome.attempts,
                cause: outcome.cause?.slice(0, MAX_CAUSE_LENGTH) ?? null,
            };
            dispatch(isFirstOutcome ? recordSend(record) : recordOutcome(record));
            isFirstOutcome = false;
            onChange(record);
        });
    };
}
