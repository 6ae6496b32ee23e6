import { useEffect } from 'react';
import useRuntime from './useRuntime';

/** Defers Follow the race while the user is working on the current page. */
export default function useHoldPageTurns(isHolding: boolean = true): void {
    const { raceFollower } = useRuntime();
    useEffect(() => (isHolding ? raceFollower.holdTurns() : undefined), [raceFollower, isHolding]);
}
