import clock from '../clock';
import storage from '../storage';

/** Holds the time at which Play first listed no subscription, and later `CONFIRMED`. */
const KEY = 'billing:lapse';
const CONFIRMED = 'confirmed';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Whether Play has listed no subscription twice, at least a day apart. A record that cannot be read says no. */
export function isLapseConfirmed(): Promise<boolean> {
    return storage.getItem(KEY).then((record) => record === CONFIRMED, () => false);
}

/** Notes that Play, while online, listed no subscription. */
export async function noteAbsence(): Promise<void> {
    try {
        const record = await storage.getItem(KEY);
        if (record === CONFIRMED) {
            return;
        }
        const firstSeenAt = Number(record);
        const now = clock.wall();
        if (!firstSeenAt || firstSeenAt > now) {
            await storage.setItem(KEY, String(now));
        } else if (now - firstSeenAt >= DAY_MS) {
            await storage.setItem(KEY, CONFIRMED);
        }
    } catch {
        // The lapse only comes later.
    }
}

/** A storage fault must not hold back a subscription. The next check clears the record again. */
export function clearLapse(): Promise<void> {
    return storage.removeItem(KEY).catch(() => {});
}
