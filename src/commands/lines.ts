import type { Command, CommandType } from './types';

export const MARK_QUERY = 'M,QUERY';
export const USER_NAMES_QUERY = 'S,GETUSERCHANNELNAMES';

const BODIES: Record<Exclude<CommandType, 'timerSet'>, string> = {
    pingPort: 'L,P',
    pingStbd: 'L,S',
    timerSync: 'G,SYNC',
    timerKill: 'G,-1.00',
    markPing: 'M,PINGACTIVE',
    markNext: 'M,NEXT',
    markPrev: 'M,PREV',
    mob: 'M,MOB',
};

export function nameQuery(channelId: number): string {
    return `S,GETCHANNELNAME,${channelId}`;
}

/** A command's line without its frame. A timer takes off the time since the press, so that the gun does not move. */
export function commandBody({ type, argSec }: Command, sincePressMs: number): string {
    if (type !== 'timerSet') return BODIES[type];
    // Expedition takes decimal minutes, and reads a negative time as Kill.
    return `G,${(Math.max(0, (argSec ?? 0) - sincePressMs / 1000) / 60).toFixed(2)}`;
}
