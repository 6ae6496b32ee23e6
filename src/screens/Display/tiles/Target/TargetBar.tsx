import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '@/components/Colors';
import { Lettering } from '@/components/Lettering';
import Region from '@/components/Region';
import type { Box } from '@/hooks/useSize';
import { t } from '@/localisation';
import clamp from '@/utility/clamp';

export type Quantity = 'speed' | 'angle';

interface Props {
    box: Box;
    quantity: Quantity;
    /** From -1 to 1, or null without a target. */
    deviation: number | null;
    tone: Tone;
}

interface EndLabelsProps {
    quantity: Quantity;
    fontSize: number;
}

/** The space that the word at each end takes, in ems. */
const END_LABEL_WIDTH = 3.8;

const styles = StyleSheet.create({
    track: { borderRadius: 4, justifyContent: 'center' },
    endLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});

const EndLabels = memo(function BarEndLabels({ quantity, fontSize }: EndLabelsProps): ReactElement {
    return (
        <View style={[styles.endLabels, { paddingHorizontal: fontSize * 0.5 }]}>
            <Lettering $size={fontSize} $tone="secondary">{t(`bar-${quantity}-under`)}</Lettering>
            <Lettering $size={fontSize} $tone="secondary">{t(`bar-${quantity}-over`)}</Lettering>
        </View>
    );
});

/** Fills from the target in the middle towards SLOW or FAST, or towards HIGH or LOW. */
export default memo(function TargetBar({ box, quantity, deviation, tone }: Props): ReactElement {
    const theme = useTheme();
    const { width, height } = box;
    const middle = width / 2;
    const fontSize = Math.round(clamp(Math.min(height * 0.5, width / 28), 9, 22));
    const fillWidth = (deviation ?? 0) * (middle - fontSize * END_LABEL_WIDTH);
    const fillBox = { left: middle + Math.min(0, fillWidth), top: 0, width: Math.abs(fillWidth), height };
    const markerBox = { left: middle - 2, top: -height * 0.12, width: 4, height: height * 1.24 };
    const trackStyle = [styles.track, { backgroundColor: theme.control }];
    const markerColor = deviation === null ? theme.stale : theme.text;

    return (
        <Region testID="target-bar" box={box} aria-hidden style={trackStyle}>
            <EndLabels quantity={quantity} fontSize={fontSize} />
            <Region testID="target-fill" box={fillBox} style={{ backgroundColor: theme[tone] }} />
            <Region box={markerBox} style={{ backgroundColor: markerColor }} />
        </Region>
    );
});
