import type { Runtime } from './types';

/** After Stop in the notification, only an app that is open makes any sound. */
export default function isMuted({ watchState, isVisible }: Runtime): boolean {
    return watchState.get() === 'stopped' && !isVisible.get();
}
