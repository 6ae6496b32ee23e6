import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Lettering } from '@/components/Lettering';
import Region from '@/components/Region';
import type { TextBox } from '../../tiles/layOutFigure';

const styles = StyleSheet.create({ trend: { alignItems: 'flex-end', justifyContent: 'center' } });

/** It changes with the plot, which is less often than the figure beside it. */
export default memo(function TrendLabel({ box, fontSize, text }: TextBox & { text: string }): ReactElement {
    return (
        <Region box={box} style={styles.trend}>
            <Lettering $size={fontSize} $tone="accent">{text}</Lettering>
        </Region>
    );
});
