import { createContext, useContext } from 'react';
import useObservable from './useObservable';
import useRuntime from './useRuntime';

/** True under a screen that another screen covers. */
export const IsCoveredContext = createContext(false);

/** Whether live views should update: the app is visible, and no other screen covers this one. */
export default function useIsRendering(): boolean {
    const isVisible = useObservable(useRuntime().isVisible);
    const isCovered = useContext(IsCoveredContext);
    return isVisible && !isCovered;
}
