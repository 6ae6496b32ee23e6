import { sendCommand } from '@/store/history/actions';
import { SUBSCRIBED } from '../dev/scenes';
import { BOAT } from '../dev/services/FakeSocket';
import runApp, { wait } from './runApp';

/** The app of a subscriber whose target is the fake socket's boat. */
export default async function runWithTarget(settings = {}) {
    const app = await runApp({ saved: { ...SUBSCRIBED, settings: { targetIp: BOAT.address, targetPort: BOAT.port, ...settings } } });
    return {
        ...app,
        async press(type, argSec = null) {
            app.dispatch(sendCommand({ type, argSec }, () => {}));
            await wait(0);
        },
        lines: () => app.socket.sent.map(({ text }) => text.slice(1, -5)),
        /** Oldest first. */
        outcomes: () => app.state().history.records.map(({ state, attempts, note }) => [state, attempts, note].join(' ').trim()).reverse(),
    };
}
