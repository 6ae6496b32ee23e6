import { createContext, useContext } from 'react';
import type { Runtime } from '@/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** The services, the store, the live data and the command sender. */
export default function useRuntime(): Runtime {
    const runtime = useContext(RuntimeContext);
    if (!runtime) throw new Error('useRuntime needs the providers in App');
    return runtime;
}
