import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

export type GunTimeEntry = { seconds: number } | { fault: 'format' | 'past' };

const CLOCK_TIME = /^(\d{1,2})[:.,h ]?([0-5]\d)(?:[:., ]?([0-5]\d))?\s*(am|pm)?$/;

/** A time that has passed today means tomorrow only if that is this near, as it is just after midnight. */
const MAX_OVERNIGHT_MS = 6 * 60 * 60_000;

/** Reads a local time of day, and returns the seconds from `timestamp` until then. */
export default function parseGunTime(text: string, timestamp: number): GunTimeEntry {
    const match = CLOCK_TIME.exec(text.trim().toLowerCase().replace(/\s*:\s*/g, ':'));
    if (!match) return { fault: 'format' };

    const [typedHours, minutes, seconds] = match.slice(1, 4).map((digits) => Number(digits ?? 0));
    const dayPeriod = match[4];
    if (typedHours > (dayPeriod ? 12 : 23)) return { fault: 'format' };

    const hours = dayPeriod ? typedHours % 12 + (dayPeriod === 'pm' ? 12 : 0) : typedHours;
    const today = set(timestamp, { hours, minutes, seconds, milliseconds: 0 }).getTime();
    if (today > timestamp) return { seconds: (today - timestamp) / 1000 };

    const untilTomorrowMs = addDays(today, 1).getTime() - timestamp;
    return untilTomorrowMs <= MAX_OVERNIGHT_MS ? { seconds: untilTomorrowMs / 1000 } : { fault: 'past' };
}
