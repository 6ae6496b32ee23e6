import { movePosition } from '@/channels/geo';
import { setLineEnd } from '@/store/start/actions';
import { SUBSCRIBED } from '../dev/scenes';
import runApp, { wait } from './runApp';
import { PIN } from './start';

export const HOUR_MS = 3_600_000;

export const getValue = (app, channelId) => app.instruments.readings.get(channelId)?.value ?? null;

/** A subscriber's app on NMEA, where the phone keeps the line and the timer, at about 10:00. */
export async function launchOnNmea() {
    jest.setSystemTime(new Date(2027, 5, 5, 10));
    await wait(50_000);
    return runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
}

export function setLine(app) {
    app.dispatch(setLineEnd('port', PIN));
    app.dispatch(setLineEnd('starboard', movePosition(PIN, { x: 0, y: 200 })));
}

/** Restarts the process after `afterMs`, with a monotonic clock that has restarted too. */
export async function reboot(app, afterMs) {
    await app.persistor.flush();
    await wait(0);
    const bootTimestamp = Date.now() + afterMs;
    jest.clearAllTimers();
    jest.setSystemTime(bootTimestamp);
    const bootAt = performance.now();
    const resetClock = ({ clock }) => Object.assign(clock, { now: () => performance.now() - bootAt });
    return runApp({ stored: app.stored, prepare: resetClock });
}
