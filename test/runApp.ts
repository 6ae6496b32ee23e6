import createRuntime from '@/runtime';
import { asStored } from '../dev/scenes';
import createServices from './services';

export const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

/** The whole app but its screens, on fake timers. `prepare` may tamper with the services first. */
export default async function runApp({ saved = {}, stored = asStored(saved), billing, prepare } = {}) {
    const services = createServices({ stored, billing });
    prepare?.(services);
    const runtime = createRuntime(services);
    const { store, persistor } = runtime;
    while (!persistor.getState().bootstrapped) await wait(10);
    await wait(0);
    return {
        ...runtime,
        ...services,
        stored,
        dispatch: store.dispatch,
        state: store.getState,
        receivePacket: (text, from) => services.socket.receive(store.getState().settings.listenPort, text, from),
    };
}
