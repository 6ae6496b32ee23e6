import { useCallback } from 'react';
import { useIfUnlocked } from '@/components/guards';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeSettings } from '@/store/settings';
import { selectSettings } from '@/store/settings/selectors';
import type { Settings } from '@/store/settings/types';

/** The settings, and a way to change them that data lock blocks. */
export default function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const change = useCallback((changes: Partial<Settings>) => ifUnlocked(() => dispatch(changeSettings(changes))), [dispatch, ifUnlocked]);
    return [useAppSelector(selectSettings), change];
}
