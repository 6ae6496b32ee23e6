import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type Polar from '@/calculations/polar';
import { BSP, POLAR_PERCENT, TWA, TWS } from '@/channels/ids';
import Figure from '@/components/Figure';
import { Caption } from '@/components/Typography';
import useLive from '@/hooks/useLive';
import type { LiveQuery } from '@/instruments/types';
import { t } from '@/localisation';
import PolarChart from './PolarChart';

type Conditions = Record<'tws' | 'twa' | 'bsp' | 'percent', number | null>;

const Readout = styled.View`
    position: absolute;
    top: 0;
    right: 0;
    align-items: flex-end;
`;

/** Without `channelIds`, the chart is redrawn on ticks only. */
const CONDITIONS_QUERY: LiveQuery<Conditions> = {
    channelIds: [],
    read({ readings }, now) {
        const getValue = (channelId: number): number | null => readings.getFresh(channelId, now)?.value ?? null;
        // A percentage that the boat sends refers to the sender's polar, not to this one.
        const isPercentSent = readings.get(POLAR_PERCENT)?.origin.kind === 'sensor';
        const percent = isPercentSent ? null : getValue(POLAR_PERCENT);
        return { tws: getValue(TWS), twa: getValue(TWA), bsp: getValue(BSP), percent };
    },
};

/** The chart with the curve for the present wind, and the boat on it. */
export default function LivePolarChart({ polar }: { polar: Polar }): ReactElement {
    const { tws, twa, bsp, percent } = useLive(CONDITIONS_QUERY);
    const boatPoint = twa === null || bsp === null ? null : { twa: Math.abs(twa), bsp };

    return (
        <>
            <PolarChart polar={polar} presentTws={tws} boatPoint={boatPoint} />
            {tws !== null && (
                <Readout testID="polar-now">
                    <Caption>{t('polar-now', { tws: Math.round(tws) })}</Caption>
                    {percent !== null && <Figure text={`${Math.round(percent)}%`} size={36} />}
                </Readout>
            )}
        </>
    );
}
