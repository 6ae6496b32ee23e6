import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import useLive from '@/hooks/useLive';
import type { LiveQuery } from '@/instruments/types';
import { t } from '@/localisation';
import type { StartResult } from '@/race/StartRecorder';
import { useAppSelector } from '@/store';
import { selectCurrentPage, selectVisiblePages } from '@/store/entitlement/selectors';
import type { AppState } from '@/store/types';
import Banner from '../Display/components/Banner';
import useDistanceFormat from './useDistanceFormat';
import { describeResult } from './words';

const RESULT_QUERY: LiveQuery<StartResult | null> = {
    channelIds: [],
    read: ({ startRecorder }, now) => startRecorder.getResult(now),
};

function selectHasLeftStartPage(state: AppState): boolean {
    const hasStartPage = selectVisiblePages(state).some(({ type }) => type === 'start');
    return state.settings.followRace && hasStartPage && selectCurrentPage(state).type !== 'start';
}

/** Follow the race leaves the Start page at the gun, so the result is shown above the next page. */
export default function ResultBanner(): ReactElement | null {
    const result = useLive(RESULT_QUERY);
    const format = useDistanceFormat();
    const hasLeftStartPage = useAppSelector(selectHasLeftStartPage);
    if (!result || !hasLeftStartPage) return null;

    const message = t('result-banner', { result: describeResult(result, format) });
    return <Banner icon={Flag} tone={result.belowMetres < 0 ? 'red' : 'accent'} message={message} />;
}
