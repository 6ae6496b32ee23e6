import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Region from '@/components/Region';
import { PATH_SCALE, type Paths } from '@/history/plot/paths';
import type { Size } from '@/hooks/useSize';

const SHADING_OPACITY = 0.42;
const DOT_RADIUS = 3;

/** Android redraws a whole Svg for any change, so it holds the curves and nothing else. */
export default memo(function Curves({ width, height, ...paths }: Paths & Size): ReactElement {
    const { green, red, trace, accent } = useTheme();
    const lineWidth = PATH_SCALE * (Math.min(width, height) > 300 ? 2 : 1.4);
    const dotWidth = PATH_SCALE * 2 * DOT_RADIUS;
    // The canvas extends past the plot, so that a dot on its edge is whole.
    const box = {
        left: -DOT_RADIUS,
        top: -DOT_RADIUS,
        width: width + 2 * DOT_RADIUS,
        height: height + 2 * DOT_RADIUS,
    };
    const viewBox = [box.left, box.top, box.width, box.height].map((dp) => dp * PATH_SCALE).join(' ');

    return (
        <Region box={box}>
            <Svg width={box.width} height={box.height} viewBox={viewBox}>
                <Path testID="above" d={paths.above} fill={green} fillOpacity={SHADING_OPACITY} />
                <Path testID="below" d={paths.below} fill={red} fillOpacity={SHADING_OPACITY} />
                <G fill="none" stroke={trace} strokeLinejoin="bevel" strokeLinecap="round">
                    <Path testID="line" d={paths.line} strokeWidth={lineWidth} />
                    <Path testID="trend" d={paths.trend} stroke={accent} strokeWidth={lineWidth * 1.7} />
                    <Path testID="dots" d={paths.dots} strokeWidth={dotWidth} />
                </G>
            </Svg>
        </Region>
    );
});
