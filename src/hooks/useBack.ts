import { useEffect, useEffectEvent } from 'react';
import useRuntime from './useRuntime';

/** Takes Android's Back for as long as `isActive`. */
export default function useBack(isActive: boolean, onBack: () => void): void {
    const { system } = useRuntime().services;
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isActive) return undefined;
        return system.onBack(() => {
            handleBack();
            return true;
        });
    }, [isActive, system]);
}
