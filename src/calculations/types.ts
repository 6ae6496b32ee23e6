import type { Boat } from './boat';

/** One value for each output. Null empties that channel. */
export type Results = readonly (number | null)[];

/** The `minIntervalMs` of a result that is damped, or changes slowly. */
export const SLOW_INTERVAL_MS = 500;

/** The `minIntervalMs` of a result that must keep up with a manoeuvre, but is not steered by. */
export const MEDIUM_INTERVAL_MS = 200;

export interface CalculationContext {
    now: number;
    boat: Boat;
    /** In the order of `optionalInputIds`. Null if that channel has no fresh value. */
    optionalInputs: readonly (number | null)[];
}

export interface Calculation {
    readonly inputIds: readonly number[];
    /** Used when they are fresh. Their changes do not run the calculation. */
    readonly optionalInputIds?: readonly number[];
    readonly outputIds: readonly number[];
    /** Limits how often it runs, however often its inputs change. */
    readonly minIntervalMs?: number;
    /** Whether GPS replaces a missing log or compass. */
    readonly isEstimate?: boolean;
    /** Whether a time assumes the present speed, for lack of a polar. */
    readonly isAtPresentSpeed?: boolean;
    /** Whether it applies to `boat`. The default is true. */
    isEnabled?(boat: Boat): boolean;
    /**
     * `inputs` are fresh, in the order of `inputIds`, with every bearing from the same north.
     * Null empties every output.
     */
    calculate(inputs: readonly number[], context: CalculationContext): Results | null;
    /** Discards any state kept from earlier inputs. */
    reset?(): void;
}
