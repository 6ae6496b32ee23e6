import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatBearing } from '@/channels/format';
import { t } from '@/localisation';
import DialLabel from './DialLabel';
import { DIAL_VIEW_BOX, formatPoint } from './geometry';

const TICK_OUTER_RADIUS = 81;
const LABEL_OUTER_RADIUS = 72;
const NUMBER_SIZE = 9;

/** A smaller card has only the cardinal letters. */
const MIN_NUMBERED_DIAMETER = 240;

function getBearings(step: number): number[] {
    return Array.from({ length: 360 / step }, (_, index) => index * step);
}

function createTicks(step: number, innerRadius: number): string {
    return getBearings(step).map((bearing) => (
        `M${formatPoint(TICK_OUTER_RADIUS, bearing)} L${formatPoint(innerRadius, bearing)}`
    )).join(' ');
}

const MINOR_TICKS = createTicks(10, 78);
const MAJOR_TICKS = createTicks(30, 75);

/** The compass card with north up. The dial rotates it. */
export default memo(function CompassCard({ diameter }: { diameter: number }): ReactElement {
    const { text, stale } = useTheme();
    const hasNumbers = diameter >= MIN_NUMBERED_DIAMETER;
    const cardinalLetters = t('dial-cardinals').split(' ');
    const cardinalSize = hasNumbers ? 13 : 20;

    return (
        <>
            <Svg width={diameter} height={diameter} viewBox={DIAL_VIEW_BOX}>
                <Path d={MINOR_TICKS} stroke={stale} strokeWidth={0.7} />
                <Path d={MAJOR_TICKS} stroke={text} strokeWidth={1.3} />
            </Svg>
            {getBearings(hasNumbers ? 30 : 90).map((bearing) => {
                const isCardinal = bearing % 90 === 0;
                const size = isCardinal ? cardinalSize : NUMBER_SIZE;
                return (
                    <DialLabel
                        key={bearing}
                        text={isCardinal ? cardinalLetters[bearing / 90] : formatBearing(bearing)}
                        tone={isCardinal ? 'text' : 'secondary'}
                        diameter={diameter}
                        size={size}
                        radius={LABEL_OUTER_RADIUS - size / 2}
                        degrees={bearing}
                    />
                );
            })}
        </>
    );
});
