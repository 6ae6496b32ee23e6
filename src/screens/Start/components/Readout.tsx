import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { NO_VALUE } from '@/channels/format';
import type { Tone } from '@/components/Colors';
import Figure, { figureWidth } from '@/components/Figure';
import { Centred, Row } from '@/components/Layout';
import { Lettering, ShrinkingLettering } from '@/components/Lettering';
import useSize, { type Size } from '@/hooks/useSize';
import clamp from '@/utility/clamp';
import Panel from './Panel';

interface ContentProps {
    label: string;
    note: string;
    noteTone?: Tone;
    footnote?: string;
    text: string;
    /** The widest usual `text`, which keeps the figure at one size. */
    usualText: string;
    tone?: Tone;
    /** Inverts the colours, and enlarges the label. */
    isAlert?: boolean;
}

const PADDING = 10;
const FOOTNOTE_SIZE = 13;
const LETTER_WIDTH_EMS = 0.56;
const CAPITAL_WIDTH_EMS = 0.7;

/** Digits have no descenders, so their font size can exceed the available height. */
const OVERSIZE = 1.12;

const Heading = styled(Row)<{ $isOverlay: boolean }>`
    position: ${({ $isOverlay }) => ($isOverlay ? 'absolute' : 'relative')};
    width: 100%;
    justify-content: space-between;
    padding: 3px ${PADDING}px 0;
`;

const Footnote = styled(Lettering)`
    margin: -6px 0 2px;
    text-align: center;
`;

function Content({ size, ...props }: ContentProps & { size: Size }): ReactElement {
    const { label, note, noteTone = 'secondary', footnote, text, usualText, tone = 'text', isAlert } = props;
    const innerWidth = size.width - 2 * PADDING;
    const fittedLabelSize = innerWidth / ((label.length + note.length + 1) * LETTER_WIDTH_EMS);
    const preferredLabelSize = isAlert ? clamp(size.height / 4, 22, 72) : clamp(size.height / 6, 14, 34);
    const labelSize = Math.floor(clamp(fittedLabelSize, 11, preferredLabelSize));
    const textWidth = Math.max(figureWidth(text), figureWidth(usualText));
    const innerHeight = size.height - (footnote ? FOOTNOTE_SIZE : 0) - 6;
    const labelWidth = Math.max(label.length, note.length) * labelSize * CAPITAL_WIDTH_EMS;

    const sizeBelowLabel = Math.min((innerHeight - labelSize * 1.25) * OVERSIZE, innerWidth / textWidth);
    const sizeBesideLabel = Math.min(innerHeight * OVERSIZE, (innerWidth - 2 * labelWidth) / textWidth);
    const isBesideLabel = sizeBesideLabel > sizeBelowLabel;
    const figureSize = Math.max(sizeBesideLabel, sizeBelowLabel);
    const figureTone = text === NO_VALUE ? 'stale' : tone;

    return (
        <>
            {(label !== '' || note !== '') && (
                <Heading $isOverlay={isBesideLabel}>
                    <ShrinkingLettering $size={labelSize} $tone={isAlert ? 'onAlert' : 'text'}>
                        {label}
                    </ShrinkingLettering>
                    <Lettering $size={labelSize} $tone={isAlert ? 'onAlert' : noteTone}>{note}</Lettering>
                </Heading>
            )}
            <Centred>
                <Figure text={text} size={Math.max(1, Math.floor(figureSize))} tone={isAlert ? 'onAlert' : figureTone} />
            </Centred>
            {footnote && <Footnote $size={FOOTNOTE_SIZE} $tone="secondary">{footnote}</Footnote>}
        </>
    );
}

/** A labelled figure that fills its share of a row or a column. */
function Readout({ testID, weight = 1, ...props }: ContentProps & { testID: string; weight?: number }): ReactElement {
    const [size, handleLayout] = useSize();
    return (
        <Panel testID={testID} $weight={weight} $isAlert={props.isAlert} onLayout={handleLayout}>
            {size && <Content size={size} {...props} />}
        </Panel>
    );
}

export default memo(Readout);
