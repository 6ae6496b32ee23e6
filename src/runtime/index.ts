import { persistStore } from 'redux-persist';
import Alarms from '@/alarms';
import Commander from '@/commands';
import Instruments from '@/instruments';
import type { Services } from '@/services';
import { createAppStore } from '@/store';
import FrameScheduler from '@/utility/FrameScheduler';
import ObservableValue from '@/utility/ObservableValue';
import RaceFollower from './RaceFollower';
import startRuntime from './startRuntime';
import type { Runtime, WatchState } from './types';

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
        alarms: new Alarms(instruments),
        raceFollower: new RaceFollower(store, instruments.race.phase),
        frameScheduler: new FrameScheduler(() => services.clock.now()),
        isVisible: new ObservableValue(true),
        watchState: new ObservableValue<WatchState>('normal'),
    };
    services.system.onForegroundChange((inForeground) => runtime.isVisible.set(inForeground));
    return runtime;
}
