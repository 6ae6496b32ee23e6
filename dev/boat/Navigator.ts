import type { Position } from '@/channels/geo';
import { type CourseMark, positionAt, type Race, raceAt } from '@/sources/demo/course';
import clamp from '@/utility/clamp';
import { USER_CHANNELS } from './wire';

function channelName(id: number): string {
    const name = USER_CHANNELS.get(id) ?? '';
    return `S,CHANNELNAME,${id},${name},${name.slice(0, 9)}`;
}

/** Expedition's side of the race commands. Whatever has not been commanded follows the model's own race. */
export default class Navigator {
    private readonly commanded: Partial<Race> = {};
    /** When the gun goes, null once killed, and undefined until a timer command comes. */
    private gunAt?: number | null;

    raceAt(time: number): Race {
        const race = { ...raceAt(time), ...this.commanded };
        if (this.gunAt !== undefined) race.secondsToGun = this.gunAt === null ? null : this.gunAt - time;
        return race;
    }

    /** Carries out a command, and gives the lines that answer it besides the ACK. Null if it is no command. */
    obey([group, action, argument]: string[], time: number): string[] | null {
        if (group === 'G') return this.runTimer(action, time);
        if (group === 'M') return this.workMarks(action, time);
        if (group === 'L' && (action === 'P' || action === 'S')) {
            this.commanded[action === 'P' ? 'portEnd' : 'starboardEnd'] = positionAt(time);
            return [];
        }
        if (group === 'S' && action === 'GETUSERCHANNELNAMES') return [...USER_CHANNELS.keys()].map(channelName);
        return group === 'S' && action === 'GETCHANNELNAME' ? [channelName(Number(argument))] : null;
    }

    private runTimer(action: string, time: number): string[] | null {
        const { secondsToGun } = this.raceAt(time);
        if (action === 'SYNC') this.gunAt = secondsToGun === null ? null : time + Math.round(secondsToGun / 60) * 60;
        else if (action === 'KILL' || Number(action) < 0) this.gunAt = null;
        else if (Number(action) >= 0) this.gunAt = time + Number(action) * 60;
        else return null;
        return [];
    }

    private workMarks(action: string, time: number): string[] | null {
        const here: Position = positionAt(time);
        let { marks, activeMark } = this.raceAt(time);
        if (action === 'NEXT' || action === 'PREV') {
            activeMark = clamp(activeMark + (action === 'NEXT' ? 1 : -1), 0, marks.length - 1);
        } else if (action === 'PINGACTIVE') {
            marks = marks.with(activeMark, { ...marks[activeMark], ...here });
        } else if (action === 'MOB') {
            activeMark = marks.length;
            marks = [...marks, { name: 'MOB', ...here }];
        } else if (action !== 'QUERY') {
            return null;
        }
        if (action !== 'QUERY') Object.assign(this.commanded, { marks, activeMark });

        const { name, lat, lon }: CourseMark = marks[activeMark];
        return [`M,ACTIVE,${name},${lat.toFixed(6)},${lon.toFixed(6)},${name === 'MOB' ? 'X' : 'P'}`];
    }
}
