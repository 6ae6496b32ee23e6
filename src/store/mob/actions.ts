import { nanoid } from '@reduxjs/toolkit';
import { currentFix } from '@/live/race/fix';
import { sendCommand } from '../history/actions';
import type { CommandRecord } from '../history/types';
import type { AppThunk } from '../types';
import { addAlarm } from '.';

/** Saves where and when, whether or not the command can be sent. */
export function raiseMob(onChange: (record: CommandRecord) => void): AppThunk {
    return (dispatch, getState, { live, services: { clock } }) => {
        const at = clock.wall();
        const record: CommandRecord = {
            id: nanoid(10), type: 'mob', argSec: null, sentAt: at, state: 'unacked', attempts: 0, note: null, cause: null,
        };
        dispatch(addAlarm({ at, position: currentFix(live.readings, clock.now()), demo: getState().settings.demo, record }));
        dispatch(sendCommand(record, onChange));
    };
}
