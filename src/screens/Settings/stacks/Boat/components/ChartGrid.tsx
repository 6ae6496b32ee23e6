import { Fragment, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { fonts } from '@/components/Typography';
import { type ChartScale, createPath } from './chartGeometry';

const SPOKE_ANGLES = [0, 30, 60, 90, 120, 150, 180];

/** The speed rings and angle spokes of a polar diagram. */
export default function ChartGrid({ scale }: { scale: ChartScale }): ReactElement {
    const theme = useTheme();
    const { ringSpeeds, project } = scale;
    const maxSpeed = ringSpeeds[ringSpeeds.length - 1];
    const labelStyle = { fill: theme.secondary, fontFamily: fonts.medium, fontSize: 13 };
    const spokes = SPOKE_ANGLES.flatMap((twa) => [{ twa, bsp: 0 }, { twa, bsp: maxSpeed }, null]);

    return (
        <>
            <Path d={createPath(spokes, scale)} stroke={theme.hairline} />
            {ringSpeeds.map((bsp) => {
                const top = project({ twa: 0, bsp });
                const bottom = project({ twa: 180, bsp });
                const arc = `M${top.x} ${top.y}A1 1 0 0 1 ${top.x} ${bottom.y}`;
                return (
                    <Fragment key={bsp}>
                        <Path d={arc} stroke={theme.hairline} fill="none" />
                        <Text {...labelStyle} x={top.x - 8} y={top.y + 5} textAnchor="end">{bsp}</Text>
                    </Fragment>
                );
            })}
            {SPOKE_ANGLES.slice(1, -1).map((twa) => {
                const { x, y } = project({ twa, bsp: maxSpeed * 1.05 });
                return <Text key={twa} {...labelStyle} x={x} y={y + 5}>{`${twa}°`}</Text>;
            })}
        </>
    );
}
