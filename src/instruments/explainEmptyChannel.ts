import type { Boat } from '@/calculations/boat';
import findMissingInputs from '@/calculations/findMissingInputs';
import { isLocalChannel } from '@/channels/catalogue';
import * as id from '@/channels/ids';
import type Readings from '@/live/Readings';
import { NMEA_CHANNEL_IDS } from '@/protocols/nmea/sentences';
import type { SourceType } from '@/protocols/types';

/** What the user must provide for each input. Optional inputs, such as heel, have no entry. */
const REQUIREMENTS = [
    { name: 'wind', channelIds: [id.AWA, id.AWS, id.TWA, id.TWS, id.TWD] },
    { name: 'boatSpeed', channelIds: [id.BSP] },
    { name: 'heading', channelIds: [id.HDG] },
    { name: 'fix', channelIds: [id.LAT, id.LON, id.COG, id.SOG] },
    { name: 'mark', channelIds: [id.MARK_BRG, id.MARK_RANGE] },
    { name: 'polar', channelIds: [id.POLAR_BSP] },
    { name: 'targets', channelIds: [id.TARG_BSP, id.TARG_TWA] },
    { name: 'line', channelIds: [id.PORT_END_LAT, id.PORT_END_LON, id.STBD_END_LAT, id.STBD_END_LON] },
    { name: 'timer', channelIds: [id.TIME_TO_GUN] },
] as const;

export type Requirement = typeof REQUIREMENTS[number]['name'];

export type EmptyReason =
    | { kind: 'needs'; requirements: Requirement[] }
    | { kind: 'noData' | 'noResult' | 'txFilter' | 'notSent' | 'expeditionOnly' };

/** Why a channel has no value, or null if it has one. */
export default function explainEmptyChannel(
    channelId: number,
    { sourceType, boat }: { sourceType: SourceType; boat: Boat },
    readings: Readings,
    now: number,
): EmptyReason | null {
    const hasValue = (inputId: number): boolean => readings.getFresh(inputId, now) !== undefined;
    if (readings.get(channelId)) return null;
    if (!readings.getChannelIds().some(hasValue)) return { kind: 'noData' };

    const missingIds = findMissingInputs(channelId, { boat, hasValue });
    if (missingIds.length === 0) return { kind: 'noResult' };
    if (sourceType === 'navigation' && !isLocalChannel(channelId)) return { kind: 'txFilter' };
    if (missingIds.includes(channelId) && NMEA_CHANNEL_IDS.includes(channelId)) return { kind: 'notSent' };

    const requirements = REQUIREMENTS
        .filter(({ channelIds }) => channelIds.some((inputId) => missingIds.includes(inputId)))
        .map(({ name }) => name);
    return requirements.length > 0 ? { kind: 'needs', requirements } : { kind: 'expeditionOnly' };
}
