import { isSameDay } from 'date-fns/isSameDay';
import type { AppState } from '../types';
import type { KeptStart, Ping, StartOptions, StartOwner } from './types';

/** A line that is pinged just before midnight stays in use for the start that follows. */
const MIDNIGHT_GRACE_MS = 60 * 60_000;

export const selectStartOptions = (state: AppState): StartOptions => state.start.options;

/** Null while Expedition owns the line and the timer. */
export function selectStartOwner({ settings }: AppState): StartOwner | null {
    if (settings.demo) return 'demo';
    return settings.sourceType === 'nmea' ? 'boat' : null;
}

export function selectKeptStart(state: AppState): KeptStart | null {
    const owner = selectStartOwner(state);
    return owner && state.start[owner];
}

/** Whether the phone's line faces downwind, and the user has not confirmed that it should. */
export function selectMayHaveSwappedEnds(state: AppState): boolean {
    const start = selectKeptStart(state);
    return start !== null && start.isReversed && !start.isDownwind;
}

/** An end from an earlier day is not used until it is confirmed. */
export function needsConfirmation({ confirmedTimestamp }: Ping, timestamp: number): boolean {
    const isRecent = Math.abs(timestamp - confirmedTimestamp) < MIDNIGHT_GRACE_MS;
    return !isRecent && !isSameDay(confirmedTimestamp, timestamp);
}
