import { persistStore } from 'redux-persist';
import Commander from '@/commands';
import Instruments from '@/instruments';
import type { Services } from '@/services';
import { createAppStore } from '@/store';
import FrameScheduler from '@/utility/FrameScheduler';
import ObservableValue from '@/utility/ObservableValue';
import startRuntime from './startRuntime';
import type { Runtime } from './types';

export type { Runtime };

/** Creates everything but the screens, and starts it once the stored state has loaded. */
export default function createRuntime(services: Services): Runtime {
    const instruments = new Instruments(services);
    const commander = new Commander(services.socket, instruments);
    const store = createAppStore({ services, instruments, commander });
    const runtime: Runtime = {
        services,
        instruments,
        commander,
        store,
        persistor: persistStore(store, null, () => startRuntime(runtime)),
        frameScheduler: new FrameScheduler(),
        isVisible: new ObservableValue(true),
    };
    services.system.onForegroundChange((inForeground) => runtime.isVisible.set(inForeground));
    return runtime;
}
