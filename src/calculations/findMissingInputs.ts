import createCalculations from '.';
import type { Boat } from './boat';

const CALCULATIONS = createCalculations().filter(({ isEstimate }) => !isEstimate);

export interface InputState {
    boat: Boat;
    hasValue(channelId: number): boolean;
}

/**
 * The fewest channels that must still be provided for `channelId` to be calculated. That is
 * `[channelId]` if nothing calculates it, and empty if a calculation already has all its inputs.
 */
export default function findMissingInputs(
    channelId: number,
    state: InputState,
    dependentIds: readonly number[] = [],
): number[] {
    const visitedIds = [...dependentIds, channelId];
    const alternatives = CALCULATIONS
        .filter((calculation) => calculation.outputIds.includes(channelId))
        .filter((calculation) => calculation.isEnabled?.(state.boat) ?? true)
        .filter(({ inputIds }) => !inputIds.some((inputId) => visitedIds.includes(inputId)))
        .map(({ inputIds }) => new Set(inputIds
            .filter((inputId) => !state.hasValue(inputId))
            .flatMap((inputId) => findMissingInputs(inputId, state, visitedIds))));

    const shortest = alternatives.sort((first, second) => first.size - second.size).at(0);
    return shortest ? [...shortest] : [channelId];
}
