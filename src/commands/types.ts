import type { Endpoint } from '@/services';

export const COMMAND_TYPES = [
    'pingPort', 'pingStbd', 'timerSet', 'timerSync', 'timerKill', 'markPing', 'markNext', 'markPrev', 'mob',
] as const;
export type CommandType = typeof COMMAND_TYPES[number];

export interface Command {
    type: CommandType;
    /** Seconds to the gun for `timerSet`, otherwise null. */
    argSec: number | null;
}

/** `sent`: with ACK off, or in Demo. `unacked`: with ACK on, and not answered yet. */
export const COMMAND_STATES = ['sent', 'acked', 'failed', 'unacked'] as const;
export type CommandState = typeof COMMAND_STATES[number];

/** What the user must know besides the state. */
export const COMMAND_NOTES = [
    'late', // acked on the retry, so it may have arrived late
    'stepRetried', // acked on the retry, so the mark may have moved twice
    'checkMark', // a step without an ACK, which may still have moved the mark
    'ambiguous', // the only ACK also fits another command
    'interrupted', // the app was paused or closed while it waited
    'superseded', // a later command cancelled its retry
    'noReply',
    'sendError',
    // The reasons why nothing was sent.
    'demo', 'noTarget', 'free', 'nmea',
] as const;
export type CommandNote = typeof COMMAND_NOTES[number];

export interface Outcome {
    state: CommandState;
    /** Of this send alone: 1, or 2 after its retry. */
    attempts: number;
    note: CommandNote | null;
    /** The system's own words for a send error. */
    cause: string | null;
}

export interface CommandSettings {
    target: Endpoint | null;
    ackEnabled: boolean;
    ackTimeoutMs: number;
    demo: boolean;
    /** Whether names and the active mark may be asked for in the background. */
    queriesEnabled: boolean;
}
