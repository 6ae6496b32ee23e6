import * as id from '@/channels/ids';
import type { SentenceType } from '../types';
import { DBK, DBS, DBT, DPT } from './depth';
import { HDG, HDM, HDT, ROT, RSA } from './heading';
import { BWC, RMB, XTE } from './mark';
import { GGA, GLL, RMC, VTG } from './position';
import { XDR } from './transducers';
import { VBW, VDR, VHW, VLW, VPW } from './water';
import { MDA, MMB, MTA, MTW } from './weather';
import { MWD, MWV, VWR, VWT } from './wind';

export type RankedSentenceType = SentenceType & { priority: number };

/** Where two sentences carry the same channel, the earlier one has priority. */
const TYPES_IN_PRIORITY_ORDER = {
    MWV, VWR, VWT, MWD, MTW, MDA, MMB, MTA,
    HDG, HDT, HDM, VHW, VBW, VLW, VPW, ROT,
    RMC, VTG, GGA, GLL,
    DPT, DBK, DBT, DBS,
    RSA, XDR, VDR,
    RMB, BWC, XTE,
};

/** Every channel that these sentences can carry. */
export const NMEA_CHANNEL_IDS: readonly number[] = [
    id.AWA, id.AWS, id.TWA, id.TWS, id.TWD, id.BSP, id.VMG, id.LOG_BSP, id.TRIP_LOG, id.HDG,
    id.MAG_VAR, id.ROT, id.LAT, id.LON, id.COG, id.SOG, id.GPS_TIME, id.DEPTH, id.HEEL, id.TRIM,
    id.RUDDER, id.SEA_TEMP, id.AIR_TEMP, id.BARO, id.SET, id.DRIFT, id.MARK_RANGE, id.MARK_BRG,
    id.XTE, id.VMC,
];

const SENTENCE_TYPES = new Map(Object.entries(TYPES_IN_PRIORITY_ORDER).map(
    ([name, type], priority) => [name, { ...type, priority }],
));

/** The type for a header such as "GPRMC". A leading P marks a proprietary sentence. */
export default function findSentenceType(header: string): RankedSentenceType | undefined {
    return header[0] === 'P' ? undefined : SENTENCE_TYPES.get(header.slice(2));
}
