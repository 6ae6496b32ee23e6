import type { ReactElement } from 'react';
import type { Tone } from '@/components/Colors';
import type { FigureLayout } from '../layOutFigure';
import type { TileFigure } from '../useTileFigure';
import Footer from './Footer';
import Heading from './Heading';
import MainFigure from './MainFigure';

interface Props {
    label: string;
    figure: TileFigure;
    layout: FigureLayout;
    tone?: Tone;
    /** Null omits the footer. */
    footerTone: Tone | null;
}

/** A channel's heading, figure and second figure. */
export default function LabelledFigure(props: Props): ReactElement {
    const { label, figure, layout, tone, footerTone } = props;
    return (
        <>
            <Heading
                {...layout.heading}
                label={label}
                unit={figure.unit}
                unitPosition={layout.isInline ? 'below' : 'end'}
                age={figure.age}
                isEstimate={figure.isEstimate}
            />
            <MainFigure {...layout.figure} figure={figure} tone={tone} />
            {layout.footer && footerTone && (
                <Footer
                    {...layout.footer}
                    comparison={figure.comparison}
                    target={figure.target}
                    difference={figure.difference}
                    tone={footerTone}
                    isInline={layout.isInline}
                />
            )}
        </>
    );
}
