import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import type { ToastPosition } from 'react-native-toast-message';
import { useAppDispatch } from '@/store';
import { useIfUnlocked } from './guards';
import { showUndoToast } from './Toasts';

/** Returns a function that shows `message` with an Undo button, which dispatches `undoAction`. */
export default function useUndo(position?: ToastPosition): (message: string, undoAction: UnknownAction) => void {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    return useCallback((message, undoAction) => {
        showUndoToast(message, () => ifUnlocked(() => dispatch(undoAction)), position);
    }, [dispatch, ifUnlocked, position]);
}
