import { AWA, AWS, BSP, HDG, TWA, TWD, TWS } from '@/channels/ids';
import { addHeadwind } from '@/channels/wind';
import type Readings from '../Readings';
import { SILENT_AFTER_MS } from '../types';
import type SourceChoice from './SourceChoice';

/** The channels of the wind triangle have ids so low that a set of them fits in the bits of one number. */
export const LAST_WIND_ID = HDG;

const TRIANGLE = 1 << AWA | 1 << AWS | 1 << BSP;
const COMPASS = 1 << HDG | 1 << TWA | 1 << TWD;

/** Works out whatever true wind the instruments do not send, after the channels in `changed` got new values. */
export function deriveTrueWind(readings: Readings, sources: SourceChoice, changed: number, now: number): void {
    if (!(changed & (TRIANGLE | COMPASS))) return;
    const since = now - SILENT_AFTER_MS;
    const sendsAngle = sources.isSent(TWA, since);
    const sendsSpeed = sources.isSent(TWS, since);
    let hasAngle = sendsAngle;
    let hasTurned = (changed & COMPASS) !== 0;

    if (!sendsAngle || !sendsSpeed) {
        const awa = readings.getSince(AWA, since);
        const aws = readings.getSince(AWS, since);
        const bsp = readings.getSince(BSP, since);
        if (awa && aws && bsp) {
            hasAngle = true;
            if (changed & TRIANGLE) {
                const wind = addHeadwind(awa.value, aws.value, -bsp.value);
                const at = Math.min(awa.at, aws.at, bsp.at);
                if (!sendsSpeed) readings.set(TWS, wind.speed, NaN, at, now);
                if (!sendsAngle) readings.set(TWA, wind.angle, NaN, at, now);
                hasTurned ||= !sendsAngle;
            }
        }
    }

    if (!hasTurned) return;
    const sendsDirection = sources.isSent(TWD, since);
    if (sendsDirection === hasAngle) return;
    const heading = readings.getSince(HDG, since);
    const wind = readings.getSince(hasAngle ? TWA : TWD, since);
    if (!heading || !wind) return;

    const at = Math.min(heading.at, wind.at);
    if (hasAngle) {
        const direction = heading.value + wind.value;
        const isTrue = heading.north === 'true';
        readings.set(TWD, isTrue ? direction : NaN, isTrue ? NaN : direction, at, now);
    } else if (wind.north === heading.north) {
        readings.set(TWA, wind.value - heading.value, NaN, at, now);
    }
}
