import { memo, type ReactElement, useMemo } from 'react';
import { getChannel } from '@/channels/catalogue';
import { figureWidth } from '@/components/Figure';
import useFigure from '@/hooks/useFigure';
import { DIAL_DAMPED_IDS } from '@/instruments/figure/dial';
import Heading from '../components/Heading';
import MainFigure from '../components/MainFigure';
import { CORNER_WIDTH, type CornerLayout } from './layOutDial';

interface Props {
    channelId: number;
    dampingSec: number;
    layout: CornerLayout;
}

export default memo(function CornerFigure({ channelId, dampingSec, layout }: Props): ReactElement {
    const channel = getChannel(channelId);
    const figure = useFigure(channel, useMemo(() => ({
        dampingSec: DIAL_DAMPED_IDS.includes(channelId) ? dampingSec : 0,
        sided: true,
        throttled: true,
        canFit: (text: string) => figureWidth(text) <= CORNER_WIDTH,
    }), [channelId, dampingSec]));

    return (
        <>
            <Heading
                {...layout.heading}
                label={channel.label}
                unit={figure.unit}
                unitPosition="after"
                align={layout.align}
                age={figure.age}
                isEstimate={false}
            />
            <MainFigure {...layout.figure} figure={figure} align={layout.align} />
        </>
    );
});
