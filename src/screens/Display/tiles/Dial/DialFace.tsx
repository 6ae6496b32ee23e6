import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { DIAL_VIEW_BOX, formatPoint } from './geometry';

const RING_RADIUS = 87;
const RING_WIDTH = 7;
const HULL_PATH = 'M0 -31 C11 -17 14 4 10 27 L-10 27 C-14 4 -11 -17 0 -31 Z';

function createArc(fromDegrees: number, toDegrees: number): string {
    const [start, end] = [formatPoint(RING_RADIUS, fromDegrees), formatPoint(RING_RADIUS, toDegrees)];
    return `M${start} A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}`;
}

/** The parts that are fixed to the boat: the ring, its close-hauled sectors and the hull. */
export default memo(function DialFace({ diameter }: { diameter: number }): ReactElement {
    const { control, red, green, secondary } = useTheme();
    return (
        <Svg testID="dial-face" width={diameter} height={diameter} viewBox={DIAL_VIEW_BOX}>
            <Circle r={RING_RADIUS} fill="none" stroke={control} strokeWidth={RING_WIDTH} />
            <Path d={createArc(-60, -20)} fill="none" stroke={red} strokeWidth={RING_WIDTH} />
            <Path d={createArc(20, 60)} fill="none" stroke={green} strokeWidth={RING_WIDTH} />
            <Path d="M0 -94 V-82" stroke={secondary} strokeWidth={2} />
            <Path d={HULL_PATH} fill={control} stroke={secondary} strokeLinejoin="round" />
        </Svg>
    );
});
