import type { Persistor } from 'redux-persist';
import Commander from '@/commands';
import Live from '@/live';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';
import { type AppStore, createAppStore } from '.';
import connect from './connect';
import type { Runtime } from './types';

interface HeadlessApp {
    runtime: Runtime;
    store: AppStore;
    persistor: Persistor;
    /** Call it once everything saved has been read. */
    start(): Unsubscribe;
}

/** The whole app but its screens. */
export default function createApp(services: Services): HeadlessApp {
    const live = new Live(services);
    const runtime = { services, live, commander: new Commander(services.socket, live) };
    const { store, persistor } = createAppStore(runtime);
    return { runtime, store, persistor, start: () => connect(store, persistor, runtime) };
}
