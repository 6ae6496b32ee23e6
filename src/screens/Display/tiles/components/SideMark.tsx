import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Side } from '@/channels/format';
import { SIDE_TONES } from '@/components/Colors';
import { figureWidth } from '@/components/Figure';
import { t } from '@/localisation';

interface Props {
    side: Side;
    figureSize: number;
    isStale: boolean;
}

// In ems of the figure.
const LETTER_SIZE = 0.5;
const LETTER_GAP = 0.06;
export const SIDE_MARK_WIDTH = figureWidth('P') * LETTER_SIZE + LETTER_GAP;

/** The P or S before a wind angle. */
export default memo(function SideMark({ side, figureSize, isStale }: Props): ReactElement {
    const color = useTheme()[isStale ? 'stale' : SIDE_TONES[side]];
    const style = { color, fontSize: figureSize * LETTER_SIZE, letterSpacing: figureSize * LETTER_GAP };
    return <Text allowFontScaling={false} style={style}>{t(`side-${side}`)}</Text>;
});
