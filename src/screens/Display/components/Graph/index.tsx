import { type ReactElement, useMemo } from 'react';
import styled from 'styled-components/native';
import { Centred } from '@/components/Layout';
import usePlot from '@/hooks/usePlot';
import type { Size } from '@/hooks/useSize';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import type { Page } from '@/store/pages/types';
import { selectUnits } from '@/store/settings/selectors';
import { Lettering } from '@/components/Lettering';
import { TimeAxis, ValueAxis } from './Axes';
import Curves from './Curves';
import GraphHeading from './GraphHeading';
import measureGraph from './measure';

interface Props extends Size {
    page: Page;
    channelId: number;
}

const Placed = styled.View`
    position: absolute;
`;

export default function Graph({ page, channelId, width, height }: Props): ReactElement {
    const { orientation, windowMin, trend, trendPeriodSec } = page;
    const channel = useAppSelector((state) => selectChannel(state, channelId));
    const units = useAppSelector(selectUnits);
    const metrics = useMemo(
        () => measureGraph({ width, height }, orientation === 'horizontal', channel),
        [width, height, orientation, channel],
    );

    const { ticks, trendValue, ...paths } = usePlot(useMemo(() => {
        const { isStrip, plot } = metrics;
        const [length, breadth] = isStrip ? [plot.height, plot.width] : [plot.width, plot.height];
        return { channel, units, windowMin, trend, trendPeriodSec, isStrip, length, breadth };
    }, [channel, units, windowMin, trend, trendPeriodSec, metrics]));

    return (
        <>
            <Placed style={metrics.heading}>
                <GraphHeading channel={channel} trend={trendValue && `${t(`trend-${trend}`)} ${trendValue}`} metrics={metrics} />
            </Placed>
            <Placed style={metrics.plot} aria-hidden>
                <TimeAxis windowMin={windowMin} metrics={metrics} />
                <ValueAxis ticks={ticks} metrics={metrics} />
                {paths.line === ''
                    ? <Centred><Lettering $size={13} $tone="secondary">{t('graph-no-data')}</Lettering></Centred>
                    : <Curves {...paths} width={metrics.plot.width} height={metrics.plot.height} />}
            </Placed>
        </>
    );
}
