import { nanoid } from '@reduxjs/toolkit';
import { getPosition } from '@/race/fix';
import { sendCommand } from '../history/actions';
import type { CommandRecord } from '../history/types';
import type { AppThunk } from '../types';
import { addAlarm } from '.';
import { selectHasAlarm } from './selectors';

/**
 * Sends MOB, as a resend of `previousRecord` if that is given. Unless the command already has an alarm, it first saves one
 * with the current time and position, whether or not the command can be sent.
 */
export function raiseMob(onChange: (record: CommandRecord) => void, previousRecord?: CommandRecord): AppThunk {
    return (dispatch, getState, { instruments, services: { clock } }) => {
        const at = clock.wall();
        const record: CommandRecord = previousRecord ?? {
            id: nanoid(10), type: 'mob', argSec: null, sentAt: at, state: 'unacked', attempts: 0, note: null, cause: null,
        };
        if (!selectHasAlarm(getState(), record.id)) {
            dispatch(addAlarm({ at, position: getPosition(instruments.readings, clock.now()), demo: getState().settings.demo, record }));
        }
        dispatch(sendCommand(record, onChange));
    };
}
