import { BSP, SOG } from '@/channels/ids';
import type Readings from '@/live/Readings';
import { getLastFix } from '@/race/fix';
import { selectCommandBlock } from '../entitlement/selectors';
import { createRecord, sendCommand } from '../history/actions';
import type { CommandRecord } from '../history/types';
import type { AppThunk } from '../types';
import { addAlarm, setFixAfter } from '.';
import { getElapsedMs } from './alarm';
import { selectHasAlarm } from './selectors';
import type { MobFix } from './types';

/** A fix further in time from the hold says nothing about where the casualty is. */
const MAX_FIX_OFFSET_MS = 60 * 60_000;

function readFix(readings: Readings, heldAt: number): MobFix | null {
    const fix = getLastFix(readings);
    if (!fix || Math.abs(fix.at - heldAt) > MAX_FIX_OFFSET_MS) return null;

    const { lat, lon, at } = fix;
    const speed = readings.getFresh(SOG, at) ?? readings.getFresh(BSP, at);
    return { lat, lon, offsetMs: at - heldAt, speedKnots: speed ? Math.abs(speed.value) : null };
}

/**
 * Saves an alarm with the current time and the last fix, and sends MOB if commands are available.
 * With `previousRecord` it is a resend, which keeps that record's alarm.
 */
export function raiseMob(
    onChange: (record: CommandRecord) => void,
    previousRecord?: CommandRecord,
): AppThunk {
    return (dispatch, getState, { instruments, services: { clock } }) => {
        const at = clock.wall();
        const monotonicAt = clock.now();
        const block = selectCommandBlock(getState(), true);
        const isLocalOnly = block === 'free' || block === 'nmea';
        const record = previousRecord ?? createRecord({ type: 'mob', argSec: null }, at);

        if (!selectHasAlarm(getState(), record.id)) {
            dispatch(addAlarm({
                at,
                monotonicAt,
                fixBefore: readFix(instruments.readings, monotonicAt),
                fixAfter: null,
                demo: getState().settings.demo,
                record: isLocalOnly ? { ...record, state: 'failed', note: block } : record,
                deliveredState: null,
            }));
        }
        if (!isLocalOnly) dispatch(sendCommand(record, onChange));
    };
}

/** Gives the current fix to every alarm that has had none since its hold. */
export function saveFixAfterMob(): AppThunk {
    return (dispatch, getState, { instruments, services: { clock } }) => {
        const { mob, settings } = getState();
        for (const alarm of mob.alarms) {
            if (alarm.fixAfter || alarm.demo !== settings.demo) continue;

            const now = clock.now();
            const heldAt = now - getElapsedMs(alarm, { at: clock.wall(), monotonicAt: now });
            const fix = readFix(instruments.readings, heldAt);
            if (fix && fix.offsetMs > 0) dispatch(setFixAfter({ recordId: alarm.record.id, fix }));
        }
    };
}
