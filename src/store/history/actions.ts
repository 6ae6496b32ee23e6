import { nanoid } from '@reduxjs/toolkit';
import type { Command } from '@/commands/types';
import type { AppThunk } from '../types';
import { recordCommand } from '.';
import { type CommandRecord, MAX_CAUSE_LENGTH } from './types';

/** Sends a command and records each outcome. Given a record, it resends that one and adds to its attempts. */
export function sendCommand(command: Command & Partial<CommandRecord>, onChange: (record: CommandRecord) => void): AppThunk {
    return (dispatch, _, { commander, services }) => {
        const { type, argSec, id = nanoid(10), attempts = 0 } = command;
        const sentAt = services.clock.wall();
        commander.send({ type, argSec }, (outcome) => {
            const cause = outcome.cause?.slice(0, MAX_CAUSE_LENGTH) ?? null;
            const record = { ...outcome, id, type, argSec, sentAt, cause, attempts: attempts + outcome.attempts };
            dispatch(recordCommand(record));
            onChange(record);
        });
    };
}
