import type { CommandType } from './types';

type CommandTypes = readonly CommandType[];

export const LINE_PINGS: CommandTypes = ['pingPort', 'pingStbd'];
const TIMER_COMMANDS: CommandTypes = ['timerSet', 'timerSync', 'timerKill'];
export const MARK_STEPS: CommandTypes = ['markNext', 'markPrev'];
export const MARK_COMMANDS: CommandTypes = [...MARK_STEPS, 'markPing', 'mob'];

/** These act on the boat's position, or on the time, at the moment they arrive. */
export const TIME_CRITICAL_COMMANDS: CommandTypes = [...LINE_PINGS, 'markPing', 'timerSync', 'mob'];

/** The later commands that cancel a retry, because it would undo them or act on another mark. */
export const SUPERSEDED_BY: Record<CommandType, CommandTypes> = {
    pingPort: ['pingPort'],
    pingStbd: ['pingStbd'],
    timerSet: TIMER_COMMANDS,
    timerSync: TIMER_COMMANDS,
    timerKill: TIMER_COMMANDS,
    markPing: MARK_COMMANDS,
    markNext: ['markPing', 'mob'],
    markPrev: ['markPing', 'mob'],
    mob: [],
};

/** The later commands whose success corrects a failure. */
export const CORRECTED_BY: Record<CommandType, CommandTypes> = {
    pingPort: ['pingPort'],
    pingStbd: ['pingStbd'],
    timerSet: ['timerSet', 'timerKill'],
    timerSync: TIMER_COMMANDS,
    timerKill: ['timerSet', 'timerKill'],
    markPing: ['markPing', ...MARK_STEPS],
    markNext: MARK_STEPS,
    markPrev: MARK_STEPS,
    mob: ['mob'],
};
