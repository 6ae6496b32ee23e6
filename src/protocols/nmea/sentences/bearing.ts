import { wrap180 } from '@/channels/angles';
import isPossibleValue from '@/channels/bounds';
import { COG, MARK_BRG } from '@/channels/ids';
import type DataLine from '../../DataLine';

/** A GPS measures these from true north. Every other bearing depends on the compass. */
const GPS_BEARING_IDS = [COG, MARK_BRG];

/** Adds a bearing that has a true field and a magnetic field, in the north it was measured from. */
export default function addBearingPair(
    line: DataLine,
    channelId: number,
    trueDegrees: number | null,
    magneticDegrees: number | null,
): void {
    const hasTrue = trueDegrees !== null && isPossibleValue(channelId, trueDegrees);
    const hasMagnetic = magneticDegrees !== null && isPossibleValue(channelId, magneticDegrees);
    const variation = hasTrue && hasMagnetic ? wrap180(trueDegrees - magneticDegrees) : null;

    if (hasTrue && (!hasMagnetic || GPS_BEARING_IDS.includes(channelId))) {
        line.addBearing(channelId, trueDegrees, 'true', variation);
    } else {
        line.addBearing(channelId, magneticDegrees, 'magnetic', variation);
    }
}
