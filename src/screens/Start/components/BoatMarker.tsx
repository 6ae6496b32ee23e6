import type { ReactElement } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { fonts } from '@/components/Typography';
import type { LineScene } from '@/instruments/start/createLineQuery';
import { t } from '@/localisation';
import type { Projection } from './createProjection';

interface Props {
    boat: NonNullable<LineScene['boat']>;
    project: Projection;
    /** The size of symbols, relative to a small phone. */
    scale: number;
    pictureWidth: number;
}

/** The bow is at the origin. */
const HULL_PATH = 'M0 0C8 10 8 20 6 30L-6 30C-8 20 -8 10 0 0Z';

/** Away from the wind arrow in the middle, unless the edge of the picture is too near. */
function getLabelSide(x: number, pictureWidth: number): number {
    const offsetFromMiddle = x - pictureWidth / 2;
    const outwardSide = offsetFromMiddle < 0 ? -1 : 1;
    return Math.abs(offsetFromMiddle) < pictureWidth / 4 ? outwardSide : -outwardSide;
}

/** The boat, and its track to where it will be at the gun. */
export default function BoatMarker({ boat, project, scale, pictureWidth }: Props): ReactElement {
    const theme = useTheme();
    const bow = project(boat.bow);
    const gun = boat.bowAtGun && project(boat.bowAtGun);
    const willBeOver = (boat.bowAtGun?.x ?? 0) > 0;
    const trackColor = willBeOver ? theme.red : theme.amber;
    const labelSide = getLabelSide(gun?.x ?? 0, pictureWidth);

    return (
        <>
            {gun && (
                <>
                    <Path d={`M${bow.x} ${bow.y}L${gun.x} ${gun.y}`} stroke={trackColor} strokeWidth={2.5 * scale} />
                    <Circle
                        cx={gun.x}
                        cy={gun.y}
                        r={6 * scale}
                        fill={theme.ground}
                        stroke={trackColor}
                        strokeWidth={3 * scale}
                    />
                    <Text
                        x={gun.x + labelSide * 14 * scale}
                        y={gun.y + (willBeOver ? -6 : 12) * scale}
                        textAnchor={labelSide < 0 ? 'end' : 'start'}
                        fill={trackColor}
                        fontFamily={fonts.medium}
                        fontSize={13 * scale}
                    >
                        {t('at-the-gun')}
                    </Text>
                </>
            )}
            {boat.direction === null && <Circle cx={bow.x} cy={bow.y} r={8 * scale} fill={theme.text} />}
            {boat.direction !== null && (
                <Path
                    d={HULL_PATH}
                    transform={`translate(${bow.x} ${bow.y}) rotate(${Math.round(boat.direction)}) scale(${scale})`}
                    fill={theme.text}
                    stroke={theme.ground}
                />
            )}
        </>
    );
}
