import { memo, type ReactElement, useMemo } from 'react';
import type { Channel } from '@/channels/types';
import Heading from '../../tiles/components/Heading';
import MainFigure from '../../tiles/components/MainFigure';
import { SIDE_MARK_WIDTH } from '../../tiles/components/SideMark';
import { LETTER_WIDTH, MIN_GUTTER } from '../../tiles/sizes';
import { createFitCheck } from '../../tiles/useChannelFigure';
import useTileFigure from '../../tiles/useTileFigure';
import type { GraphLayout } from './layOutGraph';
import TrendLabel from './TrendLabel';

interface Props {
    channel: Channel;
    sided: boolean;
    /** The trend's name and value. */
    trend: string | null;
    layout: GraphLayout;
}

/** A graph's label and live figure, and its trend's value where that fits. */
export default memo(function GraphHeading({ channel, sided, trend, layout }: Props): ReactElement {
    const { heading, figure: { box, fontSize }, align } = layout;
    const figure = useTileFigure(channel, useMemo(
        () => ({ sided, throttled: true, canFit: createFitCheck(box.width + 2 * MIN_GUTTER) }),
        [sided, box],
    ));
    const textWidth = figure.textWidth + (figure.side ? SIDE_MARK_WIDTH : 0);
    const figureSize = Math.min(fontSize, Math.floor((box.width - 1) / textWidth));

    const trendSize = Math.max(12, Math.round(heading.fontSize * 0.8));
    const letterCount = channel.label.length + figure.unit.length + (figure.isEstimate ? 5 : 2);
    const freeWidth = heading.box.width - letterCount * LETTER_WIDTH * heading.fontSize;
    const hasTrend = trend !== null && figure.age === null
        && trend.length * LETTER_WIDTH * trendSize * 1.1 <= freeWidth;

    return (
        <>
            <Heading
                {...heading}
                label={channel.label}
                unit={figure.unit}
                unitPosition="after"
                align={align === 'center' && !hasTrend ? 'center' : 'left'}
                age={figure.age}
                isEstimate={figure.isEstimate}
            />
            {hasTrend && <TrendLabel box={heading.box} fontSize={trendSize} text={trend} />}
            <MainFigure box={box} fontSize={figureSize} figure={figure} align={align} />
        </>
    );
});
