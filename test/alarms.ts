import { saveAlarmRule } from '@/store/alarms';
import { nmea } from './lines';
import { wait } from './runApp';

export const COMPASS = 'IIHDT,90,T';
export const createDepth = (metres) => `SDDPT,${metres},0`;

export const getRaised = (app) => app.alarms.raised.get().map(({ rule, cause }) => `${rule.id} ${cause}`);

export function armAlarm(app, id, changes = {}) {
    app.dispatch(saveAlarmRule({ ...app.state().alarms.rules.entities[id], isArmed: true, ...changes }));
}

/** Sends one packet a second. `bodies` is a list, or a function of the elapsed seconds. */
export async function streamSentences(app, seconds, bodies) {
    for (let second = 0; second < seconds; second++) {
        app.receivePacket((typeof bodies === 'function' ? bodies(second) : bodies).map(nmea).join(''));
        await wait(1000);
    }
}

/** Long enough to raise the ready-made shallow alarm. */
export const streamShallowDepth = (app) => streamSentences(app, 4, [createDepth(2.1)]);
