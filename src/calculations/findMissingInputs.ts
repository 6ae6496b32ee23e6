import createCalculations from '.';

const CALCULATIONS = createCalculations();

/**
 * The fewest channels that must still be provided for `channelId` to be calculated. That is
 * `[channelId]` if nothing calculates it, and empty if a calculation already has all its inputs.
 */
export default function findMissingInputs(
    channelId: number,
    hasValue: (channelId: number) => boolean,
    dependentIds: readonly number[] = [],
): number[] {
    const visitedIds = [...dependentIds, channelId];
    const alternatives = CALCULATIONS
        .filter(({ outputIds, isEstimate }) => !isEstimate && outputIds.includes(channelId))
        .filter(({ inputIds }) => !inputIds.some((inputId) => visitedIds.includes(inputId)))
        .map(({ inputIds }) => new Set(inputIds
            .filter((inputId) => !hasValue(inputId))
            .flatMap((inputId) => findMissingInputs(inputId, hasValue, visitedIds))));

    const shortest = alternatives.sort((first, second) => first.size - second.size).at(0);
    return shortest ? [...shortest] : [channelId];
}
