import useLive from '@/hooks/useLive';
import type { LiveQuery } from '@/instruments/types';
import { useAppSelector } from '@/store';
import { selectStartOptions } from '@/store/start/selectors';
import type { DistanceFormat } from './words';

/** During Demo, the boat is not the one in the store. */
const LENGTH_QUERY: LiveQuery<{ boatLengthMetres: number }> = {
    channelIds: [],
    read: (live) => ({ boatLengthMetres: live.getBoat().lengthMetres }),
};

export default function useDistanceFormat(): DistanceFormat {
    return { ...useLive(LENGTH_QUERY), unit: useAppSelector(selectStartOptions).distanceUnit };
}
