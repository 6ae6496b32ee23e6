import { Fragment, memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import Figure from '@/components/Figure';
import type { Tick } from '@/history/plot/ticks';
import clamp from '@/utility/clamp';
import GridLine from './GridLine';
import type { GraphLayout } from './layOutGraph';

interface Props {
    ticks: readonly Tick[];
    layout: GraphLayout;
}

const STRIP_LABEL_GAP = 2;

function getLabelStyle(tick: Tick, index: number, layout: GraphLayout): TextStyle {
    const { isStrip, plot, tickLabel: { width, height }, tickRowCount } = layout;
    const base = { position: 'absolute', width } as const;
    if (!isStrip) {
        const top = plot.height - tick.labelOffset - height;
        return { ...base, left: plot.width, top, textAlign: 'right' };
    }
    const left = clamp(tick.offset - width / 2, 0, plot.width - width);
    const top = -(1 + index % tickRowCount) * height - STRIP_LABEL_GAP;
    return { ...base, left, top, textAlign: 'center' };
}

/** The scale: to the right of a plot, or above a strip. */
export default memo(function ValueAxis({ ticks, layout }: Props): ReactElement[] {
    const { isStrip, plot, tickSize, tickRowCount } = layout;
    // Two rows have room for one label each.
    const labelledTicks = tickRowCount > 1 ? ticks.slice(0, tickRowCount) : ticks;

    return labelledTicks.map((tick, index) => (
        <Fragment key={index}>
            <GridLine
                plot={plot}
                isVertical={isStrip}
                offset={isStrip ? tick.offset : plot.height - tick.offset}
            />
            <Figure
                testID="value-tick"
                text={tick.label}
                size={tickSize}
                tone="secondary"
                style={getLabelStyle(tick, index, layout)}
            />
        </Fragment>
    ));
});
