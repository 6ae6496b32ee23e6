import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '@/components/Colors';

interface Props {
    isUp: boolean;
    figureSize: number;
    tone: Tone;
}

/** With the gap before the figure, in ems. */
export const ARROW_WIDTH = 0.8;

export default memo(function ShiftArrow({ isUp, figureSize, tone }: Props): ReactElement {
    const path = isUp ? 'M0 78 L32 22 L64 78 Z' : 'M0 22 L32 78 L64 22 Z';
    return (
        <Svg width={figureSize * ARROW_WIDTH} height={figureSize} viewBox="0 0 80 100">
            <Path d={path} fill={useTheme()[tone]} />
        </Svg>
    );
});
