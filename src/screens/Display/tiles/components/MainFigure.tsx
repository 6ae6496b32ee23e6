import type { ReactElement, ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import type { Tone } from '@/components/Colors';
import Figure from '@/components/Figure';
import type { FigureView } from '@/instruments/figure';
import type { TextBox } from '../layOutFigure';
import { WIDTH_ALLOWANCE } from '../sizes';
import SideMark from './SideMark';

interface Props extends TextBox {
    figure: Pick<FigureView, 'side' | 'isStale'> & { text: ReactNode };
    tone?: Tone;
    align?: keyof typeof ANCHORS;
}

/** The point of the box that each alignment holds on to, as a part of its width. */
const ANCHORS = { left: 0, center: 0.5, right: 1 };

/** A live figure at a fixed position and size, so that a new value lays out nothing else. */
export default function MainFigure(props: Props): ReactElement {
    const { figure: { text, side, isStale }, box, fontSize, tone = 'text', align = 'center' } = props;
    const width = box.width * WIDTH_ALLOWANCE;
    const style: TextStyle = {
        position: 'absolute',
        left: box.left - (width - box.width) * ANCHORS[align],
        top: box.top + (box.height - fontSize) / 2,
        width,
        height: fontSize,
        textAlign: align,
    };
    return (
        <Figure
            text={text}
            size={fontSize}
            tone={isStale ? 'stale' : tone}
            prefix={side && <SideMark side={side} figureSize={fontSize} isStale={isStale} />}
            style={style}
        />
    );
}
