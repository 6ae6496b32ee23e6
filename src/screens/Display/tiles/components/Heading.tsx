import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/components/Colors';
import { Row } from '@/components/Layout';
import { Age, EstimateMark, Lettering, ShrinkingLettering } from '@/components/Lettering';
import Region from '@/components/Region';
import type { FigureView } from '@/instruments/figure';
import type { TextBox } from '../layOutFigure';
import { LETTER_WIDTH, LINE_HEIGHT, MIN_LABEL_SIZE } from '../sizes';

interface Props extends TextBox, Pick<FigureView, 'unit' | 'age' | 'isEstimate'> {
    label: string;
    unitTone?: Tone;
    /** Where the unit stands: at the far end of the line, after the label, or below it. */
    unitPosition: 'end' | 'after' | 'below';
    /** Applies with the unit after the label. */
    align?: 'left' | 'center' | 'right';
}

const styles = StyleSheet.create({
    end: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
    after: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    below: { justifyContent: 'center' },
    left: { justifyContent: 'flex-start' },
    center: { justifyContent: 'center' },
    right: { justifyContent: 'flex-end' },
});

/** The width of "59 min old" and of "GPS", in ems. */
const AGE_WIDTH = 5.2;
const ESTIMATE_MARK_WIDTH = 2.6;

/** A figure's label and unit. To make room for its age, the unit goes and the label shortens. */
export default memo(function Heading(props: Props): ReactElement {
    const { box, fontSize, label, unit, unitTone = 'secondary', age, isEstimate } = props;
    const isTooLow = props.unitPosition === 'below' && box.height < 2 * fontSize * LINE_HEIGHT;
    const unitPosition = isTooLow ? 'after' : props.unitPosition;
    const notesWidth = (age === null ? 0 : AGE_WIDTH) + (isEstimate ? ESTIMATE_MARK_WIDTH : 0);
    const noteSize = Math.min(Math.max(MIN_LABEL_SIZE, fontSize * 0.8), box.width / notesWidth);
    const textWidth = (label.length + unit.length + 2) * LETTER_WIDTH * fontSize;
    const hasUnit = unit !== '' && (age === null || textWidth + notesWidth * noteSize <= box.width);

    return (
        <Region box={box} style={[styles[unitPosition], props.align && styles[props.align]]}>
            <ShrinkingLettering $size={fontSize}>{label}</ShrinkingLettering>
            <Row $gap={4}>
                {isEstimate && <EstimateMark size={noteSize} />}
                {age !== null && <Age seconds={age} size={noteSize} />}
                {hasUnit && <Lettering $size={fontSize} $tone={unitTone}>{unit}</Lettering>}
            </Row>
        </Region>
    );
});
