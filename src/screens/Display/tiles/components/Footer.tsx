import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/components/Colors';
import Figure, { figureWidth } from '@/components/Figure';
import { Lettering } from '@/components/Lettering';
import Region from '@/components/Region';
import type { Comparison } from '@/instruments/figure/comparison';
import { t } from '@/localisation';
import type { TextBox } from '../layOutFigure';
import { LETTER_WIDTH, LINE_HEIGHT, MIN_LABEL_SIZE } from '../sizes';

interface Props extends TextBox, Omit<Comparison, 'deviation'> {
    tone: Tone;
    isInline: boolean;
}

const GAP = 4;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    column: { alignItems: 'flex-end', justifyContent: 'center' },
    rowCaption: { flexGrow: 1 },
});

/** A tile's second figure, with a caption that says what it is where that fits. */
export default memo(function Footer(props: Props): ReactElement {
    const { box, fontSize, comparison, target, difference, tone, isInline } = props;
    const caption = t(`comparison-${comparison ?? 'none'}`, { target });

    // A sign counts as a digit, so that the caption keeps its size when the sign changes.
    const differenceWidth = figureWidth(difference.replace(/^[+-]?/, '0')) * fontSize;
    const captionWidth = isInline ? box.width : box.width - differenceWidth - GAP;
    const captionHeight = isInline ? box.height - fontSize : box.height;
    const captionSize = Math.floor(Math.min(
        Math.max(13, fontSize * 0.45),
        captionWidth / (caption.length * LETTER_WIDTH),
        captionHeight / LINE_HEIGHT,
    ));

    return (
        <Region box={box} style={isInline ? styles.column : styles.row}>
            {captionSize >= MIN_LABEL_SIZE && (
                <Lettering $size={captionSize} $tone="secondary" style={!isInline && styles.rowCaption}>
                    {caption}
                </Lettering>
            )}
            {comparison && <Figure text={difference} size={fontSize} tone={tone} />}
        </Region>
    );
});
