import type { MobAlarm, MobFix } from './types';

type Instant = Pick<MobAlarm, 'at' | 'monotonicAt'>;

/** Within one run of the app, a change of the phone's clock does not affect the result. */
export function getElapsedMs(from: Instant, to: Instant): number {
    if (from.monotonicAt === null || to.monotonicAt === null) return to.at - from.at;
    return to.monotonicAt - from.monotonicAt;
}

/** The fix that is nearer in time to the hold. */
export function getNearestFix({ fixBefore, fixAfter }: MobAlarm): MobFix | null {
    if (!fixBefore || !fixAfter) return fixBefore ?? fixAfter;
    return fixAfter.offsetMs < Math.abs(fixBefore.offsetMs) ? fixAfter : fixBefore;
}
