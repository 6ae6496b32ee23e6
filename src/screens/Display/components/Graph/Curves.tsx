import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Size } from '@/hooks/useSize';
import { PATH_SCALE, type Paths } from '@/history/plot/paths';

const SHADING = 0.42;

/** Android redraws a whole Svg for any change, so it holds the curves and nothing else. */
export default memo(function Curves({ line, trend, above, below, width, height }: Paths & Size): ReactElement {
    const theme = useTheme();
    const weight = PATH_SCALE * (Math.min(width, height) > 300 ? 2 : 1.4);
    return (
        <View>
            <Svg width={width} height={height} viewBox={`0 0 ${width * PATH_SCALE} ${height * PATH_SCALE}`}>
                <Path testID="above" d={above} fill={theme.green} fillOpacity={SHADING} />
                <Path testID="below" d={below} fill={theme.red} fillOpacity={SHADING} />
                <Path testID="line" d={line} fill="none" stroke={theme.trace} strokeWidth={weight} strokeLinejoin="bevel" strokeLinecap="round" />
                <Path testID="trend" d={trend} fill="none" stroke={theme.accent} strokeWidth={weight * 1.7} strokeLinejoin="bevel" />
            </Svg>
        </View>
    );
});
