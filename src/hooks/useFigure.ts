import { useMemo } from 'react';
import type { Channel } from '@/channels/types';
import watchFigure, { type FigureOptions, type FigureView } from '@/live/figure';
import { useAppSelector } from '@/store';
import { selectUnits } from '@/store/settings/selectors';
import useLive from './useLive';

/** A channel's live value as it is to be shown. */
export default function useFigure(channel: Channel, options?: FigureOptions): FigureView {
    const units = useAppSelector(selectUnits);
    return useLive(useMemo(() => watchFigure(channel, units, options), [channel, units, options]));
}
