/** One value for each output. Null empties that channel. */
export type Results = readonly (number | null)[];

export interface Calculation {
    readonly inputIds: readonly number[];
    readonly outputIds: readonly number[];
    /** Whether GPS replaces a missing log or compass. */
    readonly isEstimate?: boolean;
    /** `inputs` are fresh, in the order of `inputIds`, with every bearing from the same north. */
    calculate(inputs: readonly number[], now: number): Results;
    /** Discards any state kept from earlier inputs. */
    reset?(): void;
}
