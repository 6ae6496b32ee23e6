import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { LineEnd } from '@/calculations/start/line';
import type { Position } from '@/channels/geo';
import { changeStart } from '.';
import type { AppState, ThunkContext } from '../types';
import { selectStartOwner } from './selectors';
import type { KeptStart } from './types';

/** Returns the action that undoes it, or null if Expedition owns the start. */
export type StartThunk = ThunkAction<UnknownAction | null, AppState, ThunkContext, UnknownAction>;

interface Times {
    now: number;
    timestamp: number;
}

function updateStart(getChanges: (start: KeptStart, times: Times) => Partial<KeptStart>): StartThunk {
    return (dispatch, getState, { services: { clock } }) => {
        const owner = selectStartOwner(getState());
        if (!owner) return null;

        const start = getState().start[owner];
        const changes = getChanges(start, { now: clock.now(), timestamp: clock.wall() });
        const replacedEntries = Object.entries(start).filter(([key]) => key in changes);
        dispatch(changeStart({ owner, changes }));
        return changeStart({ owner, changes: Object.fromEntries(replacedEntries) });
    };
}

export function setLineEnd(end: LineEnd, { lat, lon }: Position): StartThunk {
    return updateStart((_, { timestamp }) => ({
        [end]: { lat, lon, timestamp, confirmedTimestamp: timestamp },
        isReversed: false,
        isDownwind: false,
    }));
}

export function confirmLine(): StartThunk {
    return updateStart(({ port, starboard }, { timestamp: confirmedTimestamp }) => ({
        port: port && { ...port, confirmedTimestamp },
        starboard: starboard && { ...starboard, confirmedTimestamp },
    }));
}

export function clearLineEnds(ends: readonly LineEnd[]): StartThunk {
    return updateStart(() => ({ ...Object.fromEntries(ends.map((end) => [end, null])), isReversed: false }));
}

export function swapLineEnds(): StartThunk {
    return updateStart(({ port, starboard }) => ({ port: starboard, starboard: port, isReversed: false }));
}

export function confirmDownwindStart(): StartThunk {
    return updateStart(() => ({ isDownwind: true }));
}

/** Null kills the timer. */
export function setTimer(secondsToGun: number | null): StartThunk {
    return updateStart((_, { now, timestamp }) => {
        if (secondsToGun === null) return { timer: null };
        const remainingMs = secondsToGun * 1000;
        return { timer: { gunAt: Math.floor(now + remainingMs), gunTimestamp: timestamp + remainingMs } };
    });
}

export function moveGun(seconds: number): StartThunk {
    const offsetMs = seconds * 1000;
    return updateStart(({ timer }) => ({
        timer: timer && { gunAt: timer.gunAt + offsetMs, gunTimestamp: timer.gunTimestamp + offsetMs },
    }));
}
