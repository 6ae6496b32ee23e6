import { useMemo } from 'react';
import useLive from '@/hooks/useLive';
import { createLineWindReader, readLine } from '@/instruments/start/readLine';
import type { LiveQuery } from '@/instruments/types';
import { useAppSelector } from '@/store';
import { selectKeptStart } from '@/store/start/selectors';

function createQuery(): LiveQuery<{ isReversed: boolean }> {
    const readWind = createLineWindReader();
    return {
        channelIds: [],
        read(live, now) {
            const line = readLine(live.readings);
            return { isReversed: line !== null && readWind(line, live, now)?.kind === 'reversed' };
        },
    };
}

/** Whether the phone's line faces downwind, and the user has not confirmed that it should. */
export default function useIsLineReversed(): boolean {
    const { isReversed } = useLive(useMemo(createQuery, []));
    const isUnconfirmed = useAppSelector((state) => selectKeptStart(state)?.isDownwind === false);
    return isReversed && isUnconfirmed;
}
