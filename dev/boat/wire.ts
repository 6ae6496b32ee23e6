// The model boat in both wire formats.
import { wrap360 } from '@/channels/angles';
import { CATALOGUE } from '@/channels/catalogue';
import type { Position } from '@/channels/geo';
import * as id from '@/channels/ids';
import type { Channel } from '@/channels/types';
import { METRES_PER_MILE } from '@/channels/units';
import { VARIATION } from '@/sources/demo/boat';
import { isModelled, valueOf } from '@/sources/demo/channels';
import { encodeDataLine } from '@/sources/demo/encode';
import type { Situation } from '@/sources/demo/situation';
import { checksum } from '@/protocols/checksum';

/** The last has no name in Expedition. */
export const USER_CHANNELS = new Map([[172, 'Jib Tack'], [173, 'Mast Jack'], [174, 'Keel Load'], [175, '']]);

const SENSORS = [id.LAT, id.LON, id.GPS_TIME, id.DEPTH, id.TRIM, id.AIR_TEMP, id.SEA_TEMP, id.BARO, ...USER_CHANNELS.keys()];
const SENT = CATALOGUE.filter((channel) => isModelled(channel) || SENSORS.includes(channel.id));

export function expeditionLine(now: Situation, channels: readonly Channel[] = SENT): string {
    return encodeDataLine(now, channels);
}

export function nmeaLine(body: string): string {
    return `$${body}*${checksum(body)}\r\n`;
}

function formatCoordinate(degrees: number, width: number, hemispheres: string): string {
    const size = Math.abs(degrees);
    const packed = Math.floor(size) * 100 + (size % 1) * 60;
    return `${packed.toFixed(5).padStart(width + 8, '0')},${hemispheres[degrees < 0 ? 1 : 0]}`;
}

export function formatPosition({ lat, lon }: Position): string {
    return `${formatCoordinate(lat, 2, 'NS')},${formatCoordinate(lon, 3, 'EW')}`;
}

/** Like most boats it sends no true wind, which the app works out. */
export function nmeaLines(now: Situation): string {
    const value = (channelId: number, decimals = 1): string => valueOf(CATALOGUE[channelId], now).toFixed(decimals);
    const time = new Date(now.timeOfDay * 1000).toISOString().slice(11, 22).replaceAll(':', '');
    const fix = formatPosition(now.position);
    const toMark = `${(now.toMark.metres / METRES_PER_MILE).toFixed(3)},${now.toMark.bearing.toFixed(1)}`;
    return [
        `GPRMC,${time},A,${fix},${value(id.SOG, 2)},${now.cog.toFixed(1)},,${VARIATION},E,A`,
        `HCHDG,${value(id.HDG)},,,${VARIATION},E`,
        `VWVHW,,T,,M,${value(id.BSP, 2)},N,,K`,
        `WIMWV,${wrap360(now.apparent.angle).toFixed(1)},R,${value(id.AWS, 2)},N,A`,
        `SDDPT,${value(id.DEPTH)},0.0`,
        `IIMTW,${value(id.SEA_TEMP)},C`,
        `IIXDR,A,${value(id.HEEL)},D,HEEL,A,${value(id.TRIM)},D,TRIM`,
        `WIXDR,P,${(Number(value(id.BARO)) / 1000).toFixed(4)},B,BARO`,
        `IIRSA,${value(id.RUDDER)},A,,V`,
        `GPRMB,A,,,,${now.mark.name},,,,,${toMark},${value(id.VMC)},V,A`,
    ].map(nmeaLine).join('');
}
