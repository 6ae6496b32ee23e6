import { type ReactElement, useLayoutEffect, useMemo } from 'react';
import { formatSided, formatValue } from '@/channels/format';
import { figureWidth } from '@/components/Figure';
import { Centred } from '@/components/Layout';
import { Lettering } from '@/components/Lettering';
import Region from '@/components/Region';
import type { PlotOptions } from '@/history/plot';
import usePlot from '@/hooks/usePlot';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import type { GraphOptions } from '@/store/pages/options';
import { selectUnits } from '@/store/settings/selectors';
import Curves from './Curves';
import GraphHeading from './GraphHeading';
import type { GraphLayout } from './layOutGraph';
import TimeAxis from './TimeAxis';
import ValueAxis from './ValueAxis';

interface Props {
    channelId: number;
    /** A graph page, or a graph tile with its own label and decimal places. */
    options: GraphOptions & { labelOverride?: string | null; decimals?: number };
    layout: GraphLayout;
    /** Receives the width of the widest scale label, in ems. */
    onScaleWidth(width: number): void;
}

function formatSidedLabel(degrees: number): string {
    const { text, side } = formatSided(degrees);
    return side ? t(`side-${side}`) + text : text;
}

export default function Graph({ channelId, options, layout, onScaleWidth }: Props): ReactElement {
    const units = useAppSelector(selectUnits);
    const namedChannel = useAppSelector((state) => selectChannel(state, channelId));
    const { windowMin, trend, trendPeriodSec, sided, decimals = namedChannel.decimals } = options;
    const label = options.labelOverride ?? namedChannel.label;
    const channel = useMemo(() => ({ ...namedChannel, label, decimals }), [namedChannel, label, decimals]);

    const { ticks, trendValue, ...paths } = usePlot(useMemo((): PlotOptions => {
        const { isStrip, plot, tickLabel, tickRowCount } = layout;
        const [length, breadth] = isStrip ? [plot.height, plot.width] : [plot.width, plot.height];
        const stripLabelExtent = tickRowCount > 1 ? breadth / 3 : tickLabel.width;
        const labelExtent = isStrip ? stripLabelExtent : tickLabel.height;
        const formatLabel: PlotOptions['formatLabel'] = sided && channel.kind === 'windAngle'
            ? formatSidedLabel
            : (value, labelDecimals) => formatValue(channel, value, units, labelDecimals);
        const canvas = { isStrip, length, breadth, labelExtent };
        return { channel, units, windowMin, trend, trendPeriodSec, formatLabel, ...canvas };
    }, [channel, units, windowMin, trend, trendPeriodSec, sided, layout]));

    useLayoutEffect(() => {
        onScaleWidth(Math.max(0, ...ticks.map((tick) => figureWidth(tick.label))));
    }, [ticks, onScaleWidth]);

    const trendText = trendValue && `${t(`trend-${trend}`)} ${trendValue}`;
    return (
        <>
            <GraphHeading channel={channel} sided={sided} trend={trendText} layout={layout} />
            <Region testID="plot" box={layout.plot} aria-hidden>
                <TimeAxis windowMin={windowMin} layout={layout} />
                <ValueAxis ticks={ticks} layout={layout} />
                {paths.line === ''
                    ? <Centred><Lettering $size={13} $tone="secondary">{t('graph-no-data')}</Lettering></Centred>
                    : <Curves {...paths} width={layout.plot.width} height={layout.plot.height} />}
            </Region>
        </>
    );
}
